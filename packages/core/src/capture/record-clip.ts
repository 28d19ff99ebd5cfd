import { RECORDINGS_DIRECTORY } from '../archive/layout';
import { createFlushedDirectory } from '../archive/volume-files';
import type { Recording, RecordingProgress } from '../devices/camera-recorder';
import type { EngineParts } from '../engine/engine-parts';
import { PortsideError } from '../model/errors';
import type { DriveConnection } from '../targets/drive-connection';
import { monitorBacklog } from './backlog-monitor';
import type { CameraControl } from './camera-control';
import {
  createCaptureFile,
  createCaptureFilename,
  markStopped,
  type StopReason,
} from './capture-file';
import type { CaptureFiles } from './capture-files';
import { getClipLimit, isDriveFull } from './capture-rules';

export interface ClipOptions {
  parts: EngineParts;
  connection: DriveConnection;
  camera: CameraControl;
  files: CaptureFiles;
  /** Resolves when the caller asks for the recording to stop. */
  stopRequest: Promise<StopReason>;
  onProgress(progress: RecordingProgress): void;
  /** The stop reason is known, and the recorder is closing the file. */
  onStopping(): void;
}

/** A condition of the phone under which a recording cannot go on, or null. */
function findStopCondition({ parts, connection, camera }: ClipOptions): StopReason | null {
  if (parts.drives.store.getState().connection !== connection) return 'driveRemoved';
  if (parts.services.lifecycle.getState() === 'background') return 'leftApp';
  return camera.store.getState().isInterrupted ? 'interrupted' : null;
}

/** The recorder reports every failure alike, so the cause is read from the drive and the phone. */
async function explainFailure(options: ClipOptions): Promise<StopReason> {
  const { drives, services } = options.parts;
  await drives.refresh();
  await drives.refreshCapacity();
  const freeBytes = drives.savedDrives.getState()[options.connection.driveId]?.freeBytes ?? 0;
  const condition = findStopCondition(options);
  if (condition) return condition;
  // iOS can end the recording before it reports that the app is in the background.
  if (services.lifecycle.getState() === 'inactive') return 'leftApp';
  return isDriveFull(freeBytes) ? 'driveFull' : 'cameraError';
}

async function waitForStopReason(
  options: ClipOptions,
  {
    recording,
    filename,
    limitReason,
  }: { recording: Recording; filename: string; limitReason: StopReason },
): Promise<StopReason> {
  const { parts, connection, camera, stopRequest, onProgress } = options;
  const { drives, services } = parts;
  const subscriptions: (() => void)[] = [];
  const condition = new Promise<StopReason>((resolve) => {
    const checkConditions = () => {
      const reason = findStopCondition(options);
      if (reason) resolve(reason);
    };
    subscriptions.push(
      drives.store.subscribe(checkConditions),
      services.lifecycle.subscribe(checkConditions),
      camera.store.subscribe(checkConditions),
      monitorBacklog({
        recording,
        onProgress,
        async getByteSizeOnDrive() {
          const entries = await connection.archive.listFiles(RECORDINGS_DIRECTORY);
          return entries.find(({ name }) => name === filename)?.byteSize ?? 0;
        },
        onBacklogExceeded: () => resolve('driveTooSlow'),
        onError(error) {
          services.logError(error);
          void drives.refresh();
        },
      }),
    );
    checkConditions();
  });
  const reason = await Promise.race([
    stopRequest,
    condition,
    recording.ended.then((ending) => (ending === 'sizeLimit' ? limitReason : null)),
  ]);
  subscriptions.forEach((unsubscribe) => unsubscribe());
  return reason ?? explainFailure(options);
}

/**
 * Records one clip into the recordings directory, and resolves when the recorder has closed it.
 * Rejects only when the recording could not start. Either way the clip's record is left pending.
 */
export async function recordClip(options: ClipOptions): Promise<void> {
  const { parts, connection, files } = options;
  const { camera, logError } = parts.services;
  const { volume, driveId } = connection;
  const info = await volume.getInfo();
  if (isDriveFull(info.freeBytes)) {
    throw new PortsideError('diskFull', `freeBytes ${info.freeBytes} is too low to record`);
  }
  const limit = getClipLimit(info);
  const createdAt = Date.now();
  const filename = createCaptureFilename('video', createdAt);
  const quality = parts.settings.store.getState().videoQuality;
  const file = createCaptureFile(filename, { driveId, mediaType: 'video', quality, createdAt });
  await createFlushedDirectory(volume, RECORDINGS_DIRECTORY);
  await files.saveRecord(file);

  const recording = await camera
    .startRecording(volume.getFileUri(file.relativePath), limit.byteCount)
    .catch(async (error: unknown) => {
      await files.saveRecord(markStopped(file, 'cameraError'));
      throw error;
    });
  options.onProgress({ durationSec: 0, byteCount: 0 });
  const reason = await waitForStopReason(options, {
    recording,
    filename,
    limitReason: limit.reason,
  });
  options.onStopping();
  await Promise.all([
    recording.stop().catch(logError),
    files.saveRecord(markStopped(file, reason)),
  ]);
  // A stop that the user asked for can still fail, and lose the end of the clip.
  if ((await recording.ended) === 'error' && reason === 'user') {
    await files.saveRecord(markStopped(file, await explainFailure(options)));
  }
}
