import { resourceTypeSchema, type ResourceType } from '@portside/core';

/** Raw values of `PHAssetResourceType`. */
const TYPE_CODES: Record<ResourceType, number | null> = {
  photo: 1,
  video: 2,
  audio: 3,
  alternatePhoto: 4,
  fullSizePhoto: 5,
  fullSizeVideo: 6,
  adjustmentData: 7,
  adjustmentBasePhoto: 8,
  pairedVideo: 9,
  fullSizePairedVideo: 10,
  adjustmentBasePairedVideo: 11,
  adjustmentBaseVideo: 12,
  other: null,
};

export function decodeResourceType(typeCode: number): ResourceType {
  return resourceTypeSchema.options.find((type) => TYPE_CODES[type] === typeCode) ?? 'other';
}

/** Null for `other`, which Photos cannot import. */
export function encodeResourceType(type: ResourceType): number | null {
  return TYPE_CODES[type];
}
