import { v4 as createUuid } from 'uuid';
import type { ErrorCode } from '../model/errors';
import type { TransferItem, TransferSession } from '../model/records';
import type {
  SessionCounts,
  SessionJob,
  SessionTask,
  TaskDescription,
  TaskOutcome,
} from './session-job';

function describeTask({ id, assetId, name, byteSize }: TaskDescription): TaskDescription {
  return { id, assetId, name, byteSize };
}

/** The counts and progress of one session. */
export class SessionTally {
  readonly session: TransferSession;
  readonly failures: TransferItem[] = [];
  /** Increases whenever a task finishes, fails or is interrupted. */
  endedAttemptCount = 0;
  /** Progress of the tasks that have started to move bytes, oldest first. */
  private readonly partialByteCounts = new Map<SessionTask, number>();
  private lastStartedTask: SessionTask | null = null;

  constructor({ kind, target, request }: SessionJob) {
    this.session = {
      id: createUuid(),
      kind,
      targetId: target.id,
      targetType: target.type,
      targetName: target.name,
      state: 'queued',
      pauseReason: 'none',
      errorCode: null,
      startedAt: Date.now(),
      endedAt: null,
      itemsTotal: 0,
      itemsDone: 0,
      itemsSkipped: 0,
      itemsFailed: 0,
      itemsCloudOnly: 0,
      itemsLeftOut: 0,
      itemsDeleted: 0,
      bytesTotal: 0,
      bytesDone: 0,
      bytesCopied: 0,
      bytesFreed: 0,
      notes: [],
      request,
    };
  }

  /** A copy of the session, whose `bytesDone` includes the tasks that are under way. */
  createSnapshot(): TransferSession {
    let { bytesDone } = this.session;
    for (const [task, byteCount] of this.partialByteCounts)
      bytesDone += Math.min(byteCount, task.byteSize);
    return { ...this.session, bytesDone: Math.round(bytesDone) };
  }

  getCurrentItem(): TaskDescription | null {
    const [oldestTask] = this.partialByteCounts.keys();
    const task = oldestTask ?? this.lastStartedTask;
    return task && describeTask(task);
  }

  addTasks(tasks: readonly SessionTask[]): void {
    this.lastStartedTask ??= tasks[0] ?? null;
    for (const task of tasks) {
      this.session.bytesTotal += task.byteSize;
      if (!task.isRepeat) this.session.itemsTotal += 1;
    }
  }

  addCounts(counts: SessionCounts): void {
    const { session } = this;
    session.itemsTotal += counts.itemsSkipped ?? 0;
    session.itemsSkipped += counts.itemsSkipped ?? 0;
    session.itemsCloudOnly += counts.itemsCloudOnly ?? 0;
    session.itemsLeftOut += counts.itemsLeftOut ?? 0;
    session.itemsDeleted += counts.itemsDeleted ?? 0;
    session.bytesFreed += counts.bytesFreed ?? 0;
  }

  addProgress(task: SessionTask, byteCount: number): void {
    this.lastStartedTask = task;
    this.partialByteCounts.set(task, (this.partialByteCounts.get(task) ?? 0) + byteCount);
  }

  discardProgress(task: SessionTask): void {
    this.partialByteCounts.delete(task);
    this.endedAttemptCount += 1;
  }

  /** Returns the item to store in History, if there is one. */
  addOutcome(task: SessionTask, outcome: TaskOutcome): TransferItem | null {
    const { session } = this;
    this.completeProgress(task);
    if (task.isRepeat) return null;
    switch (outcome) {
      case 'skipped':
        session.itemsSkipped += 1;
        return null;
      case 'cloudOnly':
        session.itemsTotal -= 1;
        session.itemsCloudOnly += 1;
        return null;
      case 'done':
        session.itemsDone += 1;
        session.bytesCopied += task.byteSize;
        return { ...describeTask(task), state: 'verified', errorCode: null };
    }
  }

  /** Returns the item to store in History, if there is one. */
  addFailure(task: SessionTask, errorCode: ErrorCode): TransferItem | null {
    this.completeProgress(task);
    if (task.isRepeat) return null;
    const item: TransferItem = { ...describeTask(task), state: 'failed', errorCode };
    this.session.itemsFailed += 1;
    this.failures.push(item);
    return item;
  }

  private completeProgress(task: SessionTask): void {
    this.discardProgress(task);
    this.session.bytesDone += task.byteSize;
  }
}
