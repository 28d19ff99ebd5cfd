// A trip through Node's four-thread pool costs more than a system call that the cache answers, and
// it waits behind every flush. So opening, closing and small cached transfers are synchronous.
import { closeSync, fdatasync, fsync, read, write, writeSync } from 'node:fs';
import { promisify } from 'node:util';

/** Below this, copying a chunk takes less time than passing it to a thread. */
export const MIN_THREADED_CHUNK_BYTES = 262_144;

const readInThread = promisify(read);
const writeInThread = promisify(write);

export const flushDescriptor = promisify(fsync);
export const flushDescriptorData = promisify(fdatasync);

/** No call on `descriptor` may outlive `operation`: the system reuses a closed one's number. */
export async function withDescriptor<Result>(
  descriptor: number,
  operation: (descriptor: number) => Promise<Result>,
): Promise<Result> {
  try {
    return await operation(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** Resolves to the number of bytes stored in `buffer`. */
export async function readChunk(descriptor: number, buffer: Uint8Array, position: number) {
  return (await readInThread(descriptor, buffer, 0, buffer.length, position)).bytesRead;
}

/** Writes all of `chunk` at the descriptor's position. */
export async function writeChunk(descriptor: number, chunk: Uint8Array): Promise<void> {
  for (let offset = 0; offset < chunk.length;) {
    offset +=
      chunk.length < MIN_THREADED_CHUNK_BYTES
        ? writeSync(descriptor, chunk, offset)
        : (await writeInThread(descriptor, chunk, offset)).bytesWritten;
  }
}
