import type { FileDigest } from '@portside/core';
import { openReader, type ByteSource } from './byte-reader';
import { hashUncached, writeNewFile } from './file-streams';
import { streamBytes, type StreamControl } from './stream-bytes';

/** One pass over the bytes of a file. Paths are absolute. */
export type StreamTask =
  | { kind: 'copy'; source: ByteSource; target: { filePath: string; modifiedAt: number } }
  | { kind: 'hash'; source: ByteSource }
  | { kind: 'readBack'; filePath: string };

/** Runs `task` on the calling thread, and closes its source. */
export async function executeStreamTask(
  task: StreamTask,
  control: StreamControl,
): Promise<FileDigest> {
  if (task.kind === 'readBack') return hashUncached(task.filePath, control);
  const reader = openReader(task.source);
  try {
    return await (task.kind === 'copy'
      ? writeNewFile(reader, task.target, control)
      : streamBytes(reader, control));
  } finally {
    await reader.close();
  }
}
