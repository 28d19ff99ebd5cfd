import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { completeOnboarding } from './app-steps';
import { expect, test } from './fixtures';

/** Resolves to the SHA-256 of each media file under `directory`, by filename. */
async function hashMediaFiles(directory: string): Promise<Record<string, string>> {
  const filePaths = (await readdir(directory, { recursive: true })).filter((filePath) =>
    filePath.includes('IMG_'),
  );
  const entries = filePaths.map(async (filePath) => {
    const content = await readFile(path.join(directory, filePath));
    return [path.basename(filePath), createHash('sha256').update(content).digest('hex')];
  });
  return Object.fromEntries(await Promise.all(entries));
}

async function runOffload(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Offload Now' }).click();
  await expect(page.getByText('Backup complete')).toBeVisible();
}

test('Offload Now writes real files', async ({ page, directories }) => {
  await completeOnboarding(page);
  await runOffload(page);

  expect(await hashMediaFiles(path.join(directories.drive, 'Media'))).toEqual(
    await hashMediaFiles(directories.library),
  );
});

test('a second offload after a relaunch copies nothing', async ({ page }) => {
  await completeOnboarding(page);
  await runOffload(page);

  await page.reload();
  await runOffload(page);

  await expect(page.getByText('There was nothing new to copy.')).toBeVisible();
});
