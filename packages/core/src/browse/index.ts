export { checkDrive } from './check/check-drive';
export { dismissDamage, listDamagedFiles, repairDamage, type DamagedFile } from './check/damage';
export * from './delete-from-drive';
export {
  getItemBadges,
  getItemDurationSec,
  hasItemPath,
  isMediaItem,
  type DriveFile,
  type DriveItem,
  type ItemBadge,
} from './listing/drive-item';
export { createListing, readDirectory, type DirectoryListing } from './listing/list-directory';
export { restoreFromDrive, type RestoreRequest } from './restore/restore';
export { measureStorage, type StorageBreakdown } from './storage-breakdown';
