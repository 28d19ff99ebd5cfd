import { statSync } from 'node:fs';
import { join } from 'node:path';
import { checkDrive, PortsideError, restoreFromDrive } from '@portside/core';
import { listFilePaths } from '@portside/dev/fakes';
import { describe, expect, it, vi } from 'vitest';
import {
  expectStoredClip,
  getLastRecord,
  openCapture,
  recordFirstFragment,
  waitForCaptureState,
  waitUntil,
} from './capture-helpers';
import { createPhotoFiles, startTestEngine, waitForProgress } from './test-engine';

vi.setConfig({ testTimeout: 60_000 });

describe('a capture', () => {
  it('stores a clip under Captures, and nothing of its size on the phone', async () => {
    const app = await openCapture();
    const { finished } = await recordFirstFragment(app);
    await app.engine.capture.pressShutter();
    await finished;

    await expectStoredClip(app, { status: 'saved', stopReason: 'user', quality: '1080p' });
    const { stateDirectory } = app.directories;
    const sizes = listFilePaths(stateDirectory).map(
      (it) => statSync(join(stateDirectory, it)).size,
    );
    expect(Math.max(...sizes)).toBeLessThan(100_000);
    expect(app.controls.getLoggedErrors()).toEqual([]);
  });

  it('stores each photo under its own name, and lists them in SHA256SUMS on leaving', async () => {
    const app = await openCapture();
    const { capture } = app.engine;
    capture.selectMode('photo');
    await waitForCaptureState(app, { blocker: null });
    await capture.pressShutter();
    await capture.pressShutter();
    capture.deactivate();

    expect(app.listDriveFiles('Captures')).toHaveLength(2);
    expect(getLastRecord(app)).toMatchObject({
      mediaType: 'photo',
      status: 'saved',
      quality: null,
    });
    await waitUntil(() =>
      expect(app.readDriveFile('.portside/SHA256SUMS').match(/Captures.*JPG/g)).toHaveLength(2),
    );
  });

  it('is covered by Check Drive and by Restore', async () => {
    const app = await openCapture();
    const { finished } = await recordFirstFragment(app);
    await app.engine.capture.pressShutter();
    await finished;

    const driveId = app.getDriveId();
    const { session } = await checkDrive(app.engine, driveId);
    expect(session).toMatchObject({ state: 'completed', itemsDone: 1 });
    await restoreFromDrive(app.engine, { driveId, directories: ['Captures'], itemPaths: [] });
    expect(app.listPhoneAssetIds()).toHaveLength(1);
  });

  it('leaves no file when writing a photo fails', async () => {
    const app = await openCapture();
    app.engine.capture.selectMode('photo');
    await waitForCaptureState(app, { blocker: null });
    app.services.camera.takePhoto = async (fileUri) => {
      await app.controls.drive.appendBytes(fileUri, Buffer.from('partial'));
      throw new PortsideError('ioError', 'injected write failure');
    };

    await expect(app.engine.capture.pressShutter()).rejects.toMatchObject({ code: 'ioError' });
    expect(app.listDriveFiles('').filter((path) => path.endsWith('.JPG'))).toEqual([]);
  });

  it('forgets the last capture once its file is deleted', async () => {
    const app = await openCapture();
    const { capture, drives } = app.engine;
    capture.selectMode('photo');
    await waitForCaptureState(app, { blocker: null });
    await capture.pressShutter();
    const { relativePath } = capture.files.store.getState().latestFile!;

    await drives.store.getState().connection!.archive.removeFiles([relativePath]);
    capture.activate({ hasAudio: true });
    await waitUntil(() => expect(capture.files.store.getState().latestFile).toBeNull());
  });

  it('pauses a running transfer and keeps the screen on while it records', async () => {
    const app = await openCapture({}, createPhotoFiles(1));
    app.controls.sources.setFault('IMG_0001.JPG', 'stall');
    const backup = app.backUp();
    await waitForProgress(app.engine, ({ session }) => session.state === 'running');

    await recordFirstFragment(app);
    expect(app.engine.sessions.store.getState().progress?.session.pauseReason).toBe('capture');
    expect(app.controls.lifecycle.isScreenAwake()).toBe(true);

    app.controls.sources.setFault('IMG_0001.JPG', null);
    await app.engine.capture.pressShutter();
    await backup;
    expect(app.listDriveFiles()).toEqual(['IMG_0001.JPG']);
    await expectStoredClip(app, { status: 'saved' });
    expect(app.controls.lifecycle.isScreenAwake()).toBe(false);
  });

  it('records again while the previous clip is being stored, and keeps both', async () => {
    const app = await openCapture();
    const first = await recordFirstFragment(app);
    const { volume } = app.engine.drives.store.getState().connection!;
    const hashFile = vi.spyOn(volume, 'hashFile').mockImplementationOnce(
      (_path, options) =>
        new Promise((_resolve, reject) => {
          options?.signal?.addEventListener('abort', () => reject(new Error('aborted')));
        }),
    );
    await app.engine.capture.pressShutter();
    await waitUntil(() => expect(hashFile).toHaveBeenCalled());

    const second = app.engine.capture.pressShutter();
    await waitForCaptureState(app, { activity: 'recording' });
    await app.engine.capture.pressShutter();
    await Promise.all([first.finished, second]);
    expect(app.listDriveFiles('Captures')).toHaveLength(2);
  });
});

