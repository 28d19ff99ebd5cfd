import { archivePathSchema, type StoredResource } from '../../archive/manifest-entry';
import type { ImportRequest } from '../../devices/photo-library';
import { catchErrorCode, getErrorCode } from '../../model/errors';
import { extractMetadata } from '../../model/media';
import { createBackupRecord } from '../../storage/backup-records';
import type { DriveSession } from '../drive-session';
import type { DriveItem } from '../listing/drive-item';
import { isOriginal } from '../listing/file-kinds';

export interface ImportedAsset {
  assetId: string;
  resources: StoredResource[];
}

function getImportMetadata({ entry }: DriveItem): ImportRequest['metadata'] {
  if (entry?.kind === 'asset') {
    const { createdAt, isFavorite, location, albumNames } = entry.metadata;
    return { createdAt, isFavorite, location, albumNames };
  }
  if (entry?.category !== 'capture') return null;
  return { createdAt: entry.createdAt, isFavorite: false, location: null, albumNames: [] };
}

/** Creates one asset of `resources`. If Photos refuses them, it creates one of the originals alone. */
export async function importItem(
  { engine, driveId }: DriveSession,
  item: DriveItem,
  resources: StoredResource[],
  onEditsRefused: () => void,
): Promise<ImportedAsset> {
  const connection = engine.drives.requireConnection(driveId);
  const importResources = async (files: StoredResource[]): Promise<ImportedAsset> => {
    const assetId = await engine.services.photoLibrary.importAsset({
      metadata: getImportMetadata(item),
      resources: files.map(({ type, filename, path }) => {
        return { type, filename, fileUri: connection.volume.getFileUri(path) };
      }),
    });
    return { assetId, resources: files };
  };

  try {
    return await importResources(resources);
  } catch (error) {
    const originals = resources.filter(isOriginal);
    const isRefused = getErrorCode(error) === 'importFailed' && (await connection.isConnected());
    if (!isRefused || originals.length === resources.length) throw error;
    engine.services.logError(error);
    const importedAsset = await importResources(originals);
    onEditsRefused();
    return importedAsset;
  }
}

/** Makes a restored asset count as backed up. A drive that takes no entry leaves the record alone. */
export async function recordImport(
  { engine, driveId }: DriveSession,
  item: DriveItem,
  { assetId, resources }: ImportedAsset,
): Promise<void> {
  const [asset] = await engine.services.photoLibrary.getAssets([assetId]);
  if (!asset) return;
  const { archive } = engine.drives.requireConnection(driveId);
  const hasValidPaths = resources.every(({ path }) => archivePathSchema.safeParse(path).success);
  if (archive.writeBlocker === null && hasValidPaths) {
    // With limited access the library takes no albums, which the new entry must not lose.
    const metadata = extractMetadata({ ...asset, ...getImportMetadata(item) });
    const entry = { installationId: engine.installationId, assetId, metadata, resources };
    await catchErrorCode(archive.indexAsset(entry), 'diskFull', undefined);
  }
  const records = await engine.records.loadTarget(driveId);
  records.set(assetId, createBackupRecord(asset.modifiedAt, resources, Date.now()));
  engine.records.notifyChanged();
}
