import type { Engine } from '../engine/engine';
import { queryAssets } from '../library/query-assets';
import { catchErrorCode } from '../model/errors';
import { forEachSliced } from '../support/scheduling';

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
  const query = queryAssets(
    services.photoLibrary,
    assetIds.map((assetId) => ({ assetId })),
  );
  const assets = await catchErrorCode(query, 'permissionDenied', null);
  return [...(assets?.keys() ?? [])];
}
