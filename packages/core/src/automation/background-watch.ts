import type { Unsubscribe } from '../devices/io';
import type { BackgroundActivity } from '../devices/phone';
import type { Engine } from '../engine/engine';
import type { SessionProgress } from '../session/session-run';

export function isWorking(progress: SessionProgress | null): progress is SessionProgress {
  return progress?.session.state === 'running' && progress.phase !== 'awaitingSpaceDecision';
}

/** Resolves when no session is making progress, or when `signal` aborts. */
function waitUntilNotWorking({ sessions }: Engine, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const checkProgress = () => {
      const { progress } = sessions.store.getState();
      const isStarting = sessions.isBusy && (!progress || progress.session.endedAt !== null);
      if (!signal.aborted && (isStarting || isWorking(progress))) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = sessions.store.subscribe(checkProgress);
    signal.addEventListener('abort', checkProgress);
    checkProgress();
  });
}

/** Keeps a session going outside the foreground for as long as iOS allows. */
export function watchBackground(engine: Engine): Unsubscribe {
  const { services, sessions, settings, backups, database } = engine;
  const { lifecycle, background, logError } = services;
  let activity: BackgroundActivity | null = null;
  /** What iOS grants now: an activity's time, a background launch's time, or none. */
  let allowance: 'activity' | 'wake' | 'expired' = 'activity';

  function updateActivity(): void {
    const { progress } = sessions.store.getState();
    if (
      isWorking(progress) &&
      allowance === 'activity' &&
      settings.store.getState().backgroundBackup
    ) {
      const { bytesDone, bytesTotal } = progress.session;
      activity ??= background.beginActivity({
        isUserInitiated: progress.isUserInitiated,
        onExpire: expireAllowance,
      });
      activity.reportProgress(bytesTotal > 0 ? bytesDone / bytesTotal : 0);
    } else {
      activity?.end(progress?.session.state === 'completed');
      activity = null;
    }
  }

  function updateCondition(): void {
    const isInBackground = lifecycle.getState() === 'background';
    if (!isInBackground) allowance = 'activity';
    const { backgroundBackup } = settings.store.getState();
    sessions.setCondition(
      'background',
      isInBackground && (allowance === 'expired' || !backgroundBackup),
    );
    updateActivity();
    if (!isInBackground) return;
    void database.flush();
    // Requested early, because a suspended app gets no chance to ask.
    const hasWork = sessions.isBusy || backups.status.getState().unfinishedRequest !== null;
    if (backgroundBackup && hasWork) background.scheduleWake().catch(logError);
  }

  function expireAllowance(): void {
    activity = null;
    allowance = 'expired';
    updateCondition();
  }

  async function continueInBackground(signal: AbortSignal): Promise<void> {
    if (!settings.store.getState().backgroundBackup) return;
    await Promise.all([engine.drives.refresh(), engine.computers.refresh()]);
    if (lifecycle.getState() !== 'background') return;
    // A running activity may have much more time left than a launch has.
    if (!activity) {
      allowance = 'wake';
      backups.resumeInterrupted().catch(logError);
      sessions.takeSmallestItemsFirst();
    }
    updateCondition();
    await waitUntilNotWorking(engine, signal);
    // Opening the app meanwhile has replaced the launch's time with an activity's.
    if (allowance === 'wake') expireAllowance();
  }

  const subscriptions = [
    lifecycle.subscribe(updateCondition),
    settings.store.subscribe(updateCondition),
    sessions.store.subscribe(updateActivity),
    background.setWakeHandler(continueInBackground),
  ];
  updateCondition();
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    activity?.end(false);
  };
}
