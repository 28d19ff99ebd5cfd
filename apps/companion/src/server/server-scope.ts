import { PROTOCOL_VERSION } from '@portside/protocol';
import type { Identity } from './identity';
import type { PairedPhones } from './paired-phones';
import type { Pairing } from './pairing';
import type { Receiver } from './receiver';
import type { Storage } from './storage';

/** What the routes share. */
export interface ServerScope {
  name: string;
  identity: Identity;
  pairing: Pairing;
  phones: PairedPhones;
  storage: Storage;
  receiver: Receiver;
  logError: (error: unknown) => void;
}

export function describeComputer({ name, identity }: ServerScope) {
  return { protocolVersion: PROTOCOL_VERSION, computerId: identity.computerId, name } as const;
}
