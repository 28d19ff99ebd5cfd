import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import {
  PortsideError,
  type AssetDetails,
  type AssetResource,
  type AssetSummary,
  type PermissionStatus,
  type PhotoLibrary,
} from '@portside/core';
import { createEmitter } from '../emitter';
import { readPlayableDuration } from '../media/movie';
import type { ShowPrompt } from '../prompts';
import { sleep } from '../sleep';
import type { ResourceSource } from '../sources';
import type { AssetAttributes } from './attributes';
import { createCatalog, type CatalogAsset } from './catalog';

export interface FakeLibraryOptions {
  libraryDirectory: string;
  stateDirectory: string;
  getPermissionStatus: () => PermissionStatus;
  showPrompt: ShowPrompt;
}

export function createFakeLibrary(options: FakeLibraryOptions) {
  const catalog = createCatalog(options.libraryDirectory, options.stateDirectory);
  const changes = createEmitter();
  let snapshot: AssetSummary[] = [];
  let selectedAssetIds = new Set<string>();
  let lookupLatencyMs = 0;
  let isCloudReachable = true;

  function assertAccess() {
    const status = options.getPermissionStatus();
    if (status === 'granted' || status === 'limited') return;
    throw new PortsideError('permissionDenied', `photos permission is ${status}`);
  }

  const isVisible = ({ summary, isImported }: CatalogAsset) =>
    options.getPermissionStatus() !== 'limited' ||
    isImported ||
    selectedAssetIds.has(summary.assetId);

  function findAsset(assetId: string): CatalogAsset | null {
    assertAccess();
    const asset = catalog.findAsset(assetId);
    return asset && isVisible(asset) ? asset : null;
  }

  /** Deleting a burst's representative, here its oldest frame, deletes every frame. */
  function listCascadedAssetIds(assets: AssetSummary[]): string[] {
    if (assets.every((asset) => asset.burstId === null)) return [];
    const frames = catalog.listAssets().map((asset) => asset.summary);
    const representativeIds = new Map(frames.map((frame) => [frame.burstId, frame.assetId]));
    const burstIds = new Set(
      assets
        .filter(({ burstId, assetId }) => burstId && representativeIds.get(burstId) === assetId)
        .map((asset) => asset.burstId),
    );
    return frames.filter((frame) => burstIds.has(frame.burstId)).map((frame) => frame.assetId);
  }

  const photoLibrary: PhotoLibrary = {
    async listAssets(offset, limit) {
      assertAccess();
      if (offset === 0) {
        snapshot = catalog
          .listAssets()
          .filter(isVisible)
          .map((asset) => asset.summary);
      }
      return snapshot.slice(offset, offset + limit);
    },
    getAssets: async (assetIds) =>
      assetIds.flatMap((assetId) => findAsset(assetId) ?? []).map(toDetails),
    async getResources(assetIds) {
      await sleep(lookupLatencyMs * assetIds.length);
      return assetIds.map(findAsset).map((asset) => asset && toResources(asset));
    },
    async deleteAssets(assetIds) {
      const assets = assetIds.flatMap((assetId) => findAsset(assetId)?.summary ?? []);
      if (assets.length === 0) return;
      const undeletable = assets.find((asset) => !asset.isDeletable);
      if (undeletable) {
        throw new PortsideError('deletionFailed', `asset is undeletable: ${undeletable.assetId}`);
      }
      const existingIds = assets.map((asset) => asset.assetId);
      const answer = await options.showPrompt({ kind: 'deletion', assetIds: existingIds });
      if (answer === 'decline') return;
      catalog.deleteAssets([...existingIds, ...listCascadedAssetIds(assets)]);
      changes.emit();
    },
    async importAsset(request) {
      assertAccess();
      const assetId = await catalog.importAsset(request).catch((error: unknown) => {
        throw new PortsideError('importFailed', String(error), { cause: error });
      });
      changes.emit();
      return assetId;
    },
    getThumbnailUri: (assetId) =>
      pathToFileURL(
        catalog.findAsset(assetId)?.primaryFilePath ?? join(options.libraryDirectory, assetId),
      ).href,
    subscribe: changes.subscribe,
  };

  /** Returns the absolute path of a resource's bytes. */
  function locateResource({ assetId, resourceId, allowsDownload }: ResourceSource): string {
    const asset = findAsset(assetId);
    const file = asset?.files.find(({ path }) => path === resourceId);
    if (!asset || !file) throw new PortsideError('sourceMissing', `no resource ${resourceId}`);
    if (asset.attributes.isCloudOnly && !(allowsDownload && isCloudReachable)) {
      const code = allowsDownload ? 'cloudDownloadFailed' : 'cloudOnly';
      throw new PortsideError(code, `resource is only in iCloud: ${resourceId}`);
    }
    return file.filePath;
  }

  const controls = {
    getDirectory: () => options.libraryDirectory,
    /** Every asset on the phone, whatever the permission, newest first. */
    listAssetIds: () => catalog.listAssets().map((asset) => asset.summary.assetId),
    editMetadata(assetId: string, update: AssetAttributes) {
      catalog.editAttributes(assetId, update);
      changes.emit();
    },
    /** Deletes as the user does in the Photos app, with no prompt. */
    removeAssets(assetIds: readonly string[]) {
      catalog.deleteAssets(assetIds);
      changes.emit();
    },
    /** Notifies subscribers, for use after changing files in the library directory. */
    signalChange: () => changes.emit(),
    /** The assets that are visible with limited access. Initially none. */
    setLimitedSelection(assetIds: readonly string[]) {
      selectedAssetIds = new Set(assetIds);
      changes.emit();
    },
    /** Time that `getResources` takes for each asset. */
    setLookupLatency(latencyMs: number) {
      lookupLatencyMs = latencyMs;
    },
    setCloudReachable(isReachable: boolean) {
      isCloudReachable = isReachable;
    },
  };

  return { photoLibrary, locateResource, controls };
}

function toDetails({ summary, attributes, primaryFilePath }: CatalogAsset): AssetDetails {
  const { durationSec, location = null, albumNames = [] } = attributes;
  const readDuration = () =>
    summary.mediaType === 'video' ? readPlayableDuration(primaryFilePath) : null;
  return { ...summary, durationSec: durationSec ?? readDuration(), location, albumNames };
}

function toResources({ files, attributes }: CatalogAsset): AssetResource[] {
  const { hasKnownSize = true, isCloudOnly = false } = attributes;
  return files.map(({ path, type, filename, byteSize }) => ({
    id: path,
    type,
    filename,
    byteSize: hasKnownSize ? byteSize : null,
    isLocal: !isCloudOnly,
  }));
}
