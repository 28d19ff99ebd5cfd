import { z } from 'zod';

/** Every failure has one of these codes. The app has one table from code to the user's words. */
export const errorCodeSchema = z.enum([
  // Any operation
  'cancelled',
  'interrupted',
  'permissionDenied',
  'unknown',
  // A volume
  'notFound',
  'alreadyExists',
  'invalidPath',
  'diskFull',
  'readOnly',
  'fileTooLarge',
  'ioError',
  // A drive
  'driveRemoved',
  'notExternalDrive',
  'formatTooNew',
  'mediaDirectoryBlocked',
  'verificationFailed',
  'copyMissing',
  'copyCorrupted',
  // A source on the phone
  'sourceMissing',
  'sourceUnreadable',
  'sourceTruncated',
  'sourceTimeout',
  'cloudOnly',
  'cloudDownloadFailed',
  // The phone and its photo library
  'phoneFull',
  'importFailed',
  'deletionFailed',
  'cameraUnavailable',
  // A computer
  'network',
  'notPaired',
  'certificateChanged',
  'protocolMismatch',
  'wrongPin',
  'pinExpired',
  'pairingLocked',
]);

export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** `message` is technical English for logs; users only see the text for `code`. */
export class PortsideError extends Error {
  override readonly name = 'PortsideError';
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: { cause: unknown }) {
    super(message, options);
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof PortsideError ? error.code : 'unknown';
}

/** Resolves to `fallback` when `operation` rejects with `code`. Other rejections propagate. */
export async function catchErrorCode<Result, Fallback>(
  operation: Promise<Result>,
  code: ErrorCode,
  fallback: Fallback,
): Promise<Result | Fallback> {
  try {
    return await operation;
  } catch (error) {
    if (getErrorCode(error) === code) return fallback;
    throw error;
  }
}
