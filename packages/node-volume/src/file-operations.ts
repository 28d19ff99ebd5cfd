import { constants, lstatSync, renameSync } from 'node:fs';
import { lstat, open, readdir, stat, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import {
  PortsideError,
  type DirectoryEntry,
  type FileDigest,
  type StreamOptions,
  type WriteOptions,
} from '@portside/core';
import type { ByteReader } from './byte-reader';
import { catchMissing, getSystemErrorCode } from './errors';
import { streamBytes } from './stream-bytes';

/** A large file is written out as it grows, so that little is left for its final flush. */
const WRITEBACK_INTERVAL_BYTES = 32 * 1_048_576;

async function withFile<Result>(
  opening: Promise<FileHandle>,
  operation: (file: FileHandle) => Promise<Result>,
): Promise<Result> {
  const file = await opening;
  try {
    return await operation(file);
  } finally {
    await file.close();
  }
}

export async function listEntries(directory: string): Promise<DirectoryEntry[]> {
  const entries = await Promise.all(
    (await readdir(directory)).map(async (name) => {
      const stats = await catchMissing(lstat(join(directory, name)));
      if (!stats?.isFile() && !stats?.isDirectory()) return [];
      const isDirectory = stats.isDirectory();
      const byteSize = isDirectory ? 0 : stats.size;
      return [{ name, isDirectory, byteSize, modifiedAt: Math.round(stats.mtimeMs) }];
    }),
  );
  return entries.flat();
}

export function appendAndFlush(filePath: string, text: string): Promise<void> {
  return withFile(open(filePath, 'a'), async (file) => {
    await file.writeFile(text);
    await file.sync();
  });
}

export function writeNewFile(
  reader: ByteReader,
  filePath: string,
  options: WriteOptions,
): Promise<FileDigest> {
  return withFile(open(filePath, 'wx'), async (file) => {
    let unflushedBytes = 0;
    let writeback = Promise.resolve();
    const digest = await streamBytes(reader, options, async (chunk) => {
      for (let offset = 0; offset < chunk.length;) {
        offset += (await file.write(chunk, offset)).bytesWritten;
      }
      unflushedBytes += chunk.length;
      if (unflushedBytes < WRITEBACK_INTERVAL_BYTES) return;
      unflushedBytes = 0;
      await writeback;
      writeback = file.datasync();
      // Marks a rejection as handled until the next `await writeback` throws it.
      void Promise.allSettled([writeback]);
    });
    await writeback;
    const modifiedAt = new Date(options.modifiedAt);
    await file.utimes(modifiedAt, modifiedAt);
    return digest;
  });
}

export async function flushPath(absolutePath: string): Promise<void> {
  if (process.platform !== 'win32') return withFile(open(absolutePath, 'r'), (file) => file.sync());
  // Windows flushes only files that are open for writing. NTFS journals directory entries itself.
  if ((await stat(absolutePath)).isFile())
    await withFile(open(absolutePath, 'r+'), (file) => file.sync());
}

/**
 * Node defines `O_DIRECT` on Linux only, and a filesystem with no direct I/O (tmpfs, some FUSE and
 * network mounts) refuses it with EINVAL. There the system may answer from its cache.
 */
async function openUncached(filePath: string): Promise<FileHandle> {
  try {
    return await open(filePath, constants.O_RDONLY | constants.O_DIRECT);
  } catch (error) {
    if (getSystemErrorCode(error) === 'EINVAL') return open(filePath, 'r');
    throw error;
  }
}

export function hashUncached(filePath: string, options?: StreamOptions): Promise<FileDigest> {
  return withFile(openUncached(filePath), (file) => {
    let isAtEnd = false;
    const read = async (buffer: Uint8Array) => {
      if (isAtEnd) return 0;
      const { bytesRead } = await file.read(buffer, 0, buffer.length, null);
      isAtEnd = bytesRead < buffer.length;
      return bytesRead;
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
