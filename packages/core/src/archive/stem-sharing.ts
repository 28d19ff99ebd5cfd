import type { Manifest } from './manifest';
import type { AssetEntry, ItemEntry } from './manifest-entry';

type AssetIdentity = Pick<AssetEntry, 'installationId' | 'assetId'>;

function compareFiles({ resources }: ItemEntry, hashes: readonly string[]) {
  const hasAll = hashes.every((hash) => resources.some(({ sha256 }) => sha256 === hash));
  const hasNoOther = resources.every(({ sha256 }) => hashes.includes(sha256));
  if (hasAll && hasNoOther) return 'equal';
  return hasAll || hasNoOther ? 'subset' : 'diverged';
}

function isOtherItem(entry: ItemEntry, asset: AssetIdentity, hashes: readonly string[]): boolean {
  if (entry.kind !== 'asset') return false;
  if (entry.installationId === asset.installationId) return entry.assetId !== asset.assetId;
  // Another phone's entry may be this very asset, before its edit or after it.
  return compareFiles(entry, hashes) === 'diverged';
}

/**
 * Primary paths of the stems that an asset with `hashes`, the primary one first, may use, best first.
 * A stem is browsed and restored as one item, so different edits of one original never share it.
 */
export function listJoinablePrimaryPaths(
  manifest: Manifest,
  asset: AssetIdentity,
  hashes: readonly string[],
): string[] {
  const ownPath = manifest.getAssetEntry(asset.installationId, asset.assetId)?.resources[0]?.path;
  const paths = manifest
    .findPrimaryPaths(hashes[0] ?? '')
    .sort((left, right) => Number(right === ownPath) - Number(left === ownPath));
  const equalPaths = paths.filter((path) =>
    manifest.getEntriesForPath(path).some((entry) => compareFiles(entry, hashes) === 'equal'),
  );
  const extensiblePaths = paths.filter(
    (path) => !manifest.getEntriesForPath(path).some((entry) => isOtherItem(entry, asset, hashes)),
  );
  return [...new Set([...equalPaths, ...extensiblePaths])];
}
