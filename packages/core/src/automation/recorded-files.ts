import { findAbsentPaths } from '../archive/volume-files';
import type { BackupTarget } from '../devices/backup-target';
import { listRecordedFiles, type BackupRecords } from '../storage/backup-records';
import { filterSliced, forEachSliced } from '../support/scheduling';

/** People empty a drive or a directory by hand, so copies that are gone stop counting as backups. */
export async function checkRecordedFiles(
  allRecords: BackupRecords,
  targetId: string,
  target: BackupTarget,
): Promise<void> {
  const records = await allRecords.loadTarget(targetId);
  const verifiedRecords = await filterSliced(records.listValues(), (record) => record.verified);
  const absentPaths = await findAbsentPaths(listRecordedFiles(verifiedRecords), (directory) =>
    target.listFiles(directory),
  );
  if (absentPaths.size === 0) return;
  const damagedRecords = new Set(
    await filterSliced(verifiedRecords, (record) =>
      record.resources.some(({ path }) => absentPaths.has(path)),
    ),
  );
  const assetIds: string[] = [];
  // A session may have stored an asset again since its directory was listed, in a new record.
  await forEachSliced(records.listEntries(), ([assetId, record]) => {
    if (damagedRecords.has(record)) assetIds.push(assetId);
  });
  await allRecords.markUnverified(targetId, assetIds);
}
