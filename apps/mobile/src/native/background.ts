import type { AppLifecycle, BackgroundExecution } from '@portside/core';
import BackgroundFetch from 'react-native-background-fetch';
import { awaitLibraryCall } from './library-call';
import { logError } from './log-error';
import { beginBackgroundActivity } from './portside';

/** Listed in Info.plist. The library registers only identifiers that have its vendor's prefix. */
const RESUME_TASK_ID = 'com.transistorsoft.portside.resume';
const MINIMUM_FETCH_INTERVAL_MINUTES = 15;

/**
 * Two kinds of launch call the wake handler: the processing task that `scheduleWake` asks for,
 * which lasts minutes but tends to need external power, and the short periodic app refresh.
 */
export function createBackgroundExecution(lifecycle: AppLifecycle): BackgroundExecution {
  const controllersByTaskId = new Map<string, AbortController>();
  let wakeHandler: ((signal: AbortSignal) => Promise<void>) | null = null;
  let isWakeDeferred = false;

  async function scheduleWake(): Promise<void> {
    // Finishing a task makes the library forget its identifier, with any request made meanwhile.
    isWakeDeferred = controllersByTaskId.has(RESUME_TASK_ID);
    if (isWakeDeferred) return;
    await awaitLibraryCall(
      'BackgroundFetch.scheduleTask',
      BackgroundFetch.scheduleTask({ taskId: RESUME_TASK_ID, delay: 0, periodic: false }),
    );
  }

  async function runTask(taskId: string): Promise<void> {
    const controller = new AbortController();
    controllersByTaskId.set(taskId, controller);
    await wakeHandler?.(controller.signal).catch(logError);
    controllersByTaskId.delete(taskId);
    BackgroundFetch.finish(taskId);
    if (isWakeDeferred) await scheduleWake().catch(logError);
  }

  function expireTask(taskId: string): void {
    const controller = controllersByTaskId.get(taskId);
    if (controller) controller.abort();
    else BackgroundFetch.finish(taskId);
  }

  return {
    beginActivity: beginBackgroundActivity,
    scheduleWake,
    setWakeHandler(handler) {
      wakeHandler = handler;
      // Rejects when Background App Refresh is off. Transfers then resume in the foreground.
      awaitLibraryCall(
        'BackgroundFetch.configure',
        BackgroundFetch.configure(
          { minimumFetchInterval: MINIMUM_FETCH_INTERVAL_MINUTES },
          runTask,
          expireTask,
        ),
      ).catch(logError);
      // After a cold launch, the library holds the processing task until it is scheduled again.
      if (lifecycle.getState() === 'background') scheduleWake().catch(logError);
      return () => {
        if (wakeHandler === handler) wakeHandler = null;
      };
    },
  };
}
