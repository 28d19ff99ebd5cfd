import { mkdirSync, mkdtempSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createFakePhone, type FakePhoneOptions } from './phone';

export const TEST_FILE_DATE = new Date(Date.UTC(2026, 4, 14, 12));

export type TestFiles = Record<string, string | Uint8Array>;

export function writeTestFiles(directory: string, files: TestFiles, date = TEST_FILE_DATE): void {
  mkdirSync(directory, { recursive: true });
  for (const [path, content] of Object.entries(files)) {
    const filePath = join(directory, path);
    mkdirSync(dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
    utimesSync(filePath, date, date);
  }
}

/** Creates a library of `files` and an empty drive, which are removed after the Vitest test. */
export function createTestDirectories(files: TestFiles = {}) {
  const directory = mkdtempSync(join(tmpdir(), 'portside-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  const libraryDirectory = join(directory, 'library');
  const driveDirectory = join(directory, 'drive');
  writeTestFiles(libraryDirectory, files);
  mkdirSync(driveDirectory);
  return { directory, libraryDirectory, driveDirectory, stateDirectory: join(directory, 'state') };
}

export function createTestPhone(files: TestFiles = {}, options: Partial<FakePhoneOptions> = {}) {
  const directories = createTestDirectories(files);
  const phone = createFakePhone({ ...directories, ...options });
  onTestFinished(phone.controls.dispose);
  return { ...phone, directories };
}
