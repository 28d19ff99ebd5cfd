import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { runCli } from '../../dev/cli/run-cli';
import { startBackedUpPhone } from './restore-helpers';
import { createPhotoFiles, createTestDirectories, MONTH_DIRECTORY } from './test-engine';

async function runOnNewPhone(command: string, changeMonth: (directory: string) => void = () => {}) {
  const { driveDirectory } = (await startBackedUpPhone(createPhotoFiles(3))).directories;
  changeMonth(join(driveDirectory, MONTH_DIRECTORY));
  return runCli([command, '--drive-directory', driveDirectory], createTestDirectories());
}

it('restore prints a summary', async () => {
  expect(await runOnNewPhone('restore')).toMatchObject({
    status: 0,
    result: { state: 'completed', copiedCount: 3, skippedCount: 0 },
  });
});

it('verify prints the damaged paths, and fails', async () => {
  const { status, result } = await runOnNewPhone('verify', (directory) => {
    writeFileSync(join(directory, 'IMG_0001.JPG'), 'corrupted');
    rmSync(join(directory, 'IMG_0002.JPG'));
  });
  expect(status).toBe(1);
  expect(result).toEqual({
    verifiedCount: 1,
    corruptedPaths: [`${MONTH_DIRECTORY}/IMG_0001.JPG`],
    missingPaths: [`${MONTH_DIRECTORY}/IMG_0002.JPG`],
  });
});
