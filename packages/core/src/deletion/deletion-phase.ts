import { hasSameFiles } from '../archive/manifest-entry';
import type { VerifiedCopy } from '../backup/back-up-asset';
import type { BackupRun } from '../backup/backup-run';
import type { AppLifecycle } from '../devices/phone';
import { queryAssets } from '../library/query-assets';
import { hasSameMetadata, sumByteSizes } from '../model/media';
import type { TargetRecords } from '../storage/backup-records';
import { filterSliced } from '../support/scheduling';
import { requireTarget } from '../targets/target-handle';
import {
  deleteVerifiedAssets,
  describeKeptAsset,
  isReadBackValid,
  type DeletionScope,
  type KeptAsset,
} from './delete-verified-assets';
import { groupBurstFrames, splitIntoPrompts } from './deletion-batches';
import { isKeptAsFavorite } from './deletion-policy';

export interface DeletionReport {
  deletedAssetIds: string[];
  keptAssets: KeptAsset[];
}

/** A system prompt leaves the app `inactive` for a moment after it closes. */
function waitWhileInactive(lifecycle: AppLifecycle, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const checkState = () => {
      if (lifecycle.getState() === 'inactive' && !signal.aborted) return;
      unsubscribe();
      signal.removeEventListener('abort', checkState);
      resolve();
    };
    const unsubscribe = lifecycle.subscribe(checkState);
    signal.addEventListener('abort', checkState);
    checkState();
  });
}

/** Stores again each asset whose read-back is no longer valid, or that has changed since. */
async function renewStaleCopies(run: BackupRun, records: TargetRecords): Promise<void> {
  const { control, handle, parts } = run;
  const copies = [...run.deletionCandidates.values()];
  const assets = await control.runStep(() => queryAssets(parts.services.photoLibrary, copies));
  const target = await control.runStep(async () => requireTarget(handle));
  const staleCopies = await filterSliced(copies, (copy) => {
    const asset = assets.get(copy.assetId);
    if (!asset) return false;
    return !isReadBackValid(copy, target, records) || !hasSameMetadata(asset, copy.metadata);
  });
  if (staleCopies.length === 0) return;

  control.setPhase('transferring');
  control.addTasks(
    staleCopies.map(({ assetId, resources }) => ({
      ...run.createAssetTask({
        assetId,
        filename: resources[0]?.filename ?? '',
        byteSize: sumByteSizes(resources),
      }),
      isRepeat: true,
    })),
  );
  await control.waitForTasks();

  // The user has just edited such an asset. Its edit is now backed up too, but it stays.
  for (const staleCopy of staleCopies) {
    const copy = run.deletionCandidates.get(staleCopy.assetId);
    const isEdited =
      copy &&
      copy.metadata.modifiedAt !== staleCopy.metadata.modifiedAt &&
      !hasSameFiles(copy.resources, staleCopy.resources);
    if (!isEdited) continue;
    run.deletionCandidates.delete(copy.assetId);
    run.report.keptAssets.push(describeKeptAsset(copy, 'changed'));
  }
}

async function recordDeletions(run: BackupRun, deleted: VerifiedCopy[]): Promise<void> {
  const deletedIds = deleted.map((copy) => copy.assetId);
  run.report.deletedAssetIds = run.report.deletedAssetIds.concat(deletedIds);
  const bytesFreed = sumByteSizes(deleted.flatMap((copy) => copy.resources));
  run.control.addCounts({ itemsDeleted: deleted.length, bytesFreed });
  for (const records of await run.parts.records.loadAllTargets()) {
    for (const assetId of deletedIds) {
      const record = records.get(assetId);
      if (record) records.set(assetId, { ...record, deletedFromPhone: true });
    }
  }
}

/** Declining one prompt answers the later ones too. */
function declineRemaining({ deletionCandidates, report }: BackupRun): void {
  deletionCandidates.forEach((copy) => report.keptAssets.push(describeKeptAsset(copy, 'declined')));
  deletionCandidates.clear();
}

/** Whatever it cannot ask about stays in `run.deletionCandidates`, and then waits for the user. */
export async function runDeletionPhase(run: BackupRun): Promise<void> {
  const { control, handle, parts } = run;
  const { services, library } = parts;
  if (run.deletionCandidates.size === 0 || services.lifecycle.getState() === 'background') return;

  const records = await parts.records.loadTarget(handle.id);
  await renewStaleCopies(run, records);
  control.setPhase('deleting');
  const assets = await control.runStep(() => library.listAssets());
  const hasFullAccess = library.store.getState().access === 'granted';
  const scope: Omit<DeletionScope, 'signal'> = {
    services,
    handle,
    records,
    framesByBurstId: groupBurstFrames(hasFullAccess ? assets : []),
    isRequested: (asset) => run.isDeletionRequested(asset),
    isKeptAsFavorite: (asset) => isKeptAsFavorite(asset, run.request),
  };

  const candidates = [...run.deletionCandidates.values()];
  for (const copies of splitIntoPrompts(candidates, scope.framesByBurstId)) {
    await waitWhileInactive(services.lifecycle, control.signal);
    const result = await control.runStep((signal) =>
      deleteVerifiedAssets({ ...scope, signal }, copies),
    );
    if (result.status === 'deferred') return;
    copies.forEach((copy) => run.deletionCandidates.delete(copy.assetId));
    run.report.keptAssets.push(...result.kept);
    await recordDeletions(run, result.deleted);
    if (result.error) throw result.error;
    if (result.kept.some((asset) => asset.reason === 'declined')) return declineRemaining(run);
  }
}
