import type { Engine } from '../engine/engine';
import { catchErrorCode } from '../model/errors';
import { splitIntoChunks } from '../support/collections';
import { forEachSliced } from '../support/scheduling';

const QUERY_BATCH_SIZE = 500;

/** The assets whose record on this drive names one of `paths`, with the paths that it names. */
export async function findRecordedAssets(
  { records }: Engine,
  driveId: string,
  paths: ReadonlySet<string>,
): Promise<Map<string, string[]>> {
  const pathsByAssetId = new Map<string, string[]>();
  if (paths.size === 0) return pathsByAssetId;
  await forEachSliced((await records.loadTarget(driveId)).listEntries(), ([assetId, record]) => {
    const namedPaths = record.resources.map(({ path }) => path).filter((path) => paths.has(path));
    if (namedPaths.length > 0) pathsByAssetId.set(assetId, namedPaths);
  });
  return pathsByAssetId;
}

/** Those of `assetIds` that the library is known to hold: none, without access to it. */
export async function findAssetsOnPhone(
  { services }: Engine,
  assetIds: readonly string[],
): Promise<string[]> {
  const presentIds: string[] = [];
  for (const batch of splitIntoChunks(assetIds, QUERY_BATCH_SIZE)) {
    const query = services.photoLibrary.getAssets(batch);
    const assets = await catchErrorCode(query, 'permissionDenied', []);
    presentIds.push(...assets.map(({ assetId }) => assetId));
  }
  return presentIds;
}
