import type { MediaType } from '@portside/core';

export type PairingState =
  | { kind: 'idle' }
  | { kind: 'pin'; pin: string; phoneName: string; remainingMs: number }
  | { kind: 'locked'; remainingMs: number };

export interface PhoneSummary {
  id: string;
  name: string;
  pairedAt: number;
  lastSeenAt: number;
}

/** One phone's current run of uploads. */
export interface TransferActivity {
  phoneId: string;
  phoneName: string;
  currentFile: { filename: string; mediaType: MediaType; byteSize: number; receivedBytes: number };
  /** True while received files are being flushed and read back. */
  isChecking: boolean;
  storedFileCount: number;
  receivedBytes: number;
  bytesPerSecond: number;
}

export interface ReceivedDay {
  /** `YYYY-MM-DD` in the computer's time zone. */
  date: string;
  fileCount: number;
  byteCount: number;
}

export interface ReceivedFile {
  /** Relative to the backup directory. */
  path: string;
  mediaType: MediaType;
  byteSize: number;
  receivedAt: number;
  phoneName: string;
}

/** Everything that the window shows, apart from the files of a day. */
export interface CompanionState {
  name: string;
  /** `host:port` values that a user can type on the phone. */
  addresses: string[];
  backupDirectory: string;
  /** Null while the backup directory cannot be read, as when its disk is unplugged. */
  capacity: { totalBytes: number; freeBytes: number; isLow: boolean } | null;
  pairing: PairingState;
  phones: PhoneSummary[];
  transfers: TransferActivity[];
  /** Newest first. */
  receivedDays: ReceivedDay[];
}
