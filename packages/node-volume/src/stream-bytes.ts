import type { FileDigest, StreamOptions } from '@portside/core';
import { acquireBuffer, releaseBuffer } from './buffer-pool';
import type { ByteReader } from './byte-reader';
import { createDigester } from './digester';
import { assertNotAborted } from './errors';

/** Reads `reader` to its end, hashing each chunk and passing it to `writeChunk`. */
export async function streamBytes(
  reader: ByteReader,
  { signal, onProgress }: StreamOptions = {},
  writeChunk?: (chunk: Uint8Array) => Promise<void>,
): Promise<FileDigest> {
  const digester = createDigester();
  const buffer = acquireBuffer();
  try {
    for (let byteCount = 0; ;) {
      assertNotAborted(signal);
      const chunk = buffer.subarray(0, await reader.read(buffer));
      if (chunk.length === 0) return digester.getDigest();
      const write = writeChunk?.(chunk);
      digester.update(chunk);
      await write;
      byteCount += chunk.length;
      onProgress?.(byteCount);
    }
  } finally {
    releaseBuffer(buffer);
  }
}
