import { rmSync } from 'node:fs';
import { expect, it } from 'vitest';
import { startTestEngine, writeTestFiles } from './test-engine';
// What the first release stored. Never regenerate it: later releases have to keep opening it.
import fixture from './version-1.json';

async function startFixtureEngine() {
  const app = await startTestEngine({ 'IMG_0001.HEIC': 'still', 'IMG_0001.MOV': 'motion' });
  await app.restart(async () => {
    app.controls.storage.clear();
    rmSync(app.getDrivePath('.portside'), { recursive: true });
    writeTestFiles(app.directories.driveDirectory, fixture.drive);
    await app.services.secrets.setSecret('installationId', fixture.installationId);
    for (const [key, value] of Object.entries(fixture.storage))
      await app.services.storage.setItem(key, value);
  });
  return app;
}

it('opens version 1 records whole', async () => {
  const { engine, controls, getDriveId } = await startFixtureEngine();
  const { sessions } = engine.history.store.getState();
  const records = await engine.records.loadTarget(getDriveId());
  const [asset] = await engine.library.listAssets();
  expect(engine.settings.store.getState()).toMatchObject({ batteryPausePct: 35 });
  expect(engine.drives.savedDrives.getState()[getDriveId()].isKnown).toBe(true);
  expect(engine.computers.pairing.getState().computer.displayName).toBe('Studio');
  expect(sessions.map(({ kind }) => kind)).toEqual(['offload', 'panic', 'full']);
  expect((await engine.history.loadItems(sessions[2], 10)).verified).toHaveLength(4);
  expect([records.size, records.get('IMG_0002.JPG').deletedFromPhone]).toEqual([2, true]);
  expect((await engine.library.loadResourceLookup())(asset)).toMatchObject({ byteSize: 11 });
  expect((await engine.library.loadItems([asset]))[0].resources).toHaveLength(2);
  expect(engine.backups.status.getState().lastBackupAt).not.toBeNull();
  expect(engine.backups.pendingDeletion.store.getState().pending.assets).toHaveLength(1);
  expect(engine.overview.store.getState().figures.targetCount).toBe(1);
  expect(controls.getLoggedErrors()).toEqual([]);
});

it('opens a version 1 drive whole, and copies nothing to it again', async () => {
  const app = await startFixtureEngine();
  const manifest = await app.engine.drives.store.getState().connection.archive.loadManifest();
  expect([...manifest.listEntries()].map((entry) => entry.resources[0].path).sort()).toEqual([
    'Files/list.txt',
    'Media/2026/05/IMG_0001.HEIC',
    'Media/2026/05/IMG_0002.JPG',
  ]);
  expect(manifest.getAssetEntry(fixture.installationId, 'IMG_0002.JPG').metadata).toMatchObject({
    isFavorite: true,
    albumNames: ['Lisbon'],
    location: { latitude: 38.7, longitude: -9.1 },
  });
  expect((await app.backUp()).session).toMatchObject({ itemsDone: 0, itemsDeleted: 1 });
  expect(app.readDriveFile('.portside/SHA256SUMS')).toBe(fixture.drive['.portside/SHA256SUMS']);
});
