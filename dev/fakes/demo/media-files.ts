import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { getCyclic } from './random';
import { drawScene } from './scenes';

const CACHE_DIRECTORY = fileURLToPath(
  new URL('../../../node_modules/.cache/portside-demo', import.meta.url),
);

/** The scenes that `clips/` holds a video of. */
export const CLIP_SCENE_INDEXES = [11, 0, 4, 3, 2];

// A box size of 0 means that the box extends to the end of the file.
const FREE_BOX_HEADER = Buffer.from('\0\0\0\0free');

export function getClipPath(sceneIndex: number): string {
  return fileURLToPath(new URL(`clips/scene-${sceneIndex}.mp4`, import.meta.url));
}

/** Resolves to a JPEG, from a cache that several processes may share. */
export async function renderScene(sceneIndex: number): Promise<Buffer> {
  const svg = drawScene(sceneIndex);
  const cachePath = path.join(
    CACHE_DIRECTORY,
    `${createHash('sha256').update(svg).digest('hex')}.jpg`,
  );
  if (existsSync(cachePath)) return readFile(cachePath);

  const jpeg = await sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, jpeg);
  await rename(temporaryPath, cachePath);
  return jpeg;
}

/** The filename follows `content`, so that no two files are duplicates. The padding is sparse. */
export async function writePaddedFile(
  filePath: string,
  content: Buffer,
  byteSize: number,
): Promise<void> {
  const bytes = Buffer.concat([content, Buffer.from(path.basename(filePath))]);
  await writeFile(filePath, bytes);
  if (byteSize > bytes.length) await truncate(filePath, byteSize);
}

/** Writes a playable clip, padded with a `free` box. Its cover image is its first frame. */
export async function writeVideoFile(
  filePath: string,
  clipIndex: number,
  byteSize: number,
): Promise<void> {
  const clip = await readFile(getClipPath(getCyclic(CLIP_SCENE_INDEXES, clipIndex)));
  await writePaddedFile(filePath, Buffer.concat([clip, FREE_BOX_HEADER]), byteSize);
}
