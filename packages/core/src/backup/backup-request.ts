import { z } from 'zod';
import { deletionTermsSchema } from '../model/deletion-terms';
import { backupKindSchema } from '../model/records';

export const backupRequestSchema = deletionTermsSchema.extend({
  kind: backupKindSchema,
  targetId: z.string(),
  /** Null for the whole library. */
  assetIds: z.array(z.string()).nullable(),
});
export type BackupRequest = z.infer<typeof backupRequestSchema>;
