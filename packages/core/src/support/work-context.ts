import type { StreamOptions } from '../devices/io';
import { PortsideError } from '../model/errors';

/** What a session gives to the operation that it runs on one item. */
export interface WorkContext {
  /** Aborts on pause and on cancel. A paused operation is later run again from its start. */
  signal: AbortSignal;
  /** Adds to the item's progress, which is complete at the item's byte size. */
  addProgress(byteCount: number): void;
}

/** A verified copy makes two passes over the bytes, so each is half of the item's progress. */
export const COPY_PASS_WEIGHT = 0.5;

/** Options for one pass over a file, each byte of which adds `weight` to the item's progress. */
export function createStreamOptions(context: WorkContext, weight: number): Required<StreamOptions> {
  let reportedCount = 0;
  return {
    signal: context.signal,
    onProgress(byteCount) {
      context.addProgress((byteCount - reportedCount) * weight);
      reportedCount = byteCount;
    },
  };
}

/** For work that runs outside a session. */
export function createDetachedContext(): WorkContext {
  return { signal: new AbortController().signal, addProgress: () => undefined };
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new PortsideError('cancelled', 'operation was aborted');
}
