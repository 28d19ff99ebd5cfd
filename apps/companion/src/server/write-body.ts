import { constants, open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

/** TLS delivers 16 KB at a time. Chunks that queue behind a write are written in one call. */
const WRITE_BUFFER_BYTES = 1024 * 1024;

/**
 * Writes `body` into `filePath` at `offset`, and never shortens the file. When the connection
 * drops, it keeps the bytes that have arrived and resolves, which `pipeline` would not do.
 */
export async function writeBody(
  body: Readable,
  filePath: string,
  offset: number,
  onChunk: (byteCount: number) => void,
): Promise<void> {
  const file = await open(filePath, constants.O_WRONLY | constants.O_CREAT);
  if (body.destroyed) return file.close();
  const writer = file.createWriteStream({ start: offset, highWaterMark: WRITE_BUFFER_BYTES });
  body.on('data', (chunk: Buffer) => onChunk(chunk.length));
  body.once('close', () => writer.end());
  await finished(body.pipe(writer));
}
