export const PROTOCOL_VERSION = 1;

/** Advertised as `_portside._tcp`. */
export const SERVICE_TYPE = 'portside';
export const DEFAULT_PORT = 47820;

export const PIN_LENGTH = 6;
export const PIN_LIFETIME_MS = 2 * 60_000;
export const MAX_WRONG_PIN_COUNT = 5;
/** Both the period over which wrong PINs are counted and the length of the lockout. */
export const LOCKOUT_MS = 10 * 60_000;

/** Most items in one request to a route that takes a list. */
export const MAX_BATCH_SIZE = 2000;

/** Most assets that one request declares. */
export const MAX_DECLARATION_BATCH_SIZE = 64;

/** A route that waits for a read-back answers `checking` after this long, so it is never idle. */
export const MAX_HOLD_MS = 2000;

export const ROUTES = {
  startPairing: '/pair/start',
  confirmPairing: '/pair/confirm',
  unpair: '/pair',
  status: '/status',
  assets: '/assets',
  declareBatch: '/assets/batch',
  findDuplicates: '/assets/duplicates',
  verifyAssets: '/assets/verify',
  files: '/files',
  listDirectory: '/directory',
  updateChecksums: '/checksums',
} as const;
