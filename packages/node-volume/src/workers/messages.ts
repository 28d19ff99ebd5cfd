import type { ErrorCode, FileDigest } from '@portside/core';
import type { StreamTask } from '../streams/stream-task';

export type WorkerRequest =
  { kind: 'start'; taskId: number; task: StreamTask } | { kind: 'cancel'; taskId: number };

export type WorkerReply =
  | { kind: 'progress'; taskId: number; byteCount: number }
  | { kind: 'done'; taskId: number; digest: FileDigest }
  /** Cloning an error would drop its `code`. */
  | { kind: 'failed'; taskId: number; code: ErrorCode; message: string };
