import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { assetMetadataSchema } from '@portside/core';
import { z } from 'zod';

const attributesSchema = assetMetadataSchema
  .omit({ mediaType: true, modifiedAt: true })
  .extend({
    burstId: z.string().nullable(),
    isDeletable: z.boolean(),
    isCloudOnly: z.boolean(),
    /** False makes the library report no resource sizes. */
    hasKnownSize: z.boolean(),
  })
  .partial()
  .strict();

/** What only the Photos database knows about an asset: one value of `library.json`. */
export type AssetAttributes = z.infer<typeof attributesSchema>;

/** Reads the optional `library.json`, which is keyed by `assetId`. */
export function readLibraryAttributes(libraryDirectory: string): Map<string, AssetAttributes> {
  const filePath = join(libraryDirectory, 'library.json');
  if (!existsSync(filePath)) return new Map();
  try {
    const json: unknown = JSON.parse(readFileSync(filePath, 'utf8'));
    return new Map(Object.entries(z.record(z.string(), attributesSchema).parse(json)));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`${filePath} is invalid: ${reason.replace(/\s+/g, ' ')}`, { cause: error });
  }
}
