import { z } from 'zod';
import {
  byteCountSchema,
  isCloudOnly,
  resourceTypeSchema,
  sumByteSizes,
  type AssetResource,
} from '../model/media';
import { parseJson } from '../support/json';

/**
 * One asset's last lookup. Every launch loads one for each asset and reads only its totals, so the
 * resources stay encoded, which takes less than half of the memory.
 */
export const cacheEntrySchema = z.object({
  modifiedAt: z.number(),
  /** Sum of the known resource sizes. */
  byteSize: z.number(),
  isCloudOnly: z.boolean(),
  encodedResources: z.string(),
});
export type CacheEntry = z.infer<typeof cacheEntrySchema>;

const resourceRowsSchema = z.compile(
  z.array(
    z.tuple([z.string(), resourceTypeSchema, z.string(), byteCountSchema.nullable(), z.boolean()]),
  ),
);

export function createCacheEntry(modifiedAt: number, resources: AssetResource[]): CacheEntry {
  const rows: z.infer<typeof resourceRowsSchema> = resources.map(
    ({ id, type, filename, byteSize, isLocal }) => [id, type, filename, byteSize, isLocal],
  );
  return {
    modifiedAt,
    byteSize: sumByteSizes(resources),
    isCloudOnly: isCloudOnly(resources),
    encodedResources: JSON.stringify(rows),
  };
}

/** Null when there is no `entry`, or when its text is invalid. */
export function decodeResources(entry: CacheEntry | null): AssetResource[] | null {
  const rows = entry && resourceRowsSchema.safeParse(parseJson(entry.encodedResources)).data;
  if (!rows) return null;
  return rows.map(([id, type, filename, byteSize, isLocal]) => {
    return { id, type, filename, byteSize, isLocal };
  });
}
