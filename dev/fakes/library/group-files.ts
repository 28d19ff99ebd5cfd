import { posix } from 'node:path';
import { sortResources, type ResourceType } from '@portside/core';

export interface LibraryFile {
  /** Relative to the directory that holds the asset, separated by `/`. */
  path: string;
  filename: string;
  type: ResourceType;
}

const IMAGE_EXTENSION = /\.(jpe?g|hei[cf]|hif|png|gif|webp|avif|tiff?|bmp|jxl)$/i;
const RAW_EXTENSION = /\.(dng|cr[23]|nef|arw|raf|orf|rw2|raw)$/i;
const VIDEO_EXTENSION = /\.(mov|mp4|m4v|3gp|avi|mkv|mts|webm)$/i;
const EDITED_SUFFIX = /_edited$/;

const isImage = (name: string) => IMAGE_EXTENSION.test(name) || RAW_EXTENSION.test(name);
const isEdited = (name: string) => EDITED_SUFFIX.test(posix.parse(name).name);
export const isVideo = (name: string) => VIDEO_EXTENSION.test(name);

/** Groups one directory's files by stem. The keys are `assetId`s; the primary file is first. */
export function groupFiles(directoryPath: string, filenames: string[]): Map<string, LibraryFile[]> {
  const groups = new Map<string, string[]>();
  for (const filename of [...filenames].sort()) {
    const stem = posix.parse(filename).name.replace(EDITED_SUFFIX, '');
    groups.set(stem, [...(groups.get(stem) ?? []), filename]);
  }
  const assets = new Map<string, LibraryFile[]>();
  for (const group of groups.values()) {
    const primaryName = findPrimary(group.filter((name) => !isEdited(name))) ?? findPrimary(group);
    if (!primaryName) continue;
    const files = group.map((filename) => ({
      path: posix.join(directoryPath, filename),
      filename,
      type: getResourceType(filename, primaryName),
    }));
    assets.set(posix.join(directoryPath, primaryName), sortResources(files));
  }
  return assets;
}

function findPrimary(filenames: string[]): string | undefined {
  return (
    filenames.find((name) => IMAGE_EXTENSION.test(name)) ??
    filenames.find(isImage) ??
    filenames.find(isVideo)
  );
}

function getResourceType(filename: string, primaryName: string): ResourceType {
  if (filename === primaryName) return isImage(filename) ? 'photo' : 'video';
  if (isImage(filename)) return isEdited(filename) ? 'fullSizePhoto' : 'alternatePhoto';
  if (isVideo(filename) && isImage(primaryName)) {
    return isEdited(filename) ? 'fullSizePairedVideo' : 'pairedVideo';
  }
  if (isVideo(filename) && isEdited(filename)) return 'fullSizeVideo';
  return /\.aae$/i.test(filename) ? 'adjustmentData' : 'other';
}
