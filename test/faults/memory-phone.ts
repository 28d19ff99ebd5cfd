import {
  PortsideError,
  type AssetDetails,
  type FileSource,
  type LifecycleState,
  type ResourceType,
} from '@portside/core';
import { hashBytes } from './memory-volume';

export interface MemoryAsset {
  details: AssetDetails;
  resources: { type: ResourceType; filename: string; bytes: Buffer }[];
}

export interface AssetTemplate extends Partial<AssetDetails> {
  assetId: string;
  filenames: Partial<Record<ResourceType, string>>;
  /** The `assetId` of the asset whose bytes this one has. Every content starts with such an id. */
  contentKey?: string;
}

export type MemoryPhone = ReturnType<typeof createMemoryPhone>;

const CREATED_AT = Date.UTC(2026, 4, 14, 12);

/** Every file has the same size, so that only content tells two of them apart. */
const FILE_BYTE_SIZE = 64;

/** The services that a backup needs apart from its target. Their state outlives the app's process. */
export function createMemoryPhone(templates: readonly AssetTemplate[]) {
  const assets = new Map<string, MemoryAsset>();
  const deletedAssets: MemoryAsset[] = [];
  /** Every content that a resource has ever had. */
  const contents = new Set<string>();
  const duplicateIds = templates.flatMap(({ assetId, contentKey }) =>
    contentKey ? [assetId, contentKey] : [],
  );
  const items = new Map<string, string>();
  const secrets = new Map<string, string>();

  function createResource(type: ResourceType, filename: string, contentKey: string) {
    const content = `${contentKey} ${type}`.padEnd(FILE_BYTE_SIZE, '.');
    contents.add(content);
    return { type, filename, bytes: Buffer.from(content) };
  }

  function readSource(source: FileSource): Buffer {
    const resource = assets.get(source.assetId)?.resources[Number(source.resourceId)];
    if (!resource) throw new PortsideError('sourceMissing', `no asset ${source.assetId}`);
    return resource.bytes;
  }

  for (const { filenames, contentKey, ...template } of templates) {
    const details: AssetDetails = {
      mediaType: filenames.video ? 'video' : 'photo',
      createdAt: CREATED_AT,
      modifiedAt: CREATED_AT,
      isFavorite: false,
      isDeletable: true,
      burstId: null,
      durationSec: null,
      location: null,
      albumNames: [],
      ...template,
    };
    const resources = Object.entries(filenames).map(([type, filename]) =>
      createResource(type as ResourceType, filename, contentKey ?? template.assetId),
    );
    assets.set(template.assetId, { details, resources });
  }

  const photoLibrary = {
    listAssets: async (offset: number, limit: number) =>
      [...assets.values()].slice(offset, offset + limit).map((asset) => asset.details),
    getAssets: async (assetIds: string[]) =>
      assetIds.flatMap((id) => assets.get(id)?.details ?? []),
    getResources: async (assetIds: string[]) =>
      assetIds.map(
        (assetId) =>
          assets.get(assetId)?.resources.map(({ type, filename, bytes }, index) => {
            return { id: String(index), type, filename, byteSize: bytes.length, isLocal: true };
          }) ?? null,
      ),
    /** Deleting any frame deletes its whole burst. */
    async deleteAssets(assetIds: string[]) {
      phone.promptSizes.push(assetIds.length);
      if (phone.declinesDeletion) return;
      const requestedIds = new Set(assetIds);
      const burstIds = new Set(assetIds.flatMap((id) => assets.get(id)?.details.burstId ?? []));
      const removedAssets = [...assets.values()].filter(
        ({ details }) => requestedIds.has(details.assetId) || burstIds.has(details.burstId),
      );
      removedAssets.forEach((asset) => assets.delete(asset.details.assetId));
      deletedAssets.push(...removedAssets);
      phone.onDeletion(removedAssets);
    },
  };

  const phone = {
    assets,
    deletedAssets,
    contents,
    duplicateIds,
    /** True once one of two identical assets is edited, which gives each its own copy. */
    hasDivergedDuplicate: false,
    readSource,
    promptSizes: [] as number[],
    declinesDeletion: false,
    lifecycleState: 'active' as LifecycleState,
    onDeletion(_assets: MemoryAsset[]) {},
    /** Replaces the render and the adjustment data with new bytes of the same size. */
    editAsset(asset: MemoryAsset) {
      const { assetId, modifiedAt } = asset.details;
      const contentKey = `${assetId} ${modifiedAt}`;
      phone.hasDivergedDuplicate ||= duplicateIds.includes(assetId);
      asset.details = { ...asset.details, modifiedAt: modifiedAt + 1 };
      asset.resources = [
        ...asset.resources.filter(({ type }) => !/^(fullSize|adjustment)/.test(type)),
        createResource('fullSizePhoto', 'FullSizeRender.jpg', contentKey),
        createResource('adjustmentData', 'Adjustments.plist', contentKey),
      ];
    },
    /** Leaves `modifiedAt` as it is, as Photos does. */
    addToAlbum(asset: MemoryAsset) {
      const { albumNames } = asset.details;
      asset.details = { ...asset.details, albumNames: [...albumNames, `${albumNames.length}`] };
    },
    /** The services whose every method is asynchronous. */
    devices: {
      photoLibrary,
      sourceReader: {
        hashSource: async (source, options) => hashBytes(readSource(source), options),
      },
      storage: {
        getAllKeys: async () => [...items.keys()],
        getItem: async (key: string) => items.get(key) ?? null,
        setItem: async (key: string, value: string) => void items.set(key, value),
        removeMany: async (keys: string[]) => keys.forEach((key) => items.delete(key)),
      },
      secrets: {
        getSecret: async (key: string) => secrets.get(key) ?? null,
        setSecret: async (key: string, value: string) => void secrets.set(key, value),
        removeSecret: async (key: string) => void secrets.delete(key),
      },
      phone: {
        getName: async () => 'iPhone',
        getCapacity: async () => ({ totalBytes: 128e9, freeBytes: 50e6 }),
      },
      permissions: { getStatus: async () => 'granted' },
    },
    lifecycle: { getState: () => phone.lifecycleState, subscribe: () => () => {} },
  };
  return phone;
}
