import { readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PortsideError, SPACE_MARGIN_BYTES } from '@portside/core';
import { describe, expect, it, vi } from 'vitest';
import {
  describeLibrary,
  getNotBackedUpCount,
  restoreDrive,
  startBackedUpPhone,
  startNewPhone,
} from './restore-helpers';
import {
  createPhotoFiles,
  MONTH_DIRECTORY,
  startTestEngine,
  waitForProgress,
  writeTestFiles,
} from './test-engine';

const LIVE_PHOTO = { 'IMG_1.HEIC': 'still', 'IMG_1.MOV': 'motion' };
const EDITED_PHOTO = { 'IMG_1.JPG': 'original', 'IMG_1_edited.JPG': 'edit 1', 'IMG_1.AAE': 'a1' };

describe('what a restore brings back', () => {
  it('returns a Live Photo as one asset, with its adjusted date, favourite, location and albums', async () => {
    const metadata = {
      createdAt: Date.UTC(1999, 11, 31, 12),
      isFavorite: true,
      location: { latitude: 38.7, longitude: -9.1 },
      albumNames: ['Lisbon'],
    };
    const libraryJson = JSON.stringify({ 'IMG_1.HEIC': metadata });
    const app = await startNewPhone(
      await startBackedUpPhone({ ...LIVE_PHOTO, 'library.json': libraryJson }),
    );

    await restoreDrive(app);

    expect(await describeLibrary(app)).toEqual([['photo IMG_1.HEIC', 'pairedVideo IMG_1.MOV']]);
    expect(await app.services.photoLibrary.getAssets(app.listPhoneAssetIds())).toMatchObject([
      metadata,
    ]);
  });

  it('gives back the original filename of a file that was stored under a suffix', async () => {
    const files = { 'a/IMG_1.JPG': 'first', 'b/IMG_1.JPG': 'other' };
    const app = await startNewPhone(await startBackedUpPhone(files));
    await restoreDrive(app);
    expect(await describeLibrary(app)).toEqual([['photo IMG_1.JPG'], ['photo IMG_1.JPG']]);
  });

  it('uses the latest edit', async () => {
    const oldPhone = await startBackedUpPhone(EDITED_PHOTO);
    const secondEdit = { 'IMG_1_edited.JPG': 'edit 2', 'IMG_1.AAE': 'a2' };
    writeTestFiles(oldPhone.directories.libraryDirectory, secondEdit, new Date());
    await oldPhone.backUp();
    const app = await startNewPhone(oldPhone);
    const importAsset = vi.spyOn(app.services.photoLibrary, 'importAsset');

    await restoreDrive(app);

    const contents = importAsset.mock.calls.map(([{ resources }]) =>
      resources.map(({ fileUri }) => readFileSync(new URL(fileUri), 'utf8')),
    );
    expect(contents).toEqual([['original', 'edit 2', 'a2']]);
  });

  it('restores the originals, and says so, when Photos refuses the edits', async () => {
    const app = await startNewPhone(await startBackedUpPhone(EDITED_PHOTO));
    const { importAsset } = app.services.photoLibrary;
    vi.spyOn(app.services.photoLibrary, 'importAsset').mockImplementation((request) =>
      importAsset({ ...request, resources: request.resources.slice(0, 1) }),
    );

    const { session } = await restoreDrive(app);

    expect(session).toMatchObject({ state: 'completed', notes: ['editsNotRestored'] });
    expect(await describeLibrary(app)).toEqual([['photo IMG_1.JPG']]);
    const nextPhone = await startNewPhone(app);
    await restoreDrive(nextPhone);
    expect((await describeLibrary(nextPhone))[0]).toHaveLength(3);
  });

  it('pairs files that were put on the drive by hand, and ignores system files', async () => {
    const app = await startTestEngine();
    writeTestFiles(app.getDrivePath('Holiday'), {
      ...LIVE_PHOTO,
      'clip.mp4': 'video',
      'notes.txt': 'text',
      '._IMG_1.HEIC': 'resource fork',
      '.DS_Store': 'finder',
      'Thumbs.db': 'explorer',
      '.Trashes/IMG_2.JPG': 'deleted',
    });

    const { session } = await restoreDrive(app);

    expect(session).toMatchObject({ state: 'completed', itemsTotal: 2 });
    expect(await describeLibrary(app)).toEqual([
      ['photo IMG_1.HEIC', 'pairedVideo IMG_1.MOV'],
      ['video clip.mp4'],
    ]);
    expect(await getNotBackedUpCount(app)).toBe(0);
  });

  it('restores a photo and an unrelated video of one stem apart when Photos refuses the pair', async () => {
    const app = await startTestEngine();
    writeTestFiles(app.getDrivePath('Holiday'), { 'beach.jpg': 'photo', 'beach.mp4': 'video' });
    vi.spyOn(app.services.photoLibrary, 'importAsset').mockRejectedValueOnce(
      new PortsideError('importFailed', 'not a Live Photo'),
    );

    await restoreDrive(app);
    await restoreDrive(app);

    expect(await describeLibrary(app)).toEqual([['photo beach.jpg'], ['video beach.mp4']]);
  });

  it('restores a capture with the date of its entry', async () => {
    const app = await startTestEngine();
    const createdAt = Date.UTC(2026, 0, 2, 12);
    writeTestFiles(app.getDrivePath('.portside/recordings'), { 'clip.mov': 'video' });
    await app.engine.drives
      .requireConnection(app.getDriveId())
      .archive.adoptFile(
        { directory: 'Captures/2026-01-02', category: 'capture', createdAt, durationSec: 3 },
        { path: '.portside/recordings/clip.mov', type: 'video', filename: 'VID_1.MOV' },
        { signal: new AbortController().signal, addProgress() {} },
      );

    await restoreDrive(app, { directories: ['Captures'] });

    expect(await app.engine.library.listAssets()).toMatchObject([
      { mediaType: 'video', createdAt },
    ]);
  });

  it('restores only the selected items', async () => {
    const app = await startNewPhone(await startBackedUpPhone(createPhotoFiles(3)));
    await restoreDrive(app, { directories: [], itemPaths: [`${MONTH_DIRECTORY}/IMG_0002.JPG`] });
    expect(await describeLibrary(app)).toEqual([['photo IMG_0002.JPG']]);
  });

  it('completes with nothing for a directory that does not exist', async () => {
    const { session } = await restoreDrive(await startTestEngine(), { directories: ['Media'] });
    expect(session).toMatchObject({ state: 'completed', itemsTotal: 0 });
  });

  it('changes no media file', async () => {
    const app = await startNewPhone(await startBackedUpPhone(LIVE_PHOTO));
    const describeFiles = () =>
      app.listDriveFiles().map((name) => {
        const { ino, mtimeMs, size } = statSync(app.getDrivePath(join(MONTH_DIRECTORY, name)));
        return { name, ino, mtimeMs, size };
      });
    const expectedFiles = describeFiles();
    await restoreDrive(app);
    await app.backUp();
    expect(describeFiles()).toEqual(expectedFiles);
  });
});

