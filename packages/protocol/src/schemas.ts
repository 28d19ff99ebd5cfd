import {
  archivePathSchema,
  assetMetadataSchema,
  byteCountSchema,
  fileDigestSchema,
  resourceTypeSchema,
  sha256Schema,
  storedResourceSchema,
} from '@portside/core';
import { z } from 'zod';
import {
  MAX_BATCH_SIZE,
  MAX_DECLARATION_BATCH_SIZE,
  PIN_LENGTH,
  PROTOCOL_VERSION,
} from './constants';

const MAX_RESOURCE_COUNT = 64;

/** Safe in a URL without encoding. */
const tokenSchema = z.string().regex(/^[\w-]{1,128}$/);
const textSchema = z.string().min(1).max(1024);
const displayNameSchema = z.string().trim().min(1).max(255);

const computerSchema = z.object({
  protocolVersion: z.literal(PROTOCOL_VERSION),
  computerId: tokenSchema,
  name: displayNameSchema,
});

/** The Bonjour TXT record. */
export const serviceTxtSchema = z.object({ id: tokenSchema, name: displayNameSchema });

export const startPairingRequestSchema = z.object({
  installationId: tokenSchema,
  name: displayNameSchema,
});
export const startPairingResponseSchema = computerSchema.extend({
  pairingId: tokenSchema,
  expiresInSec: z.int().positive(),
});
export type StartPairingResponse = z.infer<typeof startPairingResponseSchema>;

export const confirmPairingRequestSchema = z.object({
  pairingId: tokenSchema,
  pin: z.string().length(PIN_LENGTH).regex(/^\d+$/),
});
export const confirmPairingResponseSchema = z.object({ sharedKey: tokenSchema });

export const statusQuerySchema = z.object({ checkLayout: z.literal('true').optional() });
export const statusResponseSchema = computerSchema.extend({
  /** Changes when the companion restarts or opens its directory again. */
  connectionId: tokenSchema,
  freeBytes: byteCountSchema,
  clusterBytes: z.int().positive(),
  maxFileBytes: byteCountSchema.nullable(),
  writeBlocker: z.enum(['readOnly', 'diskFull']).nullable(),
});
export type StatusResponse = z.infer<typeof statusResponseSchema>;

const declaredFileSchema = fileDigestSchema.extend({
  type: resourceTypeSchema,
  /** Any text: the companion derives a safe name from it. */
  filename: z.string().max(1024),
});
export type DeclaredFile = z.infer<typeof declaredFileSchema>;

export const declareAssetRequestSchema = z.object({
  assetId: textSchema,
  metadata: assetMetadataSchema,
  month: z.string().regex(/^\d{4}\/(0[1-9]|1[0-2])$/),
  files: z.array(declaredFileSchema).min(1).max(MAX_RESOURCE_COUNT),
});
export type DeclareAssetRequest = z.infer<typeof declareAssetRequestSchema>;

const missingRangeSchema = z.object({ hash: sha256Schema, offset: byteCountSchema });
/** The bytes of one file from `offset` to its end. */
export type MissingRange = z.infer<typeof missingRangeSchema>;

const declarationSchema = z.object({ declarationId: tokenSchema });
export const assetStatusSchema = z.discriminatedUnion('state', [
  declarationSchema.extend({
    state: z.literal('incomplete'),
    missing: z.array(missingRangeSchema).min(1),
  }),
  declarationSchema.extend({ state: z.literal('checking') }),
  declarationSchema.extend({
    state: z.literal('stored'),
    resources: z.array(storedResourceSchema).min(1),
    isDuplicate: z.boolean(),
  }),
]);
export type AssetStatus = z.infer<typeof assetStatusSchema>;

// These and `uploadResponseSchema` are compiled, because every asset passes through them.
export const declareBatchRequestSchema = z.compile(
  z.object({
    assets: z.array(declareAssetRequestSchema).max(MAX_DECLARATION_BATCH_SIZE),
  }),
);
export const declareBatchResponseSchema = z.compile(
  z.object({
    /** In the order of `assets`. Null for an asset that is to be declared by itself. */
    statuses: z.array(assetStatusSchema.nullable()),
  }),
);

export const fileParamsSchema = z.object({ hash: sha256Schema });
export const declarationParamsSchema = declarationSchema;

export const acknowledgementSchema = z.object({
  hash: sha256Schema,
  size: byteCountSchema,
  ok: z.boolean(),
});
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;

export const uploadResponseSchema = z.compile(
  acknowledgementSchema.extend({ asset: assetStatusSchema }),
);
export type UploadResponse = z.infer<typeof uploadResponseSchema>;

export const findDuplicatesRequestSchema = z.object({
  assets: z
    .array(z.object({ assetId: textSchema, filename: z.string(), byteSize: byteCountSchema }))
    .max(MAX_BATCH_SIZE),
});

export const verifyAssetsRequestSchema = z.object({
  assets: z
    .array(
      z.object({
        assetId: textSchema,
        metadata: assetMetadataSchema,
        resources: z.array(storedResourceSchema).max(MAX_RESOURCE_COUNT),
      }),
    )
    .max(MAX_BATCH_SIZE),
});

export const assetIdsResponseSchema = z.object({ assetIds: z.array(z.string()) });

export const directoryQuerySchema = z.object({ path: archivePathSchema });
export const directoryResponseSchema = z.object({
  files: z.array(z.object({ name: z.string(), byteSize: byteCountSchema })),
});

export const emptyResponseSchema = z.object({});
