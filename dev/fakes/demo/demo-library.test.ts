import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createFakePhone } from '../phone';
import { createTestDirectories } from '../test-phone';
import { type DemoLibraryOptions, writeDemoLibrary } from './demo-library';

async function createDemoPhone(options: DemoLibraryOptions) {
  const directories = createTestDirectories();
  await writeDemoLibrary(directories.libraryDirectory, options);
  return { ...createFakePhone(directories), ...directories };
}

test('the library has the requested assets, with a Live Photo and an edit among them', async () => {
  const { services, controls } = await createDemoPhone({
    photoCount: 6,
    videoByteSizes: [5_000_000],
  });
  const resourceLists = await services.photoLibrary.getResources(controls.library.listAssetIds());
  const resources = resourceLists.flat();
  expect(resourceLists).toHaveLength(7);
  expect(resources).toContainEqual(expect.objectContaining({ type: 'video', byteSize: 5_000_000 }));
  expect(resources.map((resource) => resource?.type)).toEqual(
    expect.arrayContaining(['pairedVideo', 'fullSizePhoto', 'adjustmentData']),
  );
});

test('a padded video is playable', async () => {
  const { services } = await createDemoPhone({ photoCount: 0, videoByteSizes: [20_000_000] });
  const [video] = await services.photoLibrary.getAssets(['IMG_4021.MOV']);
  expect(video?.durationSec).toBe(6);
});

test('no two files are duplicates, even of the same clip and size', async () => {
  const { libraryDirectory } = await createDemoPhone({
    photoCount: 0,
    videoByteSizes: Array(6).fill(200_000),
  });
  const filenames = await readdir(libraryDirectory);
  const contents = await Promise.all(
    filenames.map((name) => readFile(path.join(libraryDirectory, name), 'hex')),
  );
  expect(new Set(contents).size).toBe(filenames.length);
});
