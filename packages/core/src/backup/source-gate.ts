import pLimit from 'p-limit';
import type { CopyContext } from '../devices/backup-target';
import type { StreamOptions } from '../devices/io';
import { PortsideError } from '../model/errors';
import {
  COPY_PASS_WEIGHT,
  createStreamOptions,
  throwIfCancelled,
  type WorkContext,
} from '../support/work-context';

/** iOS has killed apps that read many photo resources at once. */
const SOURCE_READ_CONCURRENCY = 2;
export const SOURCE_IDLE_TIMEOUT_MS = 60_000;
const WATCHDOG_INTERVAL_MS = 1000;

/** How long an aborted read may take to close its file before the session stops waiting for it. */
const ABORT_GRACE_MS = 2000;

function readWithIdleTimeout<Result>(
  read: (options: Required<StreamOptions>) => Promise<Result>,
  context: WorkContext,
): Promise<Result> {
  throwIfCancelled(context.signal);
  const controller = new AbortController();
  const reportProgress = createStreamOptions(context, COPY_PASS_WEIGHT).onProgress;
  let abortError: PortsideError | null = null;
  // Counted in timer ticks, so that the time during which iOS suspends the app does not count.
  let idleMs = 0;

  const abortRead = (error: PortsideError) => {
    abortError ??= error;
    idleMs = 0;
    controller.abort();
  };
  const cancelRead = () => abortRead(new PortsideError('cancelled', 'source read was aborted'));
  const onProgress = (byteCount: number) => {
    if (!abortError) idleMs = 0;
    reportProgress(byteCount);
  };

  let watchdog: ReturnType<typeof setInterval>;
  return new Promise<Result>((resolve, reject) => {
    context.signal.addEventListener('abort', cancelRead);
    watchdog = setInterval(() => {
      idleMs += WATCHDOG_INTERVAL_MS;
      if (abortError && idleMs >= ABORT_GRACE_MS) reject(abortError);
      if (idleMs >= SOURCE_IDLE_TIMEOUT_MS) {
        abortRead(new PortsideError('sourceTimeout', `source delivered no bytes for ${idleMs} ms`));
      }
    }, WATCHDOG_INTERVAL_MS);
    read({ signal: controller.signal, onProgress }).then(resolve, (error) =>
      reject(abortError ?? error),
    );
  }).finally(() => {
    clearInterval(watchdog);
    context.signal.removeEventListener('abort', cancelRead);
  });
}

/** Returns a function that gives each item of a session its `CopyContext`. They share one limit. */
export function createSourceGate(): (context: WorkContext) => CopyContext {
  const limitReads = pLimit(SOURCE_READ_CONCURRENCY);
  return (context) => ({
    ...context,
    readSource: (read) => limitReads(() => readWithIdleTimeout(read, context)),
  });
}
