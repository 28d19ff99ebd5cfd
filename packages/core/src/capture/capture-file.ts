import { format } from 'date-fns/format';
import { z } from 'zod';
import { CAPTURES_DIRECTORY, formatLocalDay, RECORDINGS_DIRECTORY } from '../archive/layout';
import { byteCountSchema, timestampSchema, type MediaType } from '../model/media';
import { videoQualitySchema } from '../model/settings';
import { getFilename, joinPath } from '../support/paths';

const stopReasonSchema = z.enum([
  // The recorder finalises the clip.
  'user',
  'driveFull',
  'fileSizeLimit',
  'interrupted',
  'leftApp',
  'leftScreen',
  // The end of the clip may be lost.
  'driveTooSlow',
  'driveRemoved',
  'cameraError',
  'appClosed',
]);
export type StopReason = z.infer<typeof stopReasonSchema>;

const ABORT_REASONS: readonly StopReason[] = [
  'driveTooSlow',
  'driveRemoved',
  'cameraError',
  'appClosed',
];

export const captureFileSchema = z.object({
  id: z.string(),
  driveId: z.string(),
  /** In the recordings directory, until `fileState` is `stored`. */
  relativePath: z.string(),
  mediaType: z.enum(['photo', 'video']),
  quality: videoQualitySchema.nullable(),
  durationSec: z.number().nullable(),
  byteSize: byteCountSchema,
  createdAt: timestampSchema,
  status: z.enum(['recording', 'saved', 'aborted']),
  /** Null while `status` is `recording`. */
  stopReason: stopReasonSchema.nullable(),
  /** A `stored` file has its final name and a manifest entry. A `discarded` one was unplayable. */
  fileState: z.enum(['pending', 'stored', 'discarded']),
});
export type CaptureFile = z.infer<typeof captureFileSchema>;

/** Sorts by time, and is unique on a drive: `VID_20260514_093015123.MOV`. */
export function createCaptureFilename(mediaType: MediaType, createdAt: number): string {
  const time = format(createdAt, 'yyyyMMdd_HHmmssSSS');
  return mediaType === 'video' ? `VID_${time}.MOV` : `IMG_${time}.JPG`;
}

/** Null for any other file, such as the `._` files that macOS adds. */
export function getCaptureMediaType(filename: string): MediaType | null {
  if (/^[^.].*\.mov$/i.test(filename)) return 'video';
  return /^[^.].*\.jpg$/i.test(filename) ? 'photo' : null;
}

export function createCaptureFile(
  filename: string,
  fields: Pick<CaptureFile, 'driveId' | 'mediaType' | 'quality' | 'createdAt'>,
): CaptureFile {
  return {
    ...fields,
    id: joinPath(fields.driveId, filename),
    relativePath: joinPath(RECORDINGS_DIRECTORY, filename),
    durationSec: null,
    byteSize: 0,
    status: 'recording',
    stopReason: null,
    fileState: 'pending',
  };
}

export function markStopped(file: CaptureFile, stopReason: StopReason): CaptureFile {
  return { ...file, stopReason, status: ABORT_REASONS.includes(stopReason) ? 'aborted' : 'saved' };
}

export function markDiscarded(file: CaptureFile): CaptureFile {
  return { ...file, status: 'aborted', fileState: 'discarded' };
}

export function getFinalLocation(file: CaptureFile): { directory: string; filename: string } {
  return {
    directory: joinPath(CAPTURES_DIRECTORY, formatLocalDay(file.createdAt)),
    filename: getFilename(file.relativePath),
  };
}
