import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statfsSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { runCli } from '../../dev/cli/run-cli';
import { listFilePaths } from '../../dev/fakes';
import { createTestDirectories } from '../../dev/fakes/test-phone';
import { getExfatDirectory } from './exfat-directory';

const FILENAMES = [
  'IMG_0001.JPG',
  'img_0001.jpg',
  'trip/IMG_0001.JPG',
  'caf\u00e9.JPG',
  'cafe\u0301.JPG',
  'CAF\u00c9.JPG',
  'a:b.JPG',
  'a?b.JPG',
  'a"*<>|b.JPG',
  'back\\slash.JPG',
  'line\nbreak.JPG',
  'dot..JPG',
  'CON.JPG',
  '写真 🌅.JPG',
  `${'long'.repeat(62)}.JPG`,
];

function createDrive(files: Record<string, string>) {
  const directories = createTestDirectories(files);
  const driveDirectory = mkdtempSync(join(getExfatDirectory(), 'drive-'));
  onTestFinished(() => rmSync(driveDirectory, { recursive: true }));
  const mediaDirectory = join(driveDirectory, 'Media');
  return {
    directories,
    runOffload: () => runCli(['offload', '--drive-directory', driveDirectory], directories),
    readMediaFiles: () =>
      listFilePaths(mediaDirectory).map((path) => readFileSync(join(mediaDirectory, path), 'utf8')),
    checkSums: () =>
      execFileSync('sha256sum', ['--strict', '-c', '.portside/SHA256SUMS'], {
        cwd: driveDirectory,
        encoding: 'utf8',
      }).match(/: OK$/gm),
  };
}

describe('offload to exFAT', () => {
  it('keeps files whose names clash or are refused, and copies them once', () => {
    const drive = createDrive(Object.fromEntries(FILENAMES.map((name) => [name, name])));
    const assetCount = FILENAMES.length;
    expect(drive.runOffload().result).toMatchObject({ failures: [], copiedCount: assetCount });
    drive.directories.stateDirectory += '-new';
    expect(drive.runOffload().result).toMatchObject({ copiedCount: 0, skippedCount: assetCount });
    expect(drive.readMediaFiles().sort()).toEqual([...FILENAMES].sort());
    expect(drive.checkSums()).toHaveLength(assetCount);
  });

  it('copies what fits when space is short', () => {
    const drive = createDrive({ 'small.JPG': 'small', 'large.MOV': '' });
    const { blocks, bsize } = statfsSync(getExfatDirectory());
    truncateSync(join(drive.directories.libraryDirectory, 'large.MOV'), blocks * bsize);
    const { result, stderr } = drive.runOffload();
    expect(result).toMatchObject({ state: 'completed', copiedCount: 1 });
    expect(stderr).toContain('did not fit');
    expect(drive.readMediaFiles()).toEqual(['small']);
  });
});
