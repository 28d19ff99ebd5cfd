import {
  PortsideError,
  type CameraConfiguration,
  type CameraListener,
  type CameraRecorder,
  type Unsubscribe,
} from '@portside/core';
import {
  VisionCamera,
  type CameraController,
  type CameraPreviewOutput,
  type CameraSession,
  type OrientationManager,
  type PreviewView,
} from 'react-native-vision-camera';
import { awaitLibraryCall } from '../library-call';
import { listPhysicalLenses, type PhysicalLens } from './lenses';
import { capturePhoto, createFileOutput, startRecorder, type FileOutput } from './outputs';
import { followInterruptions, followOrientation } from './session-events';

export interface Preview {
  getOutput(): CameraPreviewOutput;
  /** Null while no viewfinder is mounted. */
  getView(): PreviewView | null;
}

function awaitCameraCall<Result>(callName: string, call: Promise<Result>): Promise<Result> {
  return awaitLibraryCall(callName, call, () => 'cameraUnavailable');
}

async function loadLenses(): Promise<PhysicalLens[]> {
  const factory = await awaitCameraCall('createDeviceFactory', VisionCamera.createDeviceFactory());
  return listPhysicalLenses(factory.cameraDevices);
}

export function createCameraRecorder(preview: Preview): CameraRecorder {
  let session: CameraSession | null = null;
  let orientationManager: OrientationManager | null = null;
  let running: { file: FileOutput; controller: CameraController | undefined } | null = null;
  let subscriptions: Unsubscribe[] = [];

  function releaseConfiguration(): void {
    running = null;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
  }

  /** AVFoundation raises an uncatchable exception for a capture on a session that is not running. */
  function getRunningOutput(): FileOutput | undefined {
    return session?.isRunning ? running?.file : undefined;
  }

  async function start(configuration: CameraConfiguration, listener: CameraListener) {
    releaseConfiguration();
    const lens = (await loadLenses()).find(({ type }) => type === configuration.lensType);
    if (!lens) {
      throw new PortsideError('cameraUnavailable', `no lens of type ${configuration.lensType}`);
    }
    session ??= await VisionCamera.createCameraSession(false);
    orientationManager ??= VisionCamera.createOrientationManager('device');
    const file = createFileOutput(configuration);
    const outputs = [preview.getOutput(), file.output];
    const [controller] = await session.configure([
      {
        input: lens.device,
        outputs: outputs.map((output) => ({ output, mirrorMode: 'auto' })),
        constraints: file.constraints,
      },
    ]);
    subscriptions.push(followInterruptions(session, listener));
    subscriptions.push(followOrientation(orientationManager, file.output, listener));
    await session.start();
    running = { file, controller };
    // `start` also resolves while an interruption keeps the session from running.
    if (!session.isRunning) listener.onInterruptionChange(true);
  }

  return {
    listLenses: async () =>
      (await loadLenses()).map(({ type, zoomFactor }) => ({ type, zoomFactor })),
    start: (configuration, listener) => awaitCameraCall('start', start(configuration, listener)),
    async stop() {
      releaseConfiguration();
      if (session) await awaitCameraCall('stop', session.stop());
    },
    async focus({ x, y }) {
      const view = preview.getView();
      if (!view || !running?.controller) return;
      const focusing = running.controller.focusTo(view.createMeteringPoint(x, y), {});
      await awaitCameraCall('focusTo', focusing);
    },
    async takePhoto(fileUri) {
      const file = getRunningOutput();
      if (file?.mode !== 'photo') {
        throw new PortsideError('cameraUnavailable', 'camera is not running in photo mode');
      }
      await capturePhoto(file.output, fileUri);
    },
    async startRecording(fileUri, maxFileBytes) {
      const file = getRunningOutput();
      if (file?.mode !== 'video') {
        throw new PortsideError('cameraUnavailable', 'camera is not running in video mode');
      }
      return startRecorder(file.output, fileUri, maxFileBytes);
    },
  };
}
