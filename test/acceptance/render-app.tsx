import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createFakePhone, type FakePhone, type FakePhoneOptions } from '@portside/dev/fakes';
import {
  cleanupAsync,
  configure,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '../../apps/mobile/src/App';
import type { Views } from '../../apps/mobile/src/views';

// The fakes do real file and network I/O. A passing test never waits this long.
configure({ asyncUtilTimeout: 30_000 });

const views: Views = {
  Viewfinder: (props) => <View testID="viewfinder" {...props} />,
  VideoPlayer: (props) => <View testID="video-player" {...props} />,
};

const temporaryDirectories: string[] = [];
const phones: FakePhone[] = [];

// The engine updates the screen whenever its I/O completes, which no `act` scope can enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await cleanupAsync();
  // A transfer that a failed test left held would keep the process alive.
  for (const phone of phones.splice(0)) phone.controls.dispose();
  for (const directory of temporaryDirectories.splice(0)) {
    await rm(directory, { recursive: true, force: true, maxRetries: 5 });
  }
});

/** The directory is removed after the test. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'portside-acceptance-'));
  temporaryDirectories.push(directory);
  return directory;
}

export interface TestPhoneOptions extends Partial<FakePhoneOptions> {
  /** Photos with distinct content to add to the library: IMG_0001.JPG and so on. */
  photoCount?: number;
  /** True by default. */
  isDriveAttached?: boolean;
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/** A fresh install. Pass the directories of an earlier phone to share its drive or its state. */
export async function createTestPhone({
  photoCount = 0,
  isDriveAttached = true,
  ...options
}: TestPhoneOptions = {}) {
  const root = await createTemporaryDirectory();
  const directories = {
    stateDirectory: options.stateDirectory ?? join(root, 'state'),
    libraryDirectory: options.libraryDirectory ?? join(root, 'library'),
    driveDirectory: options.driveDirectory ?? join(root, 'drive'),
  };
  for (const directory of Object.values(directories)) await mkdir(directory, { recursive: true });
  for (let number = 1; number <= photoCount; number++) {
    const filename = `IMG_${String(number).padStart(4, '0')}.JPG`;
    await writeFile(join(directories.libraryDirectory, filename), Buffer.alloc(100_000, filename));
  }
  const driveDirectory = isDriveAttached ? directories.driveDirectory : undefined;
  const phone = createFakePhone({ ...options, ...directories, driveDirectory });
  phones.push(phone);
  return { ...phone, ...directories };
}

/** Renders the app without waiting for it to start. */
export async function launchApp(phone: Pick<TestPhone, 'services'>): Promise<void> {
  await renderAsync(<App services={phone.services} views={views} />);
}

/** Waits for the control to be enabled, and presses it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function goToPhotoAccessStep(): Promise<void> {
  await pressButton('Continue');
  await pressButton('Continue');
}

/** Leaves the photo permission as it is. */
export async function completeOnboarding(): Promise<void> {
  await goToPhotoAccessStep();
  await pressButton(/^(Get Started|Not Now|Continue with)/i);
  // A prompt about the drive may already cover the tabs.
  await screen.findByRole('tab', { name: 'Dashboard', includeHiddenElements: true });
}

/** Installs the app on a new phone, and opens it at the Dashboard. */
export async function renderApp(options?: TestPhoneOptions): Promise<TestPhone> {
  const phone = await createTestPhone(options);
  await launchApp(phone);
  await completeOnboarding();
  return phone;
}
