import { RECORDINGS_DIRECTORY, TEMPORARY_DIRECTORY } from '../archive/layout';
import type { CameraRecorder } from '../devices/camera-recorder';
import { joinPath } from '../support/paths';
import type { DriveConnection } from '../targets/drive-connection';
import {
  createCaptureFile,
  createCaptureFilename,
  markStopped,
  type CaptureFile,
} from './capture-file';

/**
 * Resolves to the photo's pending record. A partial JPEG cannot be told from a complete one, so it
 * is written to the temporary directory, and enters the recordings directory only when flushed.
 */
export async function takePhoto(
  camera: CameraRecorder,
  { volume, driveId }: DriveConnection,
): Promise<CaptureFile> {
  const createdAt = Date.now();
  const filename = createCaptureFilename('photo', createdAt);
  const file = createCaptureFile(filename, {
    driveId,
    mediaType: 'photo',
    quality: null,
    createdAt,
  });
  const temporaryPath = joinPath(TEMPORARY_DIRECTORY, filename);
  try {
    await camera.takePhoto(volume.getFileUri(temporaryPath));
    await volume.flush(temporaryPath);
    await volume.createDirectory(RECORDINGS_DIRECTORY);
    await volume.moveFile(temporaryPath, file.relativePath);
  } catch (error) {
    // The first error is the one to report. If removal fails too, the next connection cleans up.
    await Promise.allSettled([volume.removeFile(temporaryPath)]);
    throw error;
  }
  return markStopped(file, 'user');
}
