import { expect, it } from 'vitest';
import { listPages } from './list-pages';

const createAsset = (createdAt: number, changes = {}) => ({
  assetId: `asset${createdAt}`,
  mediaType: createdAt % 2 === 0 ? 'video' : 'photo',
  createdAt,
  modifiedAt: createdAt,
  isFavorite: false,
  isDeletable: true,
  burstId: null,
  ...changes,
});
const listAssets = (assets, previousAssets = []) =>
  listPages(
    { listAssets: async (offset, limit) => assets.slice(offset, offset + limit) },
    previousAssets,
  );

it('keeps the objects of unchanged assets, around additions and deletions', async () => {
  const previousAssets = await listAssets([6, 5, 4, 3, 2, 1].map((time) => createAsset(time)));
  const assets = await listAssets(
    [7, 6, 5, 2, 1].map((time) => createAsset(time)),
    previousAssets,
  );
  expect(assets.map(({ createdAt }) => createdAt)).toEqual([6, 2, 7, 5, 1]);
  expect(assets.filter((asset) => !previousAssets.includes(asset))).toEqual([createAsset(7)]);
});

it.each([{ modifiedAt: 2 }, { isFavorite: true }, { isDeletable: false }, { burstId: 'burst' }])(
  'lists the change %o',
  async (changes) => {
    const asset = createAsset(1, changes);
    expect(await listAssets([asset], [createAsset(1)])).toEqual([asset]);
  },
);
