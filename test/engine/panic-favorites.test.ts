import { describe, expect, it } from 'vitest';
import { createPhotoFiles, startHeldBackup, startTestEngine, type TestEngine } from './test-engine';

const FAVORITE_ID = 'IMG_0002.JPG';
const PANIC = { kind: 'panic', deletion: 'always', assetIds: ['IMG_0001.JPG', FAVORITE_ID] };

function markFavorite({ controls }: TestEngine) {
  controls.library.editMetadata(FAVORITE_ID, { isFavorite: true });
}

async function backUpInBackground(app: TestEngine, request) {
  app.controls.lifecycle.setState('background');
  await app.backUp(request);
  app.controls.lifecycle.setState('active');
}

function expectKeptFavorites(app: TestEngine, expectedIds: string[]) {
  expect(app.listPhoneAssetIds()).toEqual(expectedIds);
  expect(app.engine.backups.lastReport.getState().keptAssets).toMatchObject(
    expectedIds.map((assetId) => ({ assetId, reason: 'favorite' })),
  );
}

describe.each([
  { outcome: 'is reported as kept without the opt-in', options: {}, expectedIds: [FAVORITE_ID] },
  { outcome: 'is deleted with the opt-in', options: { includesFavorites: true }, expectedIds: [] },
])('an asset that became a favourite after Panic Mode began $outcome', (testCase) => {
  const { options, expectedIds } = testCase;
  const request = { ...PANIC, ...options };

  it('by the running session', async () => {
    const app = await startTestEngine(createPhotoFiles(2));
    const { result, release } = await startHeldBackup(app, request);
    markFavorite(app);
    release();
    await result;
    expectKeptFavorites(app, expectedIds);
  });

  it('by a retry', async () => {
    const app = await startTestEngine(createPhotoFiles(2));
    app.controls.sources.setFault(FAVORITE_ID, 'error');
    await app.backUp(request);
    app.controls.sources.setFault(FAVORITE_ID, null);
    await app.restart(() => markFavorite(app));
    await app.engine.backups.retry(app.engine.history.store.getState().sessions[0]);
    expectKeptFavorites(app, expectedIds);
  });

  it('by a session that is resumed after a kill', async () => {
    const app = await startTestEngine(createPhotoFiles(2));
    const { release } = await startHeldBackup(app, request);
    await app.engine.database.close();
    await app.restart(release);
    markFavorite(app);
    await app.engine.backups.resumeInterrupted();
    await app.engine.backups.finishPendingDeletion();
    expectKeptFavorites(app, expectedIds);
  });

  it('by a waiting deletion', async () => {
    const app = await startTestEngine(createPhotoFiles(2));
    await backUpInBackground(app, request);
    markFavorite(app);
    await app.engine.backups.finishPendingDeletion();
    expectKeptFavorites(app, expectedIds);
  });
});

it('does not extend a later opt-in to an asset that already waits for deletion', async () => {
  const app = await startTestEngine(createPhotoFiles(2));
  await backUpInBackground(app, { ...PANIC, assetIds: [FAVORITE_ID] });
  await backUpInBackground(app, { ...PANIC, assetIds: ['IMG_0001.JPG'], includesFavorites: true });
  markFavorite(app);
  await app.engine.backups.finishPendingDeletion();
  expect(app.listPhoneAssetIds()).toEqual([FAVORITE_ID]);
});
