import { findAbsentPaths } from '../archive/volume-files';
import type { BackupTarget } from '../devices/backup-target';
import type { AssetSummary } from '../model/media';
import type { BackupRecord } from '../model/records';
import { isRecordCurrent, listRecordedFiles, type TargetRecords } from '../storage/backup-records';
import { forEachSliced } from '../support/scheduling';

export interface BackupPlan {
  /** To be stored, or to be read back before their deletion. */
  pendingAssets: AssetSummary[];
  skippedCount: number;
  /** Their record is current, but a file is missing or has another size. */
  damagedAssetIds: string[];
}

/** An asset is skipped when it is unchanged and its files are on the target at their sizes. */
export async function planBackup(
  assets: readonly AssetSummary[],
  destination: { target: BackupTarget; records: TargetRecords },
  needsReadBack: (asset: AssetSummary) => boolean,
): Promise<BackupPlan> {
  const { target, records } = destination;
  const currentRecords: BackupRecord[] = [];
  await forEachSliced(assets, (asset) => {
    const record = records.get(asset.assetId);
    if (record && isRecordCurrent(record, asset)) currentRecords.push(record);
  });
  const absentPaths = await findAbsentPaths(listRecordedFiles(currentRecords), (directory) =>
    target.listFiles(directory),
  );

  const plan: BackupPlan = { pendingAssets: [], skippedCount: 0, damagedAssetIds: [] };
  await forEachSliced(assets, (asset) => {
    const record = records.get(asset.assetId);
    const isDamaged =
      absentPaths.size > 0 && record?.resources.some(({ path }) => absentPaths.has(path));
    if (isDamaged) plan.damagedAssetIds.push(asset.assetId);
    if (isDamaged || !isRecordCurrent(record, asset) || needsReadBack(asset))
      plan.pendingAssets.push(asset);
    else plan.skippedCount += 1;
  });
  return plan;
}
