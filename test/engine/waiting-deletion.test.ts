import { rmSync, writeFileSync } from 'node:fs';
import { PortsideError } from '@portside/core';
import { expect, it, vi } from 'vitest';
import {
  createPhotoFiles,
  MONTH_DIRECTORY,
  startHeldBackup,
  startTestEngine,
  waitForProgress,
  writeTestFiles,
  type TestEngine,
  type TestFiles,
} from './test-engine';

const DELETING = { settings: { deleteAfterTransfer: true } };
const COPY_PATH = `${MONTH_DIRECTORY}/IMG_0001.JPG`;
const SECOND_COPY_PATH = `${MONTH_DIRECTORY}/IMG_0001_1.JPG`;

const getPending = ({ engine }: TestEngine) =>
  engine.backups.pendingDeletion.store.getState().pending;
const finishDeletion = ({ engine }: TestEngine) => engine.backups.finishPendingDeletion();

/** The session ends in the background, so its deletion waits. */
async function startWaitingEngine(files: TestFiles = { 'IMG_0001.JPG': 'photo' }) {
  const app = await startTestEngine(files, DELETING);
  app.controls.lifecycle.setState('background');
  await app.backUp();
  app.controls.lifecycle.setState('active');
  return app;
}

it('waits without a prompt, then deletes without reading the asset again', async () => {
  const app = await startWaitingEngine();
  expect(app.controls.prompts.getHistory()).toEqual([]);
  expect(getPending(app).assets).toEqual([['IMG_0001.JPG', 5]]);
  expect((await finishDeletion(app)).deletedAssetIds).toEqual(['IMG_0001.JPG']);
  expect(app.controls.sources.getOpenCount()).toBe(1);
  expect(getPending(app)).toBeNull();
});

it.each([
  ['removed', (path: string) => rmSync(path)],
  ['truncated', (path: string) => writeFileSync(path, 'ph')],
])('keeps an asset whose copy is %s meanwhile', async (_name, damageCopy) => {
  const app = await startWaitingEngine();
  damageCopy(app.getDrivePath(COPY_PATH));
  expect((await finishDeletion(app)).keptAssets).toMatchObject([{ reason: 'notVerified' }]);
  expect(app.listPhoneAssetIds()).toHaveLength(1);
});

it('keeps an asset that is edited meanwhile, and backs up the edit', async () => {
  const app = await startWaitingEngine();
  const edit = { 'IMG_0001_edited.JPG': 'render' };
  writeTestFiles(app.directories.libraryDirectory, edit, new Date(2026, 6, 1));
  expect((await finishDeletion(app)).keptAssets).toMatchObject([{ reason: 'changed' }]);
  expect(app.listPhoneAssetIds()).toHaveLength(1);
  expect(app.listDriveFiles()).toContain('IMG_0001_edited.JPG');
});

it('stores an album that is added meanwhile, and then deletes', async () => {
  const app = await startWaitingEngine();
  app.controls.library.editMetadata('IMG_0001.JPG', { albumNames: ['Lisbon'] });
  expect((await finishDeletion(app)).session.itemsDeleted).toBe(1);
  expect(app.readDriveFile('.portside/manifest/000001.jsonl')).toContain('Lisbon');
});

it.each([
  ['a restart', (app: TestEngine) => app.restart()],
  ['a reconnection', (app: TestEngine) => (app.controls.drive.plug(), app.engine.drives.refresh())],
  [
    'Check Drive has found it corrupted',
    (app: TestEngine) => app.engine.records.markUnverified(app.getDriveId(), ['IMG_0001.JPG']),
  ],
])('reads the copy back again after %s', async (_name, invalidateReadBack) => {
  const app = await startWaitingEngine();
  writeFileSync(app.getDrivePath(COPY_PATH), 'phot0');
  await invalidateReadBack(app);
  expect((await finishDeletion(app)).session.itemsDeleted).toBe(1);
  expect(app.readDriveFile(SECOND_COPY_PATH)).toBe('photo');
});

it('keeps an asset whose corrupted copy cannot be replaced', async () => {
  const app = await startWaitingEngine();
  await app.engine.records.markUnverified(app.getDriveId(), ['IMG_0001.JPG']);
  app.controls.sources.setFault('IMG_0001.JPG', 'error');
  expect((await finishDeletion(app)).keptAssets).toMatchObject([{ reason: 'notVerified' }]);
});

it('keeps an asset that shares a file which the backup of its duplicate found corrupted', async () => {
  const app = await startWaitingEngine();
  writeFileSync(app.getDrivePath(COPY_PATH), 'phot0');
  writeTestFiles(app.directories.libraryDirectory, { 'duplicate/IMG_0001.JPG': 'photo' });
  vi.spyOn(app.getVolume(), 'writeFile').mockRejectedValueOnce(new PortsideError('diskFull', ''));
  expect((await app.backUp({ deletion: 'never' })).session.itemsFailed).toBe(1);
  expect((await finishDeletion(app)).deletedAssetIds).toEqual([]);
});

it('offers what already qualifies after Cancel', async () => {
  const app = await startTestEngine(createPhotoFiles(3), DELETING);
  app.controls.sources.setFault('IMG_0002.JPG', 'stall');
  void app.backUp();
  await waitForProgress(app.engine, ({ session }) => session.itemsDone === 2);
  await app.engine.sessions.cancel();
  expect(app.controls.prompts.getHistory()).toEqual([]);
  await finishDeletion(app);
  expect(app.listPhoneAssetIds()).toEqual(['IMG_0002.JPG']);
});

it.each([
  [
    'Delete After Transfer is turned off',
    ({ engine }) => engine.settings.update({ deleteAfterTransfer: false }),
  ],
  ['the drive is forgotten', (app) => app.engine.drives.forget(app.getDriveId())],
])('stops waiting when %s', async (_name, change) => {
  const app = await startWaitingEngine();
  await change(app);
  expect(getPending(app)).toBeNull();
});

it('does not start waiting when the setting was turned off during the session', async () => {
  const app = await startTestEngine(createPhotoFiles(2), DELETING);
  const { result, release } = await startHeldBackup(app);
  app.engine.settings.update({ deleteAfterTransfer: false });
  app.controls.lifecycle.setState('background');
  release();
  await result;
  expect(getPending(app)).toBeNull();
});
