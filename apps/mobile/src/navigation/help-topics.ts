import type { ErrorCode } from '@portside/core';

export const HELP_TOPIC_IDS = [
  'driveFormat',
  'connectDrive',
  'deletionSafety',
  'spaceNotFreed',
  'icloudPhotos',
  'livePhotos',
  'hiddenAlbum',
  'photoAccess',
  'healthScore',
  'panicMode',
  'failedItems',
  'checkDrive',
  'getCompanion',
  'computerNotFound',
  'pairing',
  'backgroundLimits',
  'newPhone',
  'contactsBackup',
  'filesFolder',
  'driveTooSlow',
  'privacy',
] as const;

export type HelpTopicId = (typeof HELP_TOPIC_IDS)[number];

/** The answer that explains an error. A code whose message says it all has none. */
export const HELP_TOPIC_BY_ERROR_CODE: Partial<Record<ErrorCode, HelpTopicId>> = {
  permissionDenied: 'photoAccess',
  readOnly: 'driveFormat',
  fileTooLarge: 'driveFormat',
  ioError: 'failedItems',
  driveRemoved: 'connectDrive',
  notExternalDrive: 'connectDrive',
  verificationFailed: 'failedItems',
  copyMissing: 'checkDrive',
  copyCorrupted: 'checkDrive',
  sourceUnreadable: 'failedItems',
  sourceTruncated: 'failedItems',
  sourceTimeout: 'failedItems',
  cloudOnly: 'icloudPhotos',
  cloudDownloadFailed: 'icloudPhotos',
  phoneFull: 'spaceNotFreed',
  network: 'computerNotFound',
  notPaired: 'pairing',
  certificateChanged: 'pairing',
  protocolMismatch: 'getCompanion',
  pairingLocked: 'pairing',
};
