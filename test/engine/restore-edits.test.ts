import { rmSync } from 'node:fs';
import { expect, it } from 'vitest';
import {
  describeLibrary,
  restoreDrive,
  startBackedUpPhone,
  startNewPhone,
} from './restore-helpers';
import { MONTH_DIRECTORY } from './test-engine';

const TWO_EDITS = {
  'a/IMG_1.JPG': 'original',
  'a/IMG_1_edited.JPG': 'cropped',
  'b/IMG_1.JPG': 'original',
  'b/IMG_1_edited.JPG': 'monochrome',
};

it('restores each of two edits of one original', async () => {
  const app = await startNewPhone(await startBackedUpPhone(TWO_EDITS));
  const { session } = await restoreDrive(app);
  expect(session).toMatchObject({ itemsDone: 2, itemsSkipped: 0 });
});

it('restores the original, once, when its adjustment file was deleted from the drive', async () => {
  const files = { 'IMG_1.JPG': 'original', 'IMG_1_edited.JPG': 'edit', 'IMG_1.AAE': 'data' };
  const app = await startNewPhone(await startBackedUpPhone(files));
  rmSync(app.getDrivePath(`${MONTH_DIRECTORY}/IMG_1.AAE`));

  const { session } = await restoreDrive(app);
  await restoreDrive(app);

  expect(session.notes).toEqual(['editsNotRestored']);
  expect(await describeLibrary(app)).toEqual([['photo IMG_1.JPG']]);
});

it('reports an item whose only file is gone from the drive', async () => {
  const app = await startNewPhone(await startBackedUpPhone({ 'IMG_1.JPG': '1', 'IMG_2.JPG': '2' }));
  rmSync(app.getDrivePath(`${MONTH_DIRECTORY}/IMG_2.JPG`));

  const { failures } = await restoreDrive(app);

  expect(failures).toMatchObject([{ name: 'IMG_2.JPG', errorCode: 'copyMissing' }]);
});

it('gives identical duplicates the favourite flag and albums of each', async () => {
  const libraryJson = JSON.stringify({
    'a/IMG_1.JPG': { isFavorite: true, albumNames: ['Wedding'] },
    'b/IMG_1.JPG': { albumNames: ['Prints'] },
  });
  const files = { 'a/IMG_1.JPG': 'same', 'b/IMG_1.JPG': 'same', 'library.json': libraryJson };
  const app = await startNewPhone(await startBackedUpPhone(files));

  await restoreDrive(app);

  const [asset] = await app.services.photoLibrary.getAssets(app.listPhoneAssetIds());
  expect(asset.isFavorite).toBe(true);
  expect([...asset.albumNames].sort()).toEqual(['Prints', 'Wedding']);
});
