import { appendFile, mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { BackupRequest } from '@portside/core';
import { backUpLibrary } from './headless-engine';
import type { Scenario, ScenarioContext, Step } from './scenario';
import { press, waitForText } from './steps';

const MONTH_DIRECTORY = 'Media/2026/05';
const HOUR_MS = 3_600_000;

/** IMG_4042 is the newest photo, and IMG_4037 and IMG_4026 are the videos. */
export const BROWSING_LIBRARY: Scenario['library'] = { photoCount: 20 };

/** Backs the library up into one month's directory, whatever today's date. */
export async function backUpIntoOneMonth(
  { controls, runEngine }: ScenarioContext,
  request: Partial<BackupRequest> = {},
): Promise<void> {
  const newestDate = new Date(2026, 4, 24, 18, 42).getTime();
  controls.library.listAssetIds().forEach((assetId, index) => {
    controls.library.editMetadata(assetId, { createdAt: newestDate - index * 17 * HOUR_MS });
  });
  await runEngine((engine) => backUpLibrary(engine, request));
}

export async function writeDriveFile(
  { driveDirectory }: ScenarioContext,
  path: string,
  content: string | Uint8Array,
): Promise<void> {
  await mkdir(dirname(join(driveDirectory, path)), { recursive: true });
  await writeFile(join(driveDirectory, path), content);
}

/** Corrupts two files of the month, and removes a third. */
export async function damageBackup({ driveDirectory }: ScenarioContext): Promise<void> {
  const monthDirectory = join(driveDirectory, MONTH_DIRECTORY);
  await appendFile(join(monthDirectory, 'IMG_4041.JPG'), '!');
  await appendFile(join(monthDirectory, 'IMG_4037.MOV'), '!');
  await rm(join(monthDirectory, 'IMG_4030.JPG'));
}

export const OPEN_DRIVE_TAB: Step = press('Drive', { role: 'tab' });

export const OPEN_MONTH: Step[] = [
  OPEN_DRIVE_TAB,
  press(/^Media/),
  press('2026'),
  press('May 2026'),
  waitForText('Live'),
];
