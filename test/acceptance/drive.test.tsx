import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createEngine, type Services } from '@portside/core';
import { listFilePaths } from '@portside/dev/fakes';
import { createComputerLink } from '@portside/protocol';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import {
  createTestPhone,
  launchApp,
  pressButton,
  pressControl,
  type TestPhone,
} from './render-app';
import { findHeading, launchWithSettings } from './transfer-support';

/** Runs the engine without the app, so that each test opens at the Dashboard with no session. */
async function preparePhone(phone: TestPhone): Promise<TestPhone> {
  const services = phone.services as Services;
  const engine = await createEngine(services, createComputerLink(services));
  engine.settings.update({ hasCompletedOnboarding: true, autoBackupOnConnect: false });
  await engine.drives.refresh();
  for (const targetId of Object.keys(engine.drives.savedDrives.getState())) {
    await engine.backups.start({ kind: 'offload', targetId, assetIds: null, deletion: 'never' });
  }
  await engine.dispose();
  return phone;
}

async function createBackedUpPhone(photoCount: number): Promise<TestPhone> {
  return preparePhone(await createTestPhone({ photoCount }));
}

async function createNewPhone(drivePhotoCount: number): Promise<TestPhone> {
  const { driveDirectory } = await createBackedUpPhone(drivePhotoCount);
  return preparePhone(await createTestPhone({ driveDirectory }));
}

async function openDriveTab(phone: TestPhone): Promise<void> {
  await launchApp(phone);
  await pressControl('tab', 'Drive');
}

async function openMonth(phone: TestPhone): Promise<void> {
  await openDriveTab(phone);
  await pressButton(/^Media/);
  await pressButton(/^\d{4}$/);
  await pressButton(/^\w+ \d{4}$/);
  await screen.findByRole('button', { name: /^IMG_0001/ });
}

function getMediaPath({ driveDirectory }: TestPhone, filename: string): string {
  const paths = listFilePaths(driveDirectory, 'Media');
  return join(
    driveDirectory,
    paths.find((path) => path.endsWith(filename))!,
  );
}

async function restoreDirectory(): Promise<void> {
  await pressButton('Restore Folder');
  await pressButton('Restore');
}

describe('Restore', () => {
  it('check 11: restoring a folder of 10 photos to a new phone adds 10, and a second restore none', async () => {
    const phone = await createNewPhone(10);
    await openDriveTab(phone);
    await pressButton(/^Media/);

    await restoreDirectory();
    await screen.findByLabelText('Restored: 10');
    expect(phone.controls.library.listAssetIds()).toHaveLength(10);

    await pressButton('Done');
    await restoreDirectory();
    await screen.findByText('Restore complete');
    expect(screen.getByLabelText('Skipped: 10')).toBeTruthy();
    expect(phone.controls.library.listAssetIds()).toHaveLength(10);
  });

  it('restores only the selected items', async () => {
    const phone = await createNewPhone(3);
    await openMonth(phone);
    await fireEventAsync(screen.getByRole('button', { name: /^IMG_0001/ }), 'longPress');
    await pressControl('checkbox', /^IMG_0003/);
    await pressButton('Restore');
    await screen.findByText('Restore complete');
    expect(phone.controls.library.listAssetIds()).toHaveLength(2);
  });

  it('waits for a drive that is unplugged, and then finishes', async () => {
    const phone = await createNewPhone(5);
    await openMonth(phone);
    await act(() => phone.controls.drive.configure({ holdAfterBytes: 0 }));
    await restoreDirectory();
    await screen.findByRole('button', { name: 'Pause' });

    await act(async () => phone.controls.drive.remove());
    await screen.findByRole('button', { name: 'Resume' });
    await act(async () => {
      phone.controls.drive.configure({ holdAfterBytes: null });
      phone.controls.drive.plug();
    });

    await screen.findByText('Restore complete');
    expect(phone.controls.library.listAssetIds()).toHaveLength(5);
  });
});

