import { createHash, randomBytes } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';
import { MONTH_DIRECTORY, startTestEngine } from '../engine/test-engine';
import { createCopyContext, METADATA, startPairedComputer } from '../network/companion-fixture';

/** Each resolves to a connected `target`, the directory that it stores in, and its phone's controls. */
const IMPLEMENTATIONS = {
  async drive() {
    const { engine, controls, directories } = await startTestEngine();
    return {
      target: engine.drives.store.getState().connection,
      directory: directories.driveDirectory,
      controls,
      disconnect: () => controls.drive.remove(),
    };
  },
  async computer() {
    const { computer, phone } = await startPairedComputer({ logError() {} });
    return {
      target: phone.target,
      directory: computer.options.backupDirectory,
      controls: phone.controls,
      disconnect: () => computer.restart(),
    };
  },
};

describe.each(Object.entries(IMPLEMENTATIONS))('BackupTarget contract: %s', (_name, openTarget) => {
  let target, directory, controls, disconnect;
  beforeEach(async () => {
    ({ target, directory, controls, disconnect } = await openTarget());
    await target.beginSession();
  });

  const getPath = (name: string) => join(directory, MONTH_DIRECTORY, name);
  const listNames = async () =>
    (await target.listFiles(MONTH_DIRECTORY)).map(({ name }) => name).sort();

  function createFile(content: string | Buffer, filename = 'IMG_0001.JPG', type = 'photo') {
    const path = randomBytes(8).toString('hex');
    controls.documents.writeFile(path, content);
    return { type, filename, byteSize: content.length, source: { kind: 'document', path } };
  }

  async function storeAsset(assetId: string, files, signal?: AbortSignal) {
    const request = { assetId, metadata: METADATA, month: '2026/05', files };
    const stored = await target.storeAsset(request, createCopyContext(signal));
    return { assetId, metadata: METADATA, ...stored };
  }

  it('stores every file byte for byte, the primary one first', async () => {
    const bytes = randomBytes(2_000_000);
    const files = [createFile('motion', 'IMG_0001.MOV', 'pairedVideo'), createFile(bytes)];
    const { resources, isDuplicate } = await storeAsset('a', files);
    const sha256 = createHash('sha256').update(bytes).digest('hex');
    expect(isDuplicate).toBe(false);
    expect(resources).toMatchObject([{ sha256, byteSize: bytes.length }, { type: 'pairedVideo' }]);
    expect(readFileSync(getPath('IMG_0001.JPG')).equals(bytes)).toBe(true);
    expect(readFileSync(getPath('IMG_0001.MOV'), 'utf8')).toBe('motion');
  });

  it('stores a file of unknown size, and two resources with the same bytes', async () => {
    const render = createFile('photo', 'Render.JPG', 'fullSizePhoto');
    await storeAsset('a', [{ ...createFile('photo'), byteSize: null }, render]);
    expect(await listNames()).toEqual(['IMG_0001.JPG', 'IMG_0001_edited.JPG']);
  });

  it('is idempotent, and stores concurrent duplicates once', async () => {
    const assets = await Promise.all(
      ['a', 'b', 'c'].map((id) => storeAsset(id, [createFile('photo')])),
    );
    expect((await storeAsset('a', [createFile('photo')])).isDuplicate).toBe(true);
    expect(await listNames()).toEqual(['IMG_0001.JPG']);
    expect((await target.verifyAssets(assets)).sort()).toEqual(['a', 'b', 'c']);
  });

  it('gives concurrent assets of one name a stem each', async () => {
    const assets = await Promise.all(['a', 'b', 'c'].map((id) => storeAsset(id, [createFile(id)])));
    const contents = assets.map(({ resources }) =>
      readFileSync(join(directory, resources[0].path)),
    );
    expect(contents.map(String)).toEqual(['a', 'b', 'c']);
  });

  it('gives each edit of one original its own stem, also after they have shared one', async () => {
    const storeEdit = (assetId: string) =>
      storeAsset(assetId, [
        createFile('photo'),
        createFile(assetId, 'Render.JPG', 'fullSizePhoto'),
      ]);
    for (const assetId of ['a', 'b']) await storeAsset(assetId, [createFile('photo')]);
    for (const assetId of ['b', 'c', 'b', 'c']) await storeEdit(assetId);
    expect(await listNames()).toEqual([
      'IMG_0001.JPG',
      'IMG_0001_1.JPG',
      'IMG_0001_1_edited.JPG',
      'IMG_0001_2.JPG',
      'IMG_0001_2_edited.JPG',
    ]);
  });

  it('writes a missing file again, and leaves a changed one as it is', async () => {
    await storeAsset('a', [createFile('photo')]);
    rmSync(getPath('IMG_0001.JPG'));
    await storeAsset('a', [createFile('photo')]);
    expect(await listNames()).toEqual(['IMG_0001.JPG']);
    writeFileSync(getPath('IMG_0001.JPG'), 'other');
    await storeAsset('a', [createFile('photo')]);
    const contents = (await listNames()).map((name) => readFileSync(getPath(name), 'utf8'));
    expect(contents).toEqual(['other', 'photo']);
  });

  it.each([
    ['error', 'sourceUnreadable'],
    ['truncate', 'sourceTruncated'],
  ])('stores no file of an asset when one source has the fault %s', async (fault, code) => {
    const video = createFile('motion', 'IMG_0001.MOV', 'pairedVideo');
    controls.sources.setFault(video.source.path, fault);
    await expect(storeAsset('a', [createFile('photo'), video])).rejects.toMatchObject({ code });
    expect(await listNames()).toEqual([]);
  });

  it('rejects an asset with no file, and an aborted call', async () => {
    await expect(storeAsset('a', [])).rejects.toMatchObject({ code: 'sourceMissing' });
    const storing = storeAsset('a', [createFile('photo')], AbortSignal.abort());
    await expect(storing).rejects.toMatchObject({ code: 'cancelled' });
  });

  it.each([
    ['another asset', (asset) => ({ ...asset, assetId: 'b' })],
    ['other metadata', (asset) => ({ ...asset, metadata: { ...METADATA, albumNames: ['New'] } })],
    [
      'other files',
      (asset) => ({ ...asset, resources: [{ ...asset.resources[0], sha256: '0'.repeat(64) }] }),
    ],
    ['a missing file', (asset) => (rmSync(getPath('IMG_0001.JPG')), asset)],
    ['a file of another size', (asset) => (writeFileSync(getPath('IMG_0001.JPG'), 'ph'), asset)],
    [
      'a lost manifest',
      (asset) => (rmSync(join(directory, '.portside/manifest/000001.jsonl')), asset),
    ],
  ])('does not verify %s', async (_name, changeAsset) => {
    const asset = await storeAsset('a', [createFile('photo')]);
    expect(await target.verifyAssets([asset])).toEqual(['a']);
    expect(await target.verifyAssets([changeAsset(asset)])).toEqual([]);
  });

  it('nominates the items that it probably holds', async () => {
    await storeAsset('a', [createFile('photo')]);
    const items = [5, 6].map((byteSize) => ({
      assetId: `size ${byteSize}`,
      filename: 'IMG_0001.JPG',
      resources: [{ type: 'photo', byteSize }],
    }));
    expect(await target.findDuplicateCandidates(items)).toEqual(['size 5']);
  });

  it('brings SHA256SUMS up to date at the end of a session', async () => {
    const [{ sha256, path }] = (await storeAsset('a', [createFile('photo')])).resources;
    await target.endSession();
    expect(readFileSync(join(directory, '.portside/SHA256SUMS'), 'utf8')).toBe(
      `${sha256}  ${path}\n`,
    );
  });

  it('reports its capacity, and the end of its connection', async () => {
    expect((await target.getCapacity()).freeBytes).toBeGreaterThan(0);
    expect(await target.isConnected()).toBe(true);
    await disconnect();
    expect(await target.isConnected()).toBe(false);
  });
});
