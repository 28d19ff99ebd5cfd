import { createHash, randomBytes } from 'node:crypto';
import * as fs from 'node:fs';
import { join } from 'node:path';
import type { DriveVolume, FileSource } from '@portside/core';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

export interface VolumeImplementation {
  name: string;
  /** The volume reads `document` sources from `documentsDirectory`. */
  openVolume(directories: {
    rootDirectory: string;
    documentsDirectory: string;
  }): Promise<DriveVolume>;
}

export interface Filesystem {
  directory: string;
  hasSymbolicLinks: boolean;
}

const MIB = 1_048_576;
const WRITE_OPTIONS = { modifiedAt: Date.UTC(2026, 4, 14, 12, 0, 0) };

function computeExpectedDigest(bytes: Buffer) {
  const prefixHash = createHash('sha256').update(bytes.subarray(0, MIB));
  return {
    byteSize: bytes.length,
    contentHash: prefixHash.update(String(bytes.length)).digest('hex'),
    sha256: createHash('sha256').update(bytes).digest('hex'),
  };
}

const expectCode = (operation: Promise<unknown>, code: string) =>
  expect(operation).rejects.toMatchObject({ name: 'PortsideError', code });

export function describeDriveVolume(implementation: VolumeImplementation, filesystem: Filesystem) {
  describe(`DriveVolume contract: ${implementation.name}`, () => {
    let directory: string;
    let rootDirectory: string;
    let documentsDirectory: string;
    let volume: DriveVolume;

    beforeEach(async () => {
      directory = fs.mkdtempSync(join(filesystem.directory, 'portside-volume-'));
      rootDirectory = join(directory, 'root');
      documentsDirectory = join(directory, 'documents');
      fs.mkdirSync(rootDirectory);
      fs.mkdirSync(documentsDirectory);
      volume = await implementation.openVolume({ rootDirectory, documentsDirectory });
    });
    afterEach(() => fs.rmSync(directory, { recursive: true }));

    const writeText = (path: string, text: string) =>
      volume.writeFile({ kind: 'text', text }, path, WRITE_OPTIONS);

    function createSource(bytes: Buffer, path = 'source'): FileSource {
      fs.writeFileSync(join(documentsDirectory, path), bytes);
      return { kind: 'document', path };
    }

    it.each([0, 1, 4097, MIB - 1, MIB, MIB + 1, 4 * MIB, 35 * MIB + 3])(
      'writes %i bytes exactly, and reads back the same digest',
      async (byteSize) => {
        const bytes = randomBytes(byteSize);
        const expectedDigest = computeExpectedDigest(bytes);
        const source = createSource(bytes);
        expect(await volume.writeFile(source, 'a', WRITE_OPTIONS)).toEqual(expectedDigest);
        await volume.flush('a');
        expect(await volume.hashFile('a')).toEqual(expectedDigest);
        expect(fs.readFileSync(join(rootDirectory, 'a')).equals(bytes)).toBe(true);
      },
    );

    it('keeps concurrent writes apart', async () => {
      const contents = Array.from({ length: 8 }, (_, index) => randomBytes(3 * MIB + index));
      const digests = await Promise.all(
        contents.map(async (bytes, index) => {
          await volume.writeFile(createSource(bytes, `${index}`), `${index}`, WRITE_OPTIONS);
          return volume.hashFile(`${index}`);
        }),
      );
      expect(digests).toEqual(contents.map(computeExpectedDigest));
    });

    it('reports cumulative progress up to the size of the file', async () => {
      const byteCounts: number[] = [];
      const onProgress = (byteCount: number) => byteCounts.push(byteCount);
      const source = createSource(randomBytes(5 * MIB));
      await volume.writeFile(source, 'a', { ...WRITE_OPTIONS, onProgress });
      expect(byteCounts).toEqual([...byteCounts].sort((left, right) => left - right));
      expect(byteCounts.at(-1)).toBe(5 * MIB);
    });

    it('cancels a write and a read that are in progress', async () => {
      const createOptions = () => {
        const controller = new AbortController();
        return { signal: controller.signal, onProgress: () => controller.abort() };
      };
      const source = createSource(Buffer.alloc(20 * MIB));
      const write = volume.writeFile(source, 'a', { ...WRITE_OPTIONS, ...createOptions() });
      await expectCode(write, 'cancelled');
      await volume.writeFile(source, 'b', WRITE_OPTIONS);
      await expectCode(volume.hashFile('b', createOptions()), 'cancelled');
    });

    it('lists files with their size and date, hidden ones and directories too', async () => {
      await volume.createDirectory('a/b/c');
      await volume.createDirectory('a/b');
      await writeText('a/.hidden', 'é');
      const entries = await volume.listDirectory('a');
      expect(entries).toHaveLength(2);
      expect(entries).toContainEqual(expect.objectContaining({ name: 'b', isDirectory: true }));
      expect(entries).toContainEqual({
        name: '.hidden',
        isDirectory: false,
        byteSize: 2,
        ...WRITE_OPTIONS,
      });
    });

    it('appends text, and replaces invalid UTF-8 when reading', async () => {
      await volume.appendText('log', '写真\n');
      fs.appendFileSync(join(rootDirectory, 'log'), Buffer.of(0xff));
      await volume.appendText('log', 'end');
      expect(await volume.readText('log')).toBe('写真\n\ufffdend');
    });

    it('overwrites neither by writing nor by moving', async () => {
      await writeText('a', 'first');
      await writeText('b', 'second');
      await expectCode(writeText('a', 'third'), 'alreadyExists');
      await expectCode(volume.moveFile('b', 'a'), 'alreadyExists');
      expect([await volume.readText('a'), await volume.readText('b')]).toEqual(['first', 'second']);
    });

    it('lets one of two concurrent moves to the same name succeed', async () => {
      await writeText('a', 'first');
      await writeText('b', 'second');
      const moves = [volume.moveFile('a', 'c'), volume.moveFile('b', 'c')];
      const statuses = (await Promise.allSettled(moves)).map((result) => result.status);
      expect(statuses.sort()).toEqual(['fulfilled', 'rejected']);
      expect(await volume.listDirectory('')).toHaveLength(2);
    });

    it('replaces a file on request', async () => {
      await writeText('a', 'old');
      await writeText('b', 'new');
      await volume.replaceFile('b', 'a');
      await volume.flush('');
      expect(await volume.readText('a')).toBe('new');
      await expectCode(volume.readText('b'), 'notFound');
    });

    it('removes a file, and succeeds when it is already gone', async () => {
      await writeText('a', 'text');
      await volume.removeFile('a');
      await volume.removeFile('a');
      expect(await volume.listDirectory('')).toEqual([]);
    });

    it('rejects a missing file or directory with notFound', async () => {
      await expectCode(volume.listDirectory('missing'), 'notFound');
      await expectCode(volume.hashFile('missing'), 'notFound');
      await expectCode(volume.flush('missing'), 'notFound');
      await expectCode(volume.moveFile('missing', 'a'), 'notFound');
      await expectCode(writeText('missing/a', 'text'), 'notFound');
    });

    it('does not recreate a root that has disappeared', async () => {
      fs.rmdirSync(rootDirectory);
      await expectCode(volume.createDirectory('Media'), 'notFound');
    });

    it.each(['../outside', 'a/../../outside', '/outside', 'a\0b'])(
      'refuses the path %j',
      async (path) => {
        await writeText('b', 'text');
        await expectCode(writeText(path, 'text'), 'invalidPath');
        await expectCode(volume.readText(path), 'invalidPath');
        await expectCode(volume.moveFile('b', path), 'invalidPath');
        await expectCode(volume.removeFile(path), 'invalidPath');
      },
    );

    it.runIf(filesystem.hasSymbolicLinks)('follows no symbolic link out of the root', async () => {
      createSource(Buffer.from('private'));
      fs.symlinkSync(documentsDirectory, join(rootDirectory, 'link'));
      fs.symlinkSync(join(documentsDirectory, 'new'), join(rootDirectory, 'dangling'));
      await expectCode(volume.readText('link/source'), 'invalidPath');
      await expectCode(volume.removeFile('link/source'), 'invalidPath');
      await expectCode(volume.createDirectory('link/a/b'), 'invalidPath');
      await expectCode(volume.appendText('dangling', 'text'), 'invalidPath');
      await expectCode(writeText('dangling', 'text'), 'alreadyExists');
      expect(await volume.listDirectory('')).toEqual([]);
      expect(fs.readdirSync(documentsDirectory)).toEqual(['source']);
    });

    it.runIf(filesystem.hasSymbolicLinks)('refuses a directory that became a link', async () => {
      await volume.createDirectory('a');
      await writeText('a/first', 'text');
      await volume.flush('a/first');
      await fs.promises.rm(join(rootDirectory, 'a'), { recursive: true });
      await fs.promises.symlink(documentsDirectory, join(rootDirectory, 'a'));
      await expectCode(writeText('a/second', 'text'), 'invalidPath');
    });

    it('reports its space', async () => {
      const info = await volume.getInfo();
      expect(info.freeBytes).toBeGreaterThan(0);
      expect(info.totalBytes).toBeGreaterThanOrEqual(info.freeBytes);
      expect(info.clusterBytes).toBeGreaterThanOrEqual(512);
      expect(info.isReadOnly).toBe(false);
    });
  });
}
