import { randomBytes } from 'node:crypto';
import { createNodeVolume } from '@portside/node-volume';
import { expect, it, vi } from 'vitest';
import {
  computeDigest,
  METADATA,
  startPairedComputer,
} from '../../../../test/network/companion-fixture';
import { createDeclarer } from './declarer';
import { createHttpClient } from './http-client';

function createAsset(assetId, bytes = randomBytes(100)) {
  const file = { type: 'photo', filename: `${assetId}.JPG`, ...computeDigest(bytes) };
  return { assetId, metadata: METADATA, month: '2026/05', files: [file] };
}

async function startDeclarer(overrides?) {
  const { phone } = await startPairedComputer(overrides);
  const { transport } = phone.services;
  const client = createHttpClient(transport, { ...phone.endpoint, sharedKey: phone.sharedKey });
  const declareAsset = createDeclarer(client);
  /** Declares `assets` at once. Resolves to the state of each, or to its error code. */
  const declareAll = (assets) =>
    Promise.all(
      assets.map((asset) =>
        declareAsset(asset, new AbortController().signal).then(
          ({ state }) => state,
          ({ code }) => code,
        ),
      ),
    );
  return { phone, declareAll, requests: vi.spyOn(transport, 'sendRequest') };
}

it('declares concurrent new assets in one request', async () => {
  const { declareAll, requests } = await startDeclarer();
  expect(await declareAll([createAsset('a'), createAsset('b')])).toEqual([
    'incomplete',
    'incomplete',
  ]);
  expect(requests).toHaveBeenCalledTimes(1);
});

it('stores a duplicate that is declared beside a new asset', async () => {
  const { phone, declareAll } = await startDeclarer();
  const bytes = randomBytes(100);
  await phone.storeAsset('a', [phone.createFile('a.JPG', bytes)]);
  expect(await declareAll([createAsset('b', bytes), createAsset('c')])).toEqual([
    'stored',
    'incomplete',
  ]);
});

it('fails only the asset that does not fit on the computer', async () => {
  const { declareAll } = await startDeclarer();
  const hugeAsset = createAsset('a');
  hugeAsset.files[0].byteSize = 1e15;
  expect(await declareAll([hugeAsset, createAsset('b')])).toEqual(['diskFull', 'incomplete']);
});

it('fails only the asset whose declaration is invalid', async () => {
  const { declareAll } = await startDeclarer();
  const invalidAsset = { ...createAsset('a'), month: 'May' };
  expect(await declareAll([invalidAsset, createAsset('b')])).toEqual([
    'protocolMismatch',
    'incomplete',
  ]);
});

it('sends no second request after a network failure', async () => {
  const { phone, declareAll, requests } = await startDeclarer();
  phone.controls.network.configure({ isOnline: false });
  expect(await declareAll([createAsset('a'), createAsset('b')])).toEqual(['network', 'network']);
  expect(requests).toHaveBeenCalledTimes(1);
});

it('is not asked again for bytes that the computer is still reading back', async () => {
  let finishReadBack;
  const readBack = new Promise((resolve) => (finishReadBack = resolve));
  const onReadBack = vi.fn(() => readBack);
  function createVolume(options) {
    const volume = createNodeVolume(options);
    return { ...volume, hashFile: (path) => onReadBack().then(() => volume.hashFile(path)) };
  }
  const { phone, declareAll } = await startDeclarer({ createVolume });
  const bytes = randomBytes(100);
  const storing = phone.storeAsset('a', [phone.createFile('a.JPG', bytes)]);
  await vi.waitUntil(() => onReadBack.mock.calls.length > 0);
  const states = await declareAll([createAsset('a', bytes)]);
  finishReadBack();
  await storing;
  expect(states).toEqual(['checking']);
});

it('gets an answer while the computer’s disk does not respond', async () => {
  let isStalled = false;
  let endStall;
  const stall = new Promise((resolve) => (endStall = resolve));
  function createVolume(options) {
    const volume = createNodeVolume(options);
    return {
      ...volume,
      getInfo: () => (isStalled ? stall.then(volume.getInfo) : volume.getInfo()),
    };
  }
  const { declareAll } = await startDeclarer({ createVolume });
  isStalled = true;
  const states = await declareAll([createAsset('a')]);
  endStall();
  expect(states).toEqual(['checking']);
});
