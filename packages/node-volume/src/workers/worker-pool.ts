import { getOrLoad, type FileDigest, type StreamOptions } from '@portside/core';
import { assertNotAborted } from '../errors';
import { executeStreamTask, type StreamTask } from '../streams/stream-task';
import { compileWorker } from './compile-worker.cjs';
import { StreamWorker } from './stream-worker';

/** Two hash faster than a USB drive or a network delivers. More slow small files down. */
const MAX_WORKER_COUNT = 2;

const workers = new Set<StreamWorker>();
const codeCache = new Map<'code', Promise<string>>();

/** Compiles the threads' code once. A server calls it at its start, so that it fails there. */
export function loadWorkerCode(): Promise<string> {
  return getOrLoad(codeCache, 'code', compileWorker);
}

/** Returns the least busy worker. It starts another when all are busy. */
function selectWorker(code: string): StreamWorker {
  const [leastBusy] = [...workers].sort((left, right) => left.taskCount - right.taskCount);
  if (leastBusy && (leastBusy.taskCount === 0 || workers.size === MAX_WORKER_COUNT)) {
    return leastBusy;
  }
  const worker = new StreamWorker(code, () => workers.delete(worker));
  workers.add(worker);
  return worker;
}

/** Runs `task` on a worker thread, unless its source is a reader, which cannot leave this thread. */
export async function runStreamTask(
  task: StreamTask,
  options: StreamOptions = {},
): Promise<FileDigest> {
  if ('source' in task && 'read' in task.source) return executeStreamTask(task, options);
  const code = await loadWorkerCode();
  assertNotAborted(options.signal);
  const digest = await selectWorker(code).runTask(task, options);
  options.onProgress?.(digest.byteSize);
  assertNotAborted(options.signal);
  return digest;
}
