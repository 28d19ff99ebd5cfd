import type {
  AssetDetails,
  AssetMetadata,
  AssetResource,
  AssetSummary,
  FileDigest,
  ResourceType,
} from '../model/media';
import type { FileSource, StreamOptions, Unsubscribe } from './io';

export interface ImportRequest {
  /** The primary resource comes first. The files are copied, never moved. */
  resources: { type: ResourceType; filename: string; fileUri: string }[];
  /** Null for a file with no manifest entry: the library then reads the date from the file. */
  metadata: Pick<AssetMetadata, 'createdAt' | 'isFavorite' | 'location' | 'albumNames'> | null;
}

/** Includes every burst frame. With limited access, it holds the selected assets only. */
export interface PhotoLibrary {
  /**
   * Lists one page, newest first. Offset 0 takes a snapshot that the later pages read. A page
   * shorter than `limit` is the last. Rejects with `permissionDenied` without access.
   */
  listAssets(offset: number, limit: number): Promise<AssetSummary[]>;
  /** Current values, never from the snapshot. Assets that no longer exist are left out. */
  getAssets(assetIds: readonly string[]): Promise<AssetDetails[]>;
  /**
   * Current resources, in the order of `assetIds`; null for an asset that no longer exists.
   * Slow: about 10 ms an asset.
   */
  getResources(assetIds: readonly string[]): Promise<(AssetResource[] | null)[]>;
  /**
   * Shows one system prompt, and resolves when the user has accepted or declined it. The caller
   * queries the library to learn what is gone. Other failures reject with `deletionFailed`.
   */
  deleteAssets(assetIds: readonly string[]): Promise<void>;
  /** Creates one asset, and albums that do not exist. Resolves to the new `assetId`. */
  importAsset(request: ImportRequest): Promise<string>;
  /** URI that an image view loads at its own size. */
  getThumbnailUri(assetId: string): string;
  /** Calls `listener` after any change to the library. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface SourceReader {
  /**
   * Reads `source` to its end without storing it. Rejects with `sourceMissing`,
   * `sourceUnreadable`, `cloudOnly` or `cloudDownloadFailed`.
   */
  hashSource(source: FileSource, options?: StreamOptions): Promise<FileDigest>;
}
