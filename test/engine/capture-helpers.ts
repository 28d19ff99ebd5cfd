import { pathToFileURL } from 'node:url';
import type { CaptureFile, CaptureState } from '@portside/core';
import { expect, vi } from 'vitest';
import {
  startTestEngine,
  type TestEngine,
  type TestEngineOptions,
  type TestFiles,
} from './test-engine';

export const RECORDINGS_DIRECTORY = '.portside/recordings';

/** The fake camera records in real time, so these tests wait for conditions. */
export function waitUntil(assertCondition: () => unknown): Promise<unknown> {
  return vi.waitFor(assertCondition, { timeout: 30_000, interval: 20 });
}

export function waitForCaptureState(app: TestEngine, expected: Partial<CaptureState>) {
  return waitUntil(() => expect(app.engine.capture.store.getState()).toMatchObject(expected));
}

/** The engine with its watchers, as when Capture is showing and its shutter is enabled. */
export async function openCapture(options: TestEngineOptions = {}, files: TestFiles = {}) {
  const settings = { autoBackupOnConnect: false, ...options.settings };
  const app = await startTestEngine(files, { isAutomated: true, ...options, settings });
  app.engine.capture.activate({ hasAudio: true });
  await waitForCaptureState(app, { blocker: null });
  return app;
}

/** Resolves once a complete fragment is on the drive. `finished` is the shutter's result. */
export async function recordFirstFragment(app: TestEngine) {
  const finished = app.engine.capture.pressShutter();
  await waitUntil(async () => {
    const [filename] = app.listDriveFiles(RECORDINGS_DIRECTORY);
    expect(await getPlayableDuration(app, `${RECORDINGS_DIRECTORY}/${filename}`)).not.toBeNull();
  });
  return { finished };
}

export function getPlayableDuration(app: TestEngine, path: string) {
  return app.services.mediaInspector.getPlayableDuration(
    pathToFileURL(app.getDrivePath(path)).href,
  );
}

export function getLastRecord(app: TestEngine): CaptureFile {
  return app.engine.capture.files.listRecords().at(-1)!;
}

/** Waits until the last clip is playable under its final name, indexed, and nowhere else. */
export async function expectStoredClip(app: TestEngine, expected: Partial<CaptureFile>) {
  await waitUntil(() =>
    expect(getLastRecord(app)).toMatchObject({ fileState: 'stored', ...expected }),
  );
  const { relativePath, durationSec } = getLastRecord(app);
  expect(relativePath).toMatch(/^Captures\/\d{4}-\d\d-\d\d\/[^/]+\.MOV$/);
  expect(await getPlayableDuration(app, relativePath)).toBe(durationSec);
  expect(app.listDriveFiles(RECORDINGS_DIRECTORY)).toEqual([]);
  await waitUntil(() => expect(app.readDriveFile('.portside/SHA256SUMS')).toContain(relativePath));
}
