import { futimesSync, openSync } from 'node:fs';
import type { FileDigest } from '@portside/core';
import { readChunk, withDescriptor, writeChunk } from '../descriptors';
import type { ByteReader } from './byte-reader';
import { openUncached } from './open-uncached';
import { streamBytes, type StreamControl } from './stream-bytes';
import { withWriteback } from './writeback';

export function writeNewFile(
  reader: ByteReader,
  target: { filePath: string; modifiedAt: number },
  control: StreamControl,
): Promise<FileDigest> {
  return withDescriptor(openSync(target.filePath, 'wx'), async (descriptor) => {
    const digest = await withWriteback(descriptor, (addBytes) =>
      streamBytes(reader, control, async (chunk) => {
        await writeChunk(descriptor, chunk);
        await addBytes(chunk.length);
      }),
    );
    const modifiedAt = new Date(target.modifiedAt);
    futimesSync(descriptor, modifiedAt, modifiedAt);
    return digest;
  });
}

export function hashUncached(filePath: string, control: StreamControl): Promise<FileDigest> {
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
    return streamBytes({ read }, control);
  });
}
