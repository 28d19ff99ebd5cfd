import type { AssetSummary, Services } from '@portside/core';

const COPY_SUFFIX = /#\d+$/;

function getOriginalId(assetId: string): string {
  return assetId.replace(COPY_SUFFIX, '');
}

/**
 * Makes the library report `assetCount` assets, by repeating its own. Only the first round has
 * bytes to copy, so hold a transfer before it gets further.
 */
export function repeatLibrary(services: Services, assetCount: number): void {
  const library = services.photoLibrary;
  let snapshot: AssetSummary[] = [];
  services.photoLibrary = {
    ...library,
    async listAssets(offset, limit) {
      if (offset === 0) {
        const originals = await library.listAssets(0, assetCount);
        const copies = Array.from(
          { length: Math.ceil(assetCount / originals.length) - 1 },
          (_, round) =>
            originals.map((asset) => ({
              ...asset,
              assetId: `${asset.assetId}#${round}`,
              burstId: null,
            })),
        );
        snapshot = [...originals, ...copies.flat()].slice(0, assetCount);
      }
      return snapshot.slice(offset, offset + limit);
    },
    async getAssets(assetIds) {
      const assets = await Promise.all(
        assetIds.map(async (assetId) =>
          (await library.getAssets([getOriginalId(assetId)])).map((asset) => ({
            ...asset,
            assetId,
          })),
        ),
      );
      return assets.flat();
    },
    async getResources(assetIds) {
      const originalIds = [...new Set(assetIds.map(getOriginalId))];
      const resourceLists = await library.getResources(originalIds);
      return assetIds.map(
        (assetId) => resourceLists[originalIds.indexOf(getOriginalId(assetId))] ?? null,
      );
    },
    getThumbnailUri: (assetId) => library.getThumbnailUri(getOriginalId(assetId)),
  };
}
