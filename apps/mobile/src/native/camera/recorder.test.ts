import type { CameraConfiguration } from '@portside/core';
import { VisionCamera, type CameraPreviewOutput } from 'react-native-vision-camera';
import { createCameraRecorder } from './recorder';

jest.mock('../log-error');
jest.mock('react-native-vision-camera', () => ({
  ...jest.requireActual('react-native-vision-camera/src/utils/CommonResolutions'),
  VisionCamera: {},
}));

const DRIVE_URI = 'file:///private/var/mobile/Library/LiveFiles/My%20SSD%20%231';
const DRIVE_PATH = '/private/var/mobile/Library/LiveFiles/My SSD #1';

async function startCamera(configuration: Partial<CameraConfiguration> = {}) {
  const subscribe = () => jest.fn().mockReturnValue({ remove: jest.fn() });
  const resolveTo = (value?: unknown) => jest.fn().mockResolvedValue(value);
  const cameraDevices = ['wide-angle', 'ultra-wide-angle'].map((type) => ({
    type,
    position: 'back',
  }));
  const photo = { saveToFileAsync: resolveTo(), dispose: jest.fn() };
  const recorder = { startRecording: resolveTo(), recordedDuration: NaN, recordedFileSize: 0 };
  const videoOutput = { createRecorder: resolveTo(recorder), outputOrientation: 'up' };
  const orientation = { startOrientationUpdates: jest.fn(), stopOrientationUpdates: jest.fn() };
  const session = {
    isRunning: true,
    configure: resolveTo([{}]),
    start: resolveTo(),
    stop: resolveTo(),
    addOnInterruptionStartedListener: subscribe(),
    addOnInterruptionEndedListener: subscribe(),
    addOnErrorListener: subscribe(),
  };
  Object.assign(VisionCamera, {
    createDeviceFactory: resolveTo({ cameraDevices }),
    createCameraSession: resolveTo(session),
    createOrientationManager: () => orientation,
    createPhotoOutput: () => ({ capturePhoto: resolveTo(photo) }),
    createVideoOutput: jest.fn(() => videoOutput),
  });
  const previewOutput = { outputOrientation: 'up' } as CameraPreviewOutput;
  const camera = createCameraRecorder({ getOutput: () => previewOutput, getView: () => null });
  const listener = { onRotationChange: jest.fn(), onInterruptionChange: jest.fn() };
  await camera.start(
    { lensType: 'wide', mode: 'video', quality: '4K', hasAudio: false, ...configuration },
    listener,
  );
  return { camera, listener, session, photo, recorder, videoOutput, previewOutput, orientation };
}

describe('the camera recorder', () => {
  it('connects the chosen physical camera, without a zoom', async () => {
    const { session } = await startCamera({ lensType: 'ultraWide' });
    const [[[connection]]] = session.configure.mock.calls;
    expect(connection.input.type).toBe('ultra-wide-angle');
    expect(connection).not.toHaveProperty('initialZoom');
  });

  it('rejects a lens that the phone lacks', async () => {
    await expect(startCamera({ lensType: 'telephoto' })).rejects.toMatchObject({
      code: 'cameraUnavailable',
    });
  });

  it('records to the path on the drive, never with the persistent recorder', async () => {
    const { camera, videoOutput } = await startCamera();
    await camera.startRecording(`${DRIVE_URI}/clip.MOV`, 4e9);
    expect(videoOutput.createRecorder).toHaveBeenCalledWith({
      filePath: `${DRIVE_PATH}/clip.MOV`,
      maxFileSize: 4e9,
    });
    expect(VisionCamera.createVideoOutput).toHaveBeenCalledWith({
      targetResolution: { width: 2160, height: 3840 },
      targetBitRate: 50e6,
      enableAudio: false,
      fileType: 'mov',
      enablePersistentRecorder: false,
    });
  });

  it('saves a photo from memory to the path on the drive, then releases it', async () => {
    const { camera, photo } = await startCamera({ mode: 'photo' });
    await camera.takePhoto(`${DRIVE_URI}/photo.JPG`);
    expect(photo.saveToFileAsync).toHaveBeenCalledWith(`${DRIVE_PATH}/photo.JPG`);
    expect(photo.dispose).toHaveBeenCalled();
  });

  it.each(['photo', 'video'] as const)(
    'refuses a %s once the session has stopped',
    async (mode) => {
      const { camera, session } = await startCamera({ mode });
      session.isRunning = false;
      const capturing =
        mode === 'photo' ? camera.takePhoto(DRIVE_URI) : camera.startRecording(DRIVE_URI, 1);
      await expect(capturing).rejects.toMatchObject({ code: 'cameraUnavailable' });
    },
  );

  it('refuses a relative path, which would be on the phone', async () => {
    const { camera } = await startCamera();
    await expect(camera.startRecording('clip.MOV', 1)).rejects.toMatchObject({
      code: 'invalidPath',
    });
  });

  it.each([
    ['stopped', 0, ['path', 'stopped']],
    ['sizeLimit', 0, ['path', 'max-file-size-reached']],
    ['error', 1, [new Error('disk write failed')]],
  ])('ends a recording as %s', async (expectedEnding, callbackIndex, callbackArguments) => {
    const { camera, recorder } = await startCamera();
    const recording = await camera.startRecording(`${DRIVE_URI}/clip.MOV`, 4e9);
    recorder.startRecording.mock.calls[0][callbackIndex](...callbackArguments);
    expect(await recording.ended).toBe(expectedEnding);
  });

  it('reports no duration before the first frame', async () => {
    const { camera } = await startCamera();
    const recording = await camera.startRecording(`${DRIVE_URI}/clip.MOV`, 4e9);
    expect(await recording.getProgress()).toEqual({ durationSec: 0, byteCount: 0 });
  });

  it('turns the recording with the phone, and not the viewfinder', async () => {
    const { listener, orientation, videoOutput, previewOutput } = await startCamera();
    orientation.startOrientationUpdates.mock.calls[0][0]('left');
    expect(videoOutput.outputOrientation).toBe('left');
    expect(previewOutput.outputOrientation).toBe('up');
    expect(listener.onRotationChange).toHaveBeenCalledWith(270);
  });

  it('reports an interruption by another app, and not by the background', async () => {
    const { listener, session } = await startCamera();
    const [[interrupt]] = session.addOnInterruptionStartedListener.mock.calls;
    interrupt('video-device-not-available-in-background');
    expect(listener.onInterruptionChange).not.toHaveBeenCalled();
    interrupt('audio-device-in-use-by-another-client');
    expect(listener.onInterruptionChange).toHaveBeenCalledWith(true);
  });

  it('releases the camera and the accelerometer on stop', async () => {
    const { camera, session, orientation } = await startCamera();
    await camera.stop();
    expect(session.stop).toHaveBeenCalled();
    expect(orientation.stopOrientationUpdates).toHaveBeenCalled();
  });
});
