import type { PhotoLibrary } from '../devices/photo-library';
import type { AssetDetails } from '../model/media';
import { splitIntoChunks } from '../support/collections';

const QUERY_BATCH_SIZE = 500;

/** The current details of `assets`, by `assetId`. Those that no longer exist are left out. */
export async function queryAssets(
  photoLibrary: PhotoLibrary,
  assets: readonly { assetId: string }[],
): Promise<Map<string, AssetDetails>> {
  const detailsByAssetId = new Map<string, AssetDetails>();
  for (const batch of splitIntoChunks(assets, QUERY_BATCH_SIZE)) {
    for (const details of await photoLibrary.getAssets(batch.map(({ assetId }) => assetId))) {
      detailsByAssetId.set(details.assetId, details);
    }
  }
  return detailsByAssetId;
}
