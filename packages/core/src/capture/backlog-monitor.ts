import type { Recording, RecordingProgress } from '../devices/camera-recorder';
import type { Unsubscribe } from '../devices/io';
import { estimateBacklogSec, MAX_BACKLOG_SEC } from './capture-rules';

const POLL_INTERVAL_MS = 250;
const MAX_MISSED_POLL_COUNT = (MAX_BACKLOG_SEC * 1000) / POLL_INTERVAL_MS;

interface BacklogMonitorOptions {
  recording: Recording;
  getByteSizeOnDrive(): Promise<number>;
  onProgress(progress: RecordingProgress): void;
  onBacklogExceeded(): void;
  onError(error: unknown): void;
}

/**
 * Polls a recording that has just started. A drive that answers no poll for `MAX_BACKLOG_SEC` is
 * too slow as well. That is counted in polls, so that a busy JavaScript thread stops no recording.
 */
export function monitorBacklog(options: BacklogMonitorOptions): Unsubscribe {
  const startedAt = Date.now();
  let missedPollCount = 0;
  let isPolling = false;
  let isActive = true;

  async function pollBacklog(): Promise<void> {
    // In this order, a delay between the readings can only lower the estimate.
    const elapsedSec = (Date.now() - startedAt) / 1000;
    const progress = await options.recording.getProgress();
    if (isActive) options.onProgress(progress);
    const backlogSec = estimateBacklogSec(elapsedSec, progress, await options.getByteSizeOnDrive());
    missedPollCount = 0;
    if (isActive && backlogSec > MAX_BACKLOG_SEC) options.onBacklogExceeded();
  }

  const timer = setInterval(() => {
    missedPollCount += 1;
    if (missedPollCount > MAX_MISSED_POLL_COUNT) options.onBacklogExceeded();
    if (isPolling) return;
    isPolling = true;
    void pollBacklog()
      .catch(options.onError)
      .finally(() => {
        isPolling = false;
      });
  }, POLL_INTERVAL_MS);

  return () => {
    isActive = false;
    clearInterval(timer);
  };
}
