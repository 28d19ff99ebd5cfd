import { rmSync, writeFileSync } from 'node:fs';
import { checkDrive, dismissDamage, listDamagedFiles, repairDamage } from '@portside/core';
import { describe, expect, it, vi } from 'vitest';
import {
  getNotBackedUpCount,
  restoreDrive,
  startBackedUpPhone,
  startNewPhone,
} from './restore-helpers';
import {
  createPhotoFiles,
  MONTH_DIRECTORY,
  startTestEngine,
  waitForProgress,
  type TestEngine,
} from './test-engine';

const CORRUPTED_PATH = `${MONTH_DIRECTORY}/IMG_0001.JPG`;
const MISSING_PATH = `${MONTH_DIRECTORY}/IMG_0002.JPG`;

function damageDrive(app: TestEngine) {
  writeFileSync(app.getDrivePath(CORRUPTED_PATH), '?'.repeat(100));
  rmSync(app.getDrivePath(MISSING_PATH));
}

async function startDamagedPhone() {
  const app = await startBackedUpPhone(createPhotoFiles(4));
  damageDrive(app);
  await checkDrive(app.engine, app.getDriveId());
  return app;
}

const listDamage = (app: TestEngine) => listDamagedFiles(app.engine, app.getDriveId());
const getLastCheckedAt = (app: TestEngine) =>
  app.engine.drives.savedDrives.getState()[app.getDriveId()]!.lastCheckedAt;

describe('Check Drive', () => {
  it('reads every file, and saves the date of the check', async () => {
    const app = await startBackedUpPhone({ ...createPhotoFiles(2), 'IMG_0001.MOV': 'motion' });
    const { session } = await checkDrive(app.engine, app.getDriveId());
    expect(session).toMatchObject({ kind: 'verify', state: 'completed', itemsDone: 3 });
    expect(getLastCheckedAt(app)).toBeGreaterThanOrEqual(session.startedAt);
  });

  it('lists corrupted and missing files, also after a restart', async () => {
    const app = await startDamagedPhone();
    await app.restart();
    expect(await listDamage(app)).toMatchObject([
      { path: CORRUPTED_PATH, state: 'corrupted', assetIds: ['IMG_0001.JPG'] },
      { path: MISSING_PATH, state: 'missing', assetIds: ['IMG_0002.JPG'] },
    ]);
  });

  it('stops counting damaged assets as backed up, also when the list is cleared', async () => {
    const app = await startDamagedPhone();
    await dismissDamage(app.engine, app.getDriveId());
    expect(await listDamage(app)).toEqual([]);
    expect(await getNotBackedUpCount(app)).toBe(2);
  });

  it('does not list a file as damaged when the app itself fails to read it', async () => {
    const app = await startBackedUpPhone(createPhotoFiles(1));
    vi.spyOn(app.getVolume(), 'hashFile').mockRejectedValue(new RangeError('out of memory'));
    const { session } = await checkDrive(app.engine, app.getDriveId());
    expect([session.state, await listDamage(app)]).toEqual(['failed', []]);
  });

  it('counts found damage as a failed session in the health inputs', async () => {
    const app = await startDamagedPhone();
    expect(app.engine.backups.status.getState().hasLastBackupFailed).toBe(true);
  });

  it('copies damaged assets again, and deletes nothing from the phone', async () => {
    const app = await startDamagedPhone();
    app.engine.settings.update({ deleteAfterTransfer: true });

    await repairDamage(app.engine, app.getDriveId(), await listDamage(app));

    expect(await listDamage(app)).toEqual([]);
    expect(app.listPhoneAssetIds()).toHaveLength(4);
    expect((await checkDrive(app.engine, app.getDriveId())).session).toMatchObject({
      state: 'completed',
      itemsDone: 4,
    });
  });

  it('does not restore the damaged file that Copy Again leaves on the drive', async () => {
    const oldPhone = await startDamagedPhone();
    await repairDamage(oldPhone.engine, oldPhone.getDriveId(), await listDamage(oldPhone));
    const { session } = await restoreDrive(await startNewPhone(oldPhone));
    expect(session).toMatchObject({ state: 'completed', itemsDone: 4 });
  });

  it('offers no repair for an asset that has left the phone', async () => {
    const app = await startDamagedPhone();
    app.controls.library.removeAssets(['IMG_0001.JPG']);
    expect((await listDamage(app)).map((file) => file.assetIds)).toEqual([[], ['IMG_0002.JPG']]);
  });

  it('withdraws a damaged asset from a deletion that waits for the user', async () => {
    const app = await startTestEngine(createPhotoFiles(3));
    app.controls.lifecycle.setState('background');
    await app.backUp({ deletion: 'always' });
    app.controls.lifecycle.setState('active');
    damageDrive(app);

    await checkDrive(app.engine, app.getDriveId());
    await app.engine.backups.finishPendingDeletion();

    expect(app.listPhoneAssetIds()).toEqual(['IMG_0001.JPG', 'IMG_0002.JPG']);
  });

  it('checks a read-only drive that another phone wrote', async () => {
    const oldPhone = await startBackedUpPhone(createPhotoFiles(3));
    const app = await startNewPhone(oldPhone, {}, { drive: { isReadOnly: true } });
    damageDrive(app);
    const { session } = await checkDrive(app.engine, app.getDriveId());
    expect(session).toMatchObject({ itemsDone: 1, itemsFailed: 2, errorCode: null });
  });

  it('saves no date when it is cancelled', async () => {
    const app = await startBackedUpPhone(createPhotoFiles(3));
    app.controls.drive.configure({ holdAfterBytes: 0 });
    const result = checkDrive(app.engine, app.getDriveId());
    await waitForProgress(app.engine, ({ phase }) => phase === 'transferring');
    await app.engine.sessions.cancel();
    expect((await result).session.state).toBe('cancelled');
    expect(getLastCheckedAt(app)).toBeNull();
  });

  it('pauses when the drive is unplugged, and blames no file for it', async () => {
    const app = await startBackedUpPhone(createPhotoFiles(10));
    app.controls.drive.configure({ holdAfterBytes: 300 });
    const result = checkDrive(app.engine, app.getDriveId());
    await waitForProgress(app.engine, ({ phase }) => phase === 'transferring');
    app.controls.drive.remove();
    await waitForProgress(app.engine, ({ session }) => session.pauseReason === 'driveRemoved');

    app.controls.drive.configure({ holdAfterBytes: null });
    app.controls.drive.plug();

    expect((await result).session).toMatchObject({ state: 'completed', itemsDone: 10 });
    expect(await listDamage(app)).toEqual([]);
  });
});
