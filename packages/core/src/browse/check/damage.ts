import { z } from 'zod';
import type { BackupResult } from '../../backup/backups';
import type { Engine } from '../../engine/engine';
import { forEachSliced } from '../../support/scheduling';
import { findAssetsOnPhone, findRecordedAssets } from '../drive-records';

const findingSchema = z.object({
  path: z.string(),
  state: z.enum(['missing', 'corrupted']),
  foundAt: z.number(),
});
type Finding = z.infer<typeof findingSchema>;

export type FileState = Finding['state'] | 'intact';

export interface DamagedFile extends Finding {
  /** The assets on this phone from which the file can be copied again. */
  assetIds: string[];
}

function getStorageKey(driveId: string): string {
  return `damage/${driveId}`;
}

async function readFindings({ database }: Engine, driveId: string): Promise<Finding[]> {
  return (await database.read(getStorageKey(driveId), z.array(findingSchema))) ?? [];
}

/** Keeps what a session has read, by path. The assets with a damaged file stop counting as backed up. */
export async function saveFileStates(
  engine: Engine,
  driveId: string,
  states: ReadonlyMap<string, FileState>,
): Promise<void> {
  const findings: Finding[] = [];
  await forEachSliced(states, ([path, state]) => {
    if (state !== 'intact') findings.push({ path, state, foundAt: Date.now() });
  });
  const damagedPaths = new Set(findings.map(({ path }) => path));
  const assetIds = [...(await findRecordedAssets(engine, driveId, damagedPaths)).keys()];
  await engine.records.markUnverified(driveId, assetIds);

  // A waiting deletion relies on an earlier read-back of these files.
  const { pendingDeletion } = engine.backups;
  if (pendingDeletion.store.getState().pending?.request.targetId === driveId) {
    pendingDeletion.remove(assetIds);
  }

  const unreadFindings = (await readFindings(engine, driveId)).filter(
    ({ path }) => !states.has(path),
  );
  await engine.database.write(getStorageKey(driveId), [...unreadFindings, ...findings]);
}

/** The damage found on the connected drive `driveId`, apart from files rewritten or deleted since. */
export async function listDamagedFiles(engine: Engine, driveId: string): Promise<DamagedFile[]> {
  const findings = await readFindings(engine, driveId);
  if (findings.length === 0) return [];
  const manifest = await engine.drives.requireConnection(driveId).archive.loadManifest();
  const files = new Map<string, DamagedFile>();
  for (const finding of findings) {
    const { path, foundAt } = finding;
    const isRewritten = manifest.getEntriesForPath(path).some((entry) => entry.writtenAt > foundAt);
    if (manifest.getFile(path) && !isRewritten) files.set(path, { ...finding, assetIds: [] });
  }

  const pathsByAssetId = await findRecordedAssets(engine, driveId, new Set(files.keys()));
  for (const assetId of await findAssetsOnPhone(engine, [...pathsByAssetId.keys()])) {
    pathsByAssetId.get(assetId)?.forEach((path) => files.get(path)?.assetIds.push(assetId));
  }
  return [...files.values()].sort((left, right) => (left.path < right.path ? -1 : 1));
}

/** Empties the list until the next check. The affected assets still count as not backed up. */
export async function dismissDamage({ database }: Engine, driveId: string): Promise<void> {
  await database.remove([getStorageKey(driveId)]);
}

/** Backs up the assets behind `files` again. It never deletes from the phone. */
export function repairDamage(
  { backups }: Engine,
  targetId: string,
  files: readonly DamagedFile[],
): Promise<BackupResult> {
  const assetIds = [...new Set(files.flatMap((file) => file.assetIds))];
  return backups.start({ kind: 'offload', targetId, assetIds, deletion: 'never' });
}
