import { parentPort } from 'node:worker_threads';
import { toPortsideError } from '../errors';
import { executeStreamTask, type StreamTask } from '../streams/stream-task';
import type { WorkerReply, WorkerRequest } from './messages';

/** A task that is shorter than this sends no message but its result. */
const PROGRESS_INTERVAL_MS = 50;

const signals = new Map<number, { aborted: boolean }>();

function sendReply(reply: WorkerReply): void {
  parentPort?.postMessage(reply);
}

async function startTask(taskId: number, task: StreamTask): Promise<void> {
  const signal = { aborted: false };
  let reportedAt = performance.now();
  function onProgress(byteCount: number) {
    if (performance.now() - reportedAt < PROGRESS_INTERVAL_MS) return;
    reportedAt = performance.now();
    sendReply({ kind: 'progress', taskId, byteCount });
  }

  signals.set(taskId, signal);
  try {
    const digest = await executeStreamTask(task, { signal, onProgress });
    sendReply({ kind: 'done', taskId, digest });
  } catch (error) {
    const { code, message } = toPortsideError(error);
    sendReply({ kind: 'failed', taskId, code, message });
  } finally {
    signals.delete(taskId);
  }
}

parentPort?.on('message', (request: WorkerRequest) => {
  if (request.kind === 'start') return void startTask(request.taskId, request.task);
  const signal = signals.get(request.taskId);
  if (signal) signal.aborted = true;
});
