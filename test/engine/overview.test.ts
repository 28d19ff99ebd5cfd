import { rmSync } from 'node:fs';
import { getHealthScore, rankPanicCandidates, selectPanicAssets } from '@portside/core';
import { describe, expect, it, vi } from 'vitest';
import { createPhotoFiles, startTestEngine, type TestEngine } from './test-engine';

async function scanLibrary({ engine }: TestEngine) {
  await engine.library.listAssets();
  await engine.library.lookUpAll(new AbortController().signal);
}

describe('the health score', () => {
  async function readHealth(app: TestEngine) {
    const { overview, backups } = app.engine;
    await scanLibrary(app);
    await overview.update();
    const { figures } = overview.store.getState();
    return { ...figures, ...getHealthScore(figures, backups.status.getState(), Date.now()) };
  }

  it('is 0 until the first backup, and again once the drive is forgotten', async () => {
    const app = await startTestEngine(createPhotoFiles(4));
    expect(await readHealth(app)).toMatchObject({ value: 0, notBackedUpBytes: 400 });
    await app.backUp();
    expect(await readHealth(app)).toMatchObject({ value: 90, notBackedUpCount: 0 });
    await app.engine.drives.forget(app.getDriveId());
    expect((await readHealth(app)).value).toBe(0);
  });

  it('counts a drive that was erased and used again as one target', async () => {
    const app = await startTestEngine(createPhotoFiles(4));
    await app.backUp();
    await app.restart(() => {
      rmSync(app.directories.driveDirectory, { recursive: true });
      app.controls.drive.plug();
    });
    expect((await readHealth(app)).value).toBe(0);
    await app.backUp();
    expect((await readHealth(app)).targetCount).toBe(1);
  });

  it('drops on connection when files were removed from the drive', async () => {
    const app = await startTestEngine(createPhotoFiles(4), { isAutomated: true });
    app.engine.settings.update({ autoBackupOnConnect: false });
    await app.backUp();
    await app.restart(() => rmSync(app.getDrivePath('Media'), { recursive: true }));
    const expectUnprotected = async () => expect((await readHealth(app)).notBackedUpCount).toBe(4);
    await vi.waitFor(expectUnprotected, { timeout: 30_000 });
  });

  it('counts a failed item and an edited one, but not one that is only in iCloud', async () => {
    const app = await startTestEngine(createPhotoFiles(5));
    app.controls.sources.setFault('IMG_0001.JPG', 'error');
    app.controls.library.editMetadata('IMG_0002.JPG', { isCloudOnly: true });
    const { session } = await app.backUp();
    app.controls.library.editMetadata('IMG_0003.JPG', {});
    await app.engine.history.deleteSession(session.id);
    expect(await readHealth(app)).toMatchObject({
      value: 60,
      notBackedUpCount: 2,
      cloudOnlyCount: 1,
    });
  });
});

describe('Panic Mode', () => {
  const FILES = {
    'large.MOV': 'l'.repeat(800),
    'live.HEIC': 'h'.repeat(200),
    'live.MOV': 'm'.repeat(300),
    'medium.JPG': 'j'.repeat(400),
    'small.JPG': 's'.repeat(100),
  };

  async function selectAssets(targetBytes: number, attributes = {}, includesFavorites = false) {
    const app = await startTestEngine(FILES);
    for (const [assetId, update] of Object.entries(attributes))
      app.controls.library.editMetadata(assetId, update);
    await scanLibrary(app);
    const candidates = await rankPanicCandidates(app.engine.library, includesFavorites);
    const { itemCount, ...selection } = selectPanicAssets(candidates, targetBytes);
    return {
      ...selection,
      names: candidates.items.slice(0, itemCount).map((item) => item.filename),
    };
  }

  it('takes the largest assets, by the sum of their resources, until the target is met', async () => {
    expect(await selectAssets(1000)).toEqual({
      names: ['large.MOV', 'live.HEIC'],
      byteCount: 1300,
      isTargetReached: true,
    });
  });

  it('takes everything, and says so, when the target cannot be reached', async () => {
    expect(await selectAssets(5000)).toMatchObject({ byteCount: 1800, isTargetReached: false });
  });

  it.each([{ isFavorite: true }, { isCloudOnly: true }, { isDeletable: false }])(
    'leaves out an asset with %j',
    async (update) => {
      expect((await selectAssets(1, { 'large.MOV': update })).names).toEqual(['live.HEIC']);
    },
  );

  it('takes a favourite when the user opts in', async () => {
    const { names } = await selectAssets(1, { 'large.MOV': { isFavorite: true } }, true);
    expect(names).toEqual(['large.MOV']);
  });

  it.each([
    [false, ['large.MOV', 'small.JPG']],
    [true, ['live.HEIC']],
  ])(
    'takes a burst whole or not at all (a frame is a favourite: %s)',
    async (isFavorite, names) => {
      const attributes = {
        'large.MOV': { burstId: 'b' },
        'small.JPG': { burstId: 'b', isFavorite },
      };
      expect((await selectAssets(1, attributes)).names).toEqual(names);
    },
  );
});
