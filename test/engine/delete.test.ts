import { rmSync, writeFileSync } from 'node:fs';
import { PortsideError } from '@portside/core';
import { describe, expect, it, vi } from 'vitest';
import {
  createPhotoFiles,
  MONTH_DIRECTORY,
  runAfterNextCall,
  startHeldBackup,
  startTestEngine,
  writeTestFiles,
  type TestEngine,
} from './test-engine';

const DELETING = { settings: { deleteAfterTransfer: true } };
const COPY_PATH = `${MONTH_DIRECTORY}/IMG_0001.JPG`;
const DAY_MS = 86_400_000;

async function getRecord({ engine, getDriveId }: TestEngine, assetId: string) {
  return (await engine.records.loadTarget(getDriveId())).get(assetId);
}

async function startBurstEngine() {
  const app = await startTestEngine(createPhotoFiles(5), DELETING);
  app.listPhoneAssetIds().forEach((id) => app.controls.library.editMetadata(id, { burstId: 'b' }));
  return app;
}

it('deletes with one prompt, and reports the bytes freed', async () => {
  const app = await startTestEngine(createPhotoFiles(5), DELETING);
  expect((await app.backUp()).session).toMatchObject({ itemsDeleted: 5, bytesFreed: 500 });
  expect(app.controls.prompts.getHistory()).toHaveLength(1);
  expect(app.listPhoneAssetIds()).toEqual([]);
  expect((await getRecord(app, 'IMG_0001.JPG')).deletedFromPhone).toBe(true);
  expect(app.engine.backups.pendingDeletion.store.getState().pending).toBeNull();
});

it('frees nothing when the user declines the prompt', async () => {
  const options = { ...DELETING, prompts: { deletion: 'decline' } };
  const app = await startTestEngine(createPhotoFiles(1), options);
  const { session, keptAssets } = await app.backUp();
  expect(session).toMatchObject({ state: 'completed', itemsDeleted: 0, bytesFreed: 0 });
  expect(keptAssets).toMatchObject([{ reason: 'declined' }]);
  expect((await getRecord(app, 'IMG_0001.JPG')).deletedFromPhone).toBe(false);
});

it('reports one undeletable asset among ten, and deletes nine', async () => {
  const app = await startTestEngine(createPhotoFiles(10), DELETING);
  app.controls.library.editMetadata('IMG_0004.JPG', { isDeletable: false });
  const { session, keptAssets } = await app.backUp();
  expect(session.itemsDeleted).toBe(9);
  expect(keptAssets).toMatchObject([{ assetId: 'IMG_0004.JPG', reason: 'notDeletable' }]);
});

it('records what is gone, and leaves none of it waiting, when the deletion reports a failure', async () => {
  const app = await startTestEngine(createPhotoFiles(2), DELETING);
  runAfterNextCall(app.services.photoLibrary, 'deleteAssets', () => {
    throw new PortsideError('deletionFailed', 'late failure');
  });
  const { session } = await app.backUp();
  expect(session).toMatchObject({ errorCode: 'deletionFailed', itemsDeleted: 2 });
  expect(app.engine.backups.pendingDeletion.store.getState().pending).toBeNull();
});

describe('an older copy', () => {
  async function startBackedUpEngine() {
    const app = await startTestEngine({ 'IMG_0001.JPG': 'photo' }, DELETING);
    await app.backUp({ deletion: 'never' });
    return app;
  }

  it('that was removed is copied again before the original goes', async () => {
    const app = await startBackedUpEngine();
    rmSync(app.getDrivePath(COPY_PATH));
    expect((await app.backUp()).session.itemsDeleted).toBe(1);
    expect(app.readDriveFile(COPY_PATH)).toBe('photo');
  });

  it('that is corrupted stays, and the asset is copied again before the original goes', async () => {
    const app = await startBackedUpEngine();
    writeFileSync(app.getDrivePath(COPY_PATH), 'phot0');
    expect((await app.backUp()).session.itemsDeleted).toBe(1);
    expect(app.readDriveFile(COPY_PATH)).toBe('phot0');
    expect(app.readDriveFile(`${MONTH_DIRECTORY}/IMG_0001_1.JPG`)).toBe('photo');
    expect(app.readDriveFile('.portside/SHA256SUMS')).not.toContain(COPY_PATH);
  });

  it('that the drive cannot read is copied again before the original goes', async () => {
    const app = await startBackedUpEngine();
    const { hashFile } = app.getVolume();
    vi.spyOn(app.getVolume(), 'hashFile').mockImplementation((path, options) =>
      path === COPY_PATH
        ? Promise.reject(new PortsideError('ioError', 'bad sector'))
        : hashFile(path, options),
    );
    expect((await app.backUp()).session.itemsDeleted).toBe(1);
    expect(app.readDriveFile(`${MONTH_DIRECTORY}/IMG_0001_1.JPG`)).toBe('photo');
  });

  it('is compared with its source, whatever the modification date says', async () => {
    const app = await startBackedUpEngine();
    writeTestFiles(app.directories.libraryDirectory, { 'IMG_0001.JPG': 'other' });
    expect((await app.backUp()).session.itemsDeleted).toBe(1);
    expect(app.readDriveFile(`${MONTH_DIRECTORY}/IMG_0001_1.JPG`)).toBe('other');
  });

  it('has a later album in the manifest before the original goes', async () => {
    const app = await startBackedUpEngine();
    app.controls.library.editMetadata('IMG_0001.JPG', { albumNames: ['Lisbon'] });
    let manifestAtPrompt = '';
    runAfterNextCall(app.services.photoLibrary, 'deleteAssets', () => {
      manifestAtPrompt = app.readDriveFile('.portside/manifest/000001.jsonl');
    });
    expect((await app.backUp()).session.itemsDeleted).toBe(1);
    expect(manifestAtPrompt).toContain('"albumNames":["Lisbon"]');
  });

  it.each([{}, { isFavorite: true }])(
    'is not deleted by an automatic session: %j',
    async (edit) => {
      const app = await startBackedUpEngine();
      if (edit.isFavorite) app.controls.library.editMetadata('IMG_0001.JPG', edit);
      writeTestFiles(app.directories.libraryDirectory, { 'IMG_0002.JPG': 'new' });
      expect((await app.backUp({ kind: 'auto' })).deletedAssetIds).toEqual(['IMG_0002.JPG']);
    },
  );
});

