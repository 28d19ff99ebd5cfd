import { cpSync } from 'node:fs';
import { PortsideError } from '@portside/core';
import { describe, expect, it, vi } from 'vitest';
import { loadMovieParts } from '../../dev/fakes/camera/fragments';
import {
  expectStoredClip,
  getLastRecord,
  openCapture,
  RECORDINGS_DIRECTORY,
  recordFirstFragment,
  waitUntil,
} from './capture-helpers';
import {
  createTestDirectories,
  startTestEngine,
  writeTestFiles,
  type TestFiles,
} from './test-engine';

vi.setConfig({ testTimeout: 60_000 });

const { header, createFragment } = loadMovieParts('wide');
const CLIP = Buffer.concat([header, createFragment(0, 100_000), createFragment(1, 100_000)]);

/** A fresh install meets a drive that holds `files` in its recordings directory. */
async function connectRecordings(files: TestFiles) {
  const app = await startTestEngine({}, { isAutomated: true });
  await app.restart(() => writeTestFiles(app.getDrivePath(RECORDINGS_DIRECTORY), files));
  await app.engine.capture.files.storePending();
  return app;
}

describe('recovery of recordings', () => {
  it('stores the clip of an app that was killed while recording', async () => {
    const killedApp = await openCapture();
    await recordFirstFragment(killedApp);
    await killedApp.engine.database.flush();
    const { stateDirectory, driveDirectory } = createTestDirectories();
    cpSync(killedApp.directories.stateDirectory, stateDirectory, { recursive: true });
    cpSync(killedApp.directories.driveDirectory, driveDirectory, { recursive: true });

    const app = await startTestEngine({}, { isAutomated: true, stateDirectory, driveDirectory });
    await expectStoredClip(app, { status: 'aborted', stopReason: 'appClosed', quality: '1080p' });
  });

  it('keeps a torn clip that has no record, up to its last complete fragment', async () => {
    const app = await connectRecordings({ 'VID_1.MOV': CLIP.subarray(0, -10) });
    await expectStoredClip(app, { relativePath: 'Captures/2026-05-14/VID_1.MOV', durationSec: 1 });
  });

  it('deletes an empty clip and one without a complete fragment', async () => {
    const app = await connectRecordings({ 'VID_1.MOV': '', 'VID_2.MOV': CLIP.subarray(0, 50_000) });
    expect(app.listDriveFiles('').filter((path) => path.endsWith('.MOV'))).toEqual([]);
  });

  it('leaves other files alone', async () => {
    const app = await connectRecordings({ '._VID_1.MOV': 'attributes', 'notes.txt': 'text' });
    expect(app.listDriveFiles(RECORDINGS_DIRECTORY)).toEqual(['._VID_1.MOV', 'notes.txt']);
  });

  it('never deletes a clip because the check could not run, and stores it later', async () => {
    const app = await startTestEngine();
    writeTestFiles(app.getDrivePath(RECORDINGS_DIRECTORY), { 'VID_1.MOV': CLIP });
    const check = vi.spyOn(app.services.mediaInspector, 'getPlayableDuration');
    check.mockRejectedValueOnce(new PortsideError('ioError', 'injected failure'));
    const { files } = app.engine.capture;

    await files.storeAndIndex();
    expect(app.listDriveFiles(RECORDINGS_DIRECTORY)).toEqual(['VID_1.MOV']);
    expect(files.store.getState().outcome?.errorCode).toBe('ioError');

    await files.storeAndIndex();
    await expectStoredClip(app, { durationSec: 2 });
  });

  it('indexes a clip that was renamed just before its manifest entry failed', async () => {
    const app = await startTestEngine({}, { isAutomated: true });
    await app.engine.capture.files.storePending();
    writeTestFiles(app.getDrivePath(RECORDINGS_DIRECTORY), { 'VID_1.MOV': CLIP });
    const { volume } = app.engine.drives.store.getState().connection!;
    const { moveFile } = volume;
    volume.moveFile = async (sourcePath, targetPath) => {
      await moveFile(sourcePath, targetPath);
      app.controls.drive.remove();
    };
    await app.engine.capture.files.storePending();
    expect(app.listDriveFiles('Captures')).toEqual(['2026-05-14/VID_1.MOV']);
    await waitUntil(() => expect(getLastRecord(app).fileState).toBe('pending'));

    app.controls.drive.plug();
    await expectStoredClip(app, { relativePath: 'Captures/2026-05-14/VID_1.MOV' });
    expect(app.listDriveFiles('Captures')).toHaveLength(1);
  });
});
