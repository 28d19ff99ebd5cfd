import type { Unsubscribe } from '../devices/io';
import type { Engine } from '../engine/engine';
import { catchErrorCode } from '../model/errors';

const MINIMUM_REST_MS = 250;
const MAXIMUM_REST_MS = 5000;

/** Recurring work rests this many times as long as it ran, however large the library is. */
const REST_FACTOR = 8;

/** Returns a function that requests a run of `work`. Requests during a run or a rest share one. */
function createPacedWork(
  work: () => Promise<void>,
  signal: AbortSignal,
  logError: (error: unknown) => void,
): () => void {
  let isBusy = false;
  let isRequested = false;
  let restTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(restTimer));

  async function runWork(): Promise<void> {
    isBusy = isRequested && !signal.aborted;
    isRequested = false;
    if (!isBusy) return;
    const startedAt = Date.now();
    await work().catch(logError);
    if (signal.aborted) return;
    const restMs = Math.max(MINIMUM_REST_MS, (Date.now() - startedAt) * REST_FACTOR);
    restTimer = setTimeout(() => void runWork(), Math.min(restMs, MAXIMUM_REST_MS));
  }

  return () => {
    isRequested = true;
    if (!isBusy) void runWork();
  };
}

/** Keeps the library's listing, its sizes and the Dashboard's figures current. */
export function watchLibrary({
  services,
  library,
  records,
  overview,
  settings,
  sessions,
}: Engine): Unsubscribe {
  const { logError } = services;
  const controller = new AbortController();
  const { signal } = controller;

  const requestListing = createPacedWork(
    async () => {
      await catchErrorCode(library.listAssets(), 'permissionDenied', []);
    },
    signal,
    logError,
  );
  const requestOverview = createPacedWork(
    async () => {
      if (library.store.getState().assets) await overview.update();
    },
    signal,
    logError,
  );
  const lookUpResources = async () => {
    await library.lookUpAll(signal);
    await library.pruneCache();
  };

  const subscriptions = [
    services.photoLibrary.subscribe(requestListing),
    services.lifecycle.subscribe((state) => {
      if (state === 'active') requestListing();
    }),
    settings.store.subscribe((current, previous) => {
      if (current.hasCompletedOnboarding !== previous.hasCompletedOnboarding) requestListing();
    }),
    library.store.subscribe((current, previous) => {
      if (current.assets !== previous.assets) lookUpResources().catch(logError);
      requestOverview();
    }),
    records.store.subscribe(requestOverview),
    sessions.store.subscribe(({ progress }, previous) => {
      if (!progress?.session.endedAt || previous.progress?.session.endedAt) return;
      requestListing();
      overview.update().catch(logError);
    }),
  ];
  requestListing();
  return () => {
    controller.abort();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
