import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { access, mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { PortsideError, type MediaInspector, type ThumbnailRequest } from '@portside/core';
import { assertNotAborted, toPortsideError } from '@portside/node-volume';
import { isVideo } from '../library/group-files';
import { loadSharp } from './codecs.cjs';
import { readPlayableDuration } from './movie';

const HEIF_EXTENSION = /\.hei[cf]$/i;

/** sharp decodes neither video nor HEIC, so such a file is its own thumbnail. */
export function createFakeMediaInspector(cacheDirectory: string): MediaInspector {
  async function createThumbnail({ fileUri, cacheKey, maxPixelSize }: ThumbnailRequest) {
    const filePath = fileURLToPath(fileUri);
    await access(filePath);
    if (HEIF_EXTENSION.test(filePath)) return { uri: fileUri, durationSec: null };
    if (isVideo(filePath)) {
      const durationSec = readPlayableDuration(filePath);
      if (durationSec === null) throw new Error(`movie is not playable: ${filePath}`);
      return { uri: fileUri, durationSec };
    }
    const keyHash = createHash('sha256').update(cacheKey).digest('hex');
    const thumbnailPath = join(cacheDirectory, `${keyHash}-${maxPixelSize}.jpg`);
    if (!existsSync(thumbnailPath)) {
      const sharp = loadSharp();
      const temporaryPath = join(cacheDirectory, randomUUID());
      await mkdir(cacheDirectory, { recursive: true });
      await sharp(filePath)
        .rotate()
        .resize(maxPixelSize, maxPixelSize, { fit: 'inside', withoutEnlargement: true })
        .jpeg()
        .toFile(temporaryPath);
      await rename(temporaryPath, thumbnailPath);
    }
    return { uri: pathToFileURL(thumbnailPath).href, durationSec: null };
  }

  return {
    async createThumbnail(request) {
      assertNotAborted(request.signal);
      const thumbnail = await createThumbnail(request).catch((error: unknown) => {
        throw new PortsideError('sourceUnreadable', String(error), { cause: error });
      });
      assertNotAborted(request.signal);
      return thumbnail;
    },
    async getPlayableDuration(fileUri) {
      try {
        return readPlayableDuration(fileURLToPath(fileUri));
      } catch (error) {
        throw toPortsideError(error);
      }
    },
  };
}
