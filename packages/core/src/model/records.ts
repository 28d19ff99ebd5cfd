import { z } from 'zod';
import { deletionTermsSchema } from './deletion-terms';
import { errorCodeSchema } from './error-codes';
import { byteCountSchema, timestampSchema } from './media';

export const targetTypeSchema = z.enum(['drive', 'computer']);
export type TargetType = z.infer<typeof targetTypeSchema>;

/** One asset's copy on one target, stored under the target's id and the `assetId`. */
export const backupRecordSchema = z.object({
  /** The asset's `modifiedAt` before its resources were read. */
  modifiedAt: z.number(),
  copiedAt: z.number(),
  /** False once a file was found missing or corrupted, until it has been copied again. */
  verified: z.boolean(),
  deletedFromPhone: z.boolean(),
  /** The primary resource comes first. Its `type` and `contentHash` are in the manifest only. */
  resources: z.array(z.object({ path: z.string(), byteSize: z.number(), sha256: z.string() })),
});
export type BackupRecord = z.infer<typeof backupRecordSchema>;

export const driveSchema = z.object({
  /** The `driveId` of its `drive.json`. */
  id: z.string(),
  name: z.string(),
  totalBytes: byteCountSchema,
  freeBytes: byteCountSchema,
  lastSeenAt: timestampSchema,
  bookmark: z.string(),
  /** True once the user has backed up to it, which allows automatic backups. */
  isKnown: z.boolean(),
  lastCheckedAt: timestampSchema.nullable(),
});
export type Drive = z.infer<typeof driveSchema>;

/** Its `sharedKey` is in the keychain. */
export const computerSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  host: z.string(),
  port: z.int(),
  certificateFingerprint: z.string(),
  pairedAt: timestampSchema,
  lastSeenAt: timestampSchema,
});
export type Computer = z.infer<typeof computerSchema>;

export const backupKindSchema = z.enum(['offload', 'mac', 'panic', 'full', 'auto']);
export type BackupKind = z.infer<typeof backupKindSchema>;

export const sessionKindSchema = z.enum([...backupKindSchema.options, 'restore', 'verify']);
export type SessionKind = z.infer<typeof sessionKindSchema>;

/** In order of precedence, when several apply. A paused session with `none` was paused by the user. */
export const pauseReasonSchema = z.enum([
  'driveRemoved',
  'network',
  'battery',
  'capture',
  'background',
  'none',
]);
export type PauseReason = z.infer<typeof pauseReasonSchema>;

export const transferSessionSchema = z.object({
  id: z.string(),
  kind: sessionKindSchema,
  targetId: z.string(),
  targetType: targetTypeSchema,
  targetName: z.string(),
  state: z.enum(['queued', 'running', 'paused', 'completed', 'cancelled', 'failed']),
  pauseReason: pauseReasonSchema,
  /** Why the session as a whole ended early. The failures of items are in the items. */
  errorCode: errorCodeSchema.nullable(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  /** Done, skipped, failed and still to do. */
  itemsTotal: z.int(),
  /** Copied, restored or checked. */
  itemsDone: z.int(),
  itemsSkipped: z.int(),
  itemsFailed: z.int(),
  /** Originals that are only in iCloud. Not part of `itemsTotal`. */
  itemsCloudOnly: z.int(),
  /** Did not fit on the target. Not part of `itemsTotal`. */
  itemsLeftOut: z.int(),
  itemsDeleted: z.int(),
  /** `bytesDone` of `bytesTotal` is the progress, whatever each item's outcome. */
  bytesTotal: z.number(),
  bytesDone: z.number(),
  /** Size of the items in `itemsDone`. */
  bytesCopied: z.number(),
  bytesFreed: z.number(),
  notes: z.array(z.enum(['contactsDenied', 'editsNotRestored'])),
  /** What a retry of a backup repeats. A list of `assetIds` can be long, so History keeps it apart. */
  request: z.object({ terms: deletionTermsSchema, isWholeLibrary: z.boolean() }).optional(),
});
export type TransferSession = z.infer<typeof transferSessionSchema>;

/** Stored when it is verified or has failed. Skipped items are only counted. */
export const transferItemSchema = z.object({
  /** The `assetId`, or a path for an item that is not in the photo library. */
  id: z.string(),
  assetId: z.string().nullable(),
  name: z.string(),
  byteSize: z.number(),
  state: z.enum(['verified', 'failed']),
  errorCode: errorCodeSchema.nullable(),
});
export type TransferItem = z.infer<typeof transferItemSchema>;

export function isSessionUnfinished(session: TransferSession | null): boolean {
  return session !== null && session.endedAt === null;
}

export function isBackupKind(kind: SessionKind): kind is BackupKind {
  return backupKindSchema.safeParse(kind).success;
}