describe('the Drive tab', () => {
  it('asks for a drive when there is none', async () => {
    await openDriveTab(await preparePhone(await createTestPhone({ isDriveAttached: false })));
    expect(await screen.findByRole('heading', { name: 'Connect a drive' })).toBeTruthy();
  });

  it('goes up through a breadcrumb, to the storage bar', async () => {
    await openMonth(await createBackedUpPhone(2));
    await pressControl('link', 'Samsung T7');
    expect(await screen.findByLabelText(/^Drive storage, Photos: 200 KB/)).toBeTruthy();
  });

  it('says that the drive was unplugged, and returns to the same folder with it', async () => {
    const phone = await createBackedUpPhone(2);
    await openMonth(phone);
    await act(async () => phone.controls.drive.remove());
    await screen.findByText('Drive unplugged');
    await act(async () => phone.controls.drive.plug());
    expect(await screen.findByRole('button', { name: /^IMG_0001/ })).toBeTruthy();
  });

  it('lists the damage that Check Drive finds, and copies it again', async () => {
    const phone = await createBackedUpPhone(3);
    await writeFile(getMediaPath(phone, 'IMG_0001.JPG'), 'corrupted');
    await rm(getMediaPath(phone, 'IMG_0002.JPG'));
    await openDriveTab(phone);

    await pressButton('Check Drive');
    await pressButton('Done');
    await screen.findByText('Last checked: Today');
    await pressButton('Review');
    await screen.findByText('Missing · Original on this iPhone');
    await pressButton('Copy Again');
    await screen.findByLabelText('Copied: 2');
    await pressButton('Done');

    await screen.findByRole('button', { name: 'Check Drive' });
    await waitFor(() => expect(screen.queryByText('2 files need attention')).toBeNull());
  });

  it('deletes nothing in the retry of Copy Again, with Delete After Transfer on', async () => {
    const phone = await createBackedUpPhone(2);
    await rm(getMediaPath(phone, 'IMG_0002.JPG'));
    await launchWithSettings(phone, { deleteAfterTransfer: true });
    await pressControl('tab', 'Drive');
    await pressButton('Check Drive');
    await pressButton('Done');
    await pressButton('Review');
    phone.controls.sources.setFault('IMG_0002.JPG', 'error');
    await pressButton('Copy Again');
    await findHeading('Backup incomplete');

    phone.controls.sources.setFault('IMG_0002.JPG', null);
    await pressButton('Retry');
    await findHeading('Backup complete');
    expect(phone.controls.library.listAssetIds()).toHaveLength(2);
  });
});

describe('Preview', () => {
  it('shares the item that is shown', async () => {
    const phone = await createBackedUpPhone(2);
    await openMonth(phone);
    await pressButton(/^IMG_0002/);
    await pressButton('Next Item');
    await screen.findByText('2 of 2');
    await pressButton('Share');
    expect(JSON.stringify(phone.controls.sharing.getShared())).toContain('IMG_0001.JPG');
  });

  it('deletes an item after a confirmation, and shows the next one', async () => {
    const phone = await createBackedUpPhone(2);
    await openMonth(phone);
    await pressButton(/^IMG_0002/);
    await pressButton('Delete from Drive');
    await screen.findByText(/stays on your iPhone/);
    await pressButton('Delete from Drive');

    await screen.findByRole('heading', { name: 'IMG_0001.JPG' });
    expect(listFilePaths(phone.driveDirectory, 'Media')).toHaveLength(1);
    await pressButton('Back');
    await screen.findByText('1 item');
  });

  it('warns before deleting what may be the only copy', async () => {
    await openMonth(await createNewPhone(1));
    await pressButton(/^IMG_0001/);
    await pressButton('Delete from Drive');
    expect(await screen.findByText('This may be the only copy')).toBeTruthy();
  });

  it('says that the drive was unplugged, and shows the item again when it is back', async () => {
    const phone = await createBackedUpPhone(1);
    await openMonth(phone);
    await pressButton(/^IMG_0001/);
    await screen.findByRole('button', { name: 'Share' });
    await act(async () => phone.controls.drive.remove());
    await screen.findByText(/Plug it back in to keep looking/);
    await act(async () => phone.controls.drive.plug());
    expect(await screen.findByRole('button', { name: 'Share' })).toBeTruthy();
  });
});
