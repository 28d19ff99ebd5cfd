import { z } from 'zod';
import { deletionTermsSchema } from '../model/deletion-terms';
import type { MediaType } from '../model/media';
import { backupKindSchema, type BackupKind } from '../model/records';
import type { Settings } from '../model/settings';

export const backupRequestSchema = deletionTermsSchema.extend({
  kind: backupKindSchema,
  targetId: z.string(),
  /** Null for the whole library. */
  assetIds: z.array(z.string()).nullable(),
});
export type BackupRequest = z.infer<typeof backupRequestSchema>;

/** Only a Full Backup can leave out a media type. */
export function listMediaTypes(kind: BackupKind, scope: Settings['fullBackupScope']): MediaType[] {
  const mediaTypes: MediaType[] = [];
  if (kind !== 'full' || scope.photos) mediaTypes.push('photo');
  if (kind !== 'full' || scope.videos) mediaTypes.push('video');
  return mediaTypes;
}
