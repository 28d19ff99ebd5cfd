import { MEDIA_DIRECTORY } from '../../archive/layout';
import type { Manifest } from '../../archive/manifest';
import type { DriveVolume } from '../../devices/drive-volume';
import { joinPath } from '../../support/paths';
import { forEachSliced } from '../../support/scheduling';
import { type DriveFile, type DriveItem } from './drive-item';
import { isSystemName } from './file-kinds';
import { groupItems } from './group-items';

/** One directory, without system files. */
export interface DirectoryContents {
  /** Paths: the backup's own directory first, and the others by name. */
  directories: string[];
  files: DriveFile[];
}

export interface DirectoryListing {
  directories: string[];
  /** Newest first. */
  items: DriveItem[];
}

export async function readDirectory(
  volume: DriveVolume,
  directory: string,
): Promise<DirectoryContents> {
  const contents: DirectoryContents = { directories: [], files: [] };
  await forEachSliced(await volume.listDirectory(directory), (entry) => {
    if (isSystemName(entry.name)) return;
    const path = joinPath(directory, entry.name);
    if (entry.isDirectory) contents.directories.push(path);
    else contents.files.push({ path, byteSize: entry.byteSize, modifiedAt: entry.modifiedAt });
  });
  contents.directories.sort(
    (left, right) =>
      Number(right === MEDIA_DIRECTORY) - Number(left === MEDIA_DIRECTORY) ||
      left.localeCompare(right),
  );
  return contents;
}

/** A large manifest takes seconds to load, so a screen first passes null and shows that. */
export async function createListing(
  { directories, files }: DirectoryContents,
  manifest: Manifest | null,
): Promise<DirectoryListing> {
  const items = await groupItems(files, manifest);
  items.sort(
    (left, right) => right.createdAt - left.createdAt || (left.path < right.path ? 1 : -1),
  );
  return { directories, items };
}

/** Visits the files of `directory`, then those of each directory under it. */
export async function walkDirectory(
  readContents: (directory: string) => Promise<DirectoryContents>,
  directory: string,
  visit: (files: DriveFile[]) => Promise<void>,
): Promise<void> {
  const { directories, files } = await readContents(directory);
  await visit(files);
  for (const subdirectory of directories) await walkDirectory(readContents, subdirectory, visit);
}
