import { PortsideError } from '@portside/core';
import { press, type Scenario, type Step, waitForText, waitForTextGone } from '../scenario-kit';

const openCapture = press('Capture', { role: 'tab' });
const waitUntilReady = [openCapture, press('1×'), waitForTextGone('Measuring')];
const waitForTwoSeconds = waitForText(/^0:(0[2-9]|[1-5]\d)$/);
const startRecording = [...waitUntilReady, press('Start Recording'), waitForTwoSeconds];
const drive = { reservedBytes: 412e9 };

function createScenario(steps: Step[], scenario: Scenario = {}): Scenario {
  return { library: { photoCount: 1, videoByteSizes: [] }, phone: { drive }, ...scenario, steps };
}

export const noDrive = createScenario([openCapture, waitForText('Connect a drive to capture')], {
  drive: 'none',
});

export const cameraPrompt = createScenario([openCapture, waitForText('Allow camera access')], {
  phone: { permissions: { camera: 'undetermined' }, prompts: { permission: 'pending' } },
});

export const cameraDenied = createScenario([openCapture, waitForText('Camera access is off')], {
  phone: { permissions: { camera: 'denied' } },
});

export const microphoneDenied = createScenario([openCapture, waitForText('no sound')], {
  phone: { drive, permissions: { microphone: 'denied' } },
});

export const cameraUnavailable = createScenario([openCapture, waitForText('isn’t available')], {
  setUp: ({ controls }) => controls.camera.setLensTypes([]),
});

export const measuring = createScenario([openCapture, waitForText('Measuring drive speed')], {
  setUp: ({ holds }) => holds.hold('probe'),
});

export const ready = createScenario(waitUntilReady);

export const ultraWide = createScenario([...waitUntilReady, press('0.5×')]);

export const telephotoInLandscape = createScenario([
  ...waitUntilReady,
  press('3×'),
  ({ controls }) => controls.camera.setRotation(270),
]);

export const qualityBlocked = createScenario([openCapture, waitForText('too slow for 4K')], {
  settings: { videoQuality: '4K' },
  phone: { drive: { ...drive, bytesPerSecond: 20e6 } },
});

export const driveFull = createScenario([openCapture, waitForText('This drive is full')], {
  phone: { drive: { totalBytes: 64e9, reservedBytes: 63.95e9 } },
});

export const driveReadOnly = createScenario([
  ({ controls }) => {
    controls.drive.configure({ isReadOnly: true });
    controls.drive.plug();
  },
  openCapture,
  waitForText('This drive is read-only'),
]);

export const recording = createScenario(startRecording);

export const videoSaved = createScenario([
  ...startRecording,
  press('Stop Recording'),
  waitForText('Video saved'),
]);

export const photoSaved = createScenario([
  ...waitUntilReady,
  press('Photo', { role: 'radio' }),
  press('Take Photo'),
  waitForText('Photo saved'),
]);

export const saveFailed = createScenario(
  [...startRecording, press('Stop Recording'), waitForText('still on the drive')],
  {
    setUp({ services }) {
      services.mediaInspector.getPlayableDuration = () =>
        Promise.reject(new PortsideError('ioError', 'injected inspection failure'));
    },
  },
);

export const stoppedTooSlow = createScenario([
  ...startRecording,
  ({ controls }) => controls.drive.configure({ bytesPerSecond: 0.4e6 }),
  waitForText('Drive too slow — recording stopped'),
  ({ controls }) => controls.drive.configure({ bytesPerSecond: null }),
  waitForText('is saved on the drive'),
]);

export const stoppedDriveFull = createScenario(
  [...waitUntilReady, press('Start Recording'), waitForText('is saved on the drive')],
  { phone: { drive: { totalBytes: 64e9, reservedBytes: 63.893e9 } } },
);

export const stoppedInterrupted = createScenario([
  ...startRecording,
  ({ controls }) => controls.camera.setInterrupted(true),
  waitForText('is saved on the drive'),
]);

const unplugWhileRecording: Step[] = [
  ...startRecording,
  ({ controls }) => controls.drive.remove(),
  waitForText('Drive unplugged — recording stopped'),
];

export const stoppedUnplugged = createScenario(unplugWhileRecording);

export const recovered = createScenario([
  ...unplugWhileRecording,
  ({ controls }) => controls.drive.plug(),
  waitForText('Clip recovered'),
]);
