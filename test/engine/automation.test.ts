import { AUTO_BACKUP_DEBOUNCE_MS } from '@portside/core';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createPhotoFiles,
  startHeldBackup,
  startTestEngine,
  waitForProgress,
  writeTestFiles,
  type TestEngine,
} from './test-engine';

const startAutomatedEngine = (settings = {}) =>
  startTestEngine(createPhotoFiles(3), { isAutomated: true, settings });
const getSession = ({ engine }: TestEngine) => engine.sessions.store.getState().progress.session;

describe('auto-backup', () => {
  beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
  afterEach(() => void vi.useRealTimers());

  async function startKnownDriveEngine(settings = {}) {
    const app = await startAutomatedEngine(settings);
    await app.backUp();
    app.engine.sessions.dismissSummary();
    return { app, start: vi.spyOn(app.engine.backups, 'start') };
  }
  async function reconnectDrive(app: TestEngine, connectedMs: number) {
    app.controls.drive.plug();
    await app.engine.drives.refresh();
    await vi.advanceTimersByTimeAsync(connectedMs);
  }

  it('starts one session when a loose cable has held for the debounce time', async () => {
    const { app, start } = await startKnownDriveEngine();
    writeTestFiles(app.directories.libraryDirectory, createPhotoFiles(4));
    for (let count = 0; count < 3; count += 1)
      await reconnectDrive(app, AUTO_BACKUP_DEBOUNCE_MS - 1);
    expect(start).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect((await start.mock.results[0].value).session).toMatchObject({
      kind: 'auto',
      itemsDone: 1,
    });
    await vi.advanceTimersByTimeAsync(AUTO_BACKUP_DEBOUNCE_MS);
    expect(start).toHaveBeenCalledOnce();
  });

  it('ends a session that has not begun when its drive is unplugged', async () => {
    const { app, start } = await startKnownDriveEngine();
    app.controls.battery.setStatus({ levelPct: 15, isCharging: false });
    await reconnectDrive(app, AUTO_BACKUP_DEBOUNCE_MS);
    app.controls.drive.remove();
    expect((await start.mock.results[0].value).session.state).toBe('cancelled');
  });

  it('leaves no History entry and no summary when nothing is new', async () => {
    const { app, start } = await startKnownDriveEngine();
    await reconnectDrive(app, AUTO_BACKUP_DEBOUNCE_MS);
    await start.mock.results[0].value;
    expect(app.engine.history.store.getState().sessions).toMatchObject([{ kind: 'offload' }]);
    expect(app.engine.sessions.store.getState().progress).toBeNull();
  });

  it('starts on a return to the app with the drive attached', async () => {
    const { app, start } = await startKnownDriveEngine();
    app.controls.lifecycle.setState('background');
    app.controls.lifecycle.setState('active');
    await vi.advanceTimersByTimeAsync(AUTO_BACKUP_DEBOUNCE_MS);
    expect(start).toHaveBeenCalledOnce();
  });

  it('does not start when the setting is off', async () => {
    const { app, start } = await startKnownDriveEngine({ autoBackupOnConnect: false });
    await reconnectDrive(app, AUTO_BACKUP_DEBOUNCE_MS);
    expect(start).not.toHaveBeenCalled();
  });

  it('does not start for a drive that is new to the install', async () => {
    const app = await startAutomatedEngine();
    await reconnectDrive(app, AUTO_BACKUP_DEBOUNCE_MS);
    expect(app.engine.sessions.isBusy).toBe(false);
  });

  it('does not follow a session that was using the same drive when it was reconnected', async () => {
    const { app, start } = await startKnownDriveEngine();
    writeTestFiles(app.directories.libraryDirectory, createPhotoFiles(4));
    const { result, release } = await startHeldBackup(app);
    await reconnectDrive(app, 0);
    release();
    await result;
    app.engine.sessions.dismissSummary();
    await vi.advanceTimersByTimeAsync(AUTO_BACKUP_DEBOUNCE_MS);
    expect(start).toHaveBeenCalledOnce();
  });

  describe('for a drive that is plugged in during a session on another target', () => {
    /** Returns a function that ends the session after adding `counts` to it. */
    function startComputerSession({ engine }: TestEngine) {
      let finishJob;
      const countsPromise = new Promise((resolve) => (finishJob = resolve));
      const connection = { isConnected: async () => true };
      const result = engine.sessions.start({
        kind: 'mac',
        target: {
          id: 'computer',
          type: 'computer',
          name: 'Studio',
          getTarget: () => connection,
          refresh: async () => {},
          subscribe: () => () => {},
        },
        isUserInitiated: true,
        execute: async (control) => control.addCounts(await countsPromise),
        finish: async () => {},
        onEnd() {},
      });
      return async (counts = {}) => {
        finishJob(counts);
        await result;
        await vi.advanceTimersByTimeAsync(AUTO_BACKUP_DEBOUNCE_MS);
      };
    }
    async function startBusyEngine() {
      const { app, start } = await startKnownDriveEngine();
      const endSession = startComputerSession(app);
      await reconnectDrive(app, AUTO_BACKUP_DEBOUNCE_MS);
      return { app, start, endSession };
    }

    it('starts once when that session ends', async () => {
      const { start, endSession } = await startBusyEngine();
      await endSession();
      expect(start).toHaveBeenCalledWith(expect.objectContaining({ kind: 'auto' }));
      await start.mock.results[0].value;
      await vi.advanceTimersByTimeAsync(AUTO_BACKUP_DEBOUNCE_MS);
      expect(start).toHaveBeenCalledOnce();
    });

    it('starts also when that session began during the debounce time', async () => {
      const { app, start } = await startKnownDriveEngine();
      await reconnectDrive(app, AUTO_BACKUP_DEBOUNCE_MS - 1);
      await startComputerSession(app)();
      expect(start).toHaveBeenCalledOnce();
    });

    it('waits until a summary that reports a deletion is dismissed', async () => {
      const { app, start, endSession } = await startBusyEngine();
      await endSession({ itemsDeleted: 1 });
      expect(start).not.toHaveBeenCalled();
      app.engine.sessions.dismissSummary();
      await vi.advanceTimersByTimeAsync(AUTO_BACKUP_DEBOUNCE_MS);
      expect(start).toHaveBeenCalledOnce();
    });

    it('waits until a summary that offers a waiting deletion is dismissed', async () => {
      const { app, start, endSession } = await startBusyEngine();
      app.engine.backups.pendingDeletion.add(
        { kind: 'panic', targetId: 'computer', assetIds: null, deletion: 'always' },
        [{ assetId: 'IMG_0001.JPG', resources: [] }],
      );
      await endSession();
      expect(start).not.toHaveBeenCalled();
      app.engine.sessions.dismissSummary();
      await vi.advanceTimersByTimeAsync(AUTO_BACKUP_DEBOUNCE_MS);
      expect(start).toHaveBeenCalledOnce();
    });

    it('starts on the return to the app when that session ended in the background', async () => {
      const { app, start, endSession } = await startBusyEngine();
      app.controls.lifecycle.setState('background');
      await endSession();
      app.controls.lifecycle.setState('active');
      await vi.advanceTimersByTimeAsync(AUTO_BACKUP_DEBOUNCE_MS);
      expect(start).toHaveBeenCalledOnce();
    });
  });
});

