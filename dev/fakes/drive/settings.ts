export interface DriveSettings {
  name: string;
  /** Shared by all concurrent reads and writes. Null is unthrottled. */
  bytesPerSecond: number | null;
  /** Transfers wait once this many more bytes have been read or written, until it is null again. */
  holdAfterBytes: number | null;
  /** Added to every operation. */
  latencyMs: number;
  /** Null reports the space of the directory's own filesystem. */
  totalBytes: number | null;
  /** Part of `totalBytes` that counts as used although no file in the directory holds it. */
  reservedBytes: number;
  /** Applies with `totalBytes`. */
  clusterBytes: number;
  maxFileBytes: number | null;
  isReadOnly: boolean;
  /** False ignores case in names, as exFAT does. True leaves it to the directory's filesystem. */
  isCaseSensitive: boolean;
  /** True withholds the drive until `pickDrive` has returned its bookmark. */
  requiresPick: boolean;
}

export const DEFAULT_DRIVE_SETTINGS: DriveSettings = {
  name: 'Samsung T7',
  bytesPerSecond: null,
  holdAfterBytes: null,
  latencyMs: 0,
  totalBytes: 500e9,
  reservedBytes: 0,
  clusterBytes: 4096,
  maxFileBytes: null,
  isReadOnly: false,
  isCaseSensitive: true,
  requiresPick: false,
};
