import { readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { act, screen, waitFor } from '@testing-library/react-native';
import { installHolds } from '../../dev/web/scenario-kit/holds';
import { createTestPhone, pressButton, renderApp } from './render-app';
import {
  addSparseAsset,
  findHeading,
  launchWithSettings,
  listFiles,
  listMediaFiles,
} from './transfer-support';

async function launchWithDeletion(options) {
  const phone = await createTestPhone(options);
  await launchWithSettings(phone, { deleteAfterTransfer: true });
  return phone;
}

/** Starts an offload of 20 photos, which stops after 8 until `holds.release`. */
async function startHeldOffload(settings = {}, options = {}) {
  const phone = await createTestPhone({ photoCount: 20, ...options });
  const holds = installHolds(phone.services, phone.controls);
  holds.hold('write', 8);
  await launchWithSettings(phone, settings);
  await pressButton('Offload Now');
  await screen.findByText('8 of 20 items');
  return { ...phone, holds };
}

describe('Offload Now', () => {
  it('check 1: copies 20 photos to Media, completes, and raises health above 0', async () => {
    const phone = await renderApp({ photoCount: 20 });
    expect(await screen.findByLabelText('Backup health')).toHaveAccessibilityValue({ now: 0 });
    await pressButton('Offload Now');

    await findHeading('Backup complete');
    expect(screen.getByLabelText('Copied: 20')).toBeOnTheScreen();
    expect(screen.getByText('It’s safe to unplug the drive.')).toBeOnTheScreen();
    const paths = await listMediaFiles(phone);
    expect(paths).toHaveLength(20);
    for (const path of paths) {
      const copy = await readFile(join(phone.driveDirectory, 'Media', path));
      expect(copy.equals(await readFile(join(phone.libraryDirectory, basename(path))))).toBe(true);
    }
    expect(phone.controls.library.listAssetIds()).toHaveLength(20);

    await pressButton('Done');
    await screen.findByText('All backed up');
    expect(screen.getByLabelText('Backup health')).toHaveAccessibilityValue({ now: 90 });
  });

  it('check 2: skips all 20 photos and copies none the second time', async () => {
    const phone = await renderApp({ photoCount: 20 });
    await pressButton('Offload Now');
    await pressButton('Done');
    await pressButton('Offload Now');

    expect(await screen.findByLabelText('Skipped: 20')).toBeOnTheScreen();
    expect(screen.getByLabelText('Copied: 0')).toBeOnTheScreen();
    expect(await listMediaFiles(phone)).toHaveLength(20);
  });

  it('check 3: deletes 5 photos after one system prompt, and frees their size', async () => {
    const phone = await launchWithDeletion({ photoCount: 5, prompts: { deletion: 'pending' } });
    const { library, prompts } = phone.controls;
    await pressButton('Offload Now');
    await waitFor(() => expect(prompts.getPending()?.assetIds).toHaveLength(5));
    expect(library.listAssetIds()).toHaveLength(5);
    await act(async () => prompts.answer('accept'));

    expect(await screen.findByLabelText('Deleted: 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Freed: 500 KB')).toBeOnTheScreen();
    expect(screen.getByText(/Recently Deleted/)).toBeOnTheScreen();
    expect(library.listAssetIds()).toEqual([]);
    expect(await listMediaFiles(phone)).toHaveLength(5);
  });

  it('check 4: pauses with no partial file when unplugged, and completes when replugged', async () => {
    const phone = await createTestPhone({ drive: { holdAfterBytes: 4e6 } });
    const { drive } = phone.controls;
    const temporaryDirectory = join(phone.driveDirectory, '.portside', 'tmp');
    await addSparseAsset(phone, 'IMG_0001.MOV', 20e6);
    await launchWithSettings(phone);
    await pressButton('Offload Now');
    await waitFor(() => expect(drive.getState().holdAfterBytes).toBe(0));
    expect(await listFiles(temporaryDirectory)).toHaveLength(1);
    await act(async () => drive.remove());

    expect(await screen.findByText('Drive unplugged')).toBeOnTheScreen();
    expect(await listMediaFiles(phone)).toEqual([]);
    await pressButton('Resume');
    expect(await screen.findByText(/Plug it back in/)).toBeOnTheScreen();

    drive.configure({ holdAfterBytes: null });
    await act(async () => drive.plug());
    await findHeading('Backup complete');
    expect(await listMediaFiles(phone)).toHaveLength(1);
    expect(await listFiles(temporaryDirectory)).toEqual([]);
  });

  it('check 5: pauses at 15% battery, until the phone is charging', async () => {
    const phone = await renderApp({ photoCount: 3 });
    const { battery } = phone.controls;
    await act(async () => battery.setStatus({ levelPct: 15, isCharging: false }));
    await pressButton('Offload Now');

    await findHeading('Paused');
    expect(screen.getByText('Battery low')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resume' })).toBeDisabled();
    expect(await listMediaFiles(phone)).toEqual([]);
    await act(async () => battery.setStatus({ levelPct: 15, isCharging: true }));
    await findHeading('Backup complete');
  });
});

describe('the Transfer sheet', () => {
  it('pauses, and completes after Resume', async () => {
    const phone = await startHeldOffload();
    await pressButton('Pause');
    await findHeading('Paused');
    phone.holds.release();
    await pressButton('Resume');
    await findHeading('Backup complete');
  });

  it('can be hidden during a session, and opened again from the Dashboard', async () => {
    const phone = await startHeldOffload();
    await pressButton('Hide');
    expect(await screen.findByRole('button', { name: 'Offload Now' })).toBeDisabled();
    phone.holds.release();
    await pressButton(/^Backup complete/);
    expect(await screen.findByLabelText('Copied: 20')).toBeOnTheScreen();
  });

  it('deletes nothing on Cancel, and then offers to delete what was copied', async () => {
    const phone = await startHeldOffload({ deleteAfterTransfer: true });
    await pressButton('Cancel');
    await pressButton('Cancel Transfer');
    await findHeading('Backup canceled');
    expect(phone.controls.library.listAssetIds()).toHaveLength(20);

    phone.holds.release();
    await pressButton('Delete…');
    await findHeading('Backup complete');
    const copiedNames = (await listMediaFiles(phone)).map((path) => basename(path));
    const remainingIds = phone.controls.library.listAssetIds();
    expect(remainingIds.length).toBe(12);
    expect(new Set([...copiedNames, ...remainingIds]).size).toBe(20);
  });

  it('says why the originals stay when the system prompt is declined', async () => {
    const phone = await launchWithDeletion({ photoCount: 3, prompts: { deletion: 'decline' } });
    await pressButton('Offload Now');
    expect(await screen.findByText(/^You chose not to delete/)).toBeOnTheScreen();
    expect(phone.controls.library.listAssetIds()).toHaveLength(3);
  });

  it('lists a failure with its reason, and retries that item alone', async () => {
    const phone = await renderApp({ photoCount: 4 });
    phone.controls.sources.setFault('IMG_0002.JPG', 'error');
    await pressButton('Offload Now');
    await findHeading('Backup incomplete');
    expect(screen.getByText('IMG_0002.JPG')).toBeOnTheScreen();
    expect(screen.getByText('This item couldn’t be read.')).toBeOnTheScreen();

    phone.controls.sources.setFault('IMG_0002.JPG', null);
    await pressButton('Retry');
    await findHeading('Backup complete');
    expect(screen.getByLabelText('Copied: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Skipped: 0')).toBeOnTheScreen();
  });

  it('says on the button that a retry deletes, with Delete After Transfer on', async () => {
    const phone = await launchWithDeletion({ photoCount: 2 });
    phone.controls.sources.setFault('IMG_0002.JPG', 'error');
    await pressButton('Offload Now');
    expect(await screen.findByRole('button', { name: 'Retry and Delete' })).toBeOnTheScreen();
  });

  it('says that a file named Media is in the way', async () => {
    const phone = await renderApp({ photoCount: 1 });
    await writeFile(join(phone.driveDirectory, 'Media'), 'user file');
    await pressButton('Offload Now');
    expect(await screen.findByText(/A file named “Media”/)).toBeOnTheScreen();
  });

  it('offers to copy what fits on a drive without enough space', async () => {
    const phone = await renderApp({ photoCount: 10, drive: { totalBytes: 100_470_000 } });
    await pressButton('Offload Now');
    await findHeading('Not enough space');
    expect(await listMediaFiles(phone)).toEqual([]);
    await pressButton('Copy What Fits');
    expect(await screen.findByText(/^6 items were left out/)).toBeOnTheScreen();
    expect(await listMediaFiles(phone)).toHaveLength(4);
  });

  it('gives haptic feedback, and no notification, in the foreground', async () => {
    const { controls } = await renderApp({ photoCount: 1 });
    await pressButton('Offload Now');
    await findHeading('Backup complete');
    expect(controls.haptics.getTriggered()).toContain('success');
    expect(controls.notifications.getPosted()).toEqual([]);
  });

  it('asks for the notification permission, and notifies in the background', async () => {
    const phone = await startHeldOffload({}, { permissions: { notifications: 'undetermined' } });
    await pressButton('Notify Me When It’s Done');
    await act(async () => phone.controls.lifecycle.setState('background'));
    phone.holds.release();
    await waitFor(() =>
      expect(phone.controls.notifications.getPosted()).toEqual([
        { title: 'Backup complete', body: '20 items (2 MB) were copied and checked.' },
      ]),
    );
  });

  it('leaves a deletion that falls due in the background waiting on the Dashboard', async () => {
    const phone = await startHeldOffload({ deleteAfterTransfer: true });
    const { library, lifecycle } = phone.controls;
    await act(async () => lifecycle.setState('background'));
    phone.holds.release();
    await findHeading('Backup complete');
    await act(async () => lifecycle.setState('active'));
    await pressButton('Done');
    expect(await screen.findByText('20 items are ready to delete')).toBeOnTheScreen();
    expect(library.listAssetIds()).toHaveLength(20);

    await pressButton('Delete…');
    expect(await screen.findByLabelText('Deleted: 20')).toBeOnTheScreen();
    expect(library.listAssetIds()).toEqual([]);
  });
});
