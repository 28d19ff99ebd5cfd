import type { BackupTarget } from '../devices/backup-target';
import { getErrorCode } from '../model/errors';
import { pauseReasonSchema, type PauseReason } from '../model/records';
import { DISCONNECTION_REASONS, type TargetHandle } from '../targets/target-handle';

/** A step that keeps breaking the connection fails, instead of repeating for ever. */
const MAX_CONSECUTIVE_RECONNECTIONS = 20;

export type Attempt<Result> = { isInterrupted: true } | { isInterrupted: false; result: Result };

/** Decides when one session may work. It is paused while any reason holds. */
export class PauseGate {
  private readonly target: TargetHandle;
  private readonly onChange: () => void;
  private readonly reasons = new Set<PauseReason>();
  private readonly cancellation = new AbortController();
  private readonly runningAttempts = new Set<AbortController>();
  private waiters: (() => void)[] = [];
  /** Since the last step that succeeded. Concurrent steps lose the same one. */
  private readonly lostConnections = new Set<BackupTarget | null>();

  constructor(target: TargetHandle, onChange: () => void) {
    this.target = target;
    this.onChange = onChange;
  }

  get signal(): AbortSignal {
    return this.cancellation.signal;
  }

  /** Null when the session may run. */
  getPauseReason(): PauseReason | null {
    return pauseReasonSchema.options.find((reason) => this.reasons.has(reason)) ?? null;
  }

  setReason(reason: PauseReason, isHeld: boolean): void {
    if (isHeld === this.reasons.has(reason)) return;
    if (isHeld) this.reasons.add(reason);
    else this.reasons.delete(reason);
    this.applyChange();
  }

  /** Pauses while the target is not connected, and lifts that pause when it is. */
  checkTarget(): void {
    this.setReason(DISCONNECTION_REASONS[this.target.type], this.target.getTarget() === null);
  }

  cancel(): void {
    this.cancellation.abort();
    this.applyChange();
  }

  /** Resolves to false after Cancel. */
  async waitUntilRunning(): Promise<boolean> {
    while (this.reasons.size > 0 && !this.signal.aborted) {
      await new Promise<void>((resolve) => this.waiters.push(resolve));
    }
    return !this.signal.aborted;
  }

  /** Runs `step` once. A failure that a pause or a lost connection explains is an interruption. */
  async attempt<Result>(step: (signal: AbortSignal) => Promise<Result>): Promise<Attempt<Result>> {
    if (this.reasons.size > 0 || this.signal.aborted) return { isInterrupted: true };
    const connection = this.target.getTarget();
    const controller = new AbortController();
    this.runningAttempts.add(controller);
    try {
      const result = await step(controller.signal);
      this.lostConnections.clear();
      return { isInterrupted: false, result };
    } catch (error) {
      if (controller.signal.aborted) return { isInterrupted: true };
      // The errors of an unplugged drive are not documented, so every failure checks the target.
      await this.target.refresh();
      if (this.target.getTarget() !== connection) {
        this.lostConnections.add(connection);
        const isReconnected = this.target.getTarget() !== null;
        if (isReconnected && this.lostConnections.size > MAX_CONSECUTIVE_RECONNECTIONS) throw error;
        return { isInterrupted: true };
      }
      if (getErrorCode(error) === 'network') this.setReason('network', true);
      if (controller.signal.aborted) return { isInterrupted: true };
      throw error;
    } finally {
      this.runningAttempts.delete(controller);
    }
  }

  private applyChange(): void {
    if (this.reasons.size > 0 || this.signal.aborted) {
      [...this.runningAttempts].forEach((controller) => controller.abort());
    }
    const { waiters } = this;
    this.waiters = [];
    waiters.forEach((resolve) => resolve());
    this.onChange();
  }
}
