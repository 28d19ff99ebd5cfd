import { utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { act, cleanupAsync, fireEventAsync, screen } from '@testing-library/react-native';
import {
  completeOnboarding,
  createTemporaryDirectory,
  createTestPhone,
  launchApp,
  pressButton,
  pressControl,
  type TestPhone,
  type TestPhoneOptions,
} from './render-app';
import {
  addSparseAsset,
  findHeading,
  launchWithSettings,
  listFiles,
  listMediaFiles,
} from './transfer-support';

const openTab = (name: string) => pressControl('tab', name);
const pressSwitch = (name: string) => pressControl('switch', name);

/** Auto-backup is off, so that no prompt about the new drive covers the screen. */
async function openSettings(options: TestPhoneOptions = {}) {
  const phone = await createTestPhone({ photoCount: 3, ...options });
  await launchWithSettings(phone, { autoBackupOnConnect: false });
  await openTab('Settings');
  return phone;
}

async function runBackup(buttonName = 'Offload Now') {
  await openTab('Dashboard');
  await pressButton(buttonName);
  await findHeading('Backup complete');
  await pressButton('Done');
}

/** Starts an offload that the drive holds inside its first file. */
async function startHeldOffload(phone: TestPhone) {
  await screen.findByText(/Connected$/);
  phone.controls.drive.configure({ holdAfterBytes: 50_000 });
  await openTab('Dashboard');
  await pressButton('Offload Now');
  await screen.findByRole('button', { name: 'Pause' });
}

async function enableDeletion() {
  await pressSwitch('Delete After Transfer');
  await pressButton('Turn On');
}

test('a fresh install shows the default of every setting', async () => {
  await launchWithSettings(await createTestPhone({ isDriveAttached: false }));
  await openTab('Settings');
  const listSwitches = (checked: boolean) =>
    screen.getAllByRole('switch', { checked }).map((element) => element.props.accessibilityLabel);

  expect(listSwitches(false)).toEqual(['Delete After Transfer', 'Download Originals from iCloud']);
  expect(listSwitches(true)).toEqual([
    'Auto-backup on Connect',
    'Background Backup',
    'Photos',
    'Videos',
    'Contacts',
    'Files',
  ]);
  expect(screen.getByLabelText('Pause on Low Battery')).toHaveAccessibilityValue({
    min: 10,
    max: 50,
    now: 20,
  });
  expect(screen.getByRole('radio', { name: '1080p' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Keep on iPhone, Off' })).toBeOnTheScreen();
});

describe('Delete After Transfer', () => {
  test('warns about iCloud Photos, and stays off when the user cancels', async () => {
    const phone = await openSettings();
    await pressSwitch('Delete After Transfer');
    expect(await screen.findByText(/iCloud and every device/)).toBeOnTheScreen();
    await pressButton('Cancel');
    await runBackup();
    expect(phone.controls.library.listAssetIds()).toHaveLength(3);
  });

  test('deletes the originals once it is confirmed', async () => {
    const phone = await openSettings();
    await enableDeletion();
    await runBackup();
    expect(phone.controls.library.listAssetIds()).toEqual([]);
  });

  test('backs up and leaves the favorites and recent items of Keep on iPhone', async () => {
    const phone = await createTestPhone({ photoCount: 3 });
    const oldDate = new Date(Date.now() - 60 * 86_400_000);
    for (const filename of ['IMG_0001.JPG', 'IMG_0002.JPG'])
      await utimes(join(phone.libraryDirectory, filename), oldDate, oldDate);
    phone.controls.library.editMetadata('IMG_0001.JPG', { isFavorite: true });
    await launchWithSettings(phone, { autoBackupOnConnect: false, deleteAfterTransfer: true });
    await openTab('Settings');

    await pressButton(/^Keep on iPhone/);
    await pressSwitch('Favorites');
    await pressControl('radio', '30 days');
    await pressButton('Done');
    await screen.findByText('Favorites and the last 30 days');
    await runBackup();

    expect(await listMediaFiles(phone)).toHaveLength(3);
    expect(phone.controls.library.listAssetIds()).toEqual(['IMG_0003.JPG', 'IMG_0001.JPG']);
  });
});

test('turning Auto-backup on Connect on offers to back up to a new drive', async () => {
  await openSettings();
  await screen.findByText(/Connected$/);
  await pressSwitch('Auto-backup on Connect');
  await pressControl('tab', 'Dashboard');
  expect(await screen.findByText('Back up to this drive?')).toBeOnTheScreen();
});

test('a higher battery threshold pauses a transfer that the default would run', async () => {
  const phone = await openSettings();
  await act(async () => phone.controls.battery.setStatus({ levelPct: 35 }));
  for (let stepCount = 0; stepCount < 3; stepCount++) {
    await fireEventAsync(screen.getByLabelText('Pause on Low Battery'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
  }
  await openTab('Dashboard');
  await pressButton('Offload Now');
  expect(await screen.findByText('Battery low')).toBeOnTheScreen();
  expect(await listMediaFiles(phone)).toEqual([]);
});

test('with Background Backup off, leaving the app pauses the transfer', async () => {
  const phone = await openSettings();
  await pressSwitch('Background Backup');
  await startHeldOffload(phone);
  await act(async () => phone.controls.lifecycle.setState('background'));
  expect(await screen.findByText('Portside is in the background')).toBeOnTheScreen();
});

test('an original that is only in iCloud is copied once its download is allowed', async () => {
  const phone = await openSettings();
  await act(async () => phone.controls.library.editMetadata('IMG_0001.JPG', { isCloudOnly: true }));
  await runBackup();
  expect(await listMediaFiles(phone)).toHaveLength(2);

  await openTab('Settings');
  await pressSwitch('Download Originals from iCloud');
  await runBackup();
  expect(await listMediaFiles(phone)).toHaveLength(3);
});

test('Video Quality reaches Capture', async () => {
  await openSettings();
  await pressControl('radio', '4K');
  await openTab('Capture');
  expect(await screen.findByLabelText('Video Quality: 4K')).toBeOnTheScreen();
});

describe('Full Backup', () => {
  test.each([
    { excluded: ['Photos', 'Contacts'], expectedExtensions: ['MOV', 'txt'] },
    { excluded: ['Videos', 'Files'], expectedExtensions: ['JPG', 'vcf'] },
  ])('leaves out $excluded', async ({ excluded, expectedExtensions }) => {
    const phone = await openSettings({ photoCount: 1, contacts: [{ givenName: 'Ada' }] });
    await addSparseAsset(phone, 'CLIP.MOV', 1000);
    phone.controls.documents.writeFile('notes.txt', 'Packing list');
    for (const name of excluded) await pressSwitch(name);
    await runBackup('Full Backup');
    const paths = (await listFiles(phone.driveDirectory)).filter((path) => !path.startsWith('.'));
    expect(paths.map((path) => path.slice(-3)).sort()).toEqual(expectedExtensions);
  });

  test('denied contacts access is noted, with a link to iPhone Settings', async () => {
    const phone = await openSettings({ permissions: { contacts: 'denied' } });
    await screen.findByText(/^Contacts access is off/);
    await pressButton('Open Settings');
    expect(phone.controls.permissions.getOpenedScreens()).toEqual(['settings']);
  });
});

test('a changed setting survives a restart', async () => {
  const phone = await openSettings();
  await pressSwitch('Videos');
  await act(async () => phone.controls.lifecycle.setState('background'));
  await cleanupAsync();
  phone.controls.lifecycle.setState('active');
  await launchApp(phone);
  await openTab('Settings');
  expect(await screen.findByRole('switch', { name: 'Videos' })).not.toBeChecked();
});

describe('Drives', () => {
  test('a forgotten drive keeps its files, and stops counting as a backup', async () => {
    const phone = await openSettings();
    await runBackup();
    await screen.findByText('All backed up');
    await act(async () => phone.controls.drive.remove());
    await openTab('Settings');
    await pressButton(/^Samsung T7.*Seen/);
    await pressButton('Forget Drive');
    await openTab('Dashboard');
    expect(await screen.findByText('Nothing backed up yet')).toBeOnTheScreen();
    expect(await listMediaFiles(phone)).toHaveLength(3);
  });

  test('a drive cannot be forgotten or replaced while a session uses it', async () => {
    const phone = await openSettings();
    await startHeldOffload(phone);
    await pressButton('Hide');
    await openTab('Settings');
    expect(screen.queryByRole('button', { name: /^Connect Another Drive/ })).toBeNull();
    await pressButton(/^Samsung T7/);
    expect(await screen.findByRole('button', { name: 'Forget Drive' })).toBeDisabled();
  });

  test('Connect Another Drive adds the picked drive to the list', async () => {
    const phone = await openSettings();
    await screen.findByText(/Connected$/);
    const directory = await createTemporaryDirectory();
    await act(async () => {
      phone.controls.drive.configure({ name: 'SanDisk', requiresPick: true });
      phone.controls.drive.plug(directory);
    });
    await pressButton('Connect Another Drive');
    await screen.findByRole('button', { name: /^SanDisk.*Connected/ });
    expect(screen.getByRole('button', { name: /^Samsung T7.*Seen/ })).toBeOnTheScreen();
  });
});

test('Reset App Data erases settings and History, and touches neither photos nor drives', async () => {
  const phone = await openSettings();
  await runBackup();
  await openTab('Settings');
  await enableDeletion();
  const expectedPaths = await listFiles(phone.driveDirectory);

  await pressButton('Reset App Data');
  await pressButton('Reset');
  await screen.findByText(/^Plug in a drive/);
  expect(await listFiles(phone.driveDirectory)).toEqual(expectedPaths);
  expect(phone.controls.library.listAssetIds()).toHaveLength(3);

  await act(async () => phone.controls.drive.remove());
  await completeOnboarding();
  await openTab('Settings');
  expect(screen.getByRole('switch', { name: 'Delete After Transfer' })).not.toBeChecked();
  await openTab('History');
  expect(await findHeading('No transfers yet')).toBeOnTheScreen();
});
