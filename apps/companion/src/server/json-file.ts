import { readFile } from 'node:fs/promises';
import { catchErrorCode, PortsideError } from '@portside/core';
import writeFileAtomic from 'write-file-atomic';
import type { z } from 'zod';
import { convertFileErrors } from './file-errors';

const OWNER_ONLY_FILE_MODE = 0o600;

/** Resolves to null when the file does not exist. A corrupted file rejects, and is left as it is. */
export async function readJsonFile<Value>(
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await catchErrorCode(
    convertFileErrors(() => readFile(path, 'utf8')),
    'notFound',
    null,
  );
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new PortsideError('ioError', `${path} is corrupted; remove it and pair again`, { cause });
  }
}

/** Atomic and flushed. Concurrent writes to one path complete in the order of their calls. */
export function writeJsonFile(path: string, value: unknown): Promise<void> {
  return writeFileAtomic(path, JSON.stringify(value, null, 2), { mode: OWNER_ONLY_FILE_MODE });
}
