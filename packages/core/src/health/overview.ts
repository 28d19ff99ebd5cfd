import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { BackupStatus } from '../backup/backups';
import type { EngineParts } from '../engine/engine-parts';
import { isRecordCurrent } from '../storage/backup-records';
import { loadPersistentStore } from '../storage/persistent-store';
import { createBatcher } from '../support/batcher';
import { forEachSliced } from '../support/scheduling';
import { computeHealthScore, type HealthScore } from './health-score';

const figuresSchema = z.object({
  /** Assets on the phone, apart from `cloudOnlyCount`. */
  assetCount: z.int(),
  notBackedUpCount: z.int(),
  notBackedUpBytes: z.number(),
  /** Part of `notBackedUpCount`: the scan has yet to add their size to `notBackedUpBytes`. */
  unmeasuredCount: z.int(),
  /** Only in iCloud, and not backed up. */
  cloudOnlyCount: z.int(),
  targetCount: z.int(),
  lastCopiedAt: z.number().nullable(),
  phoneTotalBytes: z.number(),
  phoneFreeBytes: z.number(),
});
export type OverviewFigures = z.infer<typeof figuresSchema>;

async function computeFigures(parts: EngineParts): Promise<OverviewFigures> {
  const { totalBytes, freeBytes } = await parts.services.phone.getCapacity();
  const targets = await parts.records.loadAllTargets();
  const figures: OverviewFigures = {
    assetCount: 0,
    notBackedUpCount: 0,
    notBackedUpBytes: 0,
    unmeasuredCount: 0,
    cloudOnlyCount: 0,
    targetCount: 0,
    lastCopiedAt: null,
    phoneTotalBytes: totalBytes,
    phoneFreeBytes: freeBytes,
  };

  for (const records of targets) {
    let lastCopiedAt = 0;
    await forEachSliced(records.listEntries(), ([, record]) => {
      if (record.verified && record.copiedAt > lastCopiedAt) lastCopiedAt = record.copiedAt;
    });
    if (lastCopiedAt === 0) continue;
    figures.targetCount += 1;
    figures.lastCopiedAt = Math.max(figures.lastCopiedAt ?? 0, lastCopiedAt);
  }

  const assets = parts.library.store.getState().assets ?? [];
  const getCacheEntry = await parts.library.loadResourceLookup();
  await forEachSliced(assets, (asset) => {
    if (targets.some((records) => isRecordCurrent(records.get(asset.assetId), asset))) return;
    const cached = getCacheEntry(asset);
    if (cached?.isCloudOnly) {
      figures.cloudOnlyCount += 1;
      return;
    }
    figures.notBackedUpCount += 1;
    if (cached) figures.notBackedUpBytes += cached.byteSize;
    else figures.unmeasuredCount += 1;
  });
  figures.assetCount = assets.length - figures.cloudOnlyCount;
  return figures;
}

/** The Dashboard's figures. They are saved, so that a launch shows them before the scan has run. */
export interface Overview {
  store: StoreApi<{ figures: OverviewFigures | null }>;
  /** Recomputes the figures from the last listing of the library. */
  update(): Promise<void>;
}

export async function loadOverview(parts: EngineParts): Promise<Overview> {
  const schema = z.object({ figures: figuresSchema.nullable() });
  const store = await loadPersistentStore(parts.database, 'overview', schema, { figures: null });
  const update = createBatcher<void, void>(async () => {
    const figures = await computeFigures(parts);
    if (JSON.stringify(figures) !== JSON.stringify(store.getState().figures))
      store.setState({ figures });
  });
  return { store, update };
}

/** Records that a manifest restored count too, as after a reinstall. */
export function getLastBackupAt(figures: OverviewFigures, status: BackupStatus): number | null {
  return figures.lastCopiedAt === null
    ? null
    : Math.max(figures.lastCopiedAt, status.lastBackupAt ?? 0);
}

export function getHealthScore(
  figures: OverviewFigures,
  status: BackupStatus,
  now: number,
): HealthScore {
  const { hasLastBackupFailed } = status;
  const lastBackupAt = getLastBackupAt(figures, status);
  return computeHealthScore({ ...figures, lastBackupAt, hasLastBackupFailed }, now);
}
