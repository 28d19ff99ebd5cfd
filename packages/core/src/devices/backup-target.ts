import type { StoredResource } from '../archive/manifest-entry';
import type { AssetMetadata, MediaItem, ResourceType } from '../model/media';
import type { WorkContext } from '../support/work-context';
import type { FileSource, StreamOptions } from './io';

export interface TargetCapacity {
  freeBytes: number;
  clusterBytes: number;
  maxFileBytes: number | null;
}

export interface SourceFile {
  type: ResourceType;
  filename: string;
  /** The size that the source reported. A different byte count fails the copy. */
  byteSize: number | null;
  source: FileSource;
}

export interface AssetCopyRequest {
  assetId: string;
  /** Read before `files` were listed. */
  metadata: AssetMetadata;
  /** `YYYY/MM` of the creation date in the phone's time zone. Used only for a new stem. */
  month: string;
  files: SourceFile[];
}

export interface CopyContext extends WorkContext {
  /**
   * Every read of a `FileSource` runs through this. It limits concurrent reads, rejects with
   * `sourceTimeout` when no byte arrives, and counts the read as one pass of the item's progress.
   */
  readSource<Result>(read: (options: Required<StreamOptions>) => Promise<Result>): Promise<Result>;
}

export interface StoredAsset {
  /** The primary resource comes first. */
  resources: StoredResource[];
  /** True when every file was already there, so that only the manifest entry was written. */
  isDuplicate: boolean;
}

/** What the phone expects the target to hold for one asset. */
export interface ExpectedAsset {
  assetId: string;
  metadata: AssetMetadata;
  resources: StoredResource[];
}

/** One connection to a drive or a computer. A reconnection is a new object. */
export interface BackupTarget {
  /** Asks the target itself whether this connection still reaches it. Never rejects. */
  isConnected(): Promise<boolean>;
  getCapacity(): Promise<TargetCapacity>;
  /** Runs before a session plans its work. Rejects when the target cannot be written. */
  beginSession(): Promise<void>;
  /** Brings `SHA256SUMS` up to date. */
  endSession(): Promise<void>;
  /** Current files of one directory. Empty when the directory does not exist. */
  listFiles(directory: string): Promise<{ name: string; byteSize: number }[]>;
  /** The `assetId` of each item that is probably stored already, and so needs no space. */
  findDuplicateCandidates(items: readonly MediaItem[]): Promise<string[]>;
  /**
   * Stores the files that the target lacks, then the asset's manifest entry. It resolves only when,
   * during this call, every source was read to its end, every copy (an older one too) was read back
   * and matched it, and the entry was flushed. Idempotent, and safe to call concurrently.
   */
  storeAsset(request: AssetCopyRequest, context: CopyContext): Promise<StoredAsset>;
  /**
   * The last check before a deletion. Resolves to the `assetId` of each asset whose files are there
   * now at their sizes, and whose flushed manifest entry has these resources and this metadata.
   */
  verifyAssets(assets: readonly ExpectedAsset[]): Promise<string[]>;
}
