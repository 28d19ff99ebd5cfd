import {
  checkDrive,
  createListing,
  deleteFromDrive,
  getFilename,
  getItemBadges,
  measureStorage,
  planDriveDeletion,
  readDirectory,
} from '@portside/core';
import { describe, expect, it } from 'vitest';
import {
  getNotBackedUpCount,
  restoreDrive,
  startBackedUpPhone,
  startNewPhone,
} from './restore-helpers';
import {
  createPhotoFiles,
  MONTH_DIRECTORY,
  startTestEngine,
  writeTestFiles,
  type TestEngine,
} from './test-engine';

const PHOTO_PATH = `${MONTH_DIRECTORY}/IMG_0001.JPG`;
const EDITED_PHOTO = { 'IMG_0001.JPG': 'one', 'IMG_0001_edited.JPG': 'e1', 'IMG_0001.AAE': 'a1' };

const getConnection = (app: TestEngine) => app.engine.drives.requireConnection(app.getDriveId());
const planDeletion = (app: TestEngine) =>
  planDriveDeletion(app.engine, app.getDriveId(), PHOTO_PATH);

/** Each item as `primary > display [badges]`, sorted. */
async function describeItems(app: TestEngine, directory: string, usesManifest = true) {
  const { volume, archive } = getConnection(app);
  const manifest = usesManifest ? await archive.loadManifest() : null;
  const { items } = await createListing(await readDirectory(volume, directory), manifest);
  return items
    .map(
      (it) =>
        `${getFilename(it.path)} > ${getFilename(it.displayFile.path)} [${getItemBadges(it)}]`,
    )
    .sort();
}

async function editAgain(app: TestEngine) {
  const secondEdit = { 'IMG_0001_edited.JPG': 'e2', 'IMG_0001.AAE': 'a2' };
  writeTestFiles(app.directories.libraryDirectory, secondEdit, new Date());
  await app.backUp();
}

describe('a listing', () => {
  it.each([true, false])(
    'shows an asset as one item (manifest loaded: %s)',
    async (usesManifest) => {
      const app = await startBackedUpPhone({
        ...EDITED_PHOTO,
        'LIVE.HEIC': 'still',
        'LIVE.MOV': 'motion',
        'RAW.JPG': 'jpeg',
        'RAW.DNG': 'raw',
        'CLIP.MOV': 'video',
      });
      await editAgain(app);
      expect(await describeItems(app, MONTH_DIRECTORY, usesManifest)).toEqual([
        'CLIP.MOV > CLIP.MOV []',
        'IMG_0001.JPG > IMG_0001_edited_2.JPG [edited]',
        'LIVE.HEIC > LIVE.HEIC [live]',
        'RAW.JPG > RAW.JPG [raw]',
      ]);
    },
  );

  it('keeps files of one stem apart when they cannot be one asset', async () => {
    const app = await startTestEngine();
    writeTestFiles(app.getDrivePath('Work'), { 'a.jpg': '1', 'a.png': '2', 'a.pdf': '3' });
    expect(await describeItems(app, 'Work')).toHaveLength(3);
  });

  it('hides system files and the index', async () => {
    const app = await startBackedUpPhone(createPhotoFiles(1));
    const systemFiles = { '._a.jpg': '', 'Thumbs.db': '', 'System Volume Information/x': '' };
    writeTestFiles(app.directories.driveDirectory, systemFiles);
    const contents = await readDirectory(getConnection(app).volume, '');
    expect(contents).toEqual({ directories: ['Media'], files: [] });
  });
});

describe('the storage breakdown', () => {
  it('counts the files of other programs, and adds up to the capacity', async () => {
    const app = await startBackedUpPhone({ 'A.HEIC': 'a'.repeat(100), 'A.MOV': 'b'.repeat(50) });
    writeTestFiles(app.getDrivePath('Other/Deep'), {
      'b.jpg': 'c'.repeat(7),
      'c.mp4': 'd'.repeat(300),
      'd.vcf': 'e'.repeat(20),
    });
    const breakdown = await measureStorage(getConnection(app).volume, new AbortController().signal);
    expect(breakdown).toMatchObject({ photos: 157, videos: 300, contacts: 20 });
    expect(Object.values(breakdown).reduce((sum, bytes) => sum + bytes)).toBe(500e9);
  });
});

