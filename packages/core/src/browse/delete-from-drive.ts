import type { Manifest } from '../archive/manifest';
import type { AssetEntry } from '../archive/manifest-entry';
import type { Engine } from '../engine/engine';
import { catchErrorCode, PortsideError } from '../model/errors';
import { isCloudOnly } from '../model/media';
import { getDirectoryPath } from '../support/paths';
import { findRecordedAssets } from './drive-records';
import { hasItemPath, type DriveItem } from './listing/drive-item';
import { groupItems } from './listing/group-items';
import { readDirectory } from './listing/list-directory';

/** Why an item cannot be deleted now. */
export type DeletionBlocker = 'readOnly' | 'session' | 'pendingDeletion';

export interface DriveDeletionPlan {
  driveId: string;
  item: DriveItem;
  /** Includes files that the manifest names and the drive has lost. */
  paths: string[];
  /** False only when this phone holds every one of these files, and no other phone's entry names them. */
  mayBeOnlyCopy: boolean;
  blocker: DeletionBlocker | null;
}

function findBlocker(
  { drives, sessions, backups }: Engine,
  driveId: string,
  recordedAssets: ReadonlyMap<string, unknown>,
): DeletionBlocker | null {
  if (drives.requireConnection(driveId).archive.writeBlocker === 'readOnly') return 'readOnly';
  if (sessions.isBusy) return 'session';
  const { pending } = backups.pendingDeletion.store.getState();
  const isAwaited =
    pending?.request.targetId === driveId &&
    pending.assets.some(([assetId]) => recordedAssets.has(assetId));
  return isAwaited ? 'pendingDeletion' : null;
}

/** Whether the phone holds the very version that `entry` describes, and not only in iCloud. */
async function isUnchangedOnPhone({ services }: Engine, entry: AssetEntry): Promise<boolean> {
  const query = services.photoLibrary.getAssets([entry.assetId]);
  const [asset] = await catchErrorCode(query, 'permissionDenied', []);
  if (asset?.modifiedAt !== entry.metadata.modifiedAt) return false;
  const [resources] = await services.photoLibrary.getResources([entry.assetId]);
  return !!resources && !isCloudOnly(resources);
}

async function isHeldByThisPhoneAlone(
  engine: Engine,
  manifest: Manifest,
  item: DriveItem,
  paths: ReadonlySet<string>,
): Promise<boolean> {
  const entries = manifest.getEntriesForPath(item.path).filter((entry) => entry.kind === 'asset');
  if (entries.some((entry) => entry.installationId !== engine.installationId)) return false;
  for (const entry of entries) {
    // An earlier edit is in no entry, and the phone no longer has it.
    const namesEveryFile = [...paths].every((path) =>
      entry.resources.some((file) => file.path === path),
    );
    if (namesEveryFile && (await isUnchangedOnPhone(engine, entry))) return true;
  }
  return false;
}

/** What deleting the item that has the file at `path` would do. Rejects with `notFound`. */
export async function planDriveDeletion(
  engine: Engine,
  driveId: string,
  path: string,
): Promise<DriveDeletionPlan> {
  const connection = engine.drives.requireConnection(driveId);
  if (!engine.sessions.isBusy) await connection.synchronizeRecords();
  const manifest = await connection.archive.loadManifest();
  const { files } = await readDirectory(connection.volume, getDirectoryPath(path));
  const item = (await groupItems(files, manifest)).find((other) => hasItemPath(other, path));
  if (!item) throw new PortsideError('notFound', `no item has the path ${path}`);

  const paths = new Set([...item.resources, ...item.files].map((file) => file.path));
  const mayBeOnlyCopy = !(await isHeldByThisPhoneAlone(engine, manifest, item, paths));
  const blocker = findBlocker(engine, driveId, await findRecordedAssets(engine, driveId, paths));
  return { driveId, item, paths: [...paths], mayBeOnlyCopy, blocker };
}

/** Resolves to null when the item is deleted, or to the reason for which nothing was deleted. */
export async function deleteFromDrive(
  engine: Engine,
  { driveId, paths }: DriveDeletionPlan,
): Promise<DeletionBlocker | null> {
  const connection = engine.drives.requireConnection(driveId);
  if (!engine.sessions.isBusy) await connection.synchronizeRecords();
  const records = await engine.records.loadTarget(driveId);
  const recordedAssets = await findRecordedAssets(engine, driveId, new Set(paths));
  const blocker = findBlocker(engine, driveId, recordedAssets);
  if (blocker) return blocker;

  // The records go first, so that an interruption cannot leave a lost copy counted as a backup.
  for (const assetId of recordedAssets.keys()) records.delete(assetId);
  engine.records.notifyChanged();
  await connection.archive.removeFiles(paths);
  await connection.endSession();
  await Promise.all([engine.overview.update(), engine.drives.refreshCapacity()]);
  return null;
}