describe('what a restore skips', () => {
  it('adds nothing the second time', async () => {
    const app = await startNewPhone(await startBackedUpPhone(createPhotoFiles(10)));
    await restoreDrive(app);
    await app.restart();
    const { session } = await restoreDrive(app);
    expect(session).toMatchObject({ itemsDone: 0, itemsSkipped: 10 });
  });

  it('decides by content, not by name or size', async () => {
    const oldPhone = await startBackedUpPhone({ 'A.JPG': 'aaaa', 'B.JPG': 'bbbb' });
    const app = await startNewPhone(oldPhone, { 'renamed.JPG': 'aaaa', 'B.JPG': 'cccc' });
    const { session } = await restoreDrive(app);
    expect(session).toMatchObject({ itemsDone: 1, itemsSkipped: 1 });
    expect(await describeLibrary(app)).not.toContainEqual(['photo A.JPG']);
  });

  it('recognises an asset whose size the library does not report', async () => {
    const app = await startNewPhone(await startBackedUpPhone({ 'A.JPG': 'aaaa' }), {
      'renamed.JPG': 'aaaa',
      'library.json': JSON.stringify({ 'renamed.JPG': { hasKnownSize: false } }),
    });
    expect((await restoreDrive(app)).session.itemsSkipped).toBe(1);
  });

  it('does not duplicate an asset whose original is only in iCloud', async () => {
    const app = await startNewPhone(await startBackedUpPhone({ 'A.JPG': 'aaaa' }), {
      'A.JPG': 'aaaa',
      'library.json': JSON.stringify({ 'A.JPG': { isCloudOnly: true } }),
    });
    expect((await restoreDrive(app)).session.itemsSkipped).toBe(1);
  });

  it('restores a Live Photo of which the library holds only the still', async () => {
    const app = await startNewPhone(await startBackedUpPhone(LIVE_PHOTO), { 'A.HEIC': 'still' });
    expect((await restoreDrive(app)).session.itemsDone).toBe(1);
  });

  it('restores an item whose match in the library cannot be read', async () => {
    const app = await startNewPhone(await startBackedUpPhone({ 'A.JPG': 'aa' }), { 'A.JPG': 'aa' });
    app.controls.sources.setFault('A.JPG', 'error');
    expect((await restoreDrive(app)).session).toMatchObject({ state: 'completed', itemsDone: 1 });
  });

  it('reads each library file at most once, although all have one size', async () => {
    const libraryFiles = Object.fromEntries(
      Object.entries(createPhotoFiles(30)).map(([name]) => [name, name.padEnd(100, '!')]),
    );
    const app = await startNewPhone(await startBackedUpPhone(createPhotoFiles(30)), libraryFiles);
    await restoreDrive(app);
    expect(app.controls.sources.getOpenCount()).toBe(30);
  });

  it('imports identical files once', async () => {
    const app = await startTestEngine();
    const copies = Object.fromEntries([...Array(20).keys()].map((it) => [`${it}.jpg`, 'same']));
    writeTestFiles(app.getDrivePath('Copies'), copies);
    expect((await restoreDrive(app)).session).toMatchObject({ itemsDone: 1, itemsSkipped: 19 });
  });
});

