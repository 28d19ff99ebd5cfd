import { getErrorCode, PortsideError, type MediaInspector } from '@portside/core';
import { NativeMedia } from 'portside-native';
import { callNative, runOperation } from './native-call';

export function createMediaInspector(): MediaInspector {
  return {
    async createThumbnail({ fileUri, cacheKey, maxPixelSize, signal }) {
      try {
        return await runOperation({ signal }, (operationId) =>
          NativeMedia.createThumbnail(operationId, fileUri, cacheKey, Math.ceil(maxPixelSize)),
        );
      } catch (error) {
        if (getErrorCode(error) === 'cancelled') throw error;
        throw new PortsideError('sourceUnreadable', `no thumbnail for ${fileUri}`, {
          cause: error,
        });
      }
    },

    getPlayableDuration: (fileUri) => callNative(() => NativeMedia.getPlayableDuration(fileUri)),
  };
}
