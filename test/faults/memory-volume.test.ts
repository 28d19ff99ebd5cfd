import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PortsideError, type DriveVolume } from '@portside/core';
import { expect, it } from 'vitest';
import { describeDriveVolume } from '../contracts/drive-volume';
import { createDirectoryNode, findNode, losePower, readFiles } from './memory-medium';
import { createMemoryVolume } from './memory-volume';

/** The suite inspects and alters `rootDirectory`, so flushed files are mirrored there and back. */
async function openVolume({ rootDirectory, documentsDirectory }): Promise<DriveVolume> {
  const root = createDirectoryNode();
  const volume = createMemoryVolume(
    () => {
      if (existsSync(rootDirectory)) return root;
      throw new PortsideError('notFound', `${rootDirectory} does not exist`);
    },
    (source) => readFileSync(join(documentsDirectory, source.path)),
  );
  function exportFile(path: string) {
    const { flushedBytes } = findNode(root, path);
    if (flushedBytes) writeFileSync(join(rootDirectory, path), flushedBytes);
  }
  return {
    ...volume,
    flush: (path) => volume.flush(path).then(() => exportFile(path)),
    async appendText(path, text) {
      const file = findNode(root, path);
      if (file) file.bytes = readFileSync(join(rootDirectory, path));
      await volume.appendText(path, text);
      exportFile(path);
    },
  };
}

describeDriveVolume(
  { name: 'memory', openVolume },
  { directory: tmpdir(), hasSymbolicLinks: false },
);

it.each([
  [['a', ''], [['a', 'text']]],
  [[''], [['a', '']]],
  [['a'], []],
])('keeps only what is flushed through a power loss: %j', async (flushedPaths, expectedFiles) => {
  const root = createDirectoryNode();
  const volume = createMemoryVolume(
    () => root,
    () => Buffer.alloc(0),
  );
  await volume.writeFile({ kind: 'text', text: 'text' }, 'a', { modifiedAt: 0 });
  for (const path of flushedPaths) await volume.flush(path);
  const readTexts = (view) =>
    [...readFiles(root, view)].map(([path, bytes]) => [path, String(bytes)]);
  expect(readTexts('flushed')).toEqual(expectedFiles);
  losePower(root, (limit) => (limit === 2 ? 0 : 1));
  expect(readTexts('current')).toEqual(expectedFiles);
});
