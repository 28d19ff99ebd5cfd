import type { BackupRequest } from '../backup/backup-request';
import type { AssetSummary } from '../model/media';
import type { Settings } from '../model/settings';

const DAY_MS = 86_400_000;

export function isDeletionEnabled(
  deletion: BackupRequest['deletion'],
  settings: Settings,
): boolean {
  return deletion === 'always' || (deletion === 'bySetting' && settings.deleteAfterTransfer);
}

/** Whether the user's choices ask for `asset` to be deleted. Whether that is safe is decided apart. */
export function isDeletionRequested(
  asset: AssetSummary,
  deletion: BackupRequest['deletion'],
  settings: Settings,
  now: number,
): boolean {
  if (deletion !== 'bySetting') return deletion === 'always';
  const { favorites, recentDayCount } = settings.keepOnPhone;
  const isKept =
    (favorites && asset.isFavorite) ||
    (recentDayCount !== null && now - asset.createdAt < recentDayCount * DAY_MS);
  return settings.deleteAfterTransfer && !isKept;
}
