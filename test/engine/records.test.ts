import { createHash } from 'node:crypto';
import { appendFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { PortsideError } from '@portside/core';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createPhotoFiles,
  MONTH_DIRECTORY,
  startTestEngine,
  writeTestFiles,
  type TestEngine,
} from './test-engine';

const MANIFEST_PATH = '.portside/manifest/000001.jsonl';
const LIVE_PHOTO = { 'IMG_0001.HEIC': 'still', 'IMG_0001.MOV': 'motion' };

async function listManifestAssetIds({ engine }: TestEngine) {
  const manifest = await engine.drives.store.getState().connection.archive.loadManifest();
  return [...manifest.listEntries()].map((entry) => entry.assetId).sort();
}

describe('a second backup', () => {
  it('skips every item without reading it', async () => {
    const app = await startTestEngine(createPhotoFiles(3));
    await app.backUp();
    await app.restart();
    expect((await app.backUp()).session).toMatchObject({ itemsDone: 0, itemsSkipped: 3 });
    expect(app.controls.sources.getOpenCount()).toBe(3);
  });

  it('reads nothing after a reinstall either', async () => {
    const app = await startTestEngine(createPhotoFiles(3));
    await app.backUp();
    await app.restart(app.controls.storage.clear);
    expect((await app.backUp()).session).toMatchObject({ itemsDone: 0, itemsSkipped: 3 });
    expect(app.controls.sources.getOpenCount()).toBe(3);
  });

  it('rebuilds the records although the first session after a reinstall failed early', async () => {
    const app = await startTestEngine(createPhotoFiles(3));
    await app.backUp();
    await app.restart(app.controls.storage.clear);
    app.controls.permissions.setStatus('photos', 'denied');
    expect((await app.backUp()).session.errorCode).toBe('permissionDenied');
    app.controls.permissions.setStatus('photos', 'granted');
    await app.backUp();
    expect(app.controls.sources.getOpenCount()).toBe(3);
  });

  it('from a new phone, with new identifiers and names, adds no file', async () => {
    const oldPhone = await startTestEngine(LIVE_PHOTO);
    await oldPhone.backUp();
    const { driveDirectory } = oldPhone.directories;
    const files = { 'new/IMG_0900.HEIC': 'still', 'new/IMG_0900.MOV': 'motion' };
    const newPhone = await startTestEngine(files, { driveDirectory });
    expect((await newPhone.backUp()).session).toMatchObject({ itemsDone: 0, itemsSkipped: 1 });
    expect(newPhone.listDriveFiles()).toEqual(Object.keys(LIVE_PHOTO));
  });

  it('in another time zone adds no file', async () => {
    onTestFinished(() => void vi.unstubAllEnvs());
    vi.stubEnv('TZ', 'America/Los_Angeles');
    const app = await startTestEngine(createPhotoFiles(1));
    app.controls.library.editMetadata('IMG_0001.JPG', { createdAt: Date.UTC(2026, 5, 1, 2) });
    await app.backUp();
    vi.stubEnv('TZ', 'Asia/Tokyo');
    app.controls.library.editMetadata('IMG_0001.JPG', { isFavorite: true });
    await app.backUp();
    expect(app.listDriveFiles('Media')).toEqual(['2026/05/IMG_0001.JPG']);
  });

  it('writes a missing file again at its path', async () => {
    const app = await startTestEngine(LIVE_PHOTO);
    await app.backUp();
    rmSync(app.getDrivePath(`${MONTH_DIRECTORY}/IMG_0001.MOV`));
    expect((await app.backUp()).session.itemsDone).toBe(1);
    expect(app.listDriveFiles()).toEqual(Object.keys(LIVE_PHOTO));
  });

  it('does not skip a copy that a failed session has found corrupted', async () => {
    const app = await startTestEngine({ 'IMG_0001.JPG': 'photo' });
    await app.backUp();
    writeFileSync(app.getDrivePath(`${MONTH_DIRECTORY}/IMG_0001.JPG`), 'wrong');
    vi.spyOn(app.getVolume(), 'writeFile').mockRejectedValueOnce(new PortsideError('diskFull', ''));
    expect((await app.backUp({ deletion: 'always' })).session.itemsFailed).toBe(1);
    expect((await app.backUp()).session.itemsDone).toBe(1);
    expect(app.readDriveFile(`${MONTH_DIRECTORY}/IMG_0001_1.JPG`)).toBe('photo');
  });
});

it('lets two phones share a drive, also when their identifiers are equal', async () => {
  const first = await startTestEngine({ 'IMG_0001.JPG': 'first phone' });
  await first.backUp();
  const { driveDirectory } = first.directories;
  const second = await startTestEngine({ 'IMG_0001.JPG': 'other phone' }, { driveDirectory });
  expect((await second.backUp({ deletion: 'always' })).session.itemsDeleted).toBe(1);
  await first.restart();
  expect((await first.backUp()).session.itemsSkipped).toBe(1);
  const hashText = (text: string) => createHash('sha256').update(text).digest('hex');
  expect(first.readDriveFile('.portside/SHA256SUMS').split('\n')).toEqual([
    `${hashText('first phone')}  ${MONTH_DIRECTORY}/IMG_0001.JPG`,
    `${hashText('other phone')}  ${MONTH_DIRECTORY}/IMG_0001_1.JPG`,
    '',
  ]);
});

