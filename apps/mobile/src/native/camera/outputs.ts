import {
  PortsideError,
  VIDEO_BYTES_PER_SECOND,
  type CameraConfiguration,
  type Recording,
} from '@portside/core';
import {
  CommonResolutions,
  VisionCamera,
  type CameraPhotoOutput,
  type CameraVideoOutput,
  type Constraint,
} from 'react-native-vision-camera';
import { awaitLibraryCall } from '../library-call';
import { logError } from '../log-error';

export type FileOutput =
  | { mode: 'photo'; output: CameraPhotoOutput; constraints: Constraint[] }
  | { mode: 'video'; output: CameraVideoOutput; constraints: Constraint[] };

const FILE_URI_PREFIX = 'file://';
const VIDEO_RESOLUTIONS = { '1080p': CommonResolutions.FHD_16_9, '4K': CommonResolutions.UHD_16_9 };

/** The library takes a path. It would treat a URI as a relative path on the phone's storage. */
function convertToFilePath(fileUri: string): string {
  if (!fileUri.startsWith(`${FILE_URI_PREFIX}/`)) {
    throw new PortsideError('invalidPath', `fileUri is not an absolute file URI: ${fileUri}`);
  }
  return decodeURIComponent(fileUri.slice(FILE_URI_PREFIX.length));
}

/** Constraints are in order of priority. */
export function createFileOutput({ mode, quality, hasAudio }: CameraConfiguration): FileOutput {
  if (mode === 'photo') {
    const output = VisionCamera.createPhotoOutput({
      targetResolution: CommonResolutions.UHD_4_3,
      containerFormat: 'jpeg',
      quality: 0.9,
      qualityPrioritization: 'balanced',
    });
    return { mode, output, constraints: [{ resolutionBias: output }] };
  }
  const output = VisionCamera.createVideoOutput({
    targetResolution: VIDEO_RESOLUTIONS[quality],
    targetBitRate: VIDEO_BYTES_PER_SECOND[quality] * 8,
    enableAudio: hasAudio,
    fileType: 'mov',
    // The persistent recorder ignores `filePath`, and writes to the phone's storage.
    enablePersistentRecorder: false,
  });
  return {
    mode,
    output,
    constraints: [{ resolutionBias: output }, { fps: 30 }, { videoStabilizationMode: 'standard' }],
  };
}

/** Goes from memory to `fileUri`. `capturePhotoToFile` would write to the phone's storage. */
export async function capturePhoto(output: CameraPhotoOutput, fileUri: string): Promise<void> {
  const filePath = convertToFilePath(fileUri);
  const capturing = output.capturePhoto({}, {});
  const photo = await awaitLibraryCall('capturePhoto', capturing, () => 'cameraUnavailable');
  try {
    await awaitLibraryCall('saveToFileAsync', photo.saveToFileAsync(filePath), () => 'ioError');
  } finally {
    photo.dispose();
  }
}

export async function startRecorder(
  output: CameraVideoOutput,
  fileUri: string,
  maxFileSize: number,
): Promise<Recording> {
  const creating = output.createRecorder({ filePath: convertToFilePath(fileUri), maxFileSize });
  const recorder = await awaitLibraryCall('createRecorder', creating, () => 'ioError');
  let resolveEnded: (reason: Awaited<Recording['ended']>) => void;
  const ended: Recording['ended'] = new Promise((resolve) => {
    resolveEnded = resolve;
  });
  const starting = recorder.startRecording(
    (_filePath, reason) => resolveEnded(reason === 'stopped' ? 'stopped' : 'sizeLimit'),
    (error) => {
      logError(error);
      resolveEnded('error');
    },
  );
  await awaitLibraryCall('startRecording', starting, () => 'cameraUnavailable');
  return {
    ended,
    // `recordedDuration` is NaN until the first frame.
    getProgress: async () => ({
      durationSec: recorder.recordedDuration || 0,
      byteCount: recorder.recordedFileSize,
    }),
    stop: () => awaitLibraryCall('stopRecording', recorder.stopRecording()),
  };
}
