import { lstatSync, statSync, type Stats } from 'node:fs';
import { join } from 'node:path';
import { getDirectoryPath, PortsideError } from '@portside/core';

/**
 * `entry` is for creating, renaming and removing, which never follow the last name. Not looking
 * that name up matters: a lookup of a new name waits for every creation in its directory.
 */
export type PathAccess = 'content' | 'entry';

/** On Windows a backslash is a second separator, and a colon names a drive or a data stream. */
const FORBIDDEN_CHARACTERS = process.platform === 'win32' ? /[\0\\:]/ : /\0/;

/** Returns undefined for a missing entry. */
function statNonLink(absolutePath: string): Stats | undefined {
  const stats = lstatSync(absolutePath, { throwIfNoEntry: false });
  if (!stats?.isSymbolicLink()) return stats;
  throw new PortsideError('invalidPath', `path contains a symbolic link: ${absolutePath}`);
}

/**
 * Returns a function that gives the absolute form of a path, and throws when that could leave the
 * root, by `..` or by any symbolic link, or when the root no longer exists. It is synchronous because
 * a cached `lstat` takes a fraction of the time of a trip through the thread pool.
 */
export function createPathResolver(rootDirectory: string) {
  /** Concurrent calls share their parents, so each is checked once in a turn of the event loop. */
  const checkedDirectories = new Set<string>();

  function checkDirectory(path: string): void {
    if (checkedDirectories.has(path)) return;
    if (path !== '') checkDirectory(getDirectoryPath(path));
    // The root itself may be a link.
    const stats = path === '' ? statSync(rootDirectory) : statNonLink(join(rootDirectory, path));
    if (!stats) return;
    if (checkedDirectories.size === 0) setImmediate(() => checkedDirectories.clear());
    checkedDirectories.add(path);
  }

  return (path: string, access: PathAccess): string => {
    if (path.startsWith('/') || path.split('/').includes('..') || FORBIDDEN_CHARACTERS.test(path)) {
      throw new PortsideError('invalidPath', `path is not relative to the root: ${path}`);
    }
    checkDirectory(getDirectoryPath(path));
    const absolutePath = join(rootDirectory, path);
    if (access === 'content' && path !== '') statNonLink(absolutePath);
    return absolutePath;
  };
}