it.each([
  ['a stem of its own to a different edit', { 'a_edited.JPG': 'first' }, 4],
  ['the same stem to a later edit', {}, 2],
])("gives %s of another phone's original", async (_name, firstEdit, expectedFileCount) => {
  const first = await startTestEngine({ 'a.JPG': 'photo', ...firstEdit });
  await first.backUp();
  const { driveDirectory } = first.directories;
  const second = await startTestEngine(
    { 'a.JPG': 'photo', 'a_edited.JPG': 'other' },
    { driveDirectory },
  );
  await second.backUp();
  expect(second.listDriveFiles()).toHaveLength(expectedFileCount);
});

describe('an identical file that no entry references', () => {
  it.each(['IMG_0001.HEIC', 'IMG_0001.MOV'])('is indexed, not copied: %s', async (name) => {
    const app = await startTestEngine(LIVE_PHOTO);
    const suffixedName = name.replace('.', '_1.');
    writeTestFiles(app.getDrivePath(MONTH_DIRECTORY), { [suffixedName]: LIVE_PHOTO[name] });
    await app.backUp();
    expect(app.listDriveFiles()).toEqual(['IMG_0001_1.HEIC', 'IMG_0001_1.MOV']);
  });

  it('is flushed before a deletion relies on it', async () => {
    const app = await startTestEngine({ 'IMG_0001.JPG': 'photo' });
    writeTestFiles(app.getDrivePath(MONTH_DIRECTORY), { 'IMG_0001.JPG': 'photo' });
    const flush = vi.spyOn(app.getVolume(), 'flush');
    await app.backUp();
    expect(flush).toHaveBeenCalledWith(`${MONTH_DIRECTORY}/IMG_0001.JPG`);
  });
});

describe('a damaged drive', () => {
  it('loads the lines around a corrupted and a torn one, and later entries too', async () => {
    const app = await startTestEngine(createPhotoFiles(3));
    await app.backUp();
    const [first, second, third] = app.readDriveFile(MANIFEST_PATH).split('\n');
    const damagedText = `${first}\n\0\0${second.slice(2)}\n${third}\n${third.slice(0, 40)}`;
    await app.restart(() => writeFileSync(app.getDrivePath(MANIFEST_PATH), damagedText));
    expect(await listManifestAssetIds(app)).toHaveLength(2);
    writeTestFiles(app.directories.libraryDirectory, createPhotoFiles(4));
    await app.backUp();
    await app.restart();
    expect(await listManifestAssetIds(app)).toEqual(Object.keys(createPhotoFiles(4)));
    expect(app.listDriveFiles()).toEqual(Object.keys(createPhotoFiles(4)));
  });

  it('gets its lost renames completed, for identical files too, and its orphans removed', async () => {
    const files = { 'a.JPG': 'first', 'a.AAE': 'same', 'b.JPG': 'second', 'b.AAE': 'same' };
    const app = await startTestEngine(files);
    await app.backUp({ deletion: 'always' });
    await app.restart(() => {
      for (const name of Object.keys(files)) {
        const temporaryPath = app.getDrivePath(`.portside/tmp/${name}`);
        renameSync(app.getDrivePath(`${MONTH_DIRECTORY}/${name}`), temporaryPath);
      }
      const otherFiles = { 'tmp/orphan': 'other', 'recordings/clip': '1', 'uploads/part': '2' };
      writeTestFiles(app.getDrivePath('.portside'), otherFiles);
    });
    expect(app.listDriveFiles()).toEqual(Object.keys(files).sort());
    expect(app.listDriveFiles('.portside').filter((path) => /^(tmp|rec|up)/.test(path))).toEqual([
      'recordings/clip',
      'uploads/part',
    ]);
  });

  it.each([
    '../outside.JPG',
    '/tmp/outside.JPG',
    'Media/../../outside.JPG',
    '..\\outside.JPG',
    '.portside/drive.json',
  ])('ignores an entry with the path %s', async (path) => {
    const app = await startTestEngine({ 'IMG_0001.JPG': 'photo' });
    await app.backUp();
    const entry = JSON.parse(app.readDriveFile(MANIFEST_PATH));
    entry.resources[0].path = path;
    const line = `${JSON.stringify(entry)}\n`;
    await app.restart(() => appendFileSync(app.getDrivePath(MANIFEST_PATH), line));
    expect((await app.backUp({ deletion: 'always' })).session.itemsDeleted).toBe(1);
    expect(app.readDriveFile('.portside/SHA256SUMS')).toMatch(/^\w{64} {2}Media.*0001\.JPG\n$/);
  });
});

it('writes nothing to a drive of a newer format', async () => {
  const app = await startTestEngine();
  const files = { 'drive.json': '{"formatVersion":2,"driveId":"a"}', 'tmp/theirs': 'bytes' };
  await app.restart(() => writeTestFiles(app.getDrivePath('.portside'), files));
  expect(app.engine.drives.store.getState()).toEqual({
    connection: null,
    errorCode: 'formatTooNew',
  });
  expect(app.listDriveFiles('.portside')).toEqual(Object.keys(files));
  expect(app.readDriveFile('.portside/drive.json')).toBe(files['drive.json']);
});

it('does not take a removed drive that reports notFound for an empty one', async () => {
  const app = await startTestEngine(createPhotoFiles(2));
  await app.backUp();
  const connection = app.engine.drives.store.getState().connection;
  rmSync(app.directories.driveDirectory, { recursive: true });
  await expect(connection.synchronizeRecords()).rejects.toMatchObject({ code: 'notFound' });
  expect((await app.engine.records.loadTarget(connection.driveId)).size).toBe(2);
});
