import type { DeletionReport } from '../deletion/deletion-phase';
import { isDeletionRequested } from '../deletion/deletion-policy';
import type { EngineParts } from '../engine/engine-parts';
import type { AssetSummary, MediaItem } from '../model/media';
import type { SessionControl, SessionTask } from '../session/session-job';
import { requireTarget, type TargetHandle } from '../targets/target-handle';
import { backUpAsset, type VerifiedCopy } from './back-up-asset';
import type { BackupRequest } from './backup-request';
import { createSourceGate } from './source-gate';

/** What the phases of one backup session share. */
export class BackupRun {
  readonly parts: EngineParts;
  readonly request: BackupRequest;
  readonly handle: TargetHandle;
  readonly control: SessionControl;
  readonly createCopyContext = createSourceGate();
  /** The assets that the user's choices ask to delete. */
  readonly requestedAssetIds = new Set<string>();
  /** Those of them that are verified and not yet deleted or kept, by `assetId`. */
  readonly deletionCandidates = new Map<string, VerifiedCopy>();
  readonly report: DeletionReport = { deletedAssetIds: [], keptAssets: [] };

  constructor(
    parts: EngineParts,
    request: BackupRequest,
    handle: TargetHandle,
    control: SessionControl,
  ) {
    this.parts = parts;
    this.request = request;
    this.handle = handle;
    this.control = control;
  }

  isDeletionRequested(asset: AssetSummary): boolean {
    return isDeletionRequested(
      asset,
      this.request,
      this.parts.settings.store.getState(),
      Date.now(),
    );
  }

  createAssetTask({
    assetId,
    filename,
    byteSize,
  }: Pick<MediaItem, 'assetId' | 'filename' | 'byteSize'>): SessionTask {
    return {
      id: assetId,
      assetId,
      name: filename,
      byteSize,
      run: async (context) => {
        const records = await this.parts.records.loadTarget(this.handle.id);
        const destination = { target: requireTarget(this.handle), records };
        const copy = await backUpAsset(
          this.parts,
          destination,
          assetId,
          this.createCopyContext(context),
        );
        if (!copy) return 'cloudOnly';
        this.parts.records.notifyChanged();
        this.addDeletionCandidate(copy);
        return copy.isDuplicate ? 'skipped' : 'done';
      },
    };
  }

  private addDeletionCandidate(copy: VerifiedCopy): void {
    const { assetId } = copy;
    const isOwnCopy = !copy.isDuplicate || this.deletionCandidates.has(assetId);
    if (this.requestedAssetIds.has(assetId) && (isOwnCopy || this.request.kind !== 'auto')) {
      this.deletionCandidates.set(assetId, copy);
    }
  }
}
