import type { Manifest } from '../../archive/manifest';
import { archivePathSchema, type StoredResource } from '../../archive/manifest-entry';
import type { ImportRequest } from '../../devices/photo-library';
import { catchErrorCode, PortsideError } from '../../model/errors';
import { extractMetadata, isOriginalResource } from '../../model/media';
import { createBackupRecord } from '../../storage/backup-records';
import type { DriveSession } from '../drive-session';
import { listOriginals, type DriveItem } from '../listing/drive-item';

export interface ImportedAsset {
  assetId: string;
  resources: StoredResource[];
}

/** Identical duplicates return as one asset, which gets the favourite flag and albums of each. */
function getImportMetadata(
  manifest: Manifest,
  { entry, path }: DriveItem,
): ImportRequest['metadata'] {
  if (entry?.kind === 'asset') {
    const duplicates = manifest
      .getEntriesForPath(path)
      .flatMap((other) =>
        other.kind === 'asset' && other.installationId === entry.installationId
          ? other.metadata
          : [],
      );
    return {
      createdAt: entry.metadata.createdAt,
      location: entry.metadata.location,
      isFavorite: duplicates.some(({ isFavorite }) => isFavorite),
      albumNames: [...new Set(duplicates.flatMap(({ albumNames }) => albumNames))],
    };
  }
  if (entry?.category !== 'capture') return null;
  return { createdAt: entry.createdAt, isFavorite: false, location: null, albumNames: [] };
}

/** Files that only their names have paired may be unrelated. Returns each original as an asset's own. */
export function splitUnindexedPair(
  { entry }: DriveItem,
  resources: readonly StoredResource[],
): StoredResource[] {
  const originals = listOriginals(resources);
  if (entry || originals.length === 1) return [];
  return originals.map((file) => ({
    ...file,
    type: file.type === 'pairedVideo' ? 'video' : 'photo',
  }));
}

export async function importResources(
  { engine, driveId, manifest }: DriveSession,
  item: DriveItem,
  resources: StoredResource[],
): Promise<ImportedAsset> {
  const connection = engine.drives.requireConnection(driveId);
  const request = {
    metadata: getImportMetadata(manifest, item),
    resources: resources.map(({ type, filename, path }) => {
      return { type, filename, fileUri: connection.volume.getFileUri(path) };
    }),
  };
  try {
    return { assetId: await engine.services.photoLibrary.importAsset(request), resources };
  } catch (cause) {
    if (await connection.isConnected()) throw cause;
    throw new PortsideError('driveRemoved', `drive was removed during ${item.path}`, { cause });
  }
}

/** Those of the imported resources that the asset has: Photos may take the originals alone. */
export async function findAcceptedResources(
  { engine }: DriveSession,
  { assetId, resources }: ImportedAsset,
): Promise<StoredResource[]> {
  if (listOriginals(resources).length === resources.length) return resources;
  const [assetResources] = await engine.services.photoLibrary.getResources([assetId]);
  const types = new Set(assetResources?.map(({ type }) => type));
  return resources.filter(({ type }) => isOriginalResource(type) || types.has(type));
}

/** Makes a restored asset count as backed up. A drive that takes no entry leaves the record alone. */
export async function recordImport(
  { engine, driveId, manifest }: DriveSession,
  item: DriveItem,
  { assetId, resources }: ImportedAsset,
): Promise<void> {
  const [asset] = await engine.services.photoLibrary.getAssets([assetId]);
  if (!asset) return;
  const { archive } = engine.drives.requireConnection(driveId);
  const hasValidPaths = resources.every(({ path }) => archivePathSchema.safeParse(path).success);
  if (archive.writeBlocker === null && hasValidPaths) {
    // With limited access the library takes no albums, which the new entry must not lose.
    const metadata = extractMetadata({ ...asset, ...getImportMetadata(manifest, item) });
    const entry = { installationId: engine.installationId, assetId, metadata, resources };
    await catchErrorCode(archive.indexAsset(entry), 'diskFull', undefined);
  }
  const records = await engine.records.loadTarget(driveId);
  records.set(assetId, createBackupRecord(asset.modifiedAt, resources, Date.now()));
  engine.records.notifyChanged();
}
