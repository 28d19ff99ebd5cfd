import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { listFilePaths } from '../fakes';
import { createTestDirectories, TEST_FILE_DATE, writeTestFiles } from '../fakes/test-phone';
import { runCli } from './run-cli';

const FILES = { 'a.HEIC': 'photo', 'a.mov': 'paired video', 'b.JPG': 'other' };

function createCli(files: Record<string, string> = FILES) {
  const directories = createTestDirectories(files);
  const run = (...commandArguments: string[]) =>
    runCli([...commandArguments, '--drive-directory', directories.driveDirectory], directories);
  return { directories, run };
}

describe('offload', () => {
  it('copies each asset once, even from a new state directory', () => {
    const { directories, run } = createCli();
    expect(run('offload')).toEqual({
      status: 0,
      stderr: '',
      result: {
        state: 'completed',
        copiedCount: 2,
        skippedCount: 0,
        failedCount: 0,
        deletedAssetIds: [],
        bytesFreed: 0,
        failures: [],
      },
    });
    directories.stateDirectory += '-new';
    expect(run('offload').result).toMatchObject({ copiedCount: 0, skippedCount: 2 });
    expect(listFilePaths(join(directories.driveDirectory, 'Media'))).toHaveLength(3);
  });

  it('deletes from the phone with --delete, and leaves the library directory alone', () => {
    const { directories, run } = createCli();
    expect(run('offload', '--delete').result).toMatchObject({ bytesFreed: 22 });
    expect(runCli(['list'], directories).result).toEqual([]);
    expect(listFilePaths(directories.libraryDirectory)).toHaveLength(3);
  });

  it('prints the summary of a failed session, and exits non-zero', () => {
    const { directories, run } = createCli({ 'a.JPG': 'photo' });
    writeTestFiles(directories.driveDirectory, { Media: 'a file in place of the directory' });
    expect(run('offload', '--delete')).toMatchObject({
      status: 1,
      result: { state: 'failed', copiedCount: 0, deletedAssetIds: [] },
    });
  });

  it("resolves relative paths from the caller's directory", () => {
    const { directory } = createTestDirectories(FILES);
    const options = { stateDirectory: 'state', libraryDirectory: 'library' };
    const { result } = runCli(['offload', '--drive-directory', 'drive'], options, directory);
    expect(result).toMatchObject({ copiedCount: 2 });
  });

  it.each([
    ['libraryDirectory', 'missing', 'does not exist'],
    ['driveDirectory', 'missing', 'does not exist'],
    ['driveDirectory', 'library/a.HEIC', 'not a directory'],
    ['driveDirectory', 'library', 'inside the library directory'],
  ])('refuses %s %s in one line', (name, path, expectedReason) => {
    const { directories, run } = createCli();
    directories[name] = join(directories.directory, path);
    const { status, result, stderr } = run('offload');
    expect({ status, result }).toEqual({ status: 1, result: undefined });
    expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(expectedReason)]);
  });
});

describe('panic', () => {
  it('moves the largest assets that are not favourites, up to the target', () => {
    const { run } = createCli({
      'favorite.MOV': 'f'.repeat(400),
      'large.MOV': 'l'.repeat(300),
      'medium.JPG': 'm'.repeat(200),
      'small.JPG': 's'.repeat(100),
      'library.json': JSON.stringify({ 'favorite.MOV': { isFavorite: true } }),
    });
    const { result } = run('panic', '--target-bytes', '301');
    expect(result).toMatchObject({ state: 'completed', copiedCount: 2, bytesFreed: 500 });
    expect(result.deletedAssetIds.sort()).toEqual(['large.MOV', 'medium.JPG']);
  });

  it('refuses a target that is not a positive integer', () => {
    const { status, stderr } = createCli().run('panic', '--target-bytes', '5GB');
    expect(status).toBe(1);
    expect(stderr).toContain('positive integer');
  });
});

describe('list', () => {
  it('prints each asset with the hashes of its resources', () => {
    const sha256 = createHash('sha256').update('photo').digest('hex');
    expect(runCli(['list'], createTestDirectories({ 'trip/a.JPG': 'photo' })).result).toEqual([
      {
        assetId: 'trip/a.JPG',
        createdAt: TEST_FILE_DATE.getTime(),
        resources: [{ filename: 'a.JPG', sha256 }],
      },
    ]);
  });
});
