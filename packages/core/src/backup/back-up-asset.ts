import { formatMonthPath } from '../archive/layout';
import type {
  BackupTarget,
  CopyContext,
  ExpectedAsset,
  SourceFile,
} from '../devices/backup-target';
import type { EngineParts } from '../engine/engine-parts';
import { catchErrorCode, PortsideError } from '../model/errors';
import { extractMetadata, isCloudOnly, sumByteSizes, type AssetResource } from '../model/media';
import { createBackupRecord, type TargetRecords } from '../storage/backup-records';

/** Photos stores a downloaded original on the phone, so downloads stop before the phone fills. */
const DOWNLOAD_RESERVE_BYTES = 1_000_000_000;

/** Evidence that every file of an asset was read back and matched its source. */
export interface VerifiedCopy extends ExpectedAsset {
  /** The connection during which it was read back. */
  target: BackupTarget;
  isDuplicate: boolean;
}

async function isDownloadAllowed(parts: EngineParts, resources: AssetResource[]): Promise<boolean> {
  if (!parts.settings.store.getState().downloadCloudOriginals) return false;
  const { freeBytes } = await parts.services.phone.getCapacity();
  return freeBytes - sumByteSizes(resources) > DOWNLOAD_RESERVE_BYTES;
}

/** Stores one asset as it is now, and saves its record. Resolves to null if it is only in iCloud. */
export async function backUpAsset(
  parts: EngineParts,
  destination: { target: BackupTarget; records: TargetRecords },
  assetId: string,
  context: CopyContext,
): Promise<VerifiedCopy | null> {
  const { photoLibrary } = parts.services;
  const { target, records } = destination;
  // `modifiedAt` is read first, so that an edit at any later moment makes it stale.
  const [asset] = await photoLibrary.getAssets([assetId]);
  const [resources] = await photoLibrary.getResources([assetId]);
  if (!asset || !resources)
    throw new PortsideError('sourceMissing', `asset ${assetId} does not exist`);
  await parts.library.saveResources(asset, resources);

  const allowsDownload = isCloudOnly(resources) && (await isDownloadAllowed(parts, resources));
  if (isCloudOnly(resources) && !allowsDownload) return null;

  const metadata = extractMetadata(asset);
  const files = resources.map(({ id, type, filename, byteSize }): SourceFile => {
    return {
      type,
      filename,
      byteSize,
      source: { kind: 'resource', assetId, resourceId: id, allowsDownload },
    };
  });
  const request = { assetId, metadata, month: formatMonthPath(asset.createdAt), files };
  const storing = catchErrorCode(target.storeAsset(request, context), 'cloudOnly', null);
  const stored = await storing.catch((error: unknown) => {
    // The read-back may have found the older copy corrupted, so the next backup must not skip it.
    const record = records.get(assetId);
    if (record?.verified && !context.signal.aborted)
      records.set(assetId, { ...record, verified: false });
    throw error;
  });
  if (!stored) {
    await parts.library.saveResources(
      asset,
      resources.map((resource) => ({ ...resource, isLocal: false })),
    );
    return null;
  }

  records.set(assetId, createBackupRecord(asset.modifiedAt, stored.resources, Date.now()));
  return {
    assetId,
    metadata,
    resources: stored.resources,
    isDuplicate: stored.isDuplicate,
    target,
  };
}
