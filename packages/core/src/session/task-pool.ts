import type { PauseGate } from './pause-gate';
import type { SessionTask, TaskOutcome } from './session-job';

/** More than the source reads, so that read-backs and shared flushes overlap with them. */
const WORKER_COUNT = 16;

export interface TaskListener {
  onProgress(task: SessionTask, byteCount: number): void;
  onInterruption(task: SessionTask): void;
  onOutcome(task: SessionTask, outcome: TaskOutcome): void;
  onFailure(task: SessionTask, error: unknown): void;
}

/** Runs tasks in order, several at a time. An interrupted task goes back to the front. */
export class TaskPool {
  private readonly gate: PauseGate;
  private readonly listener: TaskListener;
  private readonly workers = new Set<Promise<void>>();
  private activeWorkerCount = 0;
  private queue: SessionTask[] = [];
  private nextIndex = 0;

  constructor(gate: PauseGate, listener: TaskListener) {
    this.gate = gate;
    this.listener = listener;
  }

  add(tasks: readonly SessionTask[]): void {
    for (const task of tasks) this.queue.push(task);
    const newWorkerCount = Math.min(tasks.length, WORKER_COUNT - this.activeWorkerCount);
    for (let index = 0; index < newWorkerCount; index += 1) {
      const worker = this.runWorker();
      this.workers.add(worker);
      void worker.then(() => this.workers.delete(worker));
    }
  }

  sortSmallestFirst(): void {
    this.queue = this.queue
      .slice(this.nextIndex)
      .sort((left, right) => left.byteSize - right.byteSize);
    this.nextIndex = 0;
  }

  /** Resolves when the queue is empty, or when every task has stopped after Cancel. */
  async waitUntilIdle(): Promise<void> {
    while (this.activeWorkerCount > 0) await Promise.all(this.workers);
  }

  private async runWorker(): Promise<void> {
    this.activeWorkerCount += 1;
    while (this.nextIndex < this.queue.length && (await this.gate.waitUntilRunning())) {
      const task = this.queue[this.nextIndex];
      if (!task) break;
      this.nextIndex += 1;
      await this.runTask(task);
    }
    this.activeWorkerCount -= 1;
  }

  private async runTask(task: SessionTask): Promise<void> {
    let isSettled = false;
    const addProgress = (byteCount: number) => {
      if (!isSettled) this.listener.onProgress(task, byteCount);
    };
    try {
      const attempt = await this.gate.attempt((signal) => task.run({ signal, addProgress }));
      if (attempt.isInterrupted) this.requeue(task);
      else this.listener.onOutcome(task, attempt.result);
    } catch (error) {
      this.listener.onFailure(task, error);
    }
    isSettled = true;
  }

  private requeue(task: SessionTask): void {
    this.queue.splice(this.nextIndex, 0, task);
    this.listener.onInterruption(task);
  }
}
