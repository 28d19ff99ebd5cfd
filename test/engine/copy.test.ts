import { readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SOURCE_IDLE_TIMEOUT_MS } from '@portside/core';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createPhotoFiles,
  MONTH_DIRECTORY,
  runAfterNextCall,
  startTestEngine,
  waitForProgress,
  writeTestFiles,
} from './test-engine';

const LIVE_PHOTO = { 'IMG_0001.HEIC': 'still', 'IMG_0001.MOV': 'motion' };
const DELETING = { settings: { deleteAfterTransfer: true } };

describe('a source that fails', () => {
  it.each([
    ['error', 'sourceUnreadable'],
    ['truncate', 'sourceTruncated'],
  ])('with %s fails its own item as %s', async (fault, errorCode) => {
    const app = await startTestEngine(createPhotoFiles(3), DELETING);
    app.controls.sources.setFault('IMG_0002.JPG', fault);
    const { session, failures } = await app.backUp();
    expect(session).toMatchObject({ state: 'failed', itemsDone: 2, itemsFailed: 1 });
    expect(failures).toMatchObject([{ name: 'IMG_0002.JPG', errorCode }]);
    expect(app.listDriveFiles()).toEqual(['IMG_0001.JPG', 'IMG_0003.JPG']);
    expect(app.listDriveFiles('.portside/tmp')).toEqual([]);
    expect(app.listPhoneAssetIds()).toEqual(['IMG_0002.JPG']);
  });

  it('by never delivering times out, and the queue goes on', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const app = await startTestEngine(createPhotoFiles(3));
    app.controls.sources.setFault('IMG_0001.JPG', 'stall');
    const result = app.backUp();
    await vi.waitUntil(() => app.listDriveFiles().length === 2, { timeout: 30_000 });
    vi.advanceTimersByTime(SOURCE_IDLE_TIMEOUT_MS);
    const { session, failures } = await result;
    expect(session.itemsDone).toBe(2);
    expect(failures).toMatchObject([{ name: 'IMG_0001.JPG', errorCode: 'sourceTimeout' }]);
  });

  it('in the video of a Live Photo leaves the whole asset unverified', async () => {
    const app = await startTestEngine(LIVE_PHOTO, DELETING);
    app.controls.sources.setFault('IMG_0001.MOV', 'error');
    expect((await app.backUp()).session).toMatchObject({ itemsDone: 0, itemsFailed: 1 });
    expect(app.listDriveFiles()).toEqual([]);
    expect(app.listPhoneAssetIds()).toEqual(['IMG_0001.HEIC']);
  });
});

it.each([
  ['first', 0],
  ['middle', 1_500_000],
  ['last', 2_999_999],
])('gives no final name to a file whose %s byte the drive has altered', async (_name, offset) => {
  const app = await startTestEngine({ 'IMG_0001.JPG': Buffer.alloc(3_000_000) }, DELETING);
  runAfterNextCall(app.getVolume(), 'writeFile', (_source, path) => {
    writeFileSync(app.getDrivePath(path), Buffer.alloc(3_000_000).fill(1, offset, offset + 1));
  });
  expect((await app.backUp()).failures).toMatchObject([{ errorCode: 'verificationFailed' }]);
  expect([...app.listDriveFiles(), ...app.listDriveFiles('.portside/tmp')]).toEqual([]);
  expect(app.listPhoneAssetIds()).toEqual(['IMG_0001.JPG']);
});

