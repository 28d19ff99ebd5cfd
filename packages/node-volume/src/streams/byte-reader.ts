import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { PortsideError } from '@portside/core/errors';
import { MIN_THREADED_CHUNK_BYTES, readChunk } from '../descriptors';
import { getSystemErrorCode } from '../errors';

/** A sequential reader that fills the caller's buffers, so that they can be reused. */
export interface ByteReader {
  /** Resolves to the number of bytes stored in `buffer`; 0 is the end. Calls never overlap. */
  read(buffer: Uint8Array): Promise<number>;
  close(): Promise<void>;
}

/** A file is streamed on a worker thread, and a reader on the caller's thread. */
export type ByteSource = { filePath: string; offset?: number } | ByteReader;

function toSourceError(error: unknown): PortsideError {
  const code = getSystemErrorCode(error) === 'ENOENT' ? 'sourceMissing' : 'sourceUnreadable';
  return new PortsideError(code, String(error), { cause: error });
}

function openFileReader(filePath: string, offset: number): ByteReader {
  const descriptor = openSync(filePath, 'r');
  const { size } = fstatSync(descriptor);
  let position = offset;
  let lastRead = Promise.resolve(0);
  let isClosed = false;
  return {
    async read(buffer) {
      if (isClosed) throw new PortsideError('ioError', `reader is closed: ${filePath}`);
      try {
        const byteCount =
          size - position < MIN_THREADED_CHUNK_BYTES
            ? readSync(descriptor, buffer, 0, buffer.length, position)
            : await (lastRead = readChunk(descriptor, buffer, position));
        position += byteCount;
        return byteCount;
      } catch (error) {
        throw toSourceError(error);
      }
    },
    async close() {
      if (isClosed) return;
      isClosed = true;
      await Promise.allSettled([lastRead]);
      closeSync(descriptor);
    },
  };
}

/** A file fails with `sourceMissing` or `sourceUnreadable`. */
export function openReader(source: ByteSource): ByteReader {
  try {
    return 'filePath' in source ? openFileReader(source.filePath, source.offset ?? 0) : source;
  } catch (error) {
    throw toSourceError(error);
  }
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
