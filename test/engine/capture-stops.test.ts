import { describe, expect, it, vi } from 'vitest';
import {
  expectStoredClip,
  getLastRecord,
  openCapture,
  RECORDINGS_DIRECTORY,
  recordFirstFragment,
  waitForCaptureState,
  waitUntil,
} from './capture-helpers';
import type { TestEngine } from './test-engine';

vi.setConfig({ testTimeout: 60_000 });

describe('a recording stops cleanly', () => {
  it.each([
    ['interrupted', (app: TestEngine) => app.controls.camera.setInterrupted(true)],
    ['leftApp', (app: TestEngine) => app.controls.lifecycle.setState('background')],
    ['leftScreen', (app: TestEngine) => app.engine.capture.deactivate()],
  ] as const)('with the reason %s', async (stopReason, causeStop) => {
    const app = await openCapture();
    await recordFirstFragment(app);
    causeStop(app);
    await expectStoredClip(app, { status: 'saved', stopReason });
  });

  it('before the drive fills', async () => {
    const app = await openCapture({ drive: { totalBytes: 107e6 } });
    await app.engine.capture.pressShutter();
    await expectStoredClip(app, { status: 'saved', stopReason: 'driveFull', durationSec: 3 });
    await waitForCaptureState(app, { blocker: 'driveFull' });
  });

  it('before the filesystem’s file size limit', async () => {
    const app = await openCapture();
    app.controls.drive.configure({ maxFileBytes: 3e6 });
    await app.engine.capture.pressShutter();
    await expectStoredClip(app, { status: 'saved', stopReason: 'fileSizeLimit', durationSec: 1 });
  });
});

describe('a recording is aborted', () => {
  it('by a backlog, and keeps its complete fragments', async () => {
    const app = await openCapture();
    await recordFirstFragment(app);
    app.controls.drive.configure({ bytesPerSecond: 0.3e6 });
    await waitForCaptureState(app, { activity: 'idle' });
    app.controls.drive.configure({ bytesPerSecond: null });
    await expectStoredClip(app, { status: 'aborted', stopReason: 'driveTooSlow' });
  });

  it('by a backlog, and is deleted when no fragment is complete', async () => {
    const app = await openCapture();
    app.controls.drive.configure({ bytesPerSecond: 0.2e6 });
    await app.engine.capture.pressShutter();

    expect(getLastRecord(app)).toMatchObject({
      status: 'aborted',
      stopReason: 'driveTooSlow',
      fileState: 'discarded',
    });
    expect(app.listDriveFiles('').filter((path) => path.endsWith('.MOV'))).toEqual([]);
  });

  it('by a camera failure, and keeps its complete fragments', async () => {
    const app = await openCapture();
    await recordFirstFragment(app);
    app.controls.camera.failRecording();
    await expectStoredClip(app, { status: 'aborted', stopReason: 'cameraError' });
  });

  it('by an unplug, and is recovered when the drive returns', async () => {
    const app = await openCapture();
    const { finished } = await recordFirstFragment(app);
    app.controls.drive.remove();
    await finished;
    expect(getLastRecord(app)).toMatchObject({ status: 'aborted', fileState: 'pending' });
    expect(app.listDriveFiles(RECORDINGS_DIRECTORY)).toHaveLength(1);

    app.controls.drive.plug();
    await expectStoredClip(app, { status: 'aborted', stopReason: 'driveRemoved' });
  });

  it('when the recorder cannot start, and the transfer’s pause is lifted', async () => {
    const app = await openCapture();
    app.services.camera.startRecording = () => Promise.reject(new Error('injected failure'));
    await expect(app.engine.capture.pressShutter()).rejects.toThrow('injected failure');
    await waitUntil(() => expect(getLastRecord(app).fileState).toBe('discarded'));
    expect(app.engine.sessions.hasCondition('capture')).toBe(false);
  });
});
