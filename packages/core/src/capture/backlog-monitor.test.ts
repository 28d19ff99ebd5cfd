import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { monitorBacklog } from './backlog-monitor';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

/** The recorder produces one byte a millisecond. */
function startMonitor(getByteSizeOnDrive: () => Promise<number>) {
  const onBacklogExceeded = vi.fn();
  monitorBacklog({
    recording: {
      getProgress: async () => ({ durationSec: Date.now() / 1000, byteCount: Date.now() }),
      stop: vi.fn(),
      ended: new Promise(vi.fn()),
    },
    getByteSizeOnDrive,
    onBacklogExceeded,
    onProgress: vi.fn(),
    onError: vi.fn(),
  });
  return onBacklogExceeded;
}

describe('monitorBacklog', () => {
  it('accepts a steady backlog of under 3 s', async () => {
    const onBacklogExceeded = startMonitor(async () => Math.max(0, Date.now() - 2900));
    await vi.advanceTimersByTimeAsync(60_000);
    expect(onBacklogExceeded).not.toHaveBeenCalled();
  });

  it.each([
    ['writes at half the rate', async () => Date.now() / 2, 6000],
    ['stops answering', () => new Promise<number>(vi.fn()), 3000],
    ['fails every poll', () => Promise.reject(new Error('injected failure')), 3000],
  ])('reports a drive that %s', async (_name, getByteSize, toleratedMs) => {
    const onBacklogExceeded = startMonitor(getByteSize);
    await vi.advanceTimersByTimeAsync(toleratedMs);
    expect(onBacklogExceeded).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(250);
    expect(onBacklogExceeded).toHaveBeenCalled();
  });

  it('is not misled by a JavaScript thread that was blocked', async () => {
    const onBacklogExceeded = startMonitor(async () => Date.now());
    vi.setSystemTime(10_000);
    await vi.advanceTimersByTimeAsync(1000);
    expect(onBacklogExceeded).not.toHaveBeenCalled();
  });
});
