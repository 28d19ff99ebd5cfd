import type { LensType, Recording } from '@portside/core';
import { loadMovieParts } from './fragments';

const SLICES_PER_SECOND = 20;
/** How long the recorder keeps writing its backlog after a stop. It drops the rest. */
const FINALIZE_TIMEOUT_MS = 1500;

export interface FakeRecordingOptions {
  lensType: LensType;
  bytesPerSecond: number;
  maxFileBytes: number;
  appendBytes(bytes: Uint8Array): Promise<void>;
}

export interface FakeRecording extends Recording {
  /** Closes the file where it is, as a camera failure or a killed app does. */
  abort(): void;
}

/** Produces one-second fragments in real time, and writes them as fast as the drive accepts them. */
export function startFakeRecording(options: FakeRecordingOptions): FakeRecording {
  const { bytesPerSecond, maxFileBytes, appendBytes } = options;
  const { header, createFragment } = loadMovieParts(options.lensType);
  const sliceBytes = bytesPerSecond / SLICES_PER_SECOND;
  const maxDurationSec = Math.floor((maxFileBytes - header.length) / bytesPerSecond);
  const startedAt = Date.now();
  let stopRequest: { durationSec: number; deadline: number } | null = null;
  let wakeWriter: (() => void) | undefined;

  /** A stop completes the fragment in progress at once. */
  const getDurationSec = () =>
    stopRequest?.durationSec ?? Math.min(maxDurationSec, (Date.now() - startedAt) / 1000);

  function requestStop(timeoutMs: number): void {
    stopRequest = {
      durationSec: Math.min(maxDurationSec, Math.max(1, Math.ceil(getDurationSec()))),
      deadline: Math.min(stopRequest?.deadline ?? Infinity, Date.now() + timeoutMs),
    };
    wakeWriter?.();
  }

  async function waitForVideo(durationSec: number): Promise<void> {
    while (!stopRequest && getDurationSec() < durationSec) {
      await new Promise<void>((resolve) => {
        wakeWriter = resolve;
        setTimeout(resolve, 1000 / SLICES_PER_SECOND);
      });
    }
  }

  async function writeMovie(): Recording['ended'] {
    await appendBytes(header);
    for (let index = 0; index < maxDurationSec; index += 1) {
      const fragment = createFragment(index, bytesPerSecond);
      for (let offset = 0; offset < fragment.length; offset += sliceBytes) {
        await waitForVideo(index + (offset + sliceBytes) / bytesPerSecond);
        if (stopRequest && index >= stopRequest.durationSec) return 'stopped';
        if (stopRequest && Date.now() >= stopRequest.deadline) return 'error';
        await appendBytes(fragment.subarray(offset, offset + sliceBytes));
      }
    }
    return 'sizeLimit';
  }

  return {
    // A real recorder reports a failed write in the same way, without its cause.
    ended: writeMovie().catch(() => 'error'),
    async getProgress() {
      const durationSec = getDurationSec();
      return { durationSec, byteCount: header.length + Math.round(durationSec * bytesPerSecond) };
    },
    stop: async () => requestStop(FINALIZE_TIMEOUT_MS),
    abort: () => requestStop(0),
  };
}
