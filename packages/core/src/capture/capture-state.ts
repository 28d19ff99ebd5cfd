import type { LensType, RecordingProgress } from '../devices/camera-recorder';
import type { EngineParts } from '../engine/engine-parts';
import type { ErrorCode } from '../model/errors';
import type { MediaType } from '../model/media';
import type { CameraState } from './camera-control';
import { isDriveFull, isQualityBlocked } from './capture-rules';

export type SpeedProbe =
  | { status: 'unmeasured' }
  | { status: 'measured'; bytesPerSecond: number }
  | { status: 'failed'; errorCode: ErrorCode };

/** Why the shutter cannot start a capture. */
export type CaptureBlocker =
  | 'noDrive'
  | 'readOnly'
  | 'driveFull'
  | 'cameraUnavailable'
  | 'interrupted'
  | 'measuring'
  | 'probeFailed'
  | 'qualityBlocked'
  | 'cameraStarting';

export interface CaptureState {
  mode: MediaType;
  lensType: LensType;
  /** Of the current connection. */
  probe: SpeedProbe;
  activity: 'idle' | 'takingPhoto' | 'starting' | 'recording' | 'stopping';
  /** Of the clip that is being recorded. */
  progress: RecordingProgress;
  /** Kept current while the screen is open. */
  blocker: CaptureBlocker | null;
}

/** Conditions that rule out both the speed probe and a capture. */
export function findDriveBlocker({ drives }: EngineParts): CaptureBlocker | null {
  const { connection } = drives.store.getState();
  const drive = connection && drives.savedDrives.getState()[connection.driveId];
  if (!connection || !drive) return 'noDrive';
  const { writeBlocker } = connection.archive;
  if (writeBlocker === 'readOnly') return 'readOnly';
  return writeBlocker === 'diskFull' || isDriveFull(drive.freeBytes) ? 'driveFull' : null;
}

export function findBlocker(
  parts: EngineParts,
  { mode, probe }: CaptureState,
  camera: CameraState,
): CaptureBlocker | null {
  const driveBlocker = findDriveBlocker(parts);
  if (driveBlocker) return driveBlocker;
  if (camera.status === 'unavailable') return 'cameraUnavailable';
  if (camera.isInterrupted) return 'interrupted';
  if (mode === 'video') {
    if (probe.status === 'unmeasured') return 'measuring';
    if (probe.status === 'failed') return 'probeFailed';
    const { videoQuality } = parts.settings.store.getState();
    if (isQualityBlocked(videoQuality, probe.bytesPerSecond)) return 'qualityBlocked';
  }
  return camera.status === 'running' ? null : 'cameraStarting';
}
