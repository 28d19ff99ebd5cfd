import { constants, createWriteStream, openSync } from 'node:fs';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { withDescriptor } from './descriptors';
import { withWriteback } from './streams/writeback';

/** TLS delivers 16 KB at a time. Chunks that queue behind a write are written in one call. */
const WRITE_BUFFER_BYTES = 1024 * 1024;

/**
 * Writes `source` into `filePath` at `offset`, and never shortens the file. When `source` closes
 * early, it keeps the bytes that have arrived and resolves, which `pipeline` would not do.
 */
export async function writeStream(
  source: Readable,
  filePath: string,
  offset: number,
  onChunk: (byteCount: number) => void,
): Promise<void> {
  if (source.destroyed) return;
  await withDescriptor(openSync(filePath, constants.O_WRONLY | constants.O_CREAT), (fd) =>
    withWriteback(fd, (addBytes) => {
      const options = { fd, autoClose: false, start: offset, highWaterMark: WRITE_BUFFER_BYTES };
      const writer = createWriteStream(filePath, options);
      const countChunk = (chunk: Buffer) => {
        onChunk(chunk.length);
        // Waiting for a slow disk here could outlast the sender's idle timeout.
        void addBytes(chunk.length);
      };
      source.on('data', countChunk).once('close', () => writer.end());
      return finished(source.pipe(writer)).finally(() => source.off('data', countChunk));
    }),
  );
}
