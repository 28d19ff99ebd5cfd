import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Services } from '../devices';
import type { PermissionStatus } from '../devices/phone';
import { getErrorCode, PortsideError, type ErrorCode } from '../model/errors';
import {
  createMediaItem,
  isCloudOnly,
  type AssetResource,
  type AssetSummary,
  type MediaItem,
} from '../model/media';
import type { Database } from '../storage/database';
import { PersistentMap } from '../storage/persistent-map';
import { createBatcher } from '../support/batcher';
import { splitIntoChunks } from '../support/collections';
import { forEachSliced, getOrLoad } from '../support/scheduling';
import { listPages } from './list-pages';
import {
  cacheEntrySchema,
  createCacheEntry,
  decodeResources,
  type CacheEntry,
} from './resource-cache';

/** About half a second of resource lookups on a phone. */
export const LOOKUP_BATCH_SIZE = 50;

type ResourceCache = PersistentMap<CacheEntry>;

export interface LibraryState {
  /** Null until it has been asked for. */
  access: PermissionStatus | null;
  /** Videos first, each kind newest first. Null until the first listing. */
  assets: readonly AssetSummary[] | null;
  /** Increases whenever more assets have known resources. */
  lookupRevision: number;
  errorCode: ErrorCode | null;
}

export function hasPhotoAccess(access: PermissionStatus | null): boolean {
  return access === 'granted' || access === 'limited';
}

/** The two-phase scan: a quick listing, then slow resource lookups that are cached. */
export class LibraryScanner {
  readonly store = createStore<LibraryState>(() => {
    return { access: null, assets: null, lookupRevision: 0, errorCode: null };
  });

  /** Lists the library again. Rejects with `permissionDenied` without access. */
  readonly listAssets = createBatcher<void, readonly AssetSummary[]>(() => this.runListing());

  private readonly services: Services;
  private readonly database: Database;
  private readonly caches = new Map<'resources', Promise<ResourceCache>>();
  private readonly limitLookups = pLimit(1);

  constructor(services: Services, database: Database) {
    this.services = services;
    this.database = database;
  }

  /** Returns a function that gives an asset's cached lookup, or null when it is stale. */
  async loadResourceLookup(): Promise<(asset: AssetSummary) => CacheEntry | null> {
    const cache = await this.loadCache();
    return (asset) => {
      const entry = cache.get(asset.assetId);
      return entry?.modifiedAt === asset.modifiedAt ? entry : null;
    };
  }

  /**
   * Looks up what is not cached, for one batch of assets. Those that no longer exist are left out.
   * Availability changes without `modifiedAt`, so `rechecksCloudOnly` looks those assets up again.
   */
  async loadItems(
    assets: readonly AssetSummary[],
    rechecksCloudOnly = false,
  ): Promise<MediaItem[]> {
    const getCacheEntry = await this.loadResourceLookup();
    const getResources = (asset: AssetSummary) => decodeResources(getCacheEntry(asset));
    const needsLookup = (asset: AssetSummary) => {
      const resources = getResources(asset);
      return resources === null || (rechecksCloudOnly && isCloudOnly(resources));
    };
    // Read before the lookup, during which a copy may replace the cache entry of an edited asset.
    const createItems = async () => {
      const cachedResources = new Map(assets.map((asset) => [asset, getResources(asset)]));
      const lookedUpResources = await this.lookUp(assets.filter(needsLookup));
      return [...new Map([...cachedResources, ...lookedUpResources])].flatMap(
        ([asset, resources]) => (resources ? [createMediaItem(asset, resources)] : []),
      );
    };
    // The filter runs again inside the queue, because another caller may have looked them up by then.
    return assets.some(needsLookup) ? this.limitLookups(createItems) : createItems();
  }

  /** Looks up every listed asset that is not cached. Stops when a newer listing replaces this one. */
  async lookUpAll(signal: AbortSignal): Promise<void> {
    const { assets } = this.store.getState();
    const getCacheEntry = await this.loadResourceLookup();
    const unknownAssets: AssetSummary[] = [];
    await forEachSliced(assets ?? [], (asset) => {
      if (getCacheEntry(asset) === null) unknownAssets.push(asset);
    });
    for (const batch of splitIntoChunks(unknownAssets, LOOKUP_BATCH_SIZE)) {
      if (signal.aborted || this.store.getState().assets !== assets) return;
      await this.loadItems(batch);
    }
  }

  /** Records resources that a copy has just looked up, if they differ from the cached ones. */
  async saveResources(asset: AssetSummary, resources: AssetResource[]): Promise<void> {
    const cache = await this.loadCache();
    const entry = createCacheEntry(asset.modifiedAt, resources);
    const cached = cache.get(asset.assetId);
    if (
      cached?.modifiedAt !== entry.modifiedAt ||
      cached.encodedResources !== entry.encodedResources
    )
      cache.set(asset.assetId, entry);
  }

  /** Drops cached resources of assets that are no longer in the library. */
  async pruneCache(): Promise<void> {
    const { assets, access } = this.store.getState();
    const cache = await this.loadCache();
    if (!assets || access !== 'granted' || cache.size <= assets.length) return;
    const assetIds = new Set<string>();
    await forEachSliced(assets, (asset) => assetIds.add(asset.assetId));
    await forEachSliced(cache.listEntries(), ([assetId]) => {
      if (!assetIds.has(assetId)) cache.delete(assetId);
    });
  }

  private loadCache(): Promise<ResourceCache> {
    return getOrLoad(this.caches, 'resources', () =>
      PersistentMap.load(this.database, 'resources', cacheEntrySchema),
    );
  }

  private async lookUp(assets: AssetSummary[]): Promise<[AssetSummary, AssetResource[] | null][]> {
    if (assets.length === 0) return [];
    const results = await this.services.photoLibrary.getResources(
      assets.map((asset) => asset.assetId),
    );
    const cache = await this.loadCache();
    assets.forEach(({ assetId, modifiedAt }, index) => {
      const resources = results[index];
      if (resources) cache.set(assetId, createCacheEntry(modifiedAt, resources));
      else cache.delete(assetId);
    });
    this.store.setState(({ lookupRevision }) => ({ lookupRevision: lookupRevision + 1 }));
    return assets.map((asset, index) => [asset, results[index] ?? null]);
  }

  private async runListing(): Promise<readonly AssetSummary[]> {
    const access = await this.services.permissions.getStatus('photos');
    if (!hasPhotoAccess(access)) {
      this.store.setState({ access, assets: [], errorCode: null });
      throw new PortsideError('permissionDenied', `photo library access is ${access}`);
    }
    try {
      const previousAssets = this.store.getState().assets ?? [];
      const assets = await listPages(this.services.photoLibrary, previousAssets);
      this.store.setState({ access, assets, errorCode: null });
      return assets;
    } catch (error) {
      this.store.setState({ access, errorCode: getErrorCode(error) });
      throw error;
    }
  }
}
