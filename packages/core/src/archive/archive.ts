import type { ExpectedAsset, StoredAsset } from '../devices/backup-target';
import type { DirectoryEntry, DriveVolume } from '../devices/drive-volume';
import { getErrorCode, PortsideError } from '../model/errors';
import { hasSameMetadata, sortResources, type FileDigest, type ResourceType } from '../model/media';
import { createBatcher } from '../support/batcher';
import { getDirectoryPath, getPathKey } from '../support/paths';
import { forEachSliced } from '../support/scheduling';
import type { WorkContext } from '../support/work-context';
import { ArchiveIo } from './archive-io';
import { writeChecksums } from './checksums';
import { createDriveId, readDriveId } from './identity';
import {
  INDEX_DIRECTORY,
  MANIFEST_DIRECTORY,
  MEDIA_DIRECTORY,
  TEMPORARY_DIRECTORY,
} from './layout';
import type { Manifest } from './manifest';
import { archivePathSchema, hasSameFiles, type AssetEntry } from './manifest-entry';
import { recoverTemporaryFiles } from './recovery';
import type { IncomingFile } from './staged-file';
import { storeAsset, type IncomingAsset } from './store-asset';
import { adoptFile, storeFile, type FileDestination, type StoredFile } from './store-file';
import { findAbsentPaths, listFiles } from './volume-files';

type WriteBlocker = 'readOnly' | 'diskFull';

/** Drive format 1 on one volume: a drive on the phone, or the companion's directory. */
export class Archive {
  /** Null for a volume that has no `drive.json` and cannot be given one. */
  readonly driveId: string | null;
  /** Why nothing can be written during this connection, or null. */
  readonly writeBlocker: WriteBlocker | null;
  private readonly io: ArchiveIo;
  private readonly requestChecksums = createBatcher<void, void>(() => this.writeStaleChecksums());
  private checksumsRevision = 0;

  private constructor(io: ArchiveIo, driveId: string | null, writeBlocker: WriteBlocker | null) {
    this.io = io;
    this.driveId = driveId;
    this.writeBlocker = writeBlocker;
  }

