import { describe, expect, it } from 'vitest';
import {
  estimateBacklogSec,
  getClipLimit,
  getRemainingRecordSec,
  isQualityBlocked,
} from './capture-rules';

describe('capture rules', () => {
  it('block 4K below 40 MB/s, and never 1080p', () => {
    expect(isQualityBlocked('4K', 39_999_999)).toBe(true);
    expect(isQualityBlocked('4K', 40e6)).toBe(false);
    expect(isQualityBlocked('1080p', 1e6)).toBe(false);
  });

  it('count remaining time at the chosen quality, without the last 100 MB', () => {
    expect(getRemainingRecordSec(1.1e9, '1080p')).toBe(500);
    expect(getRemainingRecordSec(1.1e9, '4K')).toBe(160);
    expect(getRemainingRecordSec(50e6, '1080p')).toBe(0);
  });

  it('limit a clip by free space or by FAT32, whichever comes first', () => {
    const maxFileBytes = 2 ** 32 - 1;
    const spaceLimit = { byteCount: 1e9, reason: 'driveFull' };
    expect(getClipLimit({ freeBytes: 1.1e9, maxFileBytes })).toEqual(spaceLimit);
    expect(getClipLimit({ freeBytes: 1.1e9, maxFileBytes: null })).toEqual(spaceLimit);
    const fileLimit = getClipLimit({ freeBytes: 60e9, maxFileBytes });
    expect(fileLimit.reason).toBe('fileSizeLimit');
    expect(fileLimit.byteCount).toBeLessThan(maxFileBytes - 50e6);
  });

  it.each([
    ['a drive that keeps up', 10, 20e6, 20e6, 0],
    ['bytes that are not written', 10, 20e6, 12e6, 4],
    ['time that the recorder has not accepted', 6, 12e6, 12e6, 4],
    ['a recorder that has produced nothing', 0, 0, 0, 10],
  ])('estimate the backlog of %s', (_name, durationSec, byteCount, byteSize, expectedSec) => {
    expect(estimateBacklogSec(10, { durationSec, byteCount }, byteSize)).toBe(expectedSec);
  });
});
