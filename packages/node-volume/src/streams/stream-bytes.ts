import type { FileDigest, StreamOptions } from '@portside/core';
import { assertNotAborted } from '../errors';
import { acquireBuffer, releaseBuffer } from './buffer-pool';
import type { ByteReader } from './byte-reader';
import { createDigester } from './digester';

/** `StreamOptions`, whose `signal` need not be an `AbortSignal`, as on a worker thread. */
export interface StreamControl extends Pick<StreamOptions, 'onProgress'> {
  signal?: { readonly aborted: boolean };
}

/**
 * Reads `reader` to its end, hashing each chunk and passing it to `writeChunk`. The next read and
 * the write run while a chunk is hashed. No call outlives the result.
 */
export async function streamBytes(
  reader: Pick<ByteReader, 'read'>,
  { signal, onProgress }: StreamControl = {},
  writeChunk: (chunk: Uint8Array) => Promise<void> = async () => undefined,
): Promise<FileDigest> {
  const digester = createDigester();
  const hashChunk = async (chunk: Uint8Array) => digester.update(chunk);
  let [buffer, nextBuffer] = [acquireBuffer(), acquireBuffer()];
  let byteCount = 0;
  try {
    assertNotAborted(signal);
    let chunkBytes = await reader.read(buffer);
    while (chunkBytes > 0) {
      const chunk = buffer.subarray(0, chunkBytes);
      const steps = [reader.read(nextBuffer), writeChunk(chunk), hashChunk(chunk)] as const;
      await Promise.allSettled(steps);
      [chunkBytes] = await Promise.all(steps);
      byteCount += chunk.length;
      onProgress?.(byteCount);
      assertNotAborted(signal);
      [buffer, nextBuffer] = [nextBuffer, buffer];
    }
    return digester.getDigest();
  } finally {
    releaseBuffer(nextBuffer);
    releaseBuffer(buffer);
  }
}
