import { addToGroup } from '../support/collections';
import { getPathKey } from '../support/paths';
import { getStemKey } from './file-names';
import type { AssetEntry, ItemEntry, ManifestEntry, StoredResource } from './manifest-entry';

/** Everything that the manifest knows under one stem. */
export interface StemGroup {
  /** Includes earlier edits, which no current entry names. */
  files: StoredResource[];
  entries: ItemEntry[];
}

function getAssetKey(installationId: string, assetId: string): string {
  return `${installationId}\n${assetId}`;
}

function getEntryKey(entry: ItemEntry): string {
  return entry.kind === 'asset'
    ? getAssetKey(entry.installationId, entry.assetId)
    : getPathKey(entry.resources[0].path);
}

function hasPath(file: StoredResource, path: string): boolean {
  return file.path === path || getPathKey(file.path) === getPathKey(path);
}

/** The state that results from applying a drive's manifest entries in order. */
export class Manifest {
  private readonly entries = new Map<string, ItemEntry>();
  private readonly groups = new Map<string, StemGroup>();
  private readonly primaryPathsBySha256 = new Map<string, string[]>();
  private readonly primarySizesByFilename = new Map<string, number[]>();
  private readonly replacedStemKeys = new Set<string>();

  apply(entry: ManifestEntry): void {
    if (entry.kind !== 'removal') return this.addEntry(entry);
    for (const path of entry.paths) {
      this.removeFile(path);
      if (entry.reason === 'changed') this.replacedStemKeys.add(getStemKey(path));
    }
  }

  /** Whether a file of this stem was found changed, so that its asset was copied under another. */
  isStemReplaced(path: string): boolean {
    return this.replacedStemKeys.has(getStemKey(path));
  }

  listEntries(): Iterable<ItemEntry> {
    return this.entries.values();
  }

  listGroups(): Iterable<StemGroup> {
    return this.groups.values();
  }

  getAssetEntry(installationId: string, assetId: string): AssetEntry | undefined {
    const entry = this.entries.get(getAssetKey(installationId, assetId));
    return entry?.kind === 'asset' ? entry : undefined;
  }

  /** The group whose stem the file at `path` has, whether or not that file is in it. */
  getGroup(path: string): StemGroup | undefined {
    return this.groups.get(getStemKey(path));
  }

  getFile(path: string): StoredResource | undefined {
    return this.getGroup(path)?.files.find((file) => hasPath(file, path));
  }

  /** The current entries that name `path`, oldest first. */
  getEntriesForPath(path: string): ItemEntry[] {
    const entries = this.getGroup(path)?.entries ?? [];
    return entries.filter((entry) => entry.resources.some((file) => hasPath(file, path)));
  }

  /** Paths of the primary files that have this content, newest first. */
  findPrimaryPaths(sha256: string): string[] {
    const paths = this.primaryPathsBySha256.get(sha256) ?? [];
    return paths.filter((path) => this.getFile(path)?.sha256 === sha256).reverse();
  }

  /** A cheap nomination of a duplicate. Only `sha256` decides. */
  hasSimilarPrimary(filename: string, byteSize: number): boolean {
    return this.primarySizesByFilename.get(filename)?.includes(byteSize) ?? false;
  }

  private addEntry(entry: ItemEntry): void {
    const entryKey = getEntryKey(entry);
    const previousEntry = this.entries.get(entryKey);
    if (previousEntry) this.removeEntry(previousEntry);
    this.entries.set(entryKey, entry);

    for (const file of entry.resources) {
      const stemKey = getStemKey(file.path);
      const group = this.groups.get(stemKey);
      if (!group) {
        this.groups.set(stemKey, { files: [file], entries: [entry] });
        continue;
      }
      group.files = group.files.filter((known) => !hasPath(known, file.path)).concat(file);
      if (!group.entries.includes(entry)) group.entries.push(entry);
    }

    const [primary] = entry.resources;
    if (primary && !this.primaryPathsBySha256.get(primary.sha256)?.includes(primary.path)) {
      addToGroup(this.primaryPathsBySha256, primary.sha256, primary.path);
      addToGroup(this.primarySizesByFilename, primary.filename, primary.byteSize);
    }
  }

  private removeEntry(entry: ItemEntry): void {
    this.entries.delete(getEntryKey(entry));
    for (const file of entry.resources) {
      const group = this.getGroup(file.path);
      if (group) group.entries = group.entries.filter((other) => other !== entry);
    }
  }

  private removeFile(path: string): void {
    this.getEntriesForPath(path).forEach((entry) => this.removeEntry(entry));
    const group = this.getGroup(path);
    if (!group) return;
    group.files = group.files.filter((file) => !hasPath(file, path));
    if (group.files.length === 0) this.groups.delete(getStemKey(path));
  }
}
