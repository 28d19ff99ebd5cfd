import { z } from 'zod';
import {
  assetMetadataSchema,
  fileDigestSchema,
  resourceTypeSchema,
  timestampSchema,
} from '../model/media';

/** An empty, `.` or `..` segment, a backslash, a control character, or the index directory. */
// eslint-disable-next-line no-control-regex -- control characters are what it matches
const UNSAFE_PATH = /(^|\/)\.{0,2}(\/|$)|[\\\x00-\x1f]|^\.portside(\/|$)/i;

export const archivePathSchema = z
  .string()
  .max(4096)
  .refine((path) => !UNSAFE_PATH.test(path), 'path must stay inside the backup');

export const storedResourceSchema = z.object({
  type: resourceTypeSchema,
  path: archivePathSchema,
  /** The name at the source, before any character was replaced. */
  filename: z.string(),
  ...fileDigestSchema.shape,
});
export type StoredResource = z.infer<typeof storedResourceSchema>;

const assetEntrySchema = z.object({
  kind: z.literal('asset'),
  writtenAt: timestampSchema,
  installationId: z.string(),
  assetId: z.string(),
  metadata: assetMetadataSchema,
  /** The asset's complete current resources, the primary one first. */
  resources: z.array(storedResourceSchema).min(1),
});
export type AssetEntry = z.infer<typeof assetEntrySchema>;

const fileEntrySchema = z.object({
  kind: z.literal('file'),
  writtenAt: timestampSchema,
  category: z.enum(['capture', 'contacts', 'document']),
  createdAt: timestampSchema,
  durationSec: z.number().nonnegative().nullable(),
  resources: z.tuple([storedResourceSchema]),
});
export type FileEntry = z.infer<typeof fileEntrySchema>;

/** Withdraws these files, and every entry that names one of them. */
const removalEntrySchema = z.object({
  kind: z.literal('removal'),
  writtenAt: timestampSchema,
  paths: z.array(archivePathSchema),
  /** Set when the files are still there, with other content, and their asset was copied again. */
  reason: z.literal('changed').optional(),
});

export const manifestEntrySchema = z.discriminatedUnion('kind', [
  assetEntrySchema,
  fileEntrySchema,
  removalEntrySchema,
]);
export type ManifestEntry = z.infer<typeof manifestEntrySchema>;
export type ItemEntry = AssetEntry | FileEntry;

export function hasSameFiles(
  left: readonly { path: string; sha256: string }[],
  right: readonly { path: string; sha256: string }[],
): boolean {
  return (
    left.length === right.length &&
    left.every(
      (file, index) => file.path === right[index]?.path && file.sha256 === right[index].sha256,
    )
  );
}
