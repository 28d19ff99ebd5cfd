import { z } from 'zod';
import { mediaTypeSchema, timestampSchema } from './media';
import { settingsSchema } from './settings';

/** What the settings allowed when a request was first made. */
const deletionLimitSchema = z.object({
  requestedAt: timestampSchema,
  keepOnPhone: settingsSchema.shape.keepOnPhone,
  mediaTypes: z.array(mediaTypeSchema),
});
export type DeletionLimit = z.infer<typeof deletionLimitSchema>;

/** The part of a backup request that decides which assets it may delete. */
export const deletionTermsSchema = z.object({
  /**
   * `bySetting` follows Delete After Transfer and Keep on iPhone. `always`, for Panic Mode, ignores
   * both. An `auto` session deletes only what it has copied itself.
   */
  deletion: z.enum(['never', 'bySetting', 'always']),
  /** With `always`, a favourite is deleted only when this is true. */
  includesFavorites: z.boolean().optional(),
  /** Set on a repeated request. `bySetting` then needs both this and the current settings. */
  deletionLimit: deletionLimitSchema.optional(),
});
export type DeletionTerms = z.infer<typeof deletionTermsSchema>;
