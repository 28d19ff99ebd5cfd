import { z } from 'zod';

/** Times are milliseconds since the Unix epoch, within the range of `Date`. */
export const timestampSchema = z.number().min(-8.64e15).max(8.64e15);
export const byteCountSchema = z.int().nonnegative();
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

export const fileDigestSchema = z.object({
  byteSize: byteCountSchema,
  /** SHA-256 of the first `CONTENT_HASH_PREFIX_BYTES`, followed by `byteSize` in decimal ASCII. */
  contentHash: sha256Schema,
  /** SHA-256 of the whole file. */
  sha256: sha256Schema,
});
export type FileDigest = z.infer<typeof fileDigestSchema>;

export function hasSameDigest(left: FileDigest, right: FileDigest): boolean {
  return (
    left.sha256 === right.sha256 &&
    left.byteSize === right.byteSize &&
    left.contentHash === right.contentHash
  );
}

export const mediaTypeSchema = z.enum(['photo', 'video']);
export type MediaType = z.infer<typeof mediaTypeSchema>;

/** In order of precedence: an asset's primary resource is the one whose type comes first. */
export const resourceTypeSchema = z.enum([
  'photo',
  'video',
  'alternatePhoto',
  'pairedVideo',
  'audio',
  'fullSizePhoto',
  'fullSizeVideo',
  'fullSizePairedVideo',
  'adjustmentData',
  'adjustmentBasePhoto',
  'adjustmentBaseVideo',
  'adjustmentBasePairedVideo',
  'other',
]);
export type ResourceType = z.infer<typeof resourceTypeSchema>;

const ORIGINAL_TYPES: readonly ResourceType[] = [
  'photo',
  'video',
  'alternatePhoto',
  'pairedVideo',
  'audio',
];

/** True for what the camera produced; false for edits and unknown types. */
export function isOriginalResource(type: ResourceType): boolean {
  return ORIGINAL_TYPES.includes(type);
}

export const assetResourceSchema = z.object({
  /** Identifies the resource within its asset. Opaque outside the `PhotoLibrary`. */
  id: z.string(),
  type: resourceTypeSchema,
  filename: z.string(),
  /** Null when the library does not report a size. */
  byteSize: byteCountSchema.nullable(),
  /** False when the bytes are only in iCloud. */
  isLocal: z.boolean(),
});
export type AssetResource = z.infer<typeof assetResourceSchema>;

/** What the library lists quickly. */
export interface AssetSummary {
  assetId: string;
  mediaType: MediaType;
  createdAt: number;
  /** Also advances when only metadata changes. */
  modifiedAt: number;
  isFavorite: boolean;
  isDeletable: boolean;
  burstId: string | null;
}

/** What exists only in the library's database, and so has to be kept in the manifest. */
export const assetMetadataSchema = z.object({
  mediaType: mediaTypeSchema,
  createdAt: timestampSchema,
  modifiedAt: timestampSchema,
  isFavorite: z.boolean(),
  durationSec: z.number().nonnegative().nullable(),
  location: z.object({ latitude: z.number(), longitude: z.number() }).nullable(),
  albumNames: z.array(z.string()),
});
export type AssetMetadata = z.infer<typeof assetMetadataSchema>;

export type AssetDetails = AssetSummary & AssetMetadata;

/** An asset whose resources have been looked up. Its `contentHash` is in the manifest. */
export interface MediaItem extends AssetSummary {
  /** Filename of the primary resource. */
  filename: string;
  /** Sum of the known resource sizes. */
  byteSize: number;
  resources: AssetResource[];
}

/** Returns the resources with the primary one first. */
export function sortResources<Resource extends { type: ResourceType }>(
  resources: readonly Resource[],
): Resource[] {
  const types = resourceTypeSchema.options;
  return [...resources].sort((left, right) => types.indexOf(left.type) - types.indexOf(right.type));
}

export function sumByteSizes(files: readonly { byteSize: number | null }[]): number {
  return files.reduce((total, file) => total + (file.byteSize ?? 0), 0);
}

export function getPrimaryFilename(resources: readonly AssetResource[]): string {
  return sortResources(resources)[0]?.filename ?? '';
}

export function createMediaItem(asset: AssetSummary, resources: AssetResource[]): MediaItem {
  const filename = getPrimaryFilename(resources);
  return { ...asset, filename, byteSize: sumByteSizes(resources), resources };
}

export function isCloudOnly(resources: readonly AssetResource[]): boolean {
  return resources.some((resource) => !resource.isLocal);
}

export function extractMetadata(asset: AssetMetadata): AssetMetadata {
  const { mediaType, createdAt, modifiedAt, isFavorite, durationSec, location } = asset;
  return {
    mediaType,
    createdAt,
    modifiedAt,
    isFavorite,
    durationSec,
    location: location && { latitude: location.latitude, longitude: location.longitude },
    albumNames: [...asset.albumNames].sort(),
  };
}

export function hasSameMetadata(left: AssetMetadata, right: AssetMetadata): boolean {
  return JSON.stringify(extractMetadata(left)) === JSON.stringify(extractMetadata(right));
}
