import { Archive } from '../archive/archive';
import type { IncomingFile } from '../archive/staged-file';
import type {
  AssetCopyRequest,
  BackupTarget,
  CopyContext,
  ExpectedAsset,
  SourceFile,
  StoredAsset,
  TargetCapacity,
} from '../devices/backup-target';
import type { DirectoryEntry, MountedVolume, VolumeInfo } from '../devices/drive-volume';
import type { SourceReader } from '../devices/photo-library';
import { PortsideError } from '../model/errors';
import { sortResources, type MediaItem } from '../model/media';
import type { BackupRecords } from '../storage/backup-records';
import { createBatcher } from '../support/batcher';
import { forEachSliced, getOrLoad } from '../support/scheduling';

export interface DriveDependencies {
  installationId: string;
  records: BackupRecords;
  sourceReader: SourceReader;
}

/** One mount of one drive. */
export class DriveConnection implements BackupTarget {
  readonly driveId: string;
  readonly volume: MountedVolume;
  readonly archive: Archive;
  /** As it was at connection. */
  readonly info: VolumeInfo;

  /** Rebuilds the phone's records if the manifest has changed since they were saved. */
  readonly synchronizeRecords = createBatcher<void, void>(() => this.rebuildStaleRecords());

  private readonly dependencies: DriveDependencies;
  private readonly firstSynchronization = new Map<'records', Promise<void>>();
  private knownSignature: string | null;
  /** True once the phone's records have been compared with this connection's manifest. */
  private isSynchronized = false;

  private constructor(
    volume: MountedVolume,
    archive: Archive,
    info: VolumeInfo,
    dependencies: DriveDependencies,
  ) {
    this.driveId = archive.driveId ?? `unwritable-${info.name}-${info.totalBytes}`;
    this.volume = volume;
    this.archive = archive;
    this.info = info;
    this.dependencies = dependencies;
    this.knownSignature = dependencies.records.getSignature(this.driveId);
  }

  static async open(
    volume: MountedVolume,
    dependencies: DriveDependencies,
  ): Promise<DriveConnection> {
    const archive = await Archive.open(volume);
    return new DriveConnection(volume, archive, await volume.getInfo(), dependencies);
  }

  isConnected(): Promise<boolean> {
    return this.archive.isConnected();
  }

  getCapacity(): Promise<TargetCapacity> {
    return this.volume.getInfo();
  }

  async beginSession(): Promise<void> {
    this.archive.assertWritable();
    await this.archive.assertMediaDirectoryUsable();
    await this.synchronizeRecords();
  }

  /** Also to be called after any write outside a session, once the records match it. */
  async endSession(): Promise<void> {
    await this.archive.updateChecksums();
    // The signature vouches for the records, and would suppress the rebuild that they may need.
    if (!this.isSynchronized) return;
    this.knownSignature = await this.archive.readIndexSignature();
    await this.dependencies.records.saveSignature(this.driveId, this.knownSignature);
  }

  listFiles(directory: string): Promise<DirectoryEntry[]> {
    return this.archive.listFiles(directory);
  }

  async findDuplicateCandidates(items: readonly MediaItem[]): Promise<string[]> {
    const manifest = await this.archive.loadManifest();
    const assetIds: string[] = [];
    await forEachSliced(items, (item) => {
      const byteSize = sortResources(item.resources)[0]?.byteSize ?? -1;
      if (manifest.hasSimilarPrimary(item.filename, byteSize)) assetIds.push(item.assetId);
    });
    return assetIds;
  }

  async storeAsset(request: AssetCopyRequest, context: CopyContext): Promise<StoredAsset> {
    // A session that resumes on this connection must not place files during a rebuild.
    await getOrLoad(this.firstSynchronization, 'records', this.synchronizeRecords);
    const { installationId } = this.dependencies;
    const { createdAt } = request.metadata;
    const files = request.files.map((file) => this.createIncomingFile(file, createdAt, context));
    return this.archive.storeAsset({ ...request, installationId, files }, context);
  }

  verifyAssets(assets: readonly ExpectedAsset[]): Promise<string[]> {
    return this.archive.verifyAssets(this.dependencies.installationId, assets);
  }

  /** Throws `fileTooLarge`, before any copying, for a file that the filesystem cannot hold. */
  createIncomingFile(file: SourceFile, modifiedAt: number, context: CopyContext): IncomingFile {
    const { type, filename, byteSize, source } = file;
    const { maxFileBytes } = this.info;
    if (maxFileBytes !== null && byteSize !== null && byteSize > maxFileBytes) {
      throw new PortsideError(
        'fileTooLarge',
        `${filename} has ${byteSize} bytes, limit ${maxFileBytes}`,
      );
    }
    const { sourceReader } = this.dependencies;
    return {
      type,
      filename,
      byteSize,
      getDigest: () => context.readSource((options) => sourceReader.hashSource(source, options)),
      writeTo: (path) =>
        context.readSource((options) =>
          this.volume.writeFile(source, path, { ...options, modifiedAt }),
        ),
    };
  }

  private async rebuildStaleRecords(): Promise<void> {
    this.isSynchronized = (await this.archive.readIndexSignature()) === this.knownSignature;
    if (this.isSynchronized) return;
    const { records, installationId } = this.dependencies;
    this.archive.invalidate();
    await records.rebuild(this.driveId, await this.archive.loadManifest(), installationId);
    this.isSynchronized = true;
    await this.endSession();
  }
}
