import { createStore } from 'zustand/vanilla';
import type { PauseReason } from '../model/records';
import type { Database } from '../storage/database';
import type { History } from '../storage/history';
import type { SessionJob } from './session-job';
import { isSessionReportable, SessionRun, type SessionProgress } from './session-run';

/** A condition of the phone, which pauses whichever session runs while it holds. */
export type PauseCondition = Extract<PauseReason, 'battery' | 'capture' | 'background'>;

interface SessionsDependencies {
  database: Database;
  history: History;
  logError: (error: unknown) => void;
}

/** Runs one session at a time. */
export class Sessions {
  /** The unfinished session, or the last one until its summary is dismissed. */
  readonly store = createStore<{ progress: SessionProgress | null }>(() => ({ progress: null }));
  private readonly dependencies: SessionsDependencies;
  private readonly conditions = new Set<PauseCondition>();
  private active: { run: SessionRun; result: Promise<SessionProgress> } | null = null;

  constructor(dependencies: SessionsDependencies) {
    this.dependencies = dependencies;
  }

  get isBusy(): boolean {
    return this.active !== null;
  }

  /** Resolves to the final progress once it is saved. Throws when another session is unfinished. */
  start(job: SessionJob): Promise<SessionProgress> {
    if (this.active)
      throw new Error(`cannot start ${job.kind}: ${this.active.run.job.kind} is unfinished`);
    const { history, logError } = this.dependencies;
    const onProgress = (progress: SessionProgress) => this.store.setState({ progress });
    const run = new SessionRun(job, { history, logError, onProgress });
    // The run starts in a microtask, so that listeners of its first progress find it active.
    const result = Promise.resolve().then(() => this.executeRun(run));
    this.active = { run, result };
    return result;
  }

  pause(): void {
    this.active?.run.gate.setReason('none', true);
  }

  /** Lifts the user's pause, and looks for the target at once. */
  async resume(): Promise<void> {
    if (!this.active) return;
    const { gate, job } = this.active.run;
    gate.setReason('none', false);
    await job.target.refresh();
    gate.checkTarget();
  }

  /** Resolves when the session has ended. */
  async cancel(): Promise<void> {
    const { active } = this;
    active?.run.gate.cancel();
    await active?.result;
  }

  acceptPartialCopy(): void {
    this.active?.run.acceptPartialCopy();
  }

  dismissSummary(): void {
    if (!this.active) this.store.setState({ progress: null });
  }

  hasCondition(condition: PauseCondition): boolean {
    return this.conditions.has(condition);
  }

  setCondition(condition: PauseCondition, isHeld: boolean): void {
    if (isHeld) this.conditions.add(condition);
    else this.conditions.delete(condition);
    this.active?.run.gate.setReason(condition, isHeld);
  }

  /** For a short run in the background, in which a large item would never finish. */
  takeSmallestItemsFirst(): void {
    this.active?.run.takeSmallestItemsFirst();
  }

  private async executeRun(run: SessionRun): Promise<SessionProgress> {
    this.conditions.forEach((condition) => run.gate.setReason(condition, true));
    const progress = await run.execute();
    await this.dependencies.database.flush();
    this.active = null;
    this.store.setState({ progress });
    if (!isSessionReportable(progress.session, progress.isUserInitiated)) this.dismissSummary();
    return progress;
  }
}
