import { setImmediate } from 'node:timers/promises';
import { PortsideError } from '@portside/core';
import { expect, it, vi } from 'vitest';
import {
  createPhotoFiles,
  createTestDirectories,
  runAfterNextCall,
  startHeldBackup,
  startTestEngine,
  waitForProgress,
  type TestEngine,
} from './test-engine';

const getSession = ({ engine }: TestEngine) => engine.sessions.store.getState().progress.session;

it('saves a completed session and its items in History', async () => {
  const app = await startTestEngine(createPhotoFiles(3));
  const { session } = await app.backUp();
  expect(session).toMatchObject({
    state: 'completed',
    itemsTotal: 3,
    bytesDone: 300,
    bytesTotal: 300,
  });
  await app.restart();
  expect(app.engine.history.store.getState().sessions).toEqual([session]);
  expect((await app.engine.history.loadItems(session, 10)).verified).toHaveLength(3);
});

it('refuses a second session while one is unfinished', async () => {
  const app = await startTestEngine(createPhotoFiles(3));
  await startHeldBackup(app);
  await expect(app.backUp({ kind: 'full' })).rejects.toThrow('offload is unfinished');
  expect(app.engine.backups.status.getState().unfinishedRequest.kind).toBe('offload');
});

it('pauses, and counts each item once after Resume', async () => {
  const app = await startTestEngine(createPhotoFiles(20));
  const { result, release } = await startHeldBackup(app);
  app.engine.sessions.pause();
  expect(getSession(app)).toMatchObject({ state: 'paused', pauseReason: 'none' });
  release();
  await app.engine.sessions.resume();
  const { session } = await result;
  expect(session).toMatchObject({ state: 'completed', itemsTotal: 20, bytesDone: 2000 });
  expect(app.listDriveFiles()).toHaveLength(20);
});

it('reports an item that finishes after the pause', async () => {
  const app = await startTestEngine(createPhotoFiles(40));
  runAfterNextCall(app.getVolume(), 'moveFile', () => app.engine.sessions.pause());
  void app.backUp();
  const { session } = await waitForProgress(app.engine, ({ session }) => session.itemsDone > 0);
  expect(session.state).toBe('paused');
});

it('leaves no temporary file after Cancel', async () => {
  const app = await startTestEngine(createPhotoFiles(20));
  const { result, release } = await startHeldBackup(app);
  await vi.waitUntil(() => app.listDriveFiles('.portside/tmp').length > 0, { timeout: 30_000 });
  const cancellation = app.engine.sessions.cancel();
  release();
  await cancellation;
  expect((await result).session).toMatchObject({ state: 'cancelled', itemsFailed: 0 });
  expect(app.listDriveFiles('.portside/tmp')).toEqual([]);
});

it('stays paused for another drive, and resumes by itself when its own returns', async () => {
  const app = await startTestEngine(createPhotoFiles(5));
  const { result, release } = await startHeldBackup(app);
  app.controls.drive.remove();
  release();
  app.controls.drive.plug(createTestDirectories().driveDirectory);
  await app.engine.sessions.resume();
  expect(getSession(app)).toMatchObject({ state: 'paused', pauseReason: 'driveRemoved' });
  expect(await app.getVolume().listDirectory('')).toMatchObject([{ name: '.portside' }]);

  app.controls.drive.plug(app.directories.driveDirectory);
  expect((await result).session).toMatchObject({ state: 'completed', itemsFailed: 0 });
  expect(app.listDriveFiles()).toHaveLength(5);
  expect(app.listDriveFiles('.portside/tmp')).toEqual([]);
});

it('keeps the pause of the user when the drive returns', async () => {
  const app = await startTestEngine(createPhotoFiles(5));
  const { release } = await startHeldBackup(app);
  app.engine.sessions.pause();
  release();
  app.controls.drive.plug();
  await app.engine.drives.refresh();
  expect(getSession(app)).toMatchObject({ state: 'paused', pauseReason: 'none' });
});

/** Makes each of the next `dropCount` connections fail under every item that is in flight. */
function dropConnections({ engine }: TestEngine, dropCount: number) {
  function breakConnection({ connection }) {
    if (dropCount === 0 || !connection) return;
    dropCount -= 1;
    vi.spyOn(connection, 'storeAsset').mockImplementation(async () => {
      vi.spyOn(connection, 'isConnected').mockImplementation(() => setImmediate(false));
      throw new PortsideError('ioError', 'connection dropped');
    });
  }
  engine.drives.store.subscribe(breakConnection);
  breakConnection(engine.drives.store.getState());
}

it('fails no item when a loose cable drops the connection several times in a row', async () => {
  const app = await startTestEngine(createPhotoFiles(16));
  dropConnections(app, 5);
  expect((await app.backUp()).session).toMatchObject({ state: 'completed', itemsDone: 16 });
});

it('fails an item that breaks every connection, instead of repeating it for ever', async () => {
  const app = await startTestEngine(createPhotoFiles(1));
  dropConnections(app, Infinity);
  expect((await app.backUp()).failures).toMatchObject([{ errorCode: 'ioError' }]);
});

it('copies an asset that is edited while the scan looks up others', async () => {
  const app = await startTestEngine(createPhotoFiles(2));
  const { library } = app.engine;
  const [asset] = await library.listAssets();
  await library.loadItems([asset]);
  runAfterNextCall(app.services.photoLibrary, 'getResources', () =>
    library.saveResources({ ...asset, modifiedAt: asset.modifiedAt + 1 }, []),
  );
  expect((await app.backUp()).session.itemsDone).toBe(2);
});

it('closes a session that a kill left unfinished, and repeats it without prompting', async () => {
  const app = await startTestEngine(createPhotoFiles(3), {
    settings: { deleteAfterTransfer: true },
  });
  const { release } = await startHeldBackup(app);
  await app.engine.database.close();
  await app.restart(release);
  const [session] = app.engine.history.store.getState().sessions;
  expect(session).toMatchObject({ state: 'cancelled', errorCode: 'interrupted' });
  expect((await app.engine.backups.resumeInterrupted()).session.state).toBe('completed');
  expect(app.controls.prompts.getHistory()).toEqual([]);
  expect(app.engine.backups.pendingDeletion.store.getState().pending.assets).toHaveLength(3);
});

it('reports a speed and an estimate while bytes flow', async () => {
  const app = await startTestEngine(createPhotoFiles(1, 2e6), {
    drive: { bytesPerSecond: 50_000 },
  });
  void app.backUp();
  const progress = await waitForProgress(app.engine, ({ etaSec }) => etaSec);
  expect(progress.bytesPerSecond).toBeGreaterThan(0);
  expect(progress.currentItem.name).toBe('IMG_0001.JPG');
});
