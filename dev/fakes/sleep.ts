import { PortsideError } from '@portside/core';

/** Uses the global timer, which fake timers control. `Infinity` waits until `signal` aborts. */
export function sleep(durationMs: number, signal?: AbortSignal): Promise<void> {
  if (durationMs <= 0) return Promise.resolve();
  return new Promise((resolve, reject) => {
    const timer = Number.isFinite(durationMs) ? setTimeout(finish, durationMs) : undefined;
    function finish() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finish);
      if (signal?.aborted) reject(new PortsideError('cancelled', 'signal is aborted'));
      else resolve();
    }
    if (signal?.aborted) finish();
    else signal?.addEventListener('abort', finish);
  });
}
