import { rmSync, writeFileSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import {
  MONTH_DIRECTORY,
  runAfterNextCall,
  startTestEngine,
  waitForProgress,
  type TestEngine,
} from './test-engine';

const ASSET_ID = 'IMG_0001.JPG';
const MANIFEST_PATH = '.portside/manifest/000001.jsonl';

const getConnection = ({ engine }: TestEngine) => engine.drives.store.getState().connection;

/** Runs `action` in the listing that precedes the last checks, after stale copies were renewed. */
function runBeforeLastChecks(app: TestEngine, action: () => unknown): void {
  runAfterNextCall(getConnection(app), 'storeAsset', () =>
    runAfterNextCall(app.services.photoLibrary, 'listAssets', action),
  );
}

/** Runs `action` while the target is answering the last checks. */
function runDuringLastChecks(app: TestEngine, action: () => unknown): void {
  runAfterNextCall(getConnection(app), 'verifyAssets', action);
}

const startDeletingEngine = () =>
  startTestEngine({ [ASSET_ID]: 'photo' }, { settings: { deleteAfterTransfer: true } });

async function expectNoPrompt(app: TestEngine) {
  const result = await app.backUp();
  expect(app.controls.prompts.getHistory()).toEqual([]);
  return result;
}

describe('an asset is kept', () => {
  it('when it is edited while the target answers', async () => {
    const app = await startDeletingEngine();
    runAfterNextCall(getConnection(app), 'isConnected', () =>
      app.controls.library.editMetadata(ASSET_ID, {}),
    );
    expect((await expectNoPrompt(app)).keptAssets).toMatchObject([{ reason: 'changed' }]);
  });

  it('when it joins an album, which leaves its modification date as it is', async () => {
    const app = await startDeletingEngine();
    const { photoLibrary } = app.services;
    const [asset] = await photoLibrary.getAssets([ASSET_ID]);
    runDuringLastChecks(app, () =>
      vi.spyOn(photoLibrary, 'getAssets').mockResolvedValue([{ ...asset, albumNames: ['Lisbon'] }]),
    );
    expect((await expectNoPrompt(app)).keptAssets).toMatchObject([{ reason: 'changed' }]);
  });

  it('when it is edited just after its resources were listed', async () => {
    const app = await startDeletingEngine();
    await app.engine.library.loadItems(await app.engine.library.listAssets());
    runAfterNextCall(app.services.photoLibrary, 'getResources', () => {
      writeFileSync(`${app.directories.libraryDirectory}/IMG_0001_edited.JPG`, 'render');
      app.controls.library.editMetadata(ASSET_ID, {});
    });
    expect((await expectNoPrompt(app)).keptAssets).toMatchObject([{ reason: 'changed' }]);
  });

  it('when the drive was reconnected after the read-back', async () => {
    const app = await startDeletingEngine();
    runBeforeLastChecks(app, async () => {
      app.controls.drive.plug();
      await app.engine.drives.refresh();
      // A target need not know which of its files were read back during this connection.
      vi.spyOn(getConnection(app), 'verifyAssets').mockImplementation(async (assets) =>
        assets.map((asset) => asset.assetId),
      );
    });
    expect((await expectNoPrompt(app)).keptAssets).toMatchObject([{ reason: 'notVerified' }]);
  });

  it('when its file is gone', async () => {
    const app = await startDeletingEngine();
    runBeforeLastChecks(app, () => rmSync(app.getDrivePath(`${MONTH_DIRECTORY}/${ASSET_ID}`)));
    expect((await expectNoPrompt(app)).keptAssets).toMatchObject([{ reason: 'notVerified' }]);
  });

  it('when its manifest line does not read back', async () => {
    const app = await startDeletingEngine();
    runBeforeLastChecks(app, () => {
      const text = app.readDriveFile(MANIFEST_PATH).replace('false', 'true');
      writeFileSync(app.getDrivePath(MANIFEST_PATH), text);
    });
    expect((await expectNoPrompt(app)).keptAssets).toMatchObject([{ reason: 'notVerified' }]);
  });

  it('when its manifest line would not load', async () => {
    const app = await startDeletingEngine();
    const { photoLibrary } = app.services;
    const [asset] = await photoLibrary.getAssets([ASSET_ID]);
    vi.spyOn(photoLibrary, 'getAssets').mockResolvedValue([{ ...asset, durationSec: -1 }]);
    expect((await expectNoPrompt(app)).keptAssets).toMatchObject([{ reason: 'notVerified' }]);
  });
});

describe('the deletion waits for the user', () => {
  it.each([
    [
      'the drive is removed',
      (app) => vi.spyOn(app.getVolume(), 'readText').mockRejectedValue(new Error()),
    ],
    ['the app leaves the foreground', (app) => app.controls.lifecycle.setState('background')],
    ['the app is covered', (app) => app.controls.lifecycle.setState('inactive')],
    ['the session is paused', (app) => app.engine.sessions.pause()],
    ['the session is cancelled', (app) => void app.engine.sessions.cancel()],
  ])('when %s during the last checks', async (_name, interrupt) => {
    const app = await startDeletingEngine();
    runDuringLastChecks(app, () => interrupt(app));
    await expectNoPrompt(app);
    expect(app.engine.backups.pendingDeletion.store.getState().pending.assets).toHaveLength(1);
  });
});

it('prompts as soon as a covered app is active again', async () => {
  const app = await startDeletingEngine();
  app.controls.lifecycle.setState('inactive');
  const subscribe = vi.spyOn(app.services.lifecycle, 'subscribe');
  const result = app.backUp();
  await waitForProgress(app.engine, ({ phase }) => phase === 'deleting');
  await vi.waitUntil(() => subscribe.mock.calls.length > 0);
  app.controls.lifecycle.setState('active');
  expect((await result).deletedAssetIds).toEqual([ASSET_ID]);
});
