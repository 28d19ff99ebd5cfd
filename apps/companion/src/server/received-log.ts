import { createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  byteCountSchema,
  formatLocalDay,
  mediaTypeSchema,
  parseJson,
  timestampSchema,
  type MediaType,
  type StoredResource,
} from '@portside/core';
import { z } from 'zod';
import type { ReceivedDay, ReceivedFile } from '../state';

const receivedFileSchema = z.object({
  path: z.string(),
  mediaType: mediaTypeSchema,
  byteSize: byteCountSchema,
  receivedAt: timestampSchema,
  phoneName: z.string(),
});

interface ReceivedLogOptions {
  configurationDirectory: string;
  getTime: () => number;
  logError: (error: unknown) => void;
}

export type ReceivedLog = Awaited<ReturnType<typeof openReceivedLog>>;

/** When each file arrived, for the window only: a failed write or a torn line fails no backup. */
export async function openReceivedLog({
  configurationDirectory,
  getTime,
  logError,
}: ReceivedLogOptions) {
  const days = new Map<string, { byteCount: number; files: ReceivedFile[] }>();

  function indexFile(file: ReceivedFile): void {
    const date = formatLocalDay(file.receivedAt);
    const day = days.get(date) ?? { byteCount: 0, files: [] };
    day.byteCount += file.byteSize;
    day.files.push(file);
    days.set(date, day);
  }

  const logPath = join(configurationDirectory, 'received.jsonl');
  const text = await readFile(logPath, { encoding: 'utf8', flag: 'a+' });
  for (const line of text.split('\n')) {
    const file = receivedFileSchema.safeParse(parseJson(line)).data;
    if (file) indexFile(file);
  }
  const writer = createWriteStream(logPath, { flags: 'a' }).on('error', logError);

  return {
    addFiles(phoneName: string, mediaType: MediaType, resources: StoredResource[]): void {
      for (const { path, byteSize } of resources) {
        const file = { path, mediaType, byteSize, receivedAt: getTime(), phoneName };
        indexFile(file);
        // The line break comes first, so that a line never continues a torn one.
        writer.write(`\n${JSON.stringify(file)}`);
      }
    },

    listDays(): ReceivedDay[] {
      return [...days]
        .map(([date, { byteCount, files }]) => ({ date, fileCount: files.length, byteCount }))
        .sort((left, right) => right.date.localeCompare(left.date));
    },

    /** Newest first. */
    listFiles: (date: string, limit: number) => days.get(date)?.files.slice(-limit).reverse() ?? [],

    close: () => new Promise<void>((resolve) => writer.close(() => resolve())),
  };
}