describe('a low battery', () => {
  it.each([{ isCharging: true }, { levelPct: 26 }])(
    'pauses at the threshold until %j',
    async (status) => {
      const app = await startAutomatedEngine();
      const { result, release } = await startHeldBackup(app);
      app.controls.battery.setStatus({ levelPct: 21 });
      expect(getSession(app).state).toBe('running');
      for (const levelPct of [20, 25]) {
        app.controls.battery.setStatus({ levelPct });
        await app.engine.sessions.resume();
        expect(getSession(app)).toMatchObject({ state: 'paused', pauseReason: 'battery' });
      }
      release();
      app.controls.battery.setStatus(status);
      expect((await result).session.state).toBe('completed');
    },
  );

  it('holds a new session until the user lowers the threshold', async () => {
    const app = await startAutomatedEngine();
    app.controls.battery.setStatus({ levelPct: 15 });
    const result = app.backUp();
    await waitForProgress(app.engine, ({ session }) => session.pauseReason === 'battery');
    app.engine.settings.update({ batteryPausePct: 10 });
    expect((await result).session.state).toBe('completed');
  });
});

describe('in the background', () => {
  async function startBackgroundBackup(settings = {}) {
    const app = await startAutomatedEngine(settings);
    const backup = await startHeldBackup(app);
    app.controls.lifecycle.setState('background');
    return { app, background: app.controls.background, ...backup };
  }
  const listActivityStates = (background) => background.getActivities().map(({ state }) => state);

  it('a session runs until its time expires, and a wake finishes it', async () => {
    const { app, background, result, release } = await startBackgroundBackup();
    expect(getSession(app).state).toBe('running');
    background.expire();
    expect(getSession(app)).toMatchObject({ state: 'paused', pauseReason: 'background' });
    expect(background.isWakeScheduled()).toBe(true);
    release();
    await background.wake();
    expect((await result).session.state).toBe('completed');
    expect(app.controls.lifecycle.isScreenAwake()).toBe(false);
  });

  it('a wake whose time expires pauses the session and schedules another', async () => {
    const { app, background } = await startBackgroundBackup();
    background.expire();
    const wake = background.wake();
    await waitForProgress(app.engine, ({ session }) => session.state === 'running');
    background.expire();
    await wake;
    expect(getSession(app).pauseReason).toBe('background');
    expect(background.isWakeScheduled()).toBe(true);
  });

  it('a wake does not end an activity that is still running', async () => {
    const { background, release } = await startBackgroundBackup();
    const wake = background.wake();
    release();
    await wake;
    expect(listActivityStates(background)).toEqual(['succeeded']);
  });

  it('a session pauses at once when the setting is off, and resumes on return', async () => {
    const { app, background, result, release } = await startBackgroundBackup({
      backgroundBackup: false,
    });
    expect(getSession(app).pauseReason).toBe('background');
    expect([background.isWakeScheduled(), background.getActivities()]).toEqual([false, []]);
    release();
    app.controls.lifecycle.setState('active');
    expect((await result).session.state).toBe('completed');
  });

  it('a wake repeats a killed session, smallest items first', async () => {
    const { app, background, release } = await startBackgroundBackup();
    await app.engine.database.close();
    await app.restart(release);
    writeTestFiles(app.directories.libraryDirectory, {
      'large.MOV': 'v'.repeat(5000),
      'small.JPG': 's',
    });
    const storeAsset = vi.spyOn(app.engine.drives.store.getState().connection, 'storeAsset');
    await background.wake();
    expect(getSession(app).state).toBe('completed');
    const assetIds = storeAsset.mock.calls.map(([request]) => request.assetId);
    expect([assetIds[0], assetIds.at(-1)]).toEqual(['small.JPG', 'large.MOV']);
  });
});
