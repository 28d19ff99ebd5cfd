import { DEFAULT_SETTINGS, PortsideError, type BackupRequest } from '@portside/core';
import { describe, expect, it, vi } from 'vitest';
import {
  createPhotoFiles,
  startHeldBackup,
  startTestEngine,
  writeTestFiles,
  type TestEngine,
} from './test-engine';

const DELETING = { settings: { deleteAfterTransfer: true } };

const getLastSession = ({ engine }: TestEngine) => engine.history.store.getState().sessions[0];
const retryLastSession = (app: TestEngine) => app.engine.backups.retry(getLastSession(app));

/** Makes the next session stop with an `errorCode` before it copies anything. */
function failNextSession({ engine }: TestEngine) {
  const { connection } = engine.drives.store.getState();
  vi.spyOn(connection, 'beginSession').mockRejectedValueOnce(new PortsideError('ioError', ''));
}

/** Restarts the app afterwards, so that a retry has only what was stored. */
async function runStoppedBackup(app: TestEngine, request?: Partial<BackupRequest>) {
  failNextSession(app);
  await app.backUp(request);
  await app.restart();
}

describe('a retry with Delete After Transfer on', () => {
  it('finishes a stopped backup, and deletes', async () => {
    const app = await startTestEngine(createPhotoFiles(2), DELETING);
    await runStoppedBackup(app);
    expect((await retryLastSession(app)).session).toMatchObject({ itemsDone: 2, itemsDeleted: 2 });
  });

  it('deletes nothing for a backup that never deletes', async () => {
    const app = await startTestEngine(createPhotoFiles(2), DELETING);
    await runStoppedBackup(app, { deletion: 'never' });
    expect((await retryLastSession(app)).session).toMatchObject({ itemsDone: 2, itemsDeleted: 0 });
  });

  it('deletes only its own copies for an auto-backup', async () => {
    const app = await startTestEngine(createPhotoFiles(2), DELETING);
    await app.backUp({ assetIds: ['IMG_0001.JPG'], deletion: 'never' });
    await runStoppedBackup(app, { kind: 'auto' });
    expect((await retryLastSession(app)).deletedAssetIds).toEqual(['IMG_0002.JPG']);
  });

  it('stays within the assets of the original request', async () => {
    const app = await startTestEngine(createPhotoFiles(2), DELETING);
    await runStoppedBackup(app, { assetIds: ['IMG_0002.JPG'] });
    expect((await retryLastSession(app)).deletedAssetIds).toEqual(['IMG_0002.JPG']);
  });

  it('deletes nothing when the assets of the original request could not be saved', async () => {
    const app = await startTestEngine(createPhotoFiles(2), DELETING);
    vi.spyOn(app.engine.history, 'saveAssetIds').mockResolvedValueOnce();
    await runStoppedBackup(app, { assetIds: ['IMG_0002.JPG'] });
    expect((await retryLastSession(app)).deletedAssetIds).toEqual([]);
  });

  it('deletes nothing for a session that was stored without its request', async () => {
    const app = await startTestEngine(createPhotoFiles(2), DELETING);
    await runStoppedBackup(app);
    const { session } = await app.engine.backups.retry({
      ...getLastSession(app),
      request: undefined,
    });
    expect(session).toMatchObject({ itemsDone: 2, itemsDeleted: 0 });
  });

  it('deletes nothing when the setting was off for the original request', async () => {
    const app = await startTestEngine(createPhotoFiles(2));
    await runStoppedBackup(app);
    app.engine.settings.update({ deleteAfterTransfer: true });
    expect((await retryLastSession(app)).deletedAssetIds).toEqual([]);
  });

  it('keeps what Keep on iPhone exempted from the original request, also the second time', async () => {
    const app = await startTestEngine(createPhotoFiles(2), DELETING);
    app.controls.library.editMetadata('IMG_0001.JPG', { isFavorite: true });
    app.engine.settings.update({ keepOnPhone: { favorites: true, recentDayCount: null } });
    await runStoppedBackup(app);
    app.engine.settings.update({ keepOnPhone: DEFAULT_SETTINGS.keepOnPhone });
    failNextSession(app);
    await retryLastSession(app);
    expect((await retryLastSession(app)).deletedAssetIds).toEqual(['IMG_0002.JPG']);
  });

  it('keeps a media type that the original Full Backup left out', async () => {
    const app = await startTestEngine({ 'photo.JPG': 'photo', 'video.MOV': 'video' }, DELETING);
    const fullBackupScope = { photos: true, videos: false, contacts: false, files: false };
    app.engine.settings.update({ fullBackupScope });
    await runStoppedBackup(app, { kind: 'full' });
    app.engine.settings.update({ fullBackupScope: { ...fullBackupScope, videos: true } });
    expect((await retryLastSession(app)).deletedAssetIds).toEqual(['photo.JPG']);
  });

  it('keeps a photo that was taken after the original request', async () => {
    const app = await startTestEngine(createPhotoFiles(1), DELETING);
    await runStoppedBackup(app);
    writeTestFiles(app.directories.libraryDirectory, { 'new.JPG': 'new' }, new Date());
    expect((await retryLastSession(app)).deletedAssetIds).toEqual(['IMG_0001.JPG']);
  });
});

it('shows a summary for the retry of an auto-backup that finds nothing to copy', async () => {
  const app = await startTestEngine();
  await runStoppedBackup(app, { kind: 'auto' });
  await retryLastSession(app);
  expect(app.engine.sessions.store.getState().progress.session.state).toBe('completed');
});

it('resumes a killed session without deleting when the setting was turned on since', async () => {
  const app = await startTestEngine(createPhotoFiles(2));
  const { release } = await startHeldBackup(app);
  await app.engine.database.close();
  await app.restart(release);
  app.engine.settings.update({ deleteAfterTransfer: true });
  await app.engine.backups.resumeInterrupted();
  expect(await app.engine.backups.finishPendingDeletion()).toBeNull();
});
