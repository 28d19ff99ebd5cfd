import type { Thumbnail } from '@portside/core';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useEngine } from './contexts';

/** Sharp in a three-column grid on a 3× screen. Every view shares it, and so shares the cache. */
const THUMBNAIL_PIXEL_SIZE = 480;

export interface ThumbnailSource {
  /** Relative to the connected drive's root. */
  path: string;
  byteSize: number;
  modifiedAt: number;
}

/** Null while it loads, and if it cannot be made. A new `file`, or unmounting, cancels the work. */
export function useDriveThumbnail(file: ThumbnailSource | null): Thumbnail | null {
  const { drives, services } = useEngine();
  const connection = useStore(drives.store, (state) => state.connection);
  const [result, setResult] = useState<{ cacheKey: string; thumbnail: Thumbnail } | null>(null);
  const path = file?.path;
  const cacheKey = `${connection?.driveId}/${path}/${file?.byteSize}/${file?.modifiedAt}`;

  useEffect(() => {
    if (!connection || path === undefined) return;
    const controller = new AbortController();
    const { signal } = controller;
    const fileUri = connection.volume.getFileUri(path);
    services.mediaInspector
      .createThumbnail({ fileUri, cacheKey, maxPixelSize: THUMBNAIL_PIXEL_SIZE, signal })
      .then((thumbnail) => signal.aborted || setResult({ cacheKey, thumbnail }))
      .catch((error: unknown) => signal.aborted || services.logError(error));
    return () => controller.abort();
  }, [connection, path, cacheKey, services]);

  return result?.cacheKey === cacheKey ? result.thumbnail : null;
}