describe('the resources of an asset', () => {
  it('all arrive under one stem, dated as the asset is', async () => {
    const files = {
      'IMG_0001.AAE': 'adjustments',
      'IMG_0001.DNG': 'raw',
      'IMG_0001.JPG': 'original',
      'IMG_0001.xyz': 'unknown type',
      'IMG_0001_edited.JPG': 'render',
    };
    const app = await startTestEngine(files);
    await app.backUp();
    const names = app.listDriveFiles();
    expect(names.map((name) => name.split(/[._]edited|\./)[0])).toEqual(Array(5).fill('IMG_0001'));
    const contents = names.map((name) => app.readDriveFile(`${MONTH_DIRECTORY}/${name}`));
    expect(contents.sort()).toEqual(Object.values(files).sort());
    const { mtime } = statSync(app.getDrivePath(`${MONTH_DIRECTORY}/IMG_0001.JPG`));
    expect(mtime.toISOString()).toBe('2026-05-14T12:00:00.000Z');
  });

  it('are copied when the library reports no sizes', async () => {
    const app = await startTestEngine(LIVE_PHOTO, DELETING);
    app.controls.library.editMetadata('IMG_0001.HEIC', { hasKnownSize: false });
    expect((await app.backUp()).session).toMatchObject({ itemsDeleted: 1, bytesFreed: 11 });
  });

  it('gain only the new files of each edit, also when two edits have one size', async () => {
    const app = await startTestEngine(LIVE_PHOTO);
    await app.backUp();
    for (const [day, render] of [
      [20, 'first edit'],
      [21, 'other edit'],
    ]) {
      const edit = { 'IMG_0001_edited.HEIC': render };
      writeTestFiles(app.directories.libraryDirectory, edit, new Date(2026, 5, day));
      const writeFile = vi.spyOn(app.getVolume(), 'writeFile').mockClear();
      expect((await app.backUp()).session.itemsDone).toBe(1);
      expect(writeFile).toHaveBeenCalledOnce();
    }
    expect(app.listDriveFiles()).toHaveLength(4);
    expect(app.readDriveFile(`${MONTH_DIRECTORY}/IMG_0001_edited.HEIC`)).toBe('first edit');
    expect(app.readDriveFile(`${MONTH_DIRECTORY}/IMG_0001_edited_2.HEIC`)).toBe('other edit');
  });
});

