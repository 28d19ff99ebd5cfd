import { sleep } from '../sleep';
import type { DriveSettings } from './settings';

/** A timer that fires late by up to this much does not lower the average rate. */
const TIMER_SLACK_MS = 10;
const HOLD_POLL_INTERVAL_MS = 10;
const SLICES_PER_SECOND = 20;

export type Throttle = ReturnType<typeof createThrottle>;

/** One queue for all transfers, so that concurrent ones share `bytesPerSecond`. */
export function createThrottle(settings: DriveSettings) {
  let idleAt = -Infinity;
  return {
    /** The largest transfer that keeps progress smooth. */
    getSliceBytes: () => Math.ceil((settings.bytesPerSecond ?? Infinity) / SLICES_PER_SECOND),
    async waitForTransfer(byteCount: number, signal?: AbortSignal) {
      while (settings.holdAfterBytes === 0) await sleep(HOLD_POLL_INTERVAL_MS, signal);
      if (settings.holdAfterBytes !== null) {
        settings.holdAfterBytes = Math.max(0, settings.holdAfterBytes - byteCount);
      }
      if (settings.bytesPerSecond === null) return;
      const now = performance.now();
      idleAt = Math.max(idleAt, now - TIMER_SLACK_MS) + (byteCount / settings.bytesPerSecond) * 1e3;
      await sleep(idleAt - now, signal);
    },
  };
}
