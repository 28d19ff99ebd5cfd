import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { listFilePaths } from '@portside/dev/fakes';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import {
  completeOnboarding,
  createTestPhone,
  launchApp,
  pressButton,
  pressControl,
  type TestPhone,
  type TestPhoneOptions,
} from './render-app';

async function openCapture(options: TestPhoneOptions = {}, setUp?: (phone: TestPhone) => void) {
  const phone = await createTestPhone(options);
  setUp?.(phone);
  await launchApp(phone);
  await completeOnboarding();
  await pressControl('tab', 'Capture');
  return phone;
}

function listClips({ driveDirectory }: TestPhone): string[] {
  return listFilePaths(driveDirectory).filter((path) => path.endsWith('.MOV'));
}

function waitUntilReady() {
  return screen.findByRole('button', { name: 'Start Recording', disabled: false });
}

const getConfiguration = (phone: TestPhone) => phone.controls.camera.getState().configuration;

test('check 9: 4K is blocked on a drive measured at 20 MB/s, with a switch to 1080p', async () => {
  const phone = await createTestPhone({ drive: { bytesPerSecond: 20e6 } });
  await launchApp(phone);
  await completeOnboarding();
  await pressControl('tab', 'Settings');
  await pressControl('radio', '4K');
  await pressControl('tab', 'Capture');

  await screen.findByText('This drive is too slow for 4K');
  expect(screen.getByText(/4K needs 40 MB\/s\. Use 1080p instead/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start Recording' })).toBeDisabled();

  await pressButton('Switch to 1080p');
  await waitUntilReady();
  expect(getConfiguration(phone)?.quality).toBe('1080p');
});

test('check 10: a backlog over 3 s stops the recording, and leaves no unplayable file', async () => {
  const phone = await openCapture();
  await waitUntilReady();
  await act(async () => phone.controls.drive.configure({ bytesPerSecond: 0.2e6 }));
  await pressButton('Start Recording');

  await screen.findByText('Drive too slow — recording stopped');
  await screen.findByText(/the clip was removed/);
  await waitUntilReady();
  expect(listClips(phone)).toEqual([]);
});

test('check 10: a clip that a backlog stopped is kept up to its last complete segment', async () => {
  const phone = await openCapture();
  await pressButton('Start Recording');
  await screen.findByLabelText(/Recording, 0:0[2-9]/);
  await act(async () => phone.controls.drive.configure({ bytesPerSecond: 0.3e6 }));

  await screen.findByText('Drive too slow — recording stopped');
  await waitUntilReady();
  await act(async () => phone.controls.drive.configure({ bytesPerSecond: null }));
  await screen.findByText(/The start of your clip .* is saved on the drive/);
  const clips = listClips(phone);
  expect(clips).toEqual([expect.stringMatching(/^Captures\/\d{4}-\d\d-\d\d\//)]);
  const clipUri = pathToFileURL(join(phone.driveDirectory, ...clips)).href;
  expect(await phone.services.mediaInspector.getPlayableDuration(clipUri)).toBeGreaterThan(0);
});

test('check 12: the 0.5× chip activates the ultra-wide lens', async () => {
  const phone = await openCapture();
  await waitUntilReady();
  expect(getConfiguration(phone)?.lensType).toBe('wide');

  await pressControl('radio', '0.5×');
  await waitFor(() => expect(getConfiguration(phone)?.lensType).toBe('ultraWide'));
  expect(screen.getByRole('radio', { name: '0.5×' })).toBeChecked();
});

test('a lens that the phone lacks has no chip', async () => {
  await openCapture({}, ({ controls }) => controls.camera.setLensTypes(['ultraWide', 'wide']));
  await waitUntilReady();
  expect(screen.getAllByRole('radio', { name: /×$/ })).toHaveLength(2);
});

test('Capture is disabled with a message until a drive is connected', async () => {
  const phone = await openCapture({ isDriveAttached: false });
  await screen.findByText('Connect a drive to capture');
  expect(getConfiguration(phone)).toBeNull();
  await act(async () => phone.controls.drive.plug());
  await waitUntilReady();
});

test('refusing the camera disables Capture, with a link to Settings', async () => {
  const phone = await openCapture({
    permissions: { camera: 'undetermined' },
    prompts: { permission: 'decline' },
  });
  await screen.findByText('Camera access is off');
  await pressButton('Open Settings');
  expect(phone.controls.permissions.getOpenedScreens()).toHaveLength(1);
});

test('without the microphone, a clip is recorded silently and the screen says so', async () => {
  const phone = await openCapture({ permissions: { microphone: 'denied' } });
  await screen.findByText('Videos have no sound');
  await pressButton('Start Recording');
  await pressButton('Stop Recording');
  await screen.findByText('Video saved to the drive');
  expect(getConfiguration(phone)?.hasAudio).toBe(false);
});

test('the last photo opens in Preview, which turns the camera off', async () => {
  const phone = await openCapture();
  await pressControl('radio', 'Photo');
  await pressButton('Take Photo');
  await pressButton('Open Last Capture');
  await screen.findByText(/^IMG_.*JPG$/);
  await waitFor(() => expect(getConfiguration(phone)).toBeNull());
});

test('a tap on the viewfinder focuses there', async () => {
  const phone = await openCapture();
  await waitUntilReady();
  await fireEventAsync(screen.getByTestId('focus-area'), 'responderRelease', {
    nativeEvent: { locationX: 120, locationY: 300 },
  });
  expect(phone.controls.camera.getState().focusPoint).toEqual({ x: 120, y: 300 });
});