describe('a burst', () => {
  it('goes whole', async () => {
    const app = await startBurstEngine();
    expect((await app.backUp()).session.itemsDeleted).toBe(5);
  });

  it('stays whole when one frame fails', async () => {
    const app = await startBurstEngine();
    app.controls.sources.setFault('IMG_0003.JPG', 'error');
    const { keptAssets } = await app.backUp();
    expect(keptAssets.map(({ reason }) => reason)).toEqual(Array(4).fill('burstIncomplete'));
    expect(app.listPhoneAssetIds()).toHaveLength(5);
  });

  it('stays when limited access may be hiding frames', async () => {
    const app = await startBurstEngine();
    app.controls.permissions.setStatus('photos', 'limited');
    app.controls.library.setLimitedSelection(['IMG_0001.JPG', 'IMG_0005.JPG']);
    expect((await app.backUp()).session.itemsDone).toBe(2);
    expect(app.listPhoneAssetIds()).toHaveLength(5);
  });
});

describe('the settings', () => {
  async function startKeepingEngine() {
    const keepOnPhone = { favorites: true, recentDayCount: 30 };
    const settings = { deleteAfterTransfer: true, keepOnPhone };
    const app = await startTestEngine(createPhotoFiles(3), { settings });
    const { editMetadata } = app.controls.library;
    editMetadata('IMG_0001.JPG', { createdAt: Date.now() - 31 * DAY_MS, isFavorite: true });
    editMetadata('IMG_0002.JPG', { createdAt: Date.now() - 29 * DAY_MS });
    editMetadata('IMG_0003.JPG', { createdAt: Date.now() - 31 * DAY_MS });
    return app;
  }

  it('keep favourites and recent assets on the phone, but back them up', async () => {
    const app = await startKeepingEngine();
    const result = await app.backUp();
    expect(result).toMatchObject({ session: { itemsDone: 3 }, deletedAssetIds: ['IMG_0003.JPG'] });
  });

  it('keep an asset that became a favourite during the session', async () => {
    const app = await startKeepingEngine();
    const { result, release } = await startHeldBackup(app);
    app.controls.library.editMetadata('IMG_0003.JPG', { isFavorite: true });
    release();
    expect((await result).deletedAssetIds).toEqual([]);
  });

  it('do not apply to Panic Mode, which deletes its selection only', async () => {
    const app = await startKeepingEngine();
    app.engine.settings.update({ deleteAfterTransfer: false });
    await app.backUp({ kind: 'panic', deletion: 'always', assetIds: ['IMG_0002.JPG'] });
    expect(app.listPhoneAssetIds()).toEqual(['IMG_0001.JPG', 'IMG_0003.JPG']);
  });

  it.each([true, false])(
    'delete nothing when Delete After Transfer changes from %s during the session',
    async (deleteAfterTransfer) => {
      const app = await startTestEngine(createPhotoFiles(2), { settings: { deleteAfterTransfer } });
      const deleteAssets = vi.spyOn(app.services.photoLibrary, 'deleteAssets');
      const { result, release } = await startHeldBackup(app);
      app.engine.settings.update({ deleteAfterTransfer: !deleteAfterTransfer });
      release();
      await result;
      expect(deleteAssets).not.toHaveBeenCalled();
    },
  );
});
