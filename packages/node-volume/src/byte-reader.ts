import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { PortsideError, type FileSource } from '@portside/core';
import { MIN_THREADED_CHUNK_BYTES, readChunk } from './descriptors';

/** A sequential reader that fills the caller's buffers, so that they can be reused. */
export interface ByteReader {
  /** Resolves to the number of bytes stored in `buffer`; 0 is the end. Calls never overlap. */
  read(buffer: Uint8Array): Promise<number>;
  close(): Promise<void>;
}

/** A read that can block indefinitely must reject when `signal` aborts. */
export type OpenSource = (
  source: Exclude<FileSource, { kind: 'text' }>,
  signal: AbortSignal | undefined,
) => Promise<ByteReader>;

export async function openFileReader(filePath: string, offset = 0): Promise<ByteReader> {
  const descriptor = openSync(filePath, 'r');
  const { size } = fstatSync(descriptor);
  let position = offset;
  let lastRead = Promise.resolve(0);
  let isClosed = false;
  return {
    async read(buffer) {
      if (isClosed) throw new PortsideError('ioError', `reader is closed: ${filePath}`);
      const byteCount =
        size - position < MIN_THREADED_CHUNK_BYTES
          ? readSync(descriptor, buffer, 0, buffer.length, position)
          : await (lastRead = readChunk(descriptor, buffer, position));
      position += byteCount;
      return byteCount;
    },
    async close() {
      if (isClosed) return;
      isClosed = true;
      await Promise.allSettled([lastRead]);
      closeSync(descriptor);
    },
  };
}

export function openTextReader(text: string, offset = 0): ByteReader {
  let remainingBytes = Buffer.from(text).subarray(offset);
  return {
    async read(buffer) {
      const byteCount = remainingBytes.copy(buffer);
      remainingBytes = remainingBytes.subarray(byteCount);
      return byteCount;
    },
    async close() {},
  };
}
