import { SPACE_MARGIN_BYTES } from '../backup/space-check';
import type { RecordingProgress } from '../devices/camera-recorder';
import type { VolumeInfo } from '../devices/drive-volume';
import type { VideoQuality } from '../model/settings';

/** The average rate that the recorder is asked for, at 30 frames a second: 16 and 50 Mbit/s. */
export const VIDEO_BYTES_PER_SECOND: Record<VideoQuality, number> = { '1080p': 2e6, '4K': 6.25e6 };

export const MIN_4K_WRITE_BYTES_PER_SECOND = 40e6;
export const MAX_BACKLOG_SEC = 3;

/** The recorder writes the movie's index after it has reached its size limit. */
const USABLE_FILE_SIZE_FRACTION = 0.98;

export interface ClipLimit {
  byteCount: number;
  /** Why a clip ends when it reaches `byteCount`. */
  reason: 'driveFull' | 'fileSizeLimit';
}

export function isQualityBlocked(quality: VideoQuality, writeBytesPerSecond: number): boolean {
  return quality === '4K' && writeBytesPerSecond < MIN_4K_WRITE_BYTES_PER_SECOND;
}

/** Leaves room to finalise the clip and to write its manifest entry. */
function getUsableBytes(freeBytes: number): number {
  return Math.max(0, freeBytes - SPACE_MARGIN_BYTES);
}

export function getRemainingRecordSec(freeBytes: number, quality: VideoQuality): number {
  return Math.floor(getUsableBytes(freeBytes) / VIDEO_BYTES_PER_SECOND[quality]);
}

/** True when the usable space holds less than a second of 4K, which is about one photo. */
export function isDriveFull(freeBytes: number): boolean {
  return getRemainingRecordSec(freeBytes, '4K') === 0;
}

export function getClipLimit(info: Pick<VolumeInfo, 'freeBytes' | 'maxFileBytes'>): ClipLimit {
  const usableBytes = getUsableBytes(info.freeBytes);
  const fileBytes = Math.floor((info.maxFileBytes ?? Infinity) * USABLE_FILE_SIZE_FRACTION);
  return fileBytes < usableBytes
    ? { byteCount: fileBytes, reason: 'fileSizeLimit' }
    : { byteCount: usableBytes, reason: 'driveFull' };
}

/**
 * Seconds of `elapsedSec` that are not on the drive. The recorder has no backlog event, so this
 * counts both the time that it has not accepted and the bytes that it has not written.
 */
export function estimateBacklogSec(
  elapsedSec: number,
  progress: RecordingProgress,
  byteSizeOnDrive: number,
): number {
  const writtenFraction =
    progress.byteCount > 0 ? Math.min(1, byteSizeOnDrive / progress.byteCount) : 0;
  return Math.max(0, elapsedSec - progress.durationSec * writtenFraction);
}
