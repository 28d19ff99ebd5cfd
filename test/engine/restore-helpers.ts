import { restoreFromDrive, type RestoreRequest } from '@portside/core';
import {
  startTestEngine,
  type TestEngine,
  type TestEngineOptions,
  type TestFiles,
} from './test-engine';

/** Another installation, with a library of `files`, on the drive of `app`, which is unplugged from it. */
export async function startNewPhone(
  app: TestEngine,
  files: TestFiles = {},
  options: TestEngineOptions = {},
) {
  app.controls.drive.remove();
  return startTestEngine(files, { driveDirectory: app.directories.driveDirectory, ...options });
}

export async function startBackedUpPhone(files: TestFiles, options: TestEngineOptions = {}) {
  const app = await startTestEngine(files, options);
  await app.backUp();
  return app;
}

/** The whole drive, unless `request` says otherwise. */
export function restoreDrive(app: TestEngine, request: Partial<RestoreRequest> = {}) {
  const driveId = app.getDriveId();
  return restoreFromDrive(app.engine, { driveId, directories: [''], itemPaths: [], ...request });
}

/** Each asset as `type filename` of its resources, sorted. */
export async function describeLibrary(app: TestEngine) {
  const assets = await app.services.photoLibrary.getResources(app.listPhoneAssetIds());
  return assets.map((resources) => resources!.map((it) => `${it.type} ${it.filename}`)).sort();
}

export async function getNotBackedUpCount({ engine }: TestEngine) {
  await engine.library.listAssets();
  await engine.overview.update();
  return engine.overview.store.getState().figures!.notBackedUpCount;
}
