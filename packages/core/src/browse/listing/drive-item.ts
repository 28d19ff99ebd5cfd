import type { ItemEntry } from '../../archive/manifest-entry';
import { isOriginalResource, type ResourceType } from '../../model/media';
import { getFileKind } from './file-kinds';

export interface DriveFile {
  /** Relative to the drive's root. */
  path: string;
  byteSize: number;
  modifiedAt: number;
}

export interface ItemResource {
  type: ResourceType;
  path: string;
  /** The name that the photo library gets. */
  filename: string;
  byteSize: number;
}

/** The files of one asset, or one plain file. */
export interface DriveItem {
  /** The primary file's path, which identifies the item. */
  path: string;
  kind: 'photo' | 'video' | 'contacts' | 'other';
  /** From the entry, or else the first file's modification time. */
  createdAt: number;
  /** The item's files that are on the drive, earlier edits included. */
  files: DriveFile[];
  /** What represents the item: its latest edit, or else its original. */
  displayFile: DriveFile;
  /** The latest version, the primary resource first. It may name a file that is missing. */
  resources: ItemResource[];
  /** Null for files that no entry names, and until the manifest has loaded. */
  entry: ItemEntry | null;
}

export type ItemBadge = 'live' | 'raw' | 'edited';

export function isMediaItem({ kind }: DriveItem): boolean {
  return kind === 'photo' || kind === 'video';
}

/** What the camera produced, without the edits. */
export function listOriginals<Resource extends ItemResource>(
  resources: readonly Resource[],
): Resource[] {
  return resources.filter(({ type }) => isOriginalResource(type));
}

export function hasItemPath(item: DriveItem, path: string): boolean {
  return item.path === path || item.files.some((file) => file.path === path);
}

export function getItemDurationSec({ entry, kind }: DriveItem): number | null {
  if (!entry || kind !== 'video') return null;
  return entry.kind === 'asset' ? entry.metadata.durationSec : entry.durationSec;
}

export function getItemBadges({ resources }: DriveItem): ItemBadge[] {
  const badges: ItemBadge[] = [];
  if (resources.some(({ type }) => type === 'pairedVideo')) badges.push('live');
  if (resources.some(({ path }) => getFileKind(path) === 'raw')) badges.push('raw');
  if (resources.some(isRender)) badges.push('edited');
  return badges;
}

export function isRender({ type }: ItemResource): boolean {
  return type === 'fullSizePhoto' || type === 'fullSizeVideo';
}

function getItemKind({ type, path }: ItemResource): DriveItem['kind'] {
  if (type === 'photo' || type === 'video') return type;
  return getFileKind(path) === 'contacts' ? 'contacts' : 'other';
}

/** Returns no item when none of its files is on the drive. */
export function createDriveItem(
  resources: ItemResource[],
  files: DriveFile[],
  entry: ItemEntry | null,
): DriveItem | [] {
  const [primary] = resources;
  const [firstFile] = files;
  if (!primary || !firstFile) return [];
  const renderType = primary.type === 'video' ? 'fullSizeVideo' : 'fullSizePhoto';
  const renderPath = resources.find(({ type }) => type === renderType)?.path;
  const displayFile = files.find(({ path }) => path === renderPath) ?? firstFile;
  const createdAt =
    (entry?.kind === 'asset' ? entry.metadata : entry)?.createdAt ?? firstFile.modifiedAt;
  return {
    path: primary.path,
    kind: getItemKind(primary),
    createdAt,
    files,
    displayFile,
    resources,
    entry,
  };
}
