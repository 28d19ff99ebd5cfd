import type { BackgroundActivityOptions, BackgroundExecution } from '@portside/core';

export interface ActivityRecord {
  isUserInitiated: boolean;
  fraction: number;
  state: 'running' | 'succeeded' | 'failed' | 'expired';
}

export function createFakeBackground(onChange: () => void) {
  const activities: { record: ActivityRecord; options: BackgroundActivityOptions }[] = [];
  let wakeHandler: ((signal: AbortSignal) => Promise<void>) | null = null;
  let wakeController: AbortController | null = null;
  let isWakeScheduled = false;

  const background: BackgroundExecution = {
    beginActivity(options) {
      const { isUserInitiated } = options;
      const record: ActivityRecord = { isUserInitiated, fraction: 0, state: 'running' };
      activities.push({ record, options });
      onChange();
      return {
        reportProgress(fraction) {
          record.fraction = fraction;
        },
        end(isSuccess) {
          if (record.state === 'running') record.state = isSuccess ? 'succeeded' : 'failed';
          onChange();
        },
      };
    },
    setWakeHandler(handler) {
      wakeHandler = handler;
      return () => {
        if (wakeHandler === handler) wakeHandler = null;
      };
    },
    async scheduleWake() {
      isWakeScheduled = true;
      onChange();
    },
  };

  const controls = {
    getActivities: () => activities.map(({ record }) => ({ ...record })),
    isWakeScheduled: () => isWakeScheduled,
    /** Ends the background time of every running activity, and of the current wake. */
    expire() {
      for (const { record, options } of [...activities]) {
        if (record.state !== 'running') continue;
        record.state = 'expired';
        options.onExpire();
      }
      wakeController?.abort();
      onChange();
    },
    /** Runs one background launch, and resolves when the app's handler has. */
    async wake() {
      isWakeScheduled = false;
      wakeController = new AbortController();
      onChange();
      await wakeHandler?.(wakeController.signal);
    },
  };

  return { background, controls };
}
