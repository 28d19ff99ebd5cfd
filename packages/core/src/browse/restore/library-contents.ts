import type { StoredResource } from '../../archive/manifest-entry';
import { createSourceGate } from '../../backup/source-gate';
import type { Services } from '../../devices';
import { LOOKUP_BATCH_SIZE } from '../../library/library-scanner';
import { isCloudOnly, type AssetResource, type AssetSummary } from '../../model/media';
import { addToGroup, splitIntoChunks } from '../../support/collections';
import { createKeyedLock } from '../../support/keyed-lock';
import { forEachSliced } from '../../support/scheduling';
import type { DriveSession } from '../drive-session';
import { isRender, listOriginals } from '../listing/drive-item';

interface Content {
  filename: string;
  byteSize: number;
  sha256: string;
}

/**
 * The files that the photo library holds, by content. A resource is hashed at most once,
 * and only when a file of its size is looked for.
 */
export class LibraryContents {
  private readonly services: Services;
  private readonly knownHashes = new Set<string>();
  private readonly knownSizes = new Set<number | null>();
  /** By byte size, which is null where the library reports none. */
  private readonly unhashed = new Map<number | null, { assetId: string; resourceId: string }[]>();
  /** Files that are only in iCloud cannot be read, so their name and size stand for them. */
  private readonly cloudKeys = new Set<string>();
  /** Primary paths of the items that an asset in the library was copied to or restored from. */
  private readonly linkedPaths = new Set<string>();
  private readonly lock = createKeyedLock();
  private readonly createCopyContext = createSourceGate();

  private constructor(services: Services) {
    this.services = services;
  }

  static async load({ engine, driveId, control }: DriveSession): Promise<LibraryContents> {
    const contents = new LibraryContents(engine.services);
    const records = await engine.records.loadTarget(driveId);
    const unrecordedAssets: AssetSummary[] = [];
    await forEachSliced(await control.runStep(() => engine.library.listAssets()), (asset) => {
      const record = records.get(asset.assetId);
      if (record?.resources[0]) contents.linkedPaths.add(record.resources[0].path);
      if (record?.modifiedAt === asset.modifiedAt) contents.addFiles(record.resources);
      else unrecordedAssets.push(asset);
    });
    for (const batch of splitIntoChunks(unrecordedAssets, LOOKUP_BATCH_SIZE)) {
      for (const item of await control.runStep(() => engine.library.loadItems(batch, true))) {
        const record = records.get(item.assetId);
        if (record && isCloudOnly(item.resources)) contents.addFiles(record.resources);
        else item.resources.forEach((resource) => contents.addResource(item.assetId, resource));
      }
    }
    return contents;
  }

  addImport(itemPath: string, files: readonly Content[]): void {
    this.linkedPaths.add(itemPath);
    this.addFiles(files);
  }

  private addFiles(files: readonly Omit<Content, 'filename'>[]): void {
    for (const { sha256, byteSize } of files) {
      this.knownHashes.add(sha256);
      this.knownSizes.add(byteSize);
    }
  }

  /** A cheap nomination, for the space check. */
  hasSize(byteSize: number): boolean {
    return this.knownSizes.has(byteSize);
  }

  /**
   * Another edit of the same original is another item, unless the library's asset is this item's own,
   * edited or reverted since.
   */
  hasItem(
    itemPath: string,
    resources: readonly StoredResource[],
    signal: AbortSignal,
  ): Promise<boolean> {
    const renders = this.linkedPaths.has(itemPath) ? [] : resources.filter(isRender);
    return this.hasFiles([...listOriginals(resources), ...renders], signal);
  }

  private async hasFiles(files: readonly Content[], signal: AbortSignal): Promise<boolean> {
    for (const { filename, byteSize, sha256 } of files) {
      if (this.cloudKeys.has(`${filename}/${byteSize}`)) continue;
      await this.hashUntilFound(byteSize, sha256, signal);
      await this.hashUntilFound(null, sha256, signal);
      if (!this.knownHashes.has(sha256)) return false;
    }
    return true;
  }

  private addResource(assetId: string, resource: AssetResource): void {
    const { id: resourceId, filename, byteSize, isLocal } = resource;
    this.knownSizes.add(byteSize);
    if (isLocal) addToGroup(this.unhashed, byteSize, { assetId, resourceId });
    else this.cloudKeys.add(`${filename}/${byteSize}`);
  }

  private async hashUntilFound(byteSize: number | null, sha256: string, signal: AbortSignal) {
    const candidates = this.unhashed.get(byteSize);
    if (!candidates || this.knownHashes.has(sha256)) return;
    const { readSource } = this.createCopyContext({ signal, addProgress: () => undefined });
    await this.lock(String(byteSize), async () => {
      for (let candidate = candidates.at(-1); candidate; candidate = candidates.at(-1)) {
        if (this.knownHashes.has(sha256)) return;
        const source = { kind: 'resource', ...candidate, allowsDownload: false } as const;
        try {
          const { sourceReader } = this.services;
          this.addFiles([await readSource((options) => sourceReader.hashSource(source, options))]);
        } catch (error) {
          if (signal.aborted) throw error;
          // An original that cannot be read is no copy, so the file is restored.
          this.services.logError(error);
        }
        candidates.pop();
      }
    });
  }
}
