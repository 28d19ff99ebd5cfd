import { readdir, truncate, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { createEngine, type Settings } from '@portside/core';
import { createComputerLink } from '@portside/protocol';
import { screen } from '@testing-library/react-native';
import { launchApp, type TestPhone } from './render-app';

/** Paths relative to `directory`, sorted. A missing directory has no files. */
export async function listFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true }).catch(
    (error) => {
      if (error.code === 'ENOENT') return [];
      throw error;
    },
  );
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(directory, join(entry.parentPath, entry.name)))
    .sort();
}

export function listMediaFiles(phone: TestPhone): Promise<string[]> {
  return listFiles(join(phone.driveDirectory, 'Media'));
}

/** Adds a sparse file with distinct content to the library. */
export async function addSparseAsset(phone: TestPhone, filename: string, byteSize: number) {
  const path = join(phone.libraryDirectory, filename);
  await writeFile(path, filename);
  await truncate(path, byteSize);
}

/** Opens the app at the Dashboard, as after onboarding and a visit to Settings. */
export async function launchWithSettings(phone: TestPhone, settings: Partial<Settings> = {}) {
  const engine = await createEngine(phone.services, createComputerLink(phone.services));
  engine.settings.update({ hasCompletedOnboarding: true, ...settings });
  await engine.dispose();
  await launchApp(phone);
  await screen.findByRole('heading', { name: 'Dashboard' });
}

export function findHeading(name: string | RegExp) {
  return screen.findByRole('heading', { name });
}
