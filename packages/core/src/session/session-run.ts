import { getErrorCode, PortsideError } from '../model/errors';
import type { TransferItem, TransferSession } from '../model/records';
import type { History } from '../storage/history';
import type { PersistentMap } from '../storage/persistent-map';
import { throwIfCancelled } from '../support/work-context';
import { PauseGate } from './pause-gate';
import type {
  SessionControl,
  SessionCounts,
  SessionJob,
  SessionPhase,
  SessionTask,
  SpaceShortfall,
  TaskDescription,
} from './session-job';
import { SessionTally } from './session-tally';
import { computeEtaSec, SpeedMeter } from './speed-meter';
import { TaskPool } from './task-pool';

const PROGRESS_INTERVAL_MS = 100;
const HISTORY_SAVE_INTERVAL_MS = 5000;

export interface SessionProgress {
  session: TransferSession;
  isUserInitiated: boolean;
  phase: SessionPhase;
  /** True while the scan goes on, so that the totals may still grow. */
  isPlanning: boolean;
  currentItem: TaskDescription | null;
  bytesPerSecond: number | null;
  etaSec: number | null;
  /** Set in the phase `awaitingSpaceDecision`. */
  spaceShortfall: SpaceShortfall | null;
  /** Filled when the session has ended. */
  failures: readonly TransferItem[];
}

interface RunDependencies {
  history: History;
  logError: (error: unknown) => void;
  onProgress: (progress: SessionProgress) => void;
}

/** Whether the summary and History have anything to tell about `session`. */
export function isSessionReportable(session: TransferSession, isUserInitiated: boolean): boolean {
  return (
    isUserInitiated ||
    session.itemsDone + session.itemsFailed + session.itemsDeleted > 0 ||
    session.errorCode !== null
  );
}

/** The state machine of one session: queued → running ⇄ paused → completed, cancelled or failed. */
export class SessionRun implements SessionControl {
  readonly job: SessionJob;
  readonly gate: PauseGate;
  takesSmallestFirst = false;
  private readonly pool: TaskPool;
  private readonly dependencies: RunDependencies;
  private readonly tally: SessionTally;
  private readonly itemLog: PersistentMap<TransferItem>;
  private readonly speedMeter = new SpeedMeter();
  private phase: SessionPhase = 'preparing';
  private isPlanning = true;
  private spaceDecision: { shortfall: SpaceShortfall; resolve: () => void } | null = null;
  private lastSavedAt = 0;
  private publishedAttemptCount = 0;

  constructor(job: SessionJob, dependencies: RunDependencies) {
    this.job = job;
    this.dependencies = dependencies;
    this.tally = new SessionTally(job);
    this.itemLog = dependencies.history.createItemLog(this.sessionId);
    this.gate = new PauseGate(job.target, () => this.updatePauseState());
    this.pool = new TaskPool(this.gate, {
      onProgress: (task, byteCount) => this.tally.addProgress(task, byteCount),
      onInterruption: (task) => this.tally.discardProgress(task),
      onOutcome: (task, outcome) => this.logItem(this.tally.addOutcome(task, outcome)),
      onFailure: (task, error) => {
        dependencies.logError(error);
        this.logItem(this.tally.addFailure(task, getErrorCode(error)));
      },
    });
  }

  get sessionId(): string {
    return this.tally.session.id;
  }

  get signal(): AbortSignal {
    return this.gate.signal;
  }

  /** Resolves to the final progress, which it does not publish. Never rejects. */
  async execute(): Promise<SessionProgress> {
    const { session } = this.tally;
    const unsubscribe = this.job.target.subscribe(() => this.gate.checkTarget());
    const progressTimer = setInterval(() => {
      // Tasks that were under way still finish, or give up their progress, after a pause.
      const isSettling = this.tally.endedAttemptCount !== this.publishedAttemptCount;
      const isMoving = session.state === 'running' || isSettling;
      if (isMoving && this.phase === 'transferring') this.publish();
    }, PROGRESS_INTERVAL_MS);
    this.gate.checkTarget();
    this.updatePauseState();

    await this.job.execute(this).catch((error: unknown) => this.recordError(error));
    const isCancelled = this.signal.aborted && session.errorCode === null;
    this.phase = 'finishing';
    this.gate.cancel();
    await this.pool.waitUntilIdle();
    await this.job.finish().catch((error: unknown) => this.recordError(error));

    clearInterval(progressTimer);
    unsubscribe();
    const hasFailed = session.errorCode !== null || session.itemsFailed > 0;
    session.state = isCancelled ? 'cancelled' : hasFailed ? 'failed' : 'completed';
    session.pauseReason = 'none';
    session.endedAt = Date.now();
    const progress = { ...this.createProgress(), failures: this.tally.failures };
    this.job.onEnd(progress.session);
    this.saveSession(progress.session);
    return progress;
  }

