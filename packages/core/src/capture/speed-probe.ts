import { v4 as createUuid } from 'uuid';
import { TEMPORARY_DIRECTORY } from '../archive/layout';
import type { DriveVolume } from '../devices/drive-volume';
import { catchErrorCode } from '../model/errors';
import { joinPath } from '../support/paths';

export const PROBE_BYTE_COUNT = 64e6;

/** A drive that needs longer is far below the speed for 4K, so the bytes so far are enough. */
const PROBE_WRITE_TIMEOUT_MS = 5000;

/** Resolves to bytes per second, with the flush inside the timing. Leaves no file. */
export async function measureWriteSpeed(volume: DriveVolume): Promise<number> {
  const path = joinPath(TEMPORARY_DIRECTORY, createUuid());
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), PROBE_WRITE_TIMEOUT_MS);
  const startedAt = Date.now();
  let writtenCount = 0;
  try {
    const writing = volume.writeFile({ kind: 'filler', byteCount: PROBE_BYTE_COUNT }, path, {
      modifiedAt: startedAt,
      signal: timeout.signal,
      onProgress(byteCount) {
        writtenCount = byteCount;
      },
    });
    const byteCount = (await catchErrorCode(writing, 'cancelled', null))?.byteSize ?? writtenCount;
    if (byteCount > 0) await volume.flush(path);
    return (byteCount * 1000) / Math.max(1, Date.now() - startedAt);
  } finally {
    clearTimeout(timer);
    // If removal fails, the next connection empties the temporary directory.
    await Promise.allSettled([volume.removeFile(path)]);
  }
}