describe('names', () => {
  it('keeps two different files of one name, month, size and first megabyte', async () => {
    const contents = [1, 2].map((byte) => Buffer.alloc(1_100_000).fill(byte, 1_099_999));
    const app = await startTestEngine({ 'a/IMG_0001.JPG': contents[0] });
    await app.backUp();
    writeTestFiles(app.directories.libraryDirectory, { 'b/IMG_0001.JPG': contents[1] });
    expect((await app.backUp()).session).toMatchObject({ itemsDone: 1, itemsSkipped: 1 });
    const copies = ['IMG_0001.JPG', 'IMG_0001_1.JPG'].map((name) =>
      readFileSync(app.getDrivePath(`${MONTH_DIRECTORY}/${name}`)),
    );
    expect(copies.map((copy, index) => copy.equals(contents[index]))).toEqual([true, true]);
  });

  it('keeps files whose names differ in case or Unicode form, or that exFAT refuses', async () => {
    const names = [
      'a.jpg',
      'A.JPG',
      'caf\u00e9.jpg',
      'cafe\u0301.jpg',
      'x:y?.jpg',
      'x*y".jpg',
      'CON.jpg',
    ];
    const files = Object.fromEntries(names.map((name, index) => [`${index}/${name}`, name]));
    const app = await startTestEngine(files, { drive: { isCaseSensitive: false } });
    expect((await app.backUp()).session.itemsDone).toBe(names.length);
    const storedNames = app.listDriveFiles();
    const contents = storedNames.map((name) => app.readDriveFile(`${MONTH_DIRECTORY}/${name}`));
    expect(contents.sort()).toEqual([...names].sort());
    expect(storedNames.join()).not.toMatch(/[:?*"]|CON\./);
  });

  it('never overwrites a file that the user put on the drive', async () => {
    const app = await startTestEngine(LIVE_PHOTO);
    writeTestFiles(app.getDrivePath(MONTH_DIRECTORY), { 'IMG_0001.MOV': 'theirs' });
    await app.backUp();
    expect(app.listDriveFiles()).toEqual(['IMG_0001.MOV', 'IMG_0001_1.HEIC', 'IMG_0001_1.MOV']);
    expect(app.readDriveFile(`${MONTH_DIRECTORY}/IMG_0001.MOV`)).toBe('theirs');
  });
});

describe('a lack of room', () => {
  it('fails a 5 GB video on FAT32 before reading it', async () => {
    const drive = { maxFileBytes: 2 ** 32 - 1 };
    const app = await startTestEngine({ 'IMG_0002.DNG': '' }, { drive });
    const path = join(app.directories.libraryDirectory, 'IMG_0002.DNG');
    truncateSync(path, 5e9);
    expect((await app.backUp()).failures).toMatchObject([{ errorCode: 'fileTooLarge' }]);
    expect(app.controls.sources.getOpenCount()).toBe(0);
  });

  it('on a drive that fills up fails with diskFull and loses nothing', async () => {
    const app = await startTestEngine(createPhotoFiles(2, 50_000), DELETING);
    runAfterNextCall(app.services.photoLibrary, 'getAssets', () =>
      app.controls.drive.configure({ totalBytes: 40_000 }),
    );
    const { failures } = await app.backUp();
    expect(failures.map((item) => item.errorCode)).toEqual(['diskFull', 'diskFull']);
    expect([...app.listDriveFiles(), ...app.listDriveFiles('.portside/tmp')]).toEqual([]);
    expect(app.listPhoneAssetIds()).toHaveLength(2);
  });

  it('on a read-only drive fails the session with readOnly', async () => {
    const options = { ...DELETING, drive: { isReadOnly: true } };
    const app = await startTestEngine(createPhotoFiles(2), options);
    expect((await app.backUp()).session).toMatchObject({ state: 'failed', errorCode: 'readOnly' });
    expect(app.listPhoneAssetIds()).toHaveLength(2);
  });

  it('on the phone blocks neither the copy nor the deletion, and is reported', async () => {
    const app = await startTestEngine(createPhotoFiles(2), DELETING);
    app.controls.storage.setRefusesWrites(true);
    expect((await app.backUp()).session).toMatchObject({ state: 'completed', itemsDeleted: 2 });
    expect(app.engine.database.store.getState().hasSaveFailed).toBe(true);
  });

  it('on the drive offers the oldest items that fit, rounded up to clusters', async () => {
    const drive = { totalBytes: 108e6, clusterBytes: 1e6 };
    const app = await startTestEngine(createPhotoFiles(3, 2_100_000), { drive });
    for (const [index, assetId] of ['IMG_0003.JPG', 'IMG_0001.JPG'].entries())
      app.controls.library.editMetadata(assetId, { createdAt: Date.UTC(2026, 4, 5 + index) });
    const result = app.backUp();
    const { spaceShortfall } = await waitForProgress(
      app.engine,
      (progress) => progress.spaceShortfall,
    );
    expect(spaceShortfall).toMatchObject({
      requiredBytes: 109e6,
      itemCount: 3,
      fittingItemCount: 2,
    });
    app.engine.sessions.acceptPartialCopy();
    expect((await result).session).toMatchObject({ state: 'completed', itemsLeftOut: 1 });
    expect(app.listDriveFiles()).toEqual(['IMG_0001.JPG', 'IMG_0003.JPG']);
  });

  it('on the drive copies nothing when the user cancels the offer', async () => {
    const app = await startTestEngine(createPhotoFiles(1), { drive: { totalBytes: 50e6 } });
    const result = app.backUp();
    await waitForProgress(app.engine, (progress) => progress.spaceShortfall);
    await app.engine.sessions.cancel();
    expect((await result).session).toMatchObject({ state: 'cancelled', itemsDone: 0 });
  });
});

describe('an original that is only in iCloud', () => {
  async function startCloudEngine(downloadCloudOriginals: boolean) {
    const settings = { deleteAfterTransfer: true, downloadCloudOriginals };
    const app = await startTestEngine(createPhotoFiles(2), { settings });
    app.controls.library.editMetadata('IMG_0001.JPG', { isCloudOnly: true });
    return app;
  }

  it('is counted apart, and is neither stored nor deleted', async () => {
    const app = await startCloudEngine(false);
    const { session } = await app.backUp();
    expect(session).toMatchObject({ state: 'completed', itemsTotal: 1, itemsCloudOnly: 1 });
    expect(app.listDriveFiles()).toEqual(['IMG_0002.JPG']);
    expect(app.listPhoneAssetIds()).toEqual(['IMG_0001.JPG']);
  });

  it('is an ordinary asset when downloads are on', async () => {
    const app = await startCloudEngine(true);
    expect((await app.backUp()).session).toMatchObject({ itemsDeleted: 2, itemsCloudOnly: 0 });
  });

  it('is not downloaded to a phone that is nearly full', async () => {
    const app = await startCloudEngine(true);
    app.controls.phone.setCapacity({ freeBytes: 500e6 });
    expect((await app.backUp()).session).toMatchObject({ itemsDone: 1, itemsCloudOnly: 1 });
  });

  it('fails its item when the download fails', async () => {
    const app = await startCloudEngine(true);
    app.controls.library.setCloudReachable(false);
    expect((await app.backUp()).failures).toMatchObject([{ errorCode: 'cloudDownloadFailed' }]);
    expect(app.listPhoneAssetIds()).toEqual(['IMG_0001.JPG']);
  });
});

it.each(['Media', 'media'])(
  'stops with its own error code when the root of the drive has a file named %s',
  async (filename) => {
    const app = await startTestEngine(createPhotoFiles(2), DELETING);
    writeFileSync(app.getDrivePath(filename), 'user file');
    expect((await app.backUp()).session).toMatchObject({
      errorCode: 'mediaDirectoryBlocked',
      itemsDeleted: 0,
    });
    expect(app.readDriveFile(filename)).toBe('user file');
  },
);
