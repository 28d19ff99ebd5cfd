import { Worker } from 'node:worker_threads';
import { PortsideError, type FileDigest, type StreamOptions } from '@portside/core';
import type { StreamTask } from '../streams/stream-task';
import type { WorkerReply, WorkerRequest } from './messages';

interface RunningTask extends Pick<StreamOptions, 'onProgress'> {
  resolve(digest: FileDigest): void;
  reject(error: unknown): void;
}

/** A thread that runs any number of tasks at once. While idle, it does not keep the process alive. */
export class StreamWorker {
  private readonly thread: Worker;
  private readonly tasks = new Map<number, RunningTask>();
  private lastTaskId = 0;

  /** `onFailure` is called when the thread has ended, after which it must be given no task. */
  constructor(code: string, onFailure: () => void) {
    this.thread = new Worker(code, { eval: true, execArgv: [] });
    this.thread.on('message', (reply: WorkerReply) => this.handleReply(reply));
    this.thread.on('error', (error) => {
      onFailure();
      this.tasks.forEach((task) => task.reject(error));
    });
  }

  get taskCount(): number {
    return this.tasks.size;
  }

  /** After an abort too, it settles only when the thread has closed the task's files. */
  async runTask(task: StreamTask, { signal, onProgress }: StreamOptions): Promise<FileDigest> {
    const taskId = ++this.lastTaskId;
    const cancelTask = () => this.sendRequest({ kind: 'cancel', taskId });
    signal?.addEventListener('abort', cancelTask);
    this.thread.ref();
    try {
      return await new Promise((resolve, reject) => {
        this.tasks.set(taskId, { resolve, reject, onProgress });
        this.sendRequest({ kind: 'start', taskId, task });
      });
    } finally {
      signal?.removeEventListener('abort', cancelTask);
      this.tasks.delete(taskId);
      if (this.tasks.size === 0) this.thread.unref();
    }
  }

  private sendRequest(request: WorkerRequest): void {
    this.thread.postMessage(request);
  }

  private handleReply(reply: WorkerReply): void {
    const task = this.tasks.get(reply.taskId);
    if (reply.kind === 'progress') task?.onProgress?.(reply.byteCount);
    else if (reply.kind === 'done') task?.resolve(reply.digest);
    else task?.reject(new PortsideError(reply.code, reply.message));
  }
}
