import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import type { DriveVolume } from '../devices/drive-volume';
import { PortsideError } from '../model/errors';
import { measureWriteSpeed } from './speed-probe';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function runProbe(writeFile: DriveVolume['writeFile'], flushMs: number) {
  const volume: Partial<DriveVolume> = {
    writeFile,
    flush: () => new Promise((resolve) => setTimeout(resolve, flushMs)),
    removeFile: vi.fn(),
  };
  const measuring = measureWriteSpeed(volume as DriveVolume);
  await vi.runAllTimersAsync();
  expect(volume.removeFile).toHaveBeenCalledOnce();
  return measuring;
}

describe('measureWriteSpeed', () => {
  it('includes the flush, so that a write cache does not count', async () => {
    const writeToCache = async () => ({ byteSize: 64e6, contentHash: '', sha256: '' });
    expect(await runProbe(writeToCache, 3200)).toBe(20e6);
  });

  it('uses the bytes so far when the write times out', async () => {
    const writeSlowly: DriveVolume['writeFile'] = (_source, _path, { signal, onProgress }) =>
      new Promise((_resolve, reject) => {
        onProgress?.(6e6);
        signal?.addEventListener('abort', () => reject(new PortsideError('cancelled', 'aborted')));
      });
    expect(await runProbe(writeSlowly, 1000)).toBe(1e6);
  });
});
