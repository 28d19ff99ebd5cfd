import { v4 as createUuid } from 'uuid';
import type { DirectoryEntry, DriveVolume } from '../devices/drive-volume';
import { catchErrorCode } from '../model/errors';
import { addToGroup } from '../support/collections';
import { getDirectoryPath, getFilename, joinPath } from '../support/paths';
import { forEachSliced } from '../support/scheduling';
import { TEMPORARY_DIRECTORY } from './layout';

type FileLister = (directory: string) => Promise<{ name: string; byteSize: number }[]>;

/** Resolves to null when the path of `operation` does not exist on a volume that is still attached. */
export async function catchAbsence<Result>(
  volume: DriveVolume,
  operation: Promise<Result>,
): Promise<Result | null> {
  const result = await catchErrorCode(operation, 'notFound', null);
  // A removed volume may report `notFound` too. It then rejects this call as well.
  if (result === null) await volume.getInfo();
  return result;
}

/** Regular files of `directory`. Empty when it does not exist. */
export async function listFiles(volume: DriveVolume, directory: string): Promise<DirectoryEntry[]> {
  const entries = (await catchAbsence(volume, volume.listDirectory(directory))) ?? [];
  return entries.filter((entry) => !entry.isDirectory);
}

/** Creates `directory`, and flushes its ancestors so that it survives a power loss. */
export async function createFlushedDirectory(
  volume: DriveVolume,
  directory: string,
): Promise<void> {
  await volume.createDirectory(directory);
  for (let path = directory; path !== ''; path = getDirectoryPath(path)) {
    await volume.flush(getDirectoryPath(path));
  }
}

/** The paths of `files` that are absent or have another size. Lists each directory once. */
export async function findAbsentPaths(
  files: Iterable<{ path: string; byteSize: number }>,
  listDirectoryFiles: FileLister,
): Promise<Set<string>> {
  const filesByDirectory = new Map<string, { path: string; byteSize: number }[]>();
  await forEachSliced(files, (file) =>
    addToGroup(filesByDirectory, getDirectoryPath(file.path), file),
  );

  const absentPaths = new Set<string>();
  for (const [directory, expectedFiles] of filesByDirectory) {
    const sizesByName = new Map<string, number>();
    await forEachSliced(await listDirectoryFiles(directory), ({ name, byteSize }) => {
      sizesByName.set(name.normalize('NFC'), byteSize);
    });
    await forEachSliced(expectedFiles, ({ path, byteSize }) => {
      if (sizesByName.get(getFilename(path).normalize('NFC')) !== byteSize) absentPaths.add(path);
    });
  }
  return absentPaths;
}

/** Replaces the index file at `path` atomically with the concatenation of `chunks`. */
export async function writeIndexFile(
  volume: DriveVolume,
  path: string,
  chunks: Iterable<string>,
): Promise<void> {
  const temporaryPath = joinPath(TEMPORARY_DIRECTORY, createUuid());
  try {
    for (const chunk of chunks) await volume.appendText(temporaryPath, chunk);
    await volume.replaceFile(temporaryPath, path);
  } catch (error) {
    // The first error is the one to report. If removal fails too, the next connection cleans up.
    await Promise.allSettled([volume.removeFile(temporaryPath)]);
    throw error;
  }
  await volume.flush(TEMPORARY_DIRECTORY);
  await volume.flush(getDirectoryPath(path));
}
