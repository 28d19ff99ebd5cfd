import type { CameraRecorder } from '@portside/core';
import type { Views } from '../../views';
import { createViewfinder } from './create-viewfinder';
import { createCameraRecorder } from './recorder';

/** Touches no camera until Capture opens. */
export function createCamera(): { recorder: CameraRecorder; Viewfinder: Views['Viewfinder'] } {
  const { Viewfinder, preview } = createViewfinder();
  return { recorder: createCameraRecorder(preview), Viewfinder };
}
