import { constants, futimesSync, lstatSync, openSync, renameSync, statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { sep } from 'node:path';
import {
  forEachSliced,
  PortsideError,
  type DirectoryEntry,
  type FileDigest,
  type StreamOptions,
  type WriteOptions,
} from '@portside/core';
import type { ByteReader } from './byte-reader';
import { flushDescriptor, readChunk, withDescriptor, writeChunk } from './descriptors';
import { getSystemErrorCode } from './errors';
import { streamBytes } from './stream-bytes';
import { withWriteback } from './writeback';

export async function listEntries(directory: string): Promise<DirectoryEntry[]> {
  const entries: DirectoryEntry[] = [];
  await forEachSliced(await readdir(directory), (name) => {
    const stats = lstatSync(`${directory}${sep}${name}`, { throwIfNoEntry: false });
    if (!stats?.isFile() && !stats?.isDirectory()) return;
    const isDirectory = stats.isDirectory();
    const byteSize = isDirectory ? 0 : stats.size;
    entries.push({ name, isDirectory, byteSize, modifiedAt: Math.round(stats.mtimeMs) });
  });
  return entries;
}

export function appendAndFlush(filePath: string, text: string): Promise<void> {
  return withDescriptor(openSync(filePath, 'a'), async (descriptor) => {
    await writeChunk(descriptor, Buffer.from(text));
    await flushDescriptor(descriptor);
  });
}

export function writeNewFile(
  reader: ByteReader,
  filePath: string,
  options: WriteOptions,
): Promise<FileDigest> {
  return withDescriptor(openSync(filePath, 'wx'), async (descriptor) => {
    const digest = await withWriteback(descriptor, (addBytes) =>
      streamBytes(reader, options, async (chunk) => {
        await writeChunk(descriptor, chunk);
        await addBytes(chunk.length);
      }),
    );
    const modifiedAt = new Date(options.modifiedAt);
    futimesSync(descriptor, modifiedAt, modifiedAt);
    return digest;
  });
}

export async function flushPath(absolutePath: string): Promise<void> {
  // Windows flushes only files that are open for writing. NTFS journals directory entries itself.
  const isWindows = process.platform === 'win32';
  if (isWindows && !statSync(absolutePath).isFile()) return;
  await withDescriptor(openSync(absolutePath, isWindows ? 'r+' : 'r'), flushDescriptor);
}

/**
 * Node defines `O_DIRECT` on Linux only, and a filesystem with no direct I/O (tmpfs, some FUSE and
 * network mounts) refuses it with EINVAL. There the system may answer from its cache.
 */
function openUncached(filePath: string): number {
  try {
    return openSync(filePath, constants.O_RDONLY | constants.O_DIRECT);
  } catch (error) {
    if (getSystemErrorCode(error) === 'EINVAL') return openSync(filePath, 'r');
    throw error;
  }
}

export function hashUncached(filePath: string, options?: StreamOptions): Promise<FileDigest> {
  return withDescriptor(openUncached(filePath), (descriptor) => {
    let position = 0;
    let isAtEnd = false;
    const read = async (buffer: Uint8Array) => {
      if (isAtEnd) return 0;
      const byteCount = await readChunk(descriptor, buffer, position);
      position += byteCount;
      isAtEnd = byteCount < buffer.length;
      return byteCount;
    };
    return streamBytes({ read }, options);
  });
}

/**
 * exFAT has no hard links, and Node has no exclusive rename. The check and the rename are
 * synchronous, so that no other rename in this process can run between them.
 */
export function renameExclusively(sourcePath: string, targetPath: string): void {
  if (lstatSync(targetPath, { throwIfNoEntry: false })) {
    throw new PortsideError('alreadyExists', `targetPath exists: ${targetPath}`);
  }
  renameSync(sourcePath, targetPath);
}
