import { constants, openSync } from 'node:fs';
import { getSystemErrorCode } from '../errors';
import { openUncachedOnMacOs } from './open-uncached-macos';

/** libuv's flag for `FILE_FLAG_NO_BUFFERING` on Windows. Node accepts it but does not export it. */
const UV_FS_O_DIRECT = 0x02000000;

/**
 * Returns a read-only descriptor whose reads come from the storage medium. Each read needs a
 * page-aligned buffer, and a length and position that are multiples of 4096. The first short read
 * is the end of the file.
 */
export function openUncached(filePath: string): number {
  if (process.platform === 'darwin') return openUncachedOnMacOs(filePath);
  return openDirect(filePath, process.platform === 'win32' ? UV_FS_O_DIRECT : constants.O_DIRECT);
}

/**
 * A filesystem with no direct I/O (some FUSE and network mounts) refuses `directFlag` with EINVAL.
 * There the system may answer from its cache.
 */
function openDirect(filePath: string, directFlag: number): number {
  try {
    return openSync(filePath, constants.O_RDONLY | directFlag);
  } catch (error) {
    if (getSystemErrorCode(error) === 'EINVAL') return openSync(filePath, 'r');
    throw error;
  }
}
