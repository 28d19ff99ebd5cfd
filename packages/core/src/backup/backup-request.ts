import { z } from 'zod';
import { backupKindSchema } from '../model/records';

export const backupRequestSchema = z.object({
  kind: backupKindSchema,
  targetId: z.string(),
  /** Null for the whole library. */
  assetIds: z.array(z.string()).nullable(),
  /**
   * `bySetting` follows Delete After Transfer and Keep on iPhone. `always`, for Panic Mode, ignores
   * both. An `auto` session deletes only what it has copied itself.
   */
  deletion: z.enum(['never', 'bySetting', 'always']),
});
export type BackupRequest = z.infer<typeof backupRequestSchema>;
