import type { DirectoryEntry, DriveVolume } from '../devices/drive-volume';
import { addToGroup } from '../support/collections';
import { getPathKey, joinPath } from '../support/paths';
import { forEachSliced } from '../support/scheduling';
import { getStemKey, removeClashSuffix } from './file-names';
import { createFlushedDirectory } from './volume-files';

export interface ListedFile {
  path: string;
  byteSize: number;
}

/** The names that a directory held when it was listed. Later files are in the manifest. */
export interface DirectorySnapshot {
  hasStem(path: string): boolean;
  getFile(path: string): ListedFile | undefined;
  /** Files whose stem is `stemPath`, with or without a clash suffix. */
  findByBaseStem(stemPath: string): ListedFile[];
}

/** Creates `directory` if necessary, and lists it. */
export async function loadDirectorySnapshot(
  volume: DriveVolume,
  directory: string,
): Promise<DirectorySnapshot> {
  await createFlushedDirectory(volume, directory);
  const filesByStem = new Map<string, ListedFile[]>();
  const filesByBaseStem = new Map<string, ListedFile[]>();
  await forEachSliced(await volume.listDirectory(directory), (entry: DirectoryEntry) => {
    // A directory occupies its name, and its size matches no file.
    const byteSize = entry.isDirectory ? -1 : entry.byteSize;
    const file = { path: joinPath(directory, entry.name), byteSize };
    const stemKey = getStemKey(file.path);
    const baseStemKey = removeClashSuffix(stemKey);
    addToGroup(filesByStem, stemKey, file);
    if (baseStemKey !== stemKey) addToGroup(filesByBaseStem, baseStemKey, file);
  });

  return {
    hasStem: (path) => filesByStem.has(getStemKey(path)),
    getFile: (path) =>
      filesByStem.get(getStemKey(path))?.find((file) => getPathKey(file.path) === getPathKey(path)),
    findByBaseStem(stemPath) {
      const key = getPathKey(stemPath);
      return [...(filesByStem.get(key) ?? []), ...(filesByBaseStem.get(key) ?? [])];
    },
  };
}