describe('the camera', () => {
  it('runs only while Capture is showing and the app is visible', async () => {
    const app = await openCapture();
    const isRunning = () => app.controls.camera.getState().configuration !== null;
    expect(isRunning()).toBe(true);
    app.controls.lifecycle.setState('background');
    await waitUntil(() => expect(isRunning()).toBe(false));
    app.controls.lifecycle.setState('active');
    await waitUntil(() => expect(isRunning()).toBe(true));
    app.engine.capture.deactivate();
    await waitUntil(() => expect(isRunning()).toBe(false));
  });

  it('keeps its lens during a recording', async () => {
    const app = await openCapture();
    await recordFirstFragment(app);
    app.engine.capture.selectLens('telephoto');
    await waitForCaptureState(app, { activity: 'recording', lensType: 'wide' });
  });
});

describe('the speed probe', () => {
  it('writes 64 MB once for each connection, and removes them', async () => {
    const app = await startTestEngine();
    const { volume } = app.engine.drives.store.getState().connection!;
    const writeFile = vi.spyOn(volume, 'writeFile');
    for (let visitCount = 0; visitCount < 2; visitCount += 1) {
      app.engine.capture.activate({ hasAudio: true });
      await waitForCaptureState(app, { blocker: null });
      app.engine.capture.deactivate();
    }
    expect(writeFile.mock.calls.map(([source]) => source)).toEqual([
      { kind: 'filler', byteCount: 64e6 },
    ]);
    // Leaving the screen rewrites the index, through a temporary file of its own.
    await app.engine.capture.files.storeAndIndex();
    expect(app.listDriveFiles('.portside/tmp')).toEqual([]);
  });

  it('blocks 4K on a slow drive, so that the shutter records nothing', async () => {
    const app = await openCapture({ drive: { bytesPerSecond: 35e6 } });
    app.engine.settings.update({ videoQuality: '4K' });
    await app.engine.capture.pressShutter();
    expect(app.engine.capture.store.getState().blocker).toBe('qualityBlocked');
    expect(app.engine.capture.files.listRecords()).toEqual([]);
  });

  it('reports a failure, and can be repeated', async () => {
    const app = await startTestEngine({}, { drive: { maxFileBytes: 1e6 } });
    app.engine.capture.activate({ hasAudio: true });
    await waitForCaptureState(app, { blocker: 'probeFailed' });
    app.controls.drive.configure({ maxFileBytes: null });
    app.engine.capture.repeatProbe();
    await waitForCaptureState(app, { blocker: null });
  });

  it.each([
    ['readOnly', { isReadOnly: true }],
    ['driveFull', { totalBytes: 90e6 }],
  ] as const)('does not run on a drive that is blocked as %s', async (blocker, drive) => {
    const app = await startTestEngine({}, { drive });
    app.engine.capture.activate({ hasAudio: true });
    await waitForCaptureState(app, { blocker, probe: { status: 'unmeasured' } });
  });
});
