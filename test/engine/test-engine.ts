import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  createEngine,
  startAutomation,
  type BackupRequest,
  type Engine,
  type Services,
  type SessionProgress,
  type Settings,
} from '@portside/core';
import { createFakePhone, listFilePaths, type FakePhoneOptions } from '@portside/dev/fakes';
import { createComputerLink } from '@portside/protocol';
import { onTestFinished, vi } from 'vitest';
import { createTestDirectories, writeTestFiles, type TestFiles } from '../../dev/fakes/test-phone';

export { createTestDirectories, writeTestFiles, type TestFiles };

/** The directory of an asset that has the default date of `writeTestFiles`. */
export const MONTH_DIRECTORY = 'Media/2026/05';

export interface TestEngineOptions extends Partial<FakePhoneOptions> {
  settings?: Partial<Settings>;
  /** Also starts the watchers, as the app does. */
  isAutomated?: boolean;
}

export type TestEngine = Awaited<ReturnType<typeof startTestEngine>>;

/** `IMG_0001.JPG` and onwards, each with its own content. */
export function createPhotoFiles(count: number, byteSize = 100): TestFiles {
  const filenames = Array.from(
    { length: count },
    (_, index) => `IMG_${String(index + 1).padStart(4, '0')}.JPG`,
  );
  return Object.fromEntries(filenames.map((name) => [name, name.padEnd(byteSize, '.')]));
}

/** Resolves to the first progress of `engine`, the current one included, that satisfies `predicate`. */
export function waitForProgress(engine: Engine, predicate: (progress: SessionProgress) => unknown) {
  return new Promise<SessionProgress>((resolve) => {
    const checkProgress = () => {
      const { progress } = engine.sessions.store.getState();
      if (!progress || !predicate(progress)) return;
      unsubscribe();
      resolve(progress);
    };
    const unsubscribe = engine.sessions.store.subscribe(checkProgress);
    checkProgress();
  });
}

/** Runs `action` once, between the next call of an asynchronous method and the delivery of its result. */
export function runAfterNextCall(device, methodName: string, action: (...args) => unknown): void {
  const method = device[methodName].bind(device);
  const spy = vi.spyOn(device, methodName).mockImplementation(async (...args) => {
    spy.mockRestore();
    const result = await method(...args);
    await action(...args);
    return result;
  });
}

/** Starts a backup whose copying waits until `release`. */
export async function startHeldBackup(app: TestEngine, request?: Partial<BackupRequest>) {
  app.controls.drive.configure({ holdAfterBytes: null });
  await app.engine.drives.store.getState().connection!.synchronizeRecords();
  app.controls.drive.configure({ holdAfterBytes: 1 });
  const result = app.backUp(request);
  await waitForProgress(app.engine, ({ phase }) => phase === 'transferring');
  return { result, release: () => app.controls.drive.configure({ holdAfterBytes: null }) };
}

/** The real engine on a fake phone whose library holds `files`, with an empty drive connected. */
export async function startTestEngine(files: TestFiles = {}, options: TestEngineOptions = {}) {
  const phoneOptions = { ...createTestDirectories(files), ...options };
  const { libraryDirectory, driveDirectory, stateDirectory } = phoneOptions;
  const { controls, ...phone } = createFakePhone(phoneOptions);
  const services = phone.services as Services;
  let stopAutomation: (() => void) | null = null;

  async function launchEngine() {
    const engine = await createEngine(services, createComputerLink(services));
    stopAutomation = options.isAutomated ? startAutomation(engine) : null;
    await engine.drives.refresh();
    return engine;
  }
  async function stopEngine() {
    stopAutomation?.();
    await app.engine.dispose();
  }
  const getDrivePath = (path: string) => join(driveDirectory, path);

  const app = {
    /** `restart` replaces it. */
    engine: await launchEngine(),
    services,
    controls,
    directories: { libraryDirectory, driveDirectory, stateDirectory },
    getDrivePath,
    getDriveId: (): string => app.engine.drives.store.getState().connection!.driveId,
    getVolume: () => app.engine.drives.store.getState().connection!.volume,
    readDriveFile: (path: string) => readFileSync(getDrivePath(path), 'utf8'),
    /** Sorted, recursive, and relative to `directory`. */
    listDriveFiles: (directory = MONTH_DIRECTORY) =>
      existsSync(getDrivePath(directory)) ? listFilePaths(getDrivePath(directory)).sort() : [],
    listPhoneAssetIds: () => controls.library.listAssetIds().sort(),
    /** Offload Now, unless `request` says otherwise. */
    backUp: (request: Partial<BackupRequest> = {}) =>
      app.engine.backups.start({
        kind: 'offload',
        assetIds: null,
        deletion: 'bySetting',
        ...request,
        targetId: request.targetId ?? app.getDriveId(),
      }),
    /** Quits the app, runs `whileStopped`, and launches the app again. */
    async restart(whileStopped?: () => unknown) {
      await stopEngine();
      await whileStopped?.();
      app.engine = await launchEngine();
    },
  };
  app.engine.settings.update(options.settings ?? {});
  onTestFinished(async () => {
    while (controls.prompts.getPending()) controls.prompts.answer('decline');
    await stopEngine();
    controls.dispose();
  });
  return app;
}
