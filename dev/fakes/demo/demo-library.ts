import { mkdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { CLIP_SCENE_INDEXES, renderScene, writePaddedFile, writeVideoFile } from './media-files';
import { createRandom, getCyclic } from './random';

const MEGABYTE = 1_000_000;
const HOUR_MS = 3_600_000;
const FIRST_FILE_NUMBER = 4021;
const DISTINCT_SCENE_COUNT = 56;
const EDITED_PHOTO_INDEX = 5;
const RAW_PHOTO_INDEX = 14;
const BURST_PHOTO_INDEXES = [16, 17, 18];
const ALBUM_NAMES = ['Lake District', 'Summer by the Sea', 'Weekend Trips'];

export interface DemoLibraryOptions {
  photoCount: number;
  /** One video for each size, in bytes. Sparse padding makes a size free until it is copied. */
  videoByteSizes: readonly number[];
  /** How many of the oldest photos are only in iCloud. */
  cloudOnlyCount?: number;
  /** Makes each photo one file: no Live Photo, edit, RAW pair or burst. */
  isPlain?: boolean;
}

/** About 1.2 GB: enough for Panic Mode's smallest target. */
export const DEFAULT_DEMO_LIBRARY: DemoLibraryOptions = {
  photoCount: 36,
  videoByteSizes: [412, 268, 174, 121, 83, 46].map((megabytes) => megabytes * MEGABYTE),
};

/** Writes a photo's files, and resolves to their extensions and suffixes, the primary one first. */
async function writePhoto(
  stemPath: string,
  photoIndex: number,
  isPlain: boolean,
): Promise<string[]> {
  const random = createRandom(photoIndex);
  const pickByteSize = () => Math.round(random(1.6, 3.8) * MEGABYTE);
  const isBurstFrame = !isPlain && BURST_PHOTO_INDEXES.includes(photoIndex);
  const sceneIndex = isBurstFrame
    ? getCyclic(BURST_PHOTO_INDEXES, 0)
    : photoIndex % DISTINCT_SCENE_COUNT;
  const jpeg = await renderScene(sceneIndex);
  await writePaddedFile(`${stemPath}.JPG`, jpeg, pickByteSize());
  if (isPlain) return ['.JPG'];

  if (CLIP_SCENE_INDEXES.includes(sceneIndex)) {
    await writeVideoFile(`${stemPath}.MOV`, CLIP_SCENE_INDEXES.indexOf(sceneIndex), pickByteSize());
    return ['.JPG', '.MOV'];
  }
  if (photoIndex === EDITED_PHOTO_INDEX) {
    const editedJpeg = await sharp(jpeg).modulate({ saturation: 1.3 }).toBuffer();
    await writePaddedFile(`${stemPath}_edited.JPG`, editedJpeg, pickByteSize());
    await writeFile(`${stemPath}.AAE`, '<plist version="1.0"><dict/></plist>\n');
    return ['.JPG', '_edited.JPG', '.AAE'];
  }
  if (photoIndex === RAW_PHOTO_INDEX) {
    await writePaddedFile(`${stemPath}.DNG`, await sharp(jpeg).tiff().toBuffer(), 24 * MEGABYTE);
    return ['.JPG', '.DNG'];
  }
  return ['.JPG'];
}

/** Writes a library for the fake photo library to read, dated over the last five months. */
export async function writeDemoLibrary(
  directory: string,
  options: DemoLibraryOptions,
): Promise<void> {
  const { photoCount, videoByteSizes, cloudOnlyCount = 0, isPlain = false } = options;
  const assetCount = photoCount + videoByteSizes.length;
  const getStem = (ageIndex: number) => `IMG_${FIRST_FILE_NUMBER + assetCount - 1 - ageIndex}`;
  const yesterdayEvening = new Date(Date.now() - 24 * HOUR_MS).setHours(18, 42, 0, 0);

  // Ages are squared, so that the latest month is the fullest.
  async function setCreationDate(filename: string, ageIndex: number): Promise<void> {
    const ageDayCount = Math.floor((ageIndex / assetCount) ** 2 * 150);
    const date = new Date(yesterdayEvening - ageDayCount * 24 * HOUR_MS - ageIndex * 97_000);
    await utimes(path.join(directory, filename), date, date);
  }

  // Videos are spread evenly among the photos.
  const videoAgeIndexes = videoByteSizes.map((_, index) =>
    Math.floor(((index + 0.5) * assetCount) / videoByteSizes.length),
  );
  const photoAgeIndexes = [...Array(assetCount).keys()].filter(
    (ageIndex) => !videoAgeIndexes.includes(ageIndex),
  );

  await mkdir(directory, { recursive: true });
  for (const [videoIndex, ageIndex] of videoAgeIndexes.entries()) {
    const filename = `${getStem(ageIndex)}.MOV`;
    await writeVideoFile(
      path.join(directory, filename),
      videoIndex,
      getCyclic(videoByteSizes, videoIndex),
    );
    await setCreationDate(filename, ageIndex);
  }
  const entries = await Promise.all(
    photoAgeIndexes.map(async (ageIndex, photoIndex) => {
      const stem = getStem(ageIndex);
      const endings = await writePhoto(path.join(directory, stem), photoIndex, isPlain);
      for (const ending of endings) await setCreationDate(stem + ending, ageIndex);
      const attributes = {
        isFavorite: photoIndex % 7 === 1,
        isCloudOnly: photoIndex >= photoCount - cloudOnlyCount,
        albumNames: photoIndex % 4 === 0 ? [getCyclic(ALBUM_NAMES, photoIndex)] : [],
        burstId: !isPlain && BURST_PHOTO_INDEXES.includes(photoIndex) ? 'burst-1' : undefined,
      };
      return [`${stem}.JPG`, attributes] as const;
    }),
  );
  await writeFile(
    path.join(directory, 'library.json'),
    JSON.stringify(Object.fromEntries(entries), null, 2),
  );
}
