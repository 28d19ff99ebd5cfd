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
  /** The files of each stem that is `stemPath`, with or without a clash suffix. */
  findStems(stemPath: string): ListedFile[][];
}

/** Creates `directory` if necessary, and lists it. */
export async function loadDirectorySnapshot(
  volume: DriveVolume,
  directory: string,
): Promise<DirectorySnapshot> {
  await createFlushedDirectory(volume, directory);
  const filesByStem = new Map<string, ListedFile[]>();
  const suffixedKeysByBaseKey = new Map<string, string[]>();
  await forEachSliced(await volume.listDirectory(directory), (entry: DirectoryEntry) => {
    // A directory occupies its name, and its size matches no file.
    const byteSize = entry.isDirectory ? -1 : entry.byteSize;
    const file = { path: joinPath(directory, entry.name), byteSize };
    const stemKey = getStemKey(file.path);
    const baseStemKey = removeClashSuffix(stemKey);
    if (baseStemKey !== stemKey && !filesByStem.has(stemKey))
      addToGroup(suffixedKeysByBaseKey, baseStemKey, stemKey);
    addToGroup(filesByStem, stemKey, file);
  });

  return {
    hasStem: (path) => filesByStem.has(getStemKey(path)),
    getFile: (path) =>
      filesByStem.get(getStemKey(path))?.find((file) => getPathKey(file.path) === getPathKey(path)),
    findStems(stemPath) {
      const baseKey = getPathKey(stemPath);
      const stemKeys = [baseKey, ...(suffixedKeysByBaseKey.get(baseKey) ?? [])];
      return stemKeys.map((stemKey) => filesByStem.get(stemKey) ?? []);
    },
  };
}
