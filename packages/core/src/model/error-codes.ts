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
