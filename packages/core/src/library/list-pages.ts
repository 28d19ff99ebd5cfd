import type { PhotoLibrary } from '../devices/photo-library';
import type { AssetSummary } from '../model/media';

const PAGE_SIZE = 2000;

function hasSameSummary(left: AssetSummary, right: AssetSummary): boolean {
  return (
    left.assetId === right.assetId &&
    left.mediaType === right.mediaType &&
    left.createdAt === right.createdAt &&
    left.modifiedAt === right.modifiedAt &&
    left.isFavorite === right.isFavorite &&
    left.isDeletable === right.isDeletable &&
    left.burstId === right.burstId
  );
}

/**
 * Collects assets, newest first. One that is unchanged keeps its object from `previousAssets`, which
 * is in the same order from `startIndex`, so that the heap never holds two whole listings.
 */
function createCollector(previousAssets: readonly AssetSummary[], startIndex: number) {
  const assets: AssetSummary[] = [];
  let index = startIndex;
  function addAsset(asset: AssetSummary): void {
    while ((previousAssets[index]?.createdAt ?? -Infinity) > asset.createdAt) index += 1;
    const previous = previousAssets[index];
    if (previous?.assetId === asset.assetId) index += 1;
    assets.push(previous && hasSameSummary(previous, asset) ? previous : asset);
  }
  return { assets, addAsset };
}

/** Lists the whole library: videos first, each kind newest first. */
export async function listPages(
  photoLibrary: PhotoLibrary,
  previousAssets: readonly AssetSummary[],
): Promise<AssetSummary[]> {
  const firstPhotoIndex = previousAssets.findIndex(({ mediaType }) => mediaType === 'photo');
  const videos = createCollector(previousAssets, 0);
  const photos = createCollector(previousAssets, firstPhotoIndex);
  for (let offset = 0; ; offset += PAGE_SIZE) {
    const page = await photoLibrary.listAssets(offset, PAGE_SIZE);
    for (const asset of page) (asset.mediaType === 'video' ? videos : photos).addAsset(asset);
    if (page.length < PAGE_SIZE) return videos.assets.concat(photos.assets);
  }
}