  /** Initialises a new volume and cleans up after an interrupted run. Rejects with `formatTooNew`. */
  static async open(volume: DriveVolume): Promise<Archive> {
    const io = new ArchiveIo(volume);
    let driveId = await readDriveId(volume);
    if ((await volume.getInfo()).isReadOnly) return new Archive(io, driveId, 'readOnly');
    try {
      driveId ??= await createDriveId(volume);
      await volume.createDirectory(TEMPORARY_DIRECTORY);
      await recoverTemporaryFiles(volume, () => io.loadManifest());
      return new Archive(io, driveId, null);
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'readOnly' || code === 'diskFull') return new Archive(io, driveId, code);
      throw error;
    }
  }

  /** Reads `drive.json` again. Any failure means that the volume is gone or is another one. */
  async isConnected(): Promise<boolean> {
    const [result] = await Promise.allSettled([readDriveId(this.io.volume)]);
    return result.status === 'fulfilled' && result.value === this.driveId;
  }

  assertWritable(): void {
    if (this.writeBlocker) {
      throw new PortsideError(this.writeBlocker, `volume is not writable: ${this.writeBlocker}`);
    }
  }

  /** Rejects when a regular file has the name of `MEDIA_DIRECTORY`. Case is ignored, as by exFAT. */
  async assertMediaDirectoryUsable(): Promise<void> {
    const entries = (await this.io.volume.listDirectory('')).filter(
      ({ name }) => getPathKey(name) === getPathKey(MEDIA_DIRECTORY),
    );
    if (entries.length > 0 && entries.every((entry) => !entry.isDirectory)) {
      throw new PortsideError(
        'mediaDirectoryBlocked',
        `${MEDIA_DIRECTORY} on drive ${this.driveId} is a regular file, expected a directory`,
      );
    }
  }

  /** Loaded at first use, and kept current by this archive's writes. Do not modify it. */
  loadManifest(): Promise<Manifest> {
    return this.io.loadManifest();
  }

  /** Changes whenever the manifest or `SHA256SUMS` is written, by any program. */
  async readIndexSignature(): Promise<string> {
    const files = [
      ...(await this.listFiles(INDEX_DIRECTORY)),
      ...(await this.listFiles(MANIFEST_DIRECTORY)),
    ];
    const totalBytes = files.reduce((total, file) => total + file.byteSize, 0);
    const totalTime = files.reduce((total, file) => total + file.modifiedAt, 0);
    return `${files.length}:${totalBytes}:${Math.round(totalTime)}`;
  }

  /** Drops every cache, for when another program may have written to the volume. */
  invalidate(): void {
    this.io.clearManifest();
    this.io.clearSnapshots();
    this.checksumsRevision = -1;
  }

  listFiles(directory: string): Promise<DirectoryEntry[]> {
    return listFiles(this.io.volume, directory);
  }

  /** Has the contract of `BackupTarget.storeAsset`. */
  async storeAsset(asset: IncomingAsset, context: WorkContext): Promise<StoredAsset> {
    this.assertWritable();
    return storeAsset(this.io, asset, context);
  }

  /** Stores a plain file through the verified copy. A different file of that name gets a suffix. */
  async storeFile(
    destination: FileDestination,
    file: IncomingFile,
    context: WorkContext,
  ): Promise<StoredFile> {
    this.assertWritable();
    return storeFile(this.io, destination, file, context);
  }

  /** Gives a file that was written straight to the volume its final name and manifest entry. */
  async adoptFile(
    destination: FileDestination,
    file: { path: string; type: ResourceType; filename: string },
    context: WorkContext,
  ): Promise<StoredFile> {
    this.assertWritable();
    return adoptFile(this.io, destination, file, context);
  }

  /** Adds an entry for files that the caller has just read back, as after a restore. */
  async indexAsset(entry: Omit<AssetEntry, 'kind' | 'writtenAt'>): Promise<void> {
    this.assertWritable();
    entry.resources.forEach((file) => archivePathSchema.parse(file.path));
    await this.io.commit({
      entry: { kind: 'asset', writtenAt: Date.now(), ...entry },
      changedDirectories: [],
    });
  }

  /** Deletes files, then withdraws them and their entries. Deleting first makes room for that. */
  async removeFiles(paths: readonly string[]): Promise<void> {
    const manifest = await this.loadManifest();
    for (const path of paths) await this.io.volume.removeFile(path);
    this.io.clearSnapshots();
    const knownPaths = paths.flatMap((path) => manifest.getFile(path)?.path ?? []);
    if (knownPaths.length === 0) return;
    await this.io.commit({
      entry: { kind: 'removal', writtenAt: Date.now(), paths: knownPaths },
      changedDirectories: paths.map(getDirectoryPath),
    });
  }

  /** Those of an asset's `files` that `storeAsset` is expected to write. It reads none back. */
  async findMissingFiles<File extends FileDigest & { type: ResourceType }>(
    files: readonly File[],
  ): Promise<File[]> {
    const manifest = await this.loadManifest();
    const [primaryPath] = manifest.findPrimaryPaths(sortResources(files)[0]?.sha256 ?? '');
    const knownFiles =
      primaryPath === undefined ? [] : (manifest.getGroup(primaryPath)?.files ?? []);
    return files.filter((file) => !knownFiles.some(({ sha256 }) => sha256 === file.sha256));
  }

  /** Has the contract of `BackupTarget.verifyAssets`, for assets stored during this connection. */
  async verifyAssets(installationId: string, assets: readonly ExpectedAsset[]): Promise<string[]> {
    const manifest = await this.loadManifest();
    const currentEntries: AssetEntry[] = [];
    await forEachSliced(assets, ({ assetId, metadata, resources }) => {
      const entry = manifest.getAssetEntry(installationId, assetId);
      if (
        entry &&
        hasSameFiles(entry.resources, resources) &&
        hasSameMetadata(entry.metadata, metadata)
      ) {
        currentEntries.push(entry);
      }
    });
    const entries = await this.io.log.findWrittenEntries(currentEntries);
    const absentPaths = await findAbsentPaths(
      entries.flatMap((entry) => entry.resources),
      (directory) => this.listFiles(directory),
    );
    return entries
      .filter((entry) => !entry.resources.some((file) => absentPaths.has(file.path)))
      .filter((entry) => !entry.resources.some((file) => this.io.changedPaths.has(file.path)))
      .map((entry) => entry.assetId);
  }

  /** Rewrites `SHA256SUMS` if the manifest has changed, or after `invalidate`. */
  updateChecksums(): Promise<void> {
    return this.requestChecksums();
  }

  private async writeStaleChecksums(): Promise<void> {
    const { revision } = this.io;
    if (this.writeBlocker || revision === this.checksumsRevision) return;
    await writeChecksums(this.io.volume, await this.loadManifest());
    this.checksumsRevision = revision;
  }
}
