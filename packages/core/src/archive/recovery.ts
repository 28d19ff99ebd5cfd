import type { DriveVolume } from '../devices/drive-volume';
import { catchErrorCode } from '../model/errors';
import { getDirectoryPath, joinPath } from '../support/paths';
import { forEachSliced } from '../support/scheduling';
import { TEMPORARY_DIRECTORY } from './layout';
import type { Manifest } from './manifest';
import type { StoredResource } from './manifest-entry';
import { createFlushedDirectory, findAbsentPaths, listFiles } from './volume-files';

async function findAbsentFiles(
  volume: DriveVolume,
  manifest: Manifest,
  byteSizes: Set<number>,
): Promise<StoredResource[]> {
  const files: StoredResource[] = [];
  await forEachSliced(manifest.listGroups(), (group) => {
    files.push(...group.files.filter((file) => byteSizes.has(file.byteSize)));
  });
  const absentPaths = await findAbsentPaths(files, (directory) => listFiles(volume, directory));
  return files.filter((file) => absentPaths.has(file.path));
}

async function completeRename(
  volume: DriveVolume,
  temporaryPath: string,
  candidates: StoredResource[],
): Promise<void> {
  // The run that wrote it may have been killed before its flush.
  await volume.flush(temporaryPath);
  const { sha256 } = await volume.hashFile(temporaryPath);
  // Several files may have this content, and an earlier temporary file may have become one of them.
  for (const { path } of candidates.filter((candidate) => candidate.sha256 === sha256)) {
    const directory = getDirectoryPath(path);
    await createFlushedDirectory(volume, directory);
    const result = await catchErrorCode(
      volume.moveFile(temporaryPath, path),
      'alreadyExists',
      'occupied',
    );
    if (result !== 'occupied') return volume.flush(directory);
  }
}

/**
 * Empties the temporary directory. A power loss can keep a manifest entry and lose the rename that
 * preceded it, so a temporary file that the manifest expects elsewhere is moved there instead.
 */
export async function recoverTemporaryFiles(
  volume: DriveVolume,
  loadManifest: () => Promise<Manifest>,
): Promise<void> {
  const temporaryFiles = await listFiles(volume, TEMPORARY_DIRECTORY);
  if (temporaryFiles.length === 0) return;

  const byteSizes = new Set(temporaryFiles.map((file) => file.byteSize));
  const absentFiles = await findAbsentFiles(volume, await loadManifest(), byteSizes);
  for (const { name, byteSize } of temporaryFiles) {
    const temporaryPath = joinPath(TEMPORARY_DIRECTORY, name);
    const candidates = absentFiles.filter((file) => file.byteSize === byteSize);
    if (candidates.length > 0) await completeRename(volume, temporaryPath, candidates);
    await volume.removeFile(temporaryPath);
  }
  await volume.flush(TEMPORARY_DIRECTORY);
}
