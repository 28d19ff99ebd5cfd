import type { VerifiedCopy } from '../backup/back-up-asset';
import type { Services } from '../devices';
import type { BackupTarget } from '../devices/backup-target';
import { queryAssets } from '../library/query-assets';
import { hasSameMetadata, type AssetDetails, type AssetSummary } from '../model/media';
import type { TargetRecords } from '../storage/backup-records';
import type { TargetHandle } from '../targets/target-handle';

/** Why an asset that was due for deletion is still on the phone. */
export type KeepReason =
  'declined' | 'favorite' | 'changed' | 'notVerified' | 'notDeletable' | 'burstIncomplete';

export interface KeptAsset {
  assetId: string;
  name: string;
  reason: KeepReason;
}

export interface DeletionScope {
  services: Services;
  handle: TargetHandle;
  records: TargetRecords;
  /** Aborts on pause and on cancel. */
  signal: AbortSignal;
  /** Every frame of each burst. Empty when limited access may be hiding frames. */
  framesByBurstId: ReadonlyMap<string, readonly AssetSummary[]>;
  isRequested(asset: AssetSummary): boolean;
  isKeptAsFavorite(asset: AssetSummary): boolean;
}

export type DeletionResult =
  /** Nothing was asked: the app is not active, the target is gone, or `signal` has aborted. */
  | { status: 'deferred' }
  | { status: 'finished'; deleted: VerifiedCopy[]; kept: KeptAsset[]; error: unknown };

export function describeKeptAsset(copy: VerifiedCopy, reason: KeepReason): KeptAsset {
  return { assetId: copy.assetId, name: copy.resources[0]?.filename ?? '', reason };
}

/** False after a reconnection, and once Check Drive or a failed copy has unverified the record. */
export function isReadBackValid(
  copy: VerifiedCopy,
  target: BackupTarget,
  records: TargetRecords,
): boolean {
  return copy.target === target && records.get(copy.assetId)?.verified === true;
}

function findKeepReason(
  copy: VerifiedCopy,
  asset: AssetDetails,
  presentIds: ReadonlySet<string>,
): KeepReason | null {
  if (!asset.isDeletable) return 'notDeletable';
  // The metadata includes `modifiedAt`, so this covers an edit as well as a new album.
  if (!hasSameMetadata(asset, copy.metadata)) return 'changed';
  if (!presentIds.has(copy.assetId)) return 'notVerified';
  return null;
}

function selectDeletableCopies(
  scope: DeletionScope,
  copies: readonly VerifiedCopy[],
  assets: ReadonlyMap<string, AssetDetails>,
  presentIds: ReadonlySet<string>,
): { deletable: VerifiedCopy[]; kept: KeptAsset[] } {
  const kept: KeptAsset[] = [];
  const qualified = new Map<string, { copy: VerifiedCopy; burstId: string | null }>();
  for (const copy of copies) {
    const asset = assets.get(copy.assetId);
    if (!asset || !scope.isRequested(asset)) continue;
    const reason = scope.isKeptAsFavorite(asset)
      ? 'favorite'
      : findKeepReason(copy, asset, presentIds);
    if (reason) kept.push(describeKeptAsset(copy, reason));
    else qualified.set(copy.assetId, { copy, burstId: asset.burstId });
  }

  // Deleting one frame may delete the whole burst, so a burst goes whole or not at all.
  const isBurstQualified = (burstId: string) =>
    scope.framesByBurstId.get(burstId)?.every((frame) => qualified.has(frame.assetId)) ?? false;
  const deletable: VerifiedCopy[] = [];
  for (const { copy, burstId } of qualified.values()) {
    if (burstId === null || isBurstQualified(burstId)) deletable.push(copy);
    else kept.push(describeKeptAsset(copy, 'burstIncomplete'));
  }
  return { deletable, kept };
}

/**
 * The only function that deletes from the phone. It shows one system prompt, for those of `copies`
 * that meet every condition of docs/safety.md at this moment.
 */
export async function deleteVerifiedAssets(
  scope: DeletionScope,
  copies: readonly VerifiedCopy[],
): Promise<DeletionResult> {
  const { photoLibrary, lifecycle } = scope.services;
  const target = scope.handle.getTarget();
  if (!target) return { status: 'deferred' };

  const readBackCopies = copies.filter((copy) => isReadBackValid(copy, target, scope.records));
  const presentIds = new Set(await target.verifyAssets(readBackCopies));
  if (!(await target.isConnected())) return { status: 'deferred' };

  // The library is queried last: a target can take seconds to answer, and an edit exists only here.
  const assets = await queryAssets(photoLibrary, copies);
  if (lifecycle.getState() !== 'active' || scope.signal.aborted) return { status: 'deferred' };
  const { deletable, kept } = selectDeletableCopies(scope, copies, assets, presentIds);
  if (deletable.length === 0) return { status: 'finished', deleted: [], kept, error: null };

  const error = await photoLibrary.deleteAssets(deletable.map((copy) => copy.assetId)).then(
    () => null,
    (rejection: unknown) => rejection,
  );
  const remainingAssets = await queryAssets(photoLibrary, deletable);
  const deleted = deletable.filter((copy) => !remainingAssets.has(copy.assetId));
  const isDeclined = error === null && deleted.length === 0;
  for (const copy of deletable.filter(({ assetId }) => remainingAssets.has(assetId))) {
    kept.push(describeKeptAsset(copy, isDeclined ? 'declined' : 'notDeletable'));
  }
  return { status: 'finished', deleted, kept, error };
}