describe('deleting from the drive', () => {
  it('removes every file of the item, earlier edits too, and no other', async () => {
    const app = await startBackedUpPhone({ ...createPhotoFiles(2), ...EDITED_PHOTO });
    await editAgain(app);
    writeTestFiles(app.getDrivePath(MONTH_DIRECTORY), { 'IMG_0001.xmp': 'sidecar' });

    await deleteFromDrive(app.engine, await planDeletion(app));

    expect(app.listDriveFiles()).toEqual(['IMG_0001.xmp', 'IMG_0002.JPG']);
    expect(app.readDriveFile('.portside/SHA256SUMS')).not.toContain('IMG_0001');
    expect((await checkDrive(app.engine, app.getDriveId())).session.state).toBe('completed');
  });

  it('makes the asset count as not backed up, so that the next backup copies it', async () => {
    const app = await startBackedUpPhone(createPhotoFiles(2));
    await deleteFromDrive(app.engine, await planDeletion(app));
    await app.restart();
    expect(await getNotBackedUpCount(app)).toBe(1);
    expect((await app.backUp()).session).toMatchObject({ itemsDone: 1, itemsSkipped: 1 });
  });

  it('warns of the only copy once the asset has left the phone', async () => {
    const app = await startBackedUpPhone(createPhotoFiles(1));
    expect((await planDeletion(app)).mayBeOnlyCopy).toBe(false);
    app.controls.library.removeAssets(['IMG_0001.JPG']);
    expect((await planDeletion(app)).mayBeOnlyCopy).toBe(true);
  });

  it('warns of the only copy of an edit that the phone has replaced since', async () => {
    const app = await startBackedUpPhone({ ...createPhotoFiles(1), ...EDITED_PHOTO });
    writeTestFiles(
      app.directories.libraryDirectory,
      { 'IMG_0001_edited.JPG': 'later' },
      new Date(),
    );
    expect((await planDeletion(app)).mayBeOnlyCopy).toBe(true);
  });

  it('warns of the only copy of an earlier edit', async () => {
    const app = await startBackedUpPhone({ ...createPhotoFiles(1), ...EDITED_PHOTO });
    await editAgain(app);
    expect((await planDeletion(app)).mayBeOnlyCopy).toBe(true);
  });

  it('warns of the only copy when another phone relies on the files', async () => {
    const app = await startNewPhone(await startBackedUpPhone(createPhotoFiles(1)));
    await restoreDrive(app);
    expect((await planDeletion(app)).mayBeOnlyCopy).toBe(true);
  });

  it('warns of the only copy for a file with no entry', async () => {
    const app = await startTestEngine(createPhotoFiles(1));
    writeTestFiles(app.getDrivePath(MONTH_DIRECTORY), createPhotoFiles(1));
    expect((await planDeletion(app)).mayBeOnlyCopy).toBe(true);
  });

  it('is refused when a session has started since the confirmation', async () => {
    const app = await startBackedUpPhone(createPhotoFiles(1));
    const plan = await planDeletion(app);
    app.engine.sessions.setCondition('battery', true);
    void app.backUp({ deletion: 'always' });
    expect(await deleteFromDrive(app.engine, plan)).toBe('session');
    expect(app.listDriveFiles()).toEqual(['IMG_0001.JPG']);
  });

  it('is refused while the original waits to be deleted from the phone', async () => {
    const app = await startTestEngine(createPhotoFiles(1));
    app.controls.lifecycle.setState('background');
    await app.backUp({ deletion: 'always' });
    expect(await deleteFromDrive(app.engine, await planDeletion(app))).toBe('pendingDeletion');
    expect(app.listDriveFiles()).toEqual(['IMG_0001.JPG']);
  });
});