describe('after a restore', () => {
  it('counts the items as backed up, also when the records are rebuilt', async () => {
    const app = await startNewPhone(await startBackedUpPhone(createPhotoFiles(3)));
    const driveId = app.getDriveId();
    await restoreDrive(app);
    expect(await getNotBackedUpCount(app)).toBe(0);

    await app.engine.drives.forget(driveId);
    await app.restart();
    await app.engine.drives.requireConnection(driveId).synchronizeRecords();
    expect(await getNotBackedUpCount(app)).toBe(0);
  });

  it('counts items from a read-only drive as backed up', async () => {
    const oldPhone = await startBackedUpPhone(createPhotoFiles(3));
    const app = await startNewPhone(oldPhone, {}, { drive: { isReadOnly: true } });
    expect((await restoreDrive(app)).session).toMatchObject({ state: 'completed', itemsDone: 3 });
    await app.restart();
    await app.engine.drives.requireConnection(app.getDriveId()).synchronizeRecords();
    expect(await getNotBackedUpCount(app)).toBe(0);
  });

  it('shows no deletion prompt when the drive is reconnected with Delete After Transfer on', async () => {
    const oldPhone = await startBackedUpPhone(createPhotoFiles(3));
    const app = await startNewPhone(oldPhone, {}, { settings: { deleteAfterTransfer: true } });
    await restoreDrive(app);
    app.controls.drive.plug();
    await app.engine.drives.refresh();

    await app.backUp({ kind: 'auto' });

    expect(app.controls.prompts.getHistory()).toEqual([]);
    expect(app.listPhoneAssetIds()).toHaveLength(3);
  });
});

describe('a restore that meets a failure', () => {
  it('reports a corrupted file and an incomplete Live Photo, and imports the rest', async () => {
    const files = { ...createPhotoFiles(2), ...LIVE_PHOTO };
    const app = await startNewPhone(await startBackedUpPhone(files));
    writeFileSync(app.getDrivePath(`${MONTH_DIRECTORY}/IMG_0001.JPG`), '?'.repeat(100));
    rmSync(app.getDrivePath(`${MONTH_DIRECTORY}/IMG_1.MOV`));

    const { failures } = await restoreDrive(app);

    expect(failures.map(({ name, errorCode }) => `${name} ${errorCode}`).sort()).toEqual([
      'IMG_0001.JPG copyCorrupted',
      'IMG_1.HEIC copyMissing',
    ]);
    expect(await describeLibrary(app)).toEqual([['photo IMG_0002.JPG']]);
  });

  it('asks before it fills the phone, and then restores what fits', async () => {
    const capacity = { totalBytes: 1e9, freeBytes: SPACE_MARGIN_BYTES + 2 * 4096 };
    const app = await startNewPhone(
      await startBackedUpPhone(createPhotoFiles(5)),
      {},
      { capacity },
    );
    const result = restoreDrive(app);
    const { spaceShortfall } = await waitForProgress(app.engine, (it) => it.spaceShortfall);
    expect(spaceShortfall).toMatchObject({ itemCount: 5, fittingItemCount: 2 });
    expect(app.listPhoneAssetIds()).toEqual([]);

    app.engine.sessions.acceptPartialCopy();

    expect((await result).session).toMatchObject({ itemsDone: 2, itemsLeftOut: 3 });
  });

  it('fails with a reason without photo access', async () => {
    const oldPhone = await startBackedUpPhone(createPhotoFiles(1));
    const app = await startNewPhone(oldPhone, {}, { permissions: { photos: 'denied' } });
    expect((await restoreDrive(app)).session.errorCode).toBe('permissionDenied');
  });

  it.each(['pause', 'unplug'])(
    'imports each item once when an import is interrupted (%s)',
    async (event) => {
      const app = await startNewPhone(await startBackedUpPhone(createPhotoFiles(8)));
      const { importAsset } = app.services.photoLibrary;
      vi.spyOn(app.services.photoLibrary, 'importAsset').mockImplementationOnce(async (request) => {
        if (event === 'pause') app.engine.sessions.pause();
        else app.controls.drive.remove();
        await app.engine.drives.refresh();
        return importAsset(request);
      });
      const result = restoreDrive(app);
      await waitForProgress(app.engine, ({ session }) => session.state === 'paused');
      await vi.waitUntil(() => app.listPhoneAssetIds().length > 0);

      if (event === 'unplug') app.controls.drive.plug();
      await app.engine.sessions.resume();

      expect((await result).session).toMatchObject({ state: 'completed', itemsDone: 8 });
      expect(app.listPhoneAssetIds()).toHaveLength(8);
      expect(await getNotBackedUpCount(app)).toBe(0);
    },
  );
});
