import { LOOKUP_BATCH_SIZE } from '../library/library-scanner';
import { isCloudOnly, type AssetSummary, type MediaItem } from '../model/media';
import type { SessionTask } from '../session/session-job';
import { splitIntoChunks } from '../support/collections';
import { filterSliced, forEachSliced, sortSliced } from '../support/scheduling';
import { requireTarget } from '../targets/target-handle';
import { listMediaTypes } from './backup-request';
import type { BackupRun } from './backup-run';
import { planFullBackupFiles } from './full-backup-files';
import { planBackup } from './plan-backup';
import { checkSpace, hasRoomForLibrary, type SpaceRequest } from './space-check';

export interface PlannedTask extends SpaceRequest {
  task: SessionTask;
}

async function listRequestedAssets({
  parts,
  request,
}: BackupRun): Promise<readonly AssetSummary[]> {
  const mediaTypes = listMediaTypes(request.kind, parts.settings.store.getState().fullBackupScope);
  if (mediaTypes.length === 0) return [];
  const assets = await parts.library.listAssets();
  if (request.assetIds) {
    const assetIds = new Set(request.assetIds);
    return filterSliced(assets, (asset) => assetIds.has(asset.assetId));
  }
  if (request.kind !== 'full') return assets;
  return filterSliced(assets, (asset) => mediaTypes.includes(asset.mediaType));
}

/** Counts what is skipped, and returns the rest. */
async function planAssets(run: BackupRun): Promise<AssetSummary[]> {
  const { control, handle, parts, request } = run;
  const assets = await control.runStep(() => listRequestedAssets(run));
  if (request.deletion !== 'never') {
    await forEachSliced(assets, (asset) => {
      if (run.isDeletionRequested(asset)) run.requestedAssetIds.add(asset.assetId);
    });
  }
  const unverifiedAssets = await filterSliced(
    assets,
    (asset) => !run.deletionCandidates.has(asset.assetId),
  );
  const needsReadBack = (asset: AssetSummary) =>
    request.kind !== 'auto' && run.requestedAssetIds.has(asset.assetId);

  const plan = await control.runStep(async () => {
    const target = requireTarget(handle);
    await target.beginSession();
    const records = await parts.records.loadTarget(handle.id);
    return planBackup(unverifiedAssets, { target, records }, needsReadBack);
  });
  await parts.records.markUnverified(handle.id, plan.damagedAssetIds);
  control.addCounts({ itemsSkipped: plan.skippedCount + assets.length - unverifiedAssets.length });
  return plan.pendingAssets;
}

/** Looks up the resources of `assets` a batch at a time, and passes on those that can be copied. */
async function scanItems(
  { control, parts }: BackupRun,
  assets: AssetSummary[],
  onItems: (items: MediaItem[]) => void,
): Promise<void> {
  for (const batch of splitIntoChunks(assets, LOOKUP_BATCH_SIZE)) {
    const items = await control.runStep(() => parts.library.loadItems(batch, true));
    const { downloadCloudOriginals } = parts.settings.store.getState();
    const availableItems = items.filter(
      (item) => downloadCloudOriginals || !isCloudOnly(item.resources),
    );
    control.addCounts({ itemsCloudOnly: items.length - availableItems.length });
    onItems(availableItems);
  }
}

async function canCopyDuringScan(
  { parts, handle, control }: BackupRun,
  assetCount: number,
): Promise<boolean> {
  // Sorting needs every size.
  if (control.takesSmallestFirst) return false;
  // Downloads are not bounded by what the phone holds.
  if (parts.settings.store.getState().downloadCloudOriginals) return false;
  const { totalBytes, freeBytes } = await parts.services.phone.getCapacity();
  const capacity = await requireTarget(handle).getCapacity();
  return hasRoomForLibrary(capacity, { phoneUsedBytes: totalBytes - freeBytes, assetCount });
}

async function addFittingTasks(
  run: BackupRun,
  items: MediaItem[],
  fileTasks: PlannedTask[],
): Promise<void> {
  const { control, handle, parts } = run;
  const { duplicateIds, capacity, records } = await control.runStep(async () => {
    const target = requireTarget(handle);
    return {
      duplicateIds: new Set(await target.findDuplicateCandidates(items)),
      capacity: await target.getCapacity(),
      records: await parts.records.loadTarget(handle.id),
    };
  });
  const plannedTasks = [...fileTasks];
  await forEachSliced(items, (item) => {
    const isStored =
      duplicateIds.has(item.assetId) && records.get(item.assetId)?.verified !== false;
    const fileSizes = isStored ? [] : item.resources.map((resource) => resource.byteSize ?? 0);
    plannedTasks.push({ task: run.createAssetTask(item), createdAt: item.createdAt, fileSizes });
  });

  const { fitting, shortfall } = await checkSpace(plannedTasks, capacity);
  if (shortfall) await control.confirmPartialCopy(shortfall);
  control.addCounts({ itemsLeftOut: plannedTasks.length - fitting.length });
  const tasks = fitting.map(({ task }) => task);
  control.addTasks(
    control.takesSmallestFirst ? await sortSliced(tasks, ({ byteSize }) => byteSize) : tasks,
  );
}

/** Scan, plan, check the space, and copy. */
export async function runCopyPhase(run: BackupRun): Promise<void> {
  const { control, request } = run;
  const assets = await planAssets(run);
  const fileTasks =
    request.kind === 'full' && !request.assetIds ? await planFullBackupFiles(run) : [];
  if (assets.length + fileTasks.length === 0) return;

  if (await control.runStep(() => canCopyDuringScan(run, assets.length + fileTasks.length))) {
    control.addTasks(fileTasks.map(({ task }) => task));
    await scanItems(run, assets, (items) =>
      control.addTasks(items.map((item) => run.createAssetTask(item))),
    );
  } else {
    const allItems: MediaItem[] = [];
    await scanItems(run, assets, (items) => allItems.push(...items));
    await addFittingTasks(run, allItems, fileTasks);
  }
  await control.waitForTasks();
}
