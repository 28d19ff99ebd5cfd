import { RECORDINGS_DIRECTORY } from '../archive/layout';
import type { MediaInspector } from '../devices/phone';
import { catchErrorCode } from '../model/errors';
import { getFilename, joinPath } from '../support/paths';
import { throwIfCancelled } from '../support/work-context';
import type { DriveConnection } from '../targets/drive-connection';
import {
  createCaptureFile,
  getCaptureMediaType,
  getFinalLocation,
  markDiscarded,
  markStopped,
  type CaptureFile,
} from './capture-file';

/**
 * A run that ended between a capture's rename and its manifest entry left a file that nothing
 * indexes. This returns such files to the recordings directory, from which they are stored again.
 * Call it before the connection's archive has stored a capture, as the archive caches listings.
 */
export async function revertRenames(
  { volume }: DriveConnection,
  pendingFiles: readonly CaptureFile[],
): Promise<void> {
  for (const file of pendingFiles) {
    const { directory, filename } = getFinalLocation(file);
    const moving = volume.moveFile(joinPath(directory, filename), file.relativePath);
    await catchErrorCode(catchErrorCode(moving, 'notFound', null), 'alreadyExists', null);
  }
}

/** Adds to `pendingFiles` the recordings that have no record, as after a reinstall. Oldest first. */
export async function listPendingFiles(
  { archive, driveId }: DriveConnection,
  pendingFiles: readonly CaptureFile[],
): Promise<CaptureFile[]> {
  const knownNames = new Set(pendingFiles.map((file) => getFilename(file.relativePath)));
  const entries = await archive.listFiles(RECORDINGS_DIRECTORY);
  const unknownFiles = entries.flatMap(({ name, modifiedAt }) => {
    const mediaType = getCaptureMediaType(name);
    if (mediaType === null || knownNames.has(name)) return [];
    const createdAt = Math.round(modifiedAt);
    const file = createCaptureFile(name, { driveId, mediaType, quality: null, createdAt });
    return mediaType === 'photo' ? markStopped(file, 'user') : file;
  });
  return [...pendingFiles, ...unknownFiles]
    .map((file) => (file.status === 'recording' ? markStopped(file, 'appClosed') : file))
    .sort((left, right) => left.createdAt - right.createdAt);
}

export async function hasFile(
  { archive }: DriveConnection,
  { directory, filename }: { directory: string; filename: string },
): Promise<boolean> {
  return (await archive.listFiles(directory)).some(({ name }) => name === filename);
}

/**
 * Gives a pending file its final name and its manifest entry, and resolves to its new record.
 * Deletes a clip only when the check ran and found it unplayable. After a rejection, the file is
 * still on the drive.
 */
export async function storeCapture(
  connection: DriveConnection,
  file: CaptureFile,
  { mediaInspector, signal }: { mediaInspector: MediaInspector; signal: AbortSignal },
): Promise<CaptureFile> {
  const { volume, archive } = connection;
  const { relativePath: path, mediaType, createdAt } = file;
  const { directory, filename } = getFinalLocation(file);
  if (!(await hasFile(connection, { directory: RECORDINGS_DIRECTORY, filename }))) {
    // A renamed file stays pending until `revertRenames` runs, at the next connection.
    return (await hasFile(connection, { directory, filename })) ? file : markDiscarded(file);
  }

  const durationSec =
    mediaType === 'video'
      ? await mediaInspector.getPlayableDuration(volume.getFileUri(path))
      : null;
  throwIfCancelled(signal);
  if (mediaType === 'video' && durationSec === null) {
    await volume.removeFile(path);
    return markDiscarded(file);
  }
  const { resource } = await archive.adoptFile(
    { directory, category: 'capture', createdAt, durationSec },
    { path, type: mediaType, filename },
    { signal, addProgress: () => undefined },
  );
  const { path: relativePath, byteSize } = resource;
  return { ...file, relativePath, byteSize, durationSec, fileState: 'stored' };
}
