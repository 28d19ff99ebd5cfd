import type { BackupTarget } from './backup-target';
import type { Unsubscribe } from './io';

export interface ComputerAddress {
  host: string;
  port: number;
}

export interface DiscoveredComputer extends ComputerAddress {
  /** As advertised, and so not to be trusted: the pinned certificate identifies a computer. */
  id: string;
  displayName: string;
}

export interface ComputerEndpoint extends ComputerAddress {
  id: string;
  displayName: string;
  certificateFingerprint: string;
}

export interface PhoneIdentity {
  installationId: string;
  name: string;
}

/** A PIN that a computer is showing. */
export interface PairingChallenge {
  endpoint: ComputerEndpoint;
  /** Opaque outside the `ComputerLink`. */
  pairingId: string;
  expiresInSec: number;
}

export interface PairingLockout {
  status: 'locked';
  retryAfterSec: number;
}

export type PairingStart = { status: 'started'; challenge: PairingChallenge } | PairingLockout;

export type PairingOutcome =
  | { status: 'paired'; sharedKey: string }
  | { status: 'wrongPin'; attemptsLeft: number }
  | { status: 'expired' }
  | PairingLockout;

/** Calls reject with `network`, `certificateChanged`, `notPaired` or `protocolMismatch`. */
export interface ComputerLink {
  /** Calls `listener` with the whole list after each change. */
  browse(listener: (computers: DiscoveredComputer[]) => void): Unsubscribe;
  startPairing(address: ComputerAddress, phone: PhoneIdentity): Promise<PairingStart>;
  confirmPairing(challenge: PairingChallenge, pin: string): Promise<PairingOutcome>;
  /** Resolves when the computer has answered and accepted the key. */
  connect(endpoint: ComputerEndpoint, sharedKey: string): Promise<BackupTarget>;
  unpair(endpoint: ComputerEndpoint, sharedKey: string): Promise<void>;
}
