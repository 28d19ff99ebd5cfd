import {
  catchErrorCode,
  getErrorCode,
  isOriginalResource,
  PortsideError,
  type AssetResource,
  type ImportRequest,
  type PhotoLibrary,
} from '@portside/core';
import { NativePhotos, type NativeResource } from 'portside-native';
import { callNative } from './native-call';
import { decodeResourceType, encodeResourceType } from './resource-types';

function decodeResource({ typeCode, ...resource }: NativeResource): AssetResource {
  return { ...resource, type: decodeResourceType(typeCode) };
}

async function createAsset({ resources, metadata }: ImportRequest): Promise<string> {
  if (resources.length === 0) {
    throw new PortsideError('importFailed', 'resources has no type that Photos can import');
  }
  const nativeResources = resources.map(({ type, filename, fileUri }) => ({
    typeCode: encodeResourceType(type),
    filename,
    fileUri,
  }));
  return callNative(() => NativePhotos.importAsset({ resources: nativeResources, metadata }));
}

/** Photos may refuse the resources of an edit. The originals alone then make an unedited asset. */
async function importAsset(request: ImportRequest): Promise<string> {
  const resources = request.resources.filter(({ type }) => encodeResourceType(type) !== null);
  const originals = resources.filter(({ type }) => isOriginalResource(type));
  try {
    return await createAsset({ ...request, resources });
  } catch (error) {
    const canRetry = originals.length > 0 && originals.length < resources.length;
    if (getErrorCode(error) !== 'importFailed' || !canRetry) throw error;
    return createAsset({ ...request, resources: originals });
  }
}

export function createPhotoLibrary(): PhotoLibrary {
  return {
    listAssets: (offset, limit) => callNative(() => NativePhotos.listAssets(offset, limit)),
    getAssets: (assetIds) => callNative(() => NativePhotos.getAssets(assetIds)),

    async getResources(assetIds) {
      const resourceLists = await callNative(() => NativePhotos.getResources(assetIds));
      return resourceLists.map((resources) => resources && resources.map(decodeResource));
    },

    // camera-roll's deletion cannot find the frames of a burst that the user has not picked.
    deleteAssets: (assetIds) =>
      catchErrorCode(
        callNative(() => NativePhotos.deleteAssets(assetIds)),
        'cancelled',
        undefined,
      ),

    importAsset,

    // camera-roll registers React Native's image loader for this scheme.
    getThumbnailUri: (assetId) => `ph://${assetId}`,

    subscribe(listener) {
      const subscription = NativePhotos.onLibraryChange(() => listener());
      return () => subscription.remove();
    },
  };
}
