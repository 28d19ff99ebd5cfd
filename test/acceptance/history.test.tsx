import { createEngine } from '@portside/core';
import { createComputerLink } from '@portside/protocol';
import { FlashList } from '@shopify/flash-list';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createTestPhone, pressButton, pressControl, type TestPhone } from './render-app';
import { findHeading, launchWithSettings, listMediaFiles } from './transfer-support';

const openTab = (name: string) => pressControl('tab', name);
const findOffloadRow = () => screen.findByRole('button', { name: /^Offload, Samsung T7/ });
const launchPhone = (phone: TestPhone) => launchWithSettings(phone, { autoBackupOnConnect: false });

async function runOffload() {
  await pressButton('Offload Now');
  await pressButton('Done');
}

async function launchAndOffload(photoCount = 3) {
  const phone = await createTestPhone({ photoCount });
  await launchPhone(phone);
  await runOffload();
  return phone;
}

function performAction(element: Parameters<typeof fireEventAsync>[0], actionName: string) {
  return fireEventAsync(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Saves a session of `itemCount` items that has no `endedAt`, as a kill leaves it. */
async function seedKilledSession(phone: TestPhone, itemCount: number) {
  const engine = await createEngine(phone.services, createComputerLink(phone.services));
  await engine.drives.refresh();
  const { session } = await engine.backups.start({
    kind: 'offload',
    targetId: engine.drives.store.getState().connection!.driveId,
    assetIds: [],
    deletion: 'never',
  });
  engine.history.saveSession({ ...session, state: 'running', endedAt: null, itemsDone: itemCount });
  const itemLog = engine.history.createItemLog(session.id);
  for (let index = 0; index < itemCount; index++) {
    const name = `file-${index}.txt`;
    const item = { id: name, assetId: null, name, byteSize: 1 };
    const hasFailed = index === itemCount - 1;
    itemLog.set(name, {
      ...item,
      state: hasFailed ? 'failed' : 'verified',
      errorCode: hasFailed ? 'sourceTimeout' : null,
    });
  }
  await engine.dispose();
}

test('a fresh install has no transfers yet', async () => {
  await launchPhone(await createTestPhone());
  await openTab('History');
  expect(await findHeading('No transfers yet')).toBeOnTheScreen();
});

test('the totals count each byte once, and the bytes freed', async () => {
  const phone = await createTestPhone({ photoCount: 3 });
  await launchWithSettings(phone, { autoBackupOnConnect: false, deleteAfterTransfer: true });
  await runOffload();
  await runOffload();
  await openTab('History');
  for (const label of ['Total backed up: 300 KB', 'Total freed: 300 KB', 'Sessions: 2'])
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test('the chart reads out the day that is stepped to or tapped', async () => {
  await launchAndOffload();
  await openTab('History');
  const getChart = () => screen.getByLabelText('Backed up each day');
  await fireEventAsync(getChart(), 'layout', { nativeEvent: { layout: { width: 300 } } });
  expect(getChart()).toHaveAccessibilityValue({ text: 'Today: 300 KB' });

  await performAction(getChart(), 'decrement');
  expect(getChart()).toHaveAccessibilityValue({ text: 'Yesterday: 0 bytes' });

  await fireEventAsync(getChart(), 'responderRelease', { nativeEvent: { locationX: 295 } });
  expect(getChart()).toHaveAccessibilityValue({ text: 'Today: 300 KB' });
});

test('deleting a record neither changes the health score nor forgets the backup', async () => {
  const phone = await launchAndOffload();
  await screen.findByText('All backed up');
  expect(screen.getByLabelText('Backup health')).toHaveAccessibilityValue({ now: 90 });

  await openTab('History');
  await performAction(await findOffloadRow(), 'delete');
  await findHeading('No transfers yet');

  await openTab('Dashboard');
  expect(screen.getByLabelText('Backup health')).toHaveAccessibilityValue({ now: 90 });
  await pressButton('Offload Now');
  await findHeading('Backup complete');
  expect(screen.getByLabelText('Skipped: 3')).toBeOnTheScreen();
  expect(await listMediaFiles(phone)).toHaveLength(3);
});

test('deleting a failed record from its detail keeps the deduction for the failure', async () => {
  const phone = await createTestPhone({ photoCount: 2 });
  phone.controls.sources.setFault('IMG_0002.JPG', 'error');
  await launchPhone(phone);
  await runOffload();
  await openTab('History');
  await pressButton(/^Offload, /);
  await pressButton('Delete Record');
  await pressButton('Delete');
  await findHeading('No transfers yet');
  await openTab('Dashboard');
  expect(await screen.findByText('Last backup or check had problems')).toBeOnTheScreen();
});

test('an unfinished session cannot be deleted, and lists its items once it ends', async () => {
  const phone = await createTestPhone({ photoCount: 2 });
  phone.controls.battery.setStatus({ levelPct: 15 });
  await launchPhone(phone);
  await pressButton('Offload Now');
  await pressButton('Hide');
  await openTab('History');
  await performAction(await findOffloadRow(), 'delete');
  await pressButton(/^Offload, .*Paused/);
  expect(await screen.findByRole('button', { name: 'Delete Record' })).toBeDisabled();

  await act(async () => phone.controls.battery.setStatus({ isCharging: true }));
  await screen.findByText('Copied and checked', { includeHiddenElements: true });
});

test('Session Detail gives the reason for a failure, and Retry copies that item', async () => {
  const phone = await createTestPhone({ photoCount: 3 });
  phone.controls.sources.setFault('IMG_0002.JPG', 'error');
  await launchPhone(phone);
  await runOffload();
  await openTab('History');
  await pressButton(/^Offload, .*Incomplete, 2 copied · 1 failed/);
  await screen.findByRole('button', { name: 'IMG_0002.JPG, This item couldn’t be read.' });
  expect(screen.getByText('IMG_0001.JPG')).toBeOnTheScreen();

  phone.controls.sources.setFault('IMG_0002.JPG', null);
  await pressButton('Retry');
  await findHeading('Backup complete');
  expect(screen.getByLabelText('Copied: 1')).toBeOnTheScreen();
  expect(await listMediaFiles(phone)).toHaveLength(3);
});

test('a session that a kill interrupted says so, and Retry finishes it', async () => {
  const phone = await createTestPhone({ photoCount: 2 });
  await seedKilledSession(phone, 0);
  await launchPhone(phone);
  await openTab('History');
  await pressButton(/^Offload, .*Interrupted/);
  await pressButton('Retry');
  await findHeading('Backup complete');
  expect(await listMediaFiles(phone)).toHaveLength(2);
});

test('among 50,000 items the failure comes first, and few rows are rendered', async () => {
  const phone = await createTestPhone();
  await seedKilledSession(phone, 50_000);
  await launchPhone(phone);
  await openTab('History');
  await pressButton(/^Offload, /);
  const names = await screen.findAllByText(/^file-\d+\.txt$/);
  expect(names[0]).toHaveTextContent('file-49999.txt');
  expect(names.length).toBeLessThan(100);
});

test('reaching the end of a long session loads the rest of its items', async () => {
  const phone = await createTestPhone();
  await seedKilledSession(phone, 300);
  await launchPhone(phone);
  await openTab('History');
  await pressButton(/^Offload, /);
  await screen.findByText('file-0.txt');
  const getList = () => screen.UNSAFE_getAllByType(FlashList).at(-1);
  const getLastName = () => getList().props.data.at(-1).item.name;
  expect(getLastName()).toBe('file-199.txt');

  await fireEventAsync(getList(), 'endReached');
  await waitFor(() => expect(getLastName()).toBe('file-298.txt'));
});
