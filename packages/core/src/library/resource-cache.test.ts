import { expect, it } from 'vitest';
import { createCacheEntry, decodeResources } from './resource-cache';

const RESOURCES = [
  { id: '0', type: 'photo', filename: 'Café "1"\n.HEIC', byteSize: 5, isLocal: true },
  { id: '1', type: 'pairedVideo', filename: 'IMG_0001.MOV', byteSize: null, isLocal: false },
];

it('keeps every field of the resources, and their totals', () => {
  const entry = createCacheEntry(1, RESOURCES);
  expect(entry).toMatchObject({ byteSize: 5, isCloudOnly: true });
  expect(decodeResources(entry)).toEqual(RESOURCES);
});

it.each(['[["0","pho', '[["0","hologram","a",5,true]]'])(
  'treats the invalid text %s as not cached',
  (encodedResources) => {
    expect(decodeResources({ ...createCacheEntry(1, RESOURCES), encodedResources })).toBeNull();
  },
);
