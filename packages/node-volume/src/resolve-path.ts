import { realpath } from 'node:fs/promises';
import { dirname, isAbsolute, join, relative, sep } from 'node:path';
import { PortsideError } from '@portside/core';
import { catchMissing } from './errors';

/** On Windows a backslash is a second separator, and a colon names a drive or a data stream. */
const FORBIDDEN_CHARACTERS = process.platform === 'win32' ? /[\0\\:]/ : /\0/;

/**
 * Returns the absolute form of `path`. Rejects when it leaves `realRoot`, which must contain no
 * symbolic link, or when `realRoot` no longer exists.
 */
export async function resolvePath(realRoot: string, path: string): Promise<string> {
  if (path.startsWith('/') || path.split('/').includes('..') || FORBIDDEN_CHARACTERS.test(path)) {
    throw new PortsideError('invalidPath', `path is not relative to the root: ${path}`);
  }
  const absolutePath = join(realRoot, path);
  const relativePath = relative(realRoot, await resolveNearestExisting(realRoot, absolutePath));
  if (relativePath.split(sep)[0] === '..' || isAbsolute(relativePath)) {
    throw new PortsideError('invalidPath', `path leaves the root by a symbolic link: ${path}`);
  }
  return absolutePath;
}

async function resolveNearestExisting(realRoot: string, absolutePath: string): Promise<string> {
  if (absolutePath.length <= realRoot.length) return realpath(realRoot);
  const realPath = await catchMissing(realpath(absolutePath));
  return realPath ?? resolveNearestExisting(realRoot, dirname(absolutePath));
}
