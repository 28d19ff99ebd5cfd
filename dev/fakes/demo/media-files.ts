import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readFile, rename, truncate, writeFile } from 'node:fs/promises';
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

const MAX_CLIP_BYTES = 150_000;
const MAX_POSTER_BYTES = 100_000;
/** In a demo video, this is followed by the poster's length (32 bits, big-endian) and its JPEG. */
const POSTER_MARKER = Buffer.from('portside-poster');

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

/** Writes a playable clip that ends in a `free` box, which holds its poster and the padding. */
export async function writeVideoFile(
  filePath: string,
  clipIndex: number,
  byteSize: number,
): Promise<void> {
  const sceneIndex = getCyclic(CLIP_SCENE_INDEXES, clipIndex);
  const clip = await readFile(getClipPath(sceneIndex));
  const poster = await sharp(await renderScene(sceneIndex))
    .resize(640)
    .jpeg()
    .toBuffer();
  const posterLength = Buffer.alloc(4);
  posterLength.writeUInt32BE(poster.length);
  // A box size of 0 means that the box extends to the end of the file.
  const boxHeader = Buffer.from('\0\0\0\0free');
  await writePaddedFile(
    filePath,
    Buffer.concat([clip, boxHeader, POSTER_MARKER, posterLength, poster]),
    byteSize,
  );
}

/** Resolves to the JPEG that `writeVideoFile` embedded, or to null for any other file. */
export async function readVideoPoster(filePath: string): Promise<Buffer | null> {
  const file = await open(filePath);
  const { buffer } = await file
    .read(Buffer.alloc(MAX_CLIP_BYTES + MAX_POSTER_BYTES))
    .finally(() => file.close());
  const markerOffset = buffer.indexOf(POSTER_MARKER);
  if (markerOffset === -1) return null;
  const posterOffset = markerOffset + POSTER_MARKER.length + 4;
  return buffer.subarray(posterOffset, posterOffset + buffer.readUInt32BE(posterOffset - 4));
}
