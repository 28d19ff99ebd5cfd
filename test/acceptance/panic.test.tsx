import { stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { createTestPhone, pressButton, pressControl } from './render-app';
import {
  addSparseAsset,
  findHeading,
  launchWithSettings,
  listMediaFiles,
} from './transfer-support';

async function openPanicMode(phone) {
  await launchWithSettings(phone);
  await pressButton('Panic Mode');
  await screen.findByText('Largest first');
}

/** Of two photos, `IMG_0002.JPG` fails once, and can be read afterwards. */
async function runPanicWithFailedItem() {
  const phone = await createTestPhone({ photoCount: 2 });
  phone.controls.sources.setFault('IMG_0002.JPG', 'error');
  await openPanicMode(phone);
  await pressButton('Free 200 KB');
  await pressButton('Copy and Delete');
  await findHeading('Backup incomplete');
  phone.controls.sources.setFault('IMG_0002.JPG', null);
  return phone;
}

describe('Panic Mode', () => {
  it('check 6: offloads and deletes the 800 MB and 500 MB videos for a 1 GB target', async () => {
    const phone = await createTestPhone();
    await addSparseAsset(phone, 'IMG_0100.MOV', 100e6);
    await addSparseAsset(phone, 'IMG_0500.MOV', 500e6);
    await addSparseAsset(phone, 'IMG_0800.MOV', 800e6);
    await openPanicMode(phone);
    await fireEventAsync(screen.getByLabelText('Space to Free'), 'valueChange', 1);
    expect(screen.getAllByText(/\.MOV$/).map((text) => text.props.children)).toEqual([
      'IMG_0800.MOV',
      'IMG_0500.MOV',
    ]);
    await pressButton('Free 1.3 GB');
    expect(await screen.findByText(/iCloud Photos/)).toBeOnTheScreen();
    await pressButton('Copy and Delete');

    expect(
      await screen.findByLabelText('Freed: 1.3 GB', {}, { timeout: 100_000 }),
    ).toBeOnTheScreen();
    expect(phone.controls.library.listAssetIds()).toEqual(['IMG_0100.MOV']);
    const sizesByName = {};
    for (const path of await listMediaFiles(phone))
      sizesByName[basename(path)] = (await stat(join(phone.driveDirectory, 'Media', path))).size;
    expect(sizesByName).toEqual({ 'IMG_0500.MOV': 500e6, 'IMG_0800.MOV': 800e6 });
  });

  it('leaves favorites out until the user includes them', async () => {
    const phone = await createTestPhone({ photoCount: 2 });
    phone.controls.library.editMetadata('IMG_0002.JPG', { isFavorite: true });
    await openPanicMode(phone);
    expect(screen.getByText('Only 100 KB can be freed this way.')).toBeOnTheScreen();
    expect(screen.queryByText('IMG_0002.JPG')).toBeNull();
    await pressControl('switch', 'Include Favorites');
    expect(await screen.findByText('IMG_0002.JPG')).toBeOnTheScreen();
  });

  it('copies and deletes nothing when the warning is cancelled', async () => {
    const phone = await createTestPhone({ photoCount: 2 });
    await openPanicMode(phone);
    await pressButton('Free 200 KB');
    await pressButton('Cancel');
    await findHeading('Panic Mode');
    expect(await listMediaFiles(phone)).toEqual([]);
    expect(phone.controls.library.listAssetIds()).toHaveLength(2);
  });

  it('warns again before it retries a failed item, and deletes only after that', async () => {
    const phone = await runPanicWithFailedItem();

    await pressButton('Retry');
    await findHeading('Delete 1 item from this iPhone?');
    await pressButton('Cancel');
    await findHeading('Backup incomplete');
    expect(phone.controls.library.listAssetIds()).toEqual(['IMG_0002.JPG']);

    await pressButton('Retry');
    await pressButton('Copy and Delete');
    await findHeading('Backup complete');
    expect(phone.controls.library.listAssetIds()).toEqual([]);
  });

  it('deletes a favorite that the user has included', async () => {
    const phone = await createTestPhone({ photoCount: 2 });
    phone.controls.library.editMetadata('IMG_0002.JPG', { isFavorite: true });
    await openPanicMode(phone);
    await pressControl('switch', 'Include Favorites');
    await pressButton('Free 200 KB');
    await pressButton('Copy and Delete');
    await findHeading('Backup complete');
    expect(phone.controls.library.listAssetIds()).toEqual([]);
  });

  it('keeps a failed item that has become a favorite before its retry, and says why', async () => {
    const phone = await runPanicWithFailedItem();
    phone.controls.library.editMetadata('IMG_0002.JPG', { isFavorite: true });

    await pressButton('Retry');
    await pressButton('Copy and Delete');
    await findHeading('Backup complete');
    expect(phone.controls.library.listAssetIds()).toEqual(['IMG_0002.JPG']);
    expect(screen.getByText(/Marked as a favorite: IMG_0002.JPG/)).toBeOnTheScreen();
  });

  it('cannot start without a drive or a computer', async () => {
    await openPanicMode(await createTestPhone({ photoCount: 2, isDriveAttached: false }));
    expect(screen.getByRole('button', { name: 'Free 200 KB' })).toBeDisabled();
  });
});
