import { getErrorCode, type ErrorCode } from '@portside/core';
import { RefusalError, type Refusal, type RefusalReason } from '@portside/protocol';
import type { FastifyError } from 'fastify';
import { prettifyError, ZodError } from 'zod';

const REASONS_BY_ERROR_CODE: Partial<Record<ErrorCode, RefusalReason>> = {
  diskFull: 'diskFull',
  readOnly: 'readOnly',
  fileTooLarge: 'fileTooLarge',
  mediaDirectoryBlocked: 'mediaDirectoryBlocked',
  invalidPath: 'invalidRequest',
  verificationFailed: 'hashMismatch',
  notFound: 'storageUnavailable',
};

/** `error` is anything that a route throws; only Fastify's own errors have a `statusCode`. */
export function toRefusal(error: FastifyError): Refusal {
  if (error instanceof RefusalError) return error.refusal;
  if (error instanceof ZodError) return { error: 'invalidRequest', message: prettifyError(error) };
  const { message, statusCode = 500 } = error;
  if (statusCode === 413) return { error: 'bodyTooLarge', message };
  if (statusCode < 500) return { error: 'invalidRequest', message };
  return { error: REASONS_BY_ERROR_CODE[getErrorCode(error)] ?? 'storageFailed', message };
}