  async runStep<Result>(step: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    while (await this.gate.waitUntilRunning()) {
      const attempt = await this.gate.attempt(step);
      if (!attempt.isInterrupted) return attempt.result;
    }
    throw new PortsideError('cancelled', `session ${this.sessionId} was cancelled`);
  }

  addTasks(tasks: readonly SessionTask[]): void {
    this.tally.addTasks(tasks);
    this.pool.add(tasks);
    if (tasks.length > 0 && this.phase === 'preparing') this.setPhase('transferring');
  }

  async waitForTasks(): Promise<void> {
    this.isPlanning = false;
    await this.pool.waitUntilIdle();
    throwIfCancelled(this.signal);
  }

  addCounts(counts: SessionCounts): void {
    this.tally.addCounts(counts);
  }

  addNote(note: TransferSession['notes'][number]): void {
    this.tally.session.notes = [...this.tally.session.notes, note];
  }

  setPhase(phase: SessionPhase): void {
    this.phase = phase;
    this.publish();
  }

  async confirmPartialCopy(shortfall: SpaceShortfall): Promise<void> {
    throwIfCancelled(this.signal);
    await new Promise<void>((resolve) => {
      this.spaceDecision = { shortfall, resolve };
      this.signal.addEventListener('abort', () => resolve());
      this.setPhase('awaitingSpaceDecision');
    });
    this.spaceDecision = null;
    throwIfCancelled(this.signal);
    this.setPhase('preparing');
  }

  takeSmallestItemsFirst(): void {
    this.takesSmallestFirst = true;
    this.pool.sortSmallestFirst();
  }

  acceptPartialCopy(): void {
    this.spaceDecision?.resolve();
  }

  private updatePauseState(): void {
    const { session } = this.tally;
    if (session.endedAt !== null) return;
    if (this.signal.aborted) this.phase = 'finishing';
    const pauseReason = this.signal.aborted ? null : this.gate.getPauseReason();
    session.state = pauseReason ? 'paused' : 'running';
    session.pauseReason = pauseReason ?? 'none';
    this.speedMeter.reset();
    this.lastSavedAt = 0;
    this.publish();
  }

  private recordError(error: unknown): void {
    const errorCode = getErrorCode(error);
    if (errorCode === 'cancelled' && this.signal.aborted) return;
    this.dependencies.logError(error);
    this.tally.session.errorCode ??= errorCode;
  }

  private logItem(item: TransferItem | null): void {
    if (item) this.itemLog.set(item.id, item);
  }

  private createProgress(): SessionProgress {
    const session = this.tally.createSnapshot();
    const isMoving = session.state === 'running' && this.phase === 'transferring';
    const bytesPerSecond = isMoving
      ? this.speedMeter.addSample(Date.now(), session.bytesDone)
      : null;
    const remainingBytes = session.bytesTotal - session.bytesDone;
    return {
      session,
      isUserInitiated: this.job.isUserInitiated,
      phase: this.phase,
      isPlanning: this.isPlanning,
      currentItem: this.tally.getCurrentItem(),
      bytesPerSecond,
      etaSec: this.isPlanning ? null : computeEtaSec(remainingBytes, bytesPerSecond),
      spaceShortfall: this.spaceDecision?.shortfall ?? null,
      failures: [],
    };
  }

  private publish(): void {
    const progress = this.createProgress();
    if (Date.now() - this.lastSavedAt >= HISTORY_SAVE_INTERVAL_MS)
      this.saveSession(progress.session);
    this.publishedAttemptCount = this.tally.endedAttemptCount;
    this.dependencies.onProgress(progress);
  }

  private saveSession(session: TransferSession): void {
    if (!isSessionReportable(session, this.job.isUserInitiated)) return;
    this.lastSavedAt = Date.now();
    this.dependencies.history.saveSession(session);
  }
}
