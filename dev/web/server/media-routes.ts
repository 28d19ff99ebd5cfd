import { existsSync } from 'node:fs';
import { readFile, realpath } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { type Request, type Response, Router } from 'express';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { isVideo } from '../../fakes/library/group-files';
import { convertToFileUri, FILES_PATH, THUMBNAILS_PATH } from '../rpc/routes';
import { readCoverImage } from './cover-image';

const HEIC_EXTENSION = /\.hei[cf]$/i;
const MAX_CONVERTED_PIXEL_SIZE = 2048;
const PLAIN_FRAME = {
  create: { width: 16, height: 9, channels: 3, background: '#39424e' },
} as const;

interface MediaSource {
  /** Only files under these directories are served. */
  listDirectories(): string[];
  getThumbnailUri(assetId: string): string;
}

async function isInsideAny(filePath: string, directories: string[]): Promise<boolean> {
  if (!existsSync(filePath)) return false;
  const realPath = await realpath(filePath);
  const realDirectories = await Promise.all(
    directories.filter(existsSync).map((it) => realpath(it)),
  );
  return realDirectories.some((directory) => realPath.startsWith(directory + path.sep));
}

async function convertHeicToJpeg(filePath: string): Promise<Buffer> {
  const { width, height, data } = await decodeHeic({ buffer: await readFile(filePath) });
  return sharp(data, { raw: { width, height, channels: 4 } })
    .resize(MAX_CONVERTED_PIXEL_SIZE, MAX_CONVERTED_PIXEL_SIZE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg()
    .toBuffer();
}

/** Resolves to a JPEG for a file that iOS shows as an image and Chromium does not, else to null. */
async function convertToJpeg(filePath: string): Promise<Buffer | null> {
  if (HEIC_EXTENSION.test(filePath)) return convertHeicToJpeg(filePath);
  if (/\.(dng|tiff?)$/i.test(filePath)) return sharp(filePath).jpeg().toBuffer();
  if (isVideo(filePath)) return readCoverImage(filePath) ?? sharp(PLAIN_FRAME).jpeg().toBuffer();
  return null;
}

export function createMediaRouter(source: MediaSource): Router {
  async function sendFile(fileUri: string, request: Request, response: Response): Promise<void> {
    const filePath = fileURLToPath(fileUri);
    if (!(await isInsideAny(filePath, source.listDirectories()))) {
      response.sendStatus(404);
      return;
    }
    // A user's HTML or SVG file must not run with the server's origin.
    response.vary('Accept').set('Content-Security-Policy', 'sandbox');
    const jpeg = request.headers.accept?.startsWith('image/')
      ? await convertToJpeg(filePath)
      : null;
    if (jpeg) response.type('jpeg').send(jpeg);
    else response.sendFile(filePath, { dotfiles: 'allow' });
  }

  return Router()
    .get(`${FILES_PATH}/*path`, (request, response) =>
      sendFile(convertToFileUri(request.path), request, response),
    )
    .get(`${THUMBNAILS_PATH}/:assetId`, (request, response) =>
      sendFile(source.getThumbnailUri(request.params.assetId), request, response),
    );
}
