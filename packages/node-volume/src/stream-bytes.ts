import type { FileDigest, StreamOptions } from '@portside/core';
import { acquireBuffer, releaseBuffer } from './buffer-pool';
import type { ByteReader } from './byte-reader';
import { MIN_THREADED_CHUNK_BYTES } from './descriptors';
import { createInlineDigester, createThreadedDigester, type AsyncDigester } from './digester';
import { assertNotAborted } from './errors';

const MAX_PENDING_CHUNK_COUNT = 4;

/**
 * Reads `reader` to its end, hashing each chunk and passing it to `writeChunk`. Reading, hashing
 * and writing overlap; calls of `writeChunk` are in order and do not. None outlives the result.
 */
export async function streamBytes(
  reader: Pick<ByteReader, 'read'>,
  { signal, onProgress }: StreamOptions = {},
  writeChunk?: (chunk: Uint8Array) => Promise<void>,
): Promise<FileDigest> {
  const pendingChunks: Promise<void>[] = [];
  const failures: unknown[] = [];
  let digester: AsyncDigester | undefined;
  let lastWrite = Promise.resolve();
  let byteCount = 0;

  /** Never rejects, because it is awaited late. */
  async function consumeChunk(buffer: Uint8Array, chunk: Uint8Array) {
    digester ??=
      chunk.length < MIN_THREADED_CHUNK_BYTES ? createInlineDigester() : createThreadedDigester();
    lastWrite = lastWrite.then(async () => {
      await writeChunk?.(chunk);
      byteCount += chunk.length;
      onProgress?.(byteCount);
    });
    for (const result of await Promise.allSettled([lastWrite, digester.update(chunk)])) {
      if (result.status === 'rejected') failures.push(result.reason);
    }
    releaseBuffer(buffer);
  }

  while (failures.length === 0) {
    const buffer = acquireBuffer();
    let chunkBytes = 0;
    try {
      assertNotAborted(signal);
      chunkBytes = await reader.read(buffer);
    } catch (error) {
      failures.push(error);
    }
    if (chunkBytes === 0) {
      releaseBuffer(buffer);
      break;
    }
    pendingChunks.push(consumeChunk(buffer, buffer.subarray(0, chunkBytes)));
    if (pendingChunks.length === MAX_PENDING_CHUNK_COUNT) await pendingChunks.shift();
  }

  await Promise.all(pendingChunks);
  const digest = await (digester ?? createInlineDigester()).finish();
  if (failures.length > 0) throw failures[0];
  assertNotAborted(signal);
  return digest;
}
