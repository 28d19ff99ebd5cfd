import type { StoredAsset } from '../devices/backup-target';
import { PortsideError } from '../model/errors';
import { extractMetadata, sortResources, type AssetMetadata } from '../model/media';
import { getDirectoryPath, joinPath } from '../support/paths';
import { settleAll } from '../support/scheduling';
import type { WorkContext } from '../support/work-context';
import type { ArchiveIo } from './archive-io';
import {
  completePlacements,
  matchKnownStem,
  reserveNewStem,
  type FilePlacement,
  type PlacementScope,
} from './asset-placement';
import { MEDIA_DIRECTORY, TEMPORARY_DIRECTORY } from './layout';
import {
  describeStoredFile,
  withPreparedFiles,
  type IncomingFile,
  type PreparedFile,
} from './staged-file';
import { listJoinablePrimaryPaths } from './stem-sharing';

export interface IncomingAsset {
  installationId: string;
  assetId: string;
  metadata: AssetMetadata;
  /** `YYYY/MM`. Used only when the asset needs a new stem. */
  month: string;
  files: IncomingFile[];
}

/** Renames the files that are not present, once all are verified. Returns the directories to flush. */
export async function moveIntoPlace(io: ArchiveIo, placements: FilePlacement[]): Promise<string[]> {
  const absentPlacements = placements.filter((placement) => !placement.isPresent);
  await settleAll(absentPlacements.map(({ file }) => file.stage()));
  for (const { file, path } of absentPlacements) {
    // Loading the snapshot creates the directory.
    await io.loadSnapshot(getDirectoryPath(path));
    await file.moveTo(path);
    // The next run finds a stem by its primary file, so no other rename may outlive that one.
    if (path === placements[0]?.path && absentPlacements.length > 1)
      await io.flushDirectory(getDirectoryPath(path));
  }
  return [TEMPORARY_DIRECTORY, ...placements.map(({ path }) => getDirectoryPath(path))];
}

async function commitAsset(
  io: ArchiveIo,
  asset: IncomingAsset,
  placements: FilePlacement[],
): Promise<StoredAsset> {
  const changedDirectories = await moveIntoPlace(io, placements);
  const resources = placements.map(({ file, path }) => describeStoredFile(file, path));
  const { installationId, assetId } = asset;
  const metadata = extractMetadata(asset.metadata);
  await io.commit({
    entry: { kind: 'asset', writtenAt: Date.now(), installationId, assetId, metadata, resources },
    changedDirectories,
  });
  return { resources, isDuplicate: placements.every((placement) => placement.isPresent) };
}

async function placeAsset(
  scope: PlacementScope,
  asset: IncomingAsset,
  primary: PreparedFile,
  files: PreparedFile[],
): Promise<StoredAsset> {
  const { io, manifest } = scope;
  const hashes = files.map((file) => file.digest.sha256);
  const changedPaths: string[] = [];

  async function commitUnderUsableStem(): Promise<StoredAsset> {
    for (const primaryPath of listJoinablePrimaryPaths(manifest, asset, hashes)) {
      const match = await matchKnownStem(scope, primaryPath, files);
      if (match.isUsable)
        return commitAsset(io, asset, await completePlacements(scope, match, files));
      changedPaths.push(...match.changedPaths);
    }
    const directory = joinPath(MEDIA_DIRECTORY, asset.month);
    const stem = await reserveNewStem(scope, directory, primary, files);
    try {
      return await commitAsset(io, asset, await completePlacements(scope, stem, files));
    } finally {
      io.reservedStems.delete(stem.stemKey);
    }
  }

  const storedAsset = await commitUnderUsableStem();
  // A changed file may be the user's own edit. It stays on the drive, but is no longer a backup.
  const paths = changedPaths.filter((path) => manifest.getEntriesForPath(path).length === 0);
  if (paths.length > 0) {
    await io.commit({
      entry: { kind: 'removal', writtenAt: Date.now(), paths, reason: 'changed' },
      changedDirectories: [],
    });
  }
  return storedAsset;
}

export async function storeAsset(
  io: ArchiveIo,
  asset: IncomingAsset,
  context: WorkContext,
): Promise<StoredAsset> {
  const manifest = await io.loadManifest();
  const files = sortResources(asset.files);
  const isDuplicateCandidate =
    manifest.getAssetEntry(asset.installationId, asset.assetId) !== undefined ||
    manifest.hasSimilarPrimary(files[0]?.filename ?? '', files[0]?.byteSize ?? -1);

  return withPreparedFiles(io, { files, isDuplicateCandidate, context }, (preparedFiles) => {
    const [primary] = preparedFiles;
    if (!primary)
      throw new PortsideError('sourceMissing', `asset ${asset.assetId} has no resource`);
    // Identical assets are placed one after another, so that the second finds the first.
    return io.runPlacement(primary.digest.sha256, async () =>
      placeAsset({ io, manifest: await io.loadManifest(), context }, asset, primary, preparedFiles),
    );
  });
}
