import { findAbsentPaths } from '../archive/volume-files';
import type { BackupTarget } from '../devices/backup-target';
import type { BackupRecords } from '../storage/backup-records';

/** People empty a drive or a directory by hand, so copies that are gone stop counting as backups. */
export async function checkRecordedFiles(
  allRecords: BackupRecords,
  targetId: string,
  target: BackupTarget,
): Promise<void> {
  const records = await allRecords.loadTarget(targetId);
  const entries = [...records.listEntries()].filter(([, record]) => record.verified);
  const absentPaths = await findAbsentPaths(
    entries.flatMap(([, record]) => record.resources),
    (directory) => target.listFiles(directory),
  );
  if (absentPaths.size === 0) return;
  const assetIds = entries
    // A session may have stored the asset again since its directory was listed.
    .filter(([assetId, record]) => records.get(assetId) === record)
    .filter(([, record]) => record.resources.some(({ path }) => absentPaths.has(path)))
    .map(([assetId]) => assetId);
  await allRecords.markUnverified(targetId, assetIds);
}
