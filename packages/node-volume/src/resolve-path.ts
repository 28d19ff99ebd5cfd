import { lstatSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { PortsideError } from '@portside/core';

/**
 * `entry` is for creating, renaming and removing, which never follow the last name. Not looking
 * that name up matters: a lookup of a new name waits for every creation in its directory.
 */
export type PathAccess = 'content' | 'entry';

/** On Windows a backslash is a second separator, and a colon names a drive or a data stream. */
const FORBIDDEN_CHARACTERS = process.platform === 'win32' ? /[\0\\:]/ : /\0/;

/**
 * Returns the absolute form of `path`. Throws when it could leave the root, by `..` or by any
 * symbolic link, or when the root no longer exists. It is synchronous because a cached `lstat`
 * takes a fraction of the time of a trip through the thread pool.
 */
export function resolvePath(rootDirectory: string, path: string, access: PathAccess): string {
  const names = path.split('/');
  if (path.startsWith('/') || names.includes('..') || FORBIDDEN_CHARACTERS.test(path)) {
    throw new PortsideError('invalidPath', `path is not relative to the root: ${path}`);
  }
  if (access === 'entry') names.pop();
  let parentPath = rootDirectory;
  for (const name of names.filter((name) => name !== '' && name !== '.')) {
    const stats = lstatSync(join(parentPath, name), { throwIfNoEntry: false });
    if (!stats) break;
    if (stats.isSymbolicLink()) {
      throw new PortsideError('invalidPath', `path contains a symbolic link: ${path}`);
    }
    parentPath = join(parentPath, name);
  }
  if (parentPath === rootDirectory) statSync(rootDirectory);
  return join(rootDirectory, path);
}
