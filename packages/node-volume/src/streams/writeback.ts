import { flushDescriptorData } from '../descriptors';

const WRITEBACK_INTERVAL_BYTES = 32 * 1_048_576;

/**
 * Flushes a large file as it grows, so that the disk works meanwhile and little is left for the
 * final flush. `writeFile` reports its bytes to `addBytes`, and may await that to keep pace with the
 * disk. A failed flush rejects the result in either case.
 */
export async function withWriteback<Result>(
  descriptor: number,
  writeFile: (addBytes: (byteCount: number) => Promise<void>) => Promise<Result>,
): Promise<Result> {
  let unflushedBytes = 0;
  let previousFlush = Promise.resolve();
  let lastFlush = previousFlush;
  try {
    return await writeFile((byteCount) => {
      unflushedBytes += byteCount;
      if (unflushedBytes >= WRITEBACK_INTERVAL_BYTES) {
        unflushedBytes = 0;
        previousFlush = lastFlush;
        lastFlush = lastFlush.then(() => flushDescriptorData(descriptor));
        // Marks a rejection as handled until it is awaited.
        void Promise.allSettled([lastFlush]);
      }
      return previousFlush;
    });
  } finally {
    await lastFlush;
  }
}
