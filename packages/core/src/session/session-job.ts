import type { SessionKind, TransferItem, TransferSession } from '../model/records';
import type { WorkContext } from '../support/work-context';
import type { TargetHandle } from '../targets/target-handle';

export type TaskOutcome = 'done' | 'skipped' | 'cloudOnly';

export type TaskDescription = Pick<TransferItem, 'id' | 'assetId' | 'name' | 'byteSize'>;

/** The operation on one item. A rejection fails that item alone. */
export interface SessionTask extends TaskDescription {
  /** More work on an item that the session has counted already. It adds bytes, not items. */
  isRepeat?: boolean;
  run(context: WorkContext): Promise<TaskOutcome>;
}

export interface SpaceShortfall {
  requiredBytes: number;
  freeBytes: number;
  itemCount: number;
  /** What "copy what fits" would copy. */
  fittingItemCount: number;
  fittingBytes: number;
}

export type SessionPhase =
  'preparing' | 'awaitingSpaceDecision' | 'transferring' | 'deleting' | 'finishing';

export type SessionCounts = Partial<
  Pick<
    TransferSession,
    'itemsSkipped' | 'itemsCloudOnly' | 'itemsLeftOut' | 'itemsDeleted' | 'bytesFreed'
  >
>;

/** What a job uses to do its work. After Cancel, its asynchronous methods reject with `cancelled`. */
export interface SessionControl {
  readonly sessionId: string;
  /** Aborts on Cancel. */
  readonly signal: AbortSignal;
  /** True for a short run in the background, in which a large item would never finish. */
  readonly takesSmallestFirst: boolean;
  /** Runs `step` while the session is not paused, again if a pause or a reconnection interrupts it. */
  runStep<Result>(step: (signal: AbortSignal) => Promise<Result>): Promise<Result>;
  /** The tasks start at once. */
  addTasks(tasks: readonly SessionTask[]): void;
  /** Resolves when every task added so far has finished. The totals are then final. */
  waitForTasks(): Promise<void>;
  addCounts(counts: SessionCounts): void;
  addNote(note: TransferSession['notes'][number]): void;
  setPhase(phase: SessionPhase): void;
  /** Resolves when the user chooses to copy what fits. */
  confirmPartialCopy(shortfall: SpaceShortfall): Promise<void>;
}

export interface SessionJob {
  kind: SessionKind;
  target: TargetHandle;
  /** Stored with the session. */
  request?: TransferSession['request'];
  /** An automatic session that finds nothing to do leaves no summary and no History entry. */
  isUserInitiated: boolean;
  execute(control: SessionControl): Promise<void>;
  /** Runs last, whatever the outcome, when no task is running. A rejection fails the session. */
  finish(): Promise<void>;
  /** Receives the final session before it is saved and published. */
  onEnd(session: TransferSession): void;
}
