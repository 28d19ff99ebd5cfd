import {
  PortsideError,
  VIDEO_BYTES_PER_SECOND,
  type CameraConfiguration,
  type CameraListener,
  type CameraRecorder,
  type LensType,
  type MediaType,
  type PhoneRotation,
} from '@portside/core';
import type { FakeDrive } from '../drive';
import { loadSharp } from '../media/codecs.cjs';
import { startFakeRecording, type FakeRecording } from './recording';
import { drawLensView, LENSES } from './scene';

const PHOTO_PIXEL_HEIGHT = 960;
const PHOTO_BYTE_SIZE = 2.5e6;

interface FakeCameraState {
  /** Empty for a phone whose camera does not work. */
  lensTypes: LensType[];
  rotation: PhoneRotation;
  isInterrupted: boolean;
  /** Null while the camera is off. */
  configuration: CameraConfiguration | null;
  focusPoint: { x: number; y: number } | null;
}

/** A three-lens iPhone's camera. It can write nowhere but to `drive`, at that drive's speed. */
export function createFakeCamera(drive: Pick<FakeDrive, 'appendBytes'>, onChange?: () => void) {
  const state: FakeCameraState = {
    lensTypes: ['ultraWide', 'wide', 'telephoto'],
    rotation: 0,
    isInterrupted: false,
    configuration: null,
    focusPoint: null,
  };
  let listener: CameraListener | null = null;
  let recording: FakeRecording | null = null;

  function updateState(changes: Partial<FakeCameraState>): void {
    Object.assign(state, changes);
    onChange?.();
  }

  function requireConfiguration(mode: MediaType): CameraConfiguration {
    if (state.configuration?.mode === mode && !state.isInterrupted) return state.configuration;
    throw new PortsideError('cameraUnavailable', `camera is not running in ${mode} mode`);
  }

  const camera: CameraRecorder = {
    listLenses: async () => Object.values(LENSES).filter((it) => state.lensTypes.includes(it.type)),
    async start(configuration, nextListener) {
      if (!state.lensTypes.includes(configuration.lensType)) {
        throw new PortsideError('cameraUnavailable', `no lens of type ${configuration.lensType}`);
      }
      recording?.abort();
      listener = nextListener;
      updateState({ configuration });
      listener.onRotationChange(state.rotation);
      if (state.isInterrupted) listener.onInterruptionChange(true);
    },
    async stop() {
      recording?.abort();
      listener = null;
      updateState({ configuration: null });
    },
    focus: async (focusPoint) => updateState({ focusPoint }),
    async takePhoto(fileUri) {
      const view = drawLensView(requireConfiguration('photo').lensType, PHOTO_PIXEL_HEIGHT);
      const jpeg = await loadSharp()(Buffer.from(view)).jpeg().toBuffer();
      // The URI makes each photo's content unique.
      const bytes = Buffer.concat([jpeg, Buffer.from(fileUri)], PHOTO_BYTE_SIZE);
      await drive.appendBytes(fileUri, bytes);
    },
    async startRecording(fileUri, maxFileBytes) {
      const { lensType, quality } = requireConfiguration('video');
      recording = startFakeRecording({
        lensType,
        maxFileBytes,
        bytesPerSecond: VIDEO_BYTES_PER_SECOND[quality],
        appendBytes: (bytes) => drive.appendBytes(fileUri, bytes),
      });
      return recording;
    },
  };

  const controls = {
    getState: (): FakeCameraState => ({ ...state }),
    setLensTypes: (lensTypes: LensType[]) => updateState({ lensTypes }),
    setRotation(rotation: PhoneRotation) {
      updateState({ rotation });
      listener?.onRotationChange(rotation);
    },
    /** As a phone call does. */
    setInterrupted(isInterrupted: boolean) {
      updateState({ isInterrupted });
      listener?.onInterruptionChange(isInterrupted);
    },
    /** Ends the recording with an error, without finalising its file. */
    failRecording: () => recording?.abort(),
  };

  return { camera, controls };
}
