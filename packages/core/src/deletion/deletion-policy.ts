import { listMediaTypes } from '../backup/backup-request';
import type { DeletionLimit, DeletionTerms } from '../model/deletion-terms';
import type { AssetSummary } from '../model/media';
import type { BackupKind } from '../model/records';
import type { Settings } from '../model/settings';

const DAY_MS = 86_400_000;

export function isDeletionEnabled(
  deletion: DeletionTerms['deletion'],
  settings: Settings,
): boolean {
  return deletion === 'always' || (deletion === 'bySetting' && settings.deleteAfterTransfer);
}

export function createDeletionLimit(
  kind: BackupKind,
  { keepOnPhone, fullBackupScope }: Settings,
  requestedAt: number,
): DeletionLimit {
  return { requestedAt, keepOnPhone, mediaTypes: listMediaTypes(kind, fullBackupScope) };
}

function isKeptOnPhone(
  asset: AssetSummary,
  { favorites, recentDayCount }: Settings['keepOnPhone'],
  now: number,
): boolean {
  return (
    (favorites && asset.isFavorite) ||
    (recentDayCount !== null && now - asset.createdAt < recentDayCount * DAY_MS)
  );
}

function isWithinLimit(asset: AssetSummary, limit: DeletionLimit): boolean {
  return (
    asset.createdAt < limit.requestedAt &&
    limit.mediaTypes.includes(asset.mediaType) &&
    !isKeptOnPhone(asset, limit.keepOnPhone, limit.requestedAt)
  );
}

/** Whether the user's choices ask for `asset` to be deleted. Whether that is safe is decided apart. */
export function isDeletionRequested(
  asset: AssetSummary,
  { deletion, deletionLimit }: DeletionTerms,
  settings: Settings,
  now: number,
): boolean {
  if (!isDeletionEnabled(deletion, settings)) return false;
  if (deletion === 'always') return true;
  if (deletionLimit && !isWithinLimit(asset, deletionLimit)) return false;
  return !isKeptOnPhone(asset, settings.keepOnPhone, now);
}

/** Panic Mode selected `asset`, but it is a favourite now and the request has no opt-in. */
export function isKeptAsFavorite(asset: AssetSummary, terms: DeletionTerms): boolean {
  return terms.deletion === 'always' && asset.isFavorite && !terms.includesFavorites;
}
