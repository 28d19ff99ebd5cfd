import { open } from 'node:fs/promises';
import type { FileSource } from '@portside/core';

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
  const file = await open(filePath, 'r');
  let position = offset;
  return {
    async read(buffer) {
      const { bytesRead } = await file.read(buffer, 0, buffer.length, position);
      position += bytesRead;
      return bytesRead;
    },
    close: () => file.close(),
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
