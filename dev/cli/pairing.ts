import type { Companion } from '@portside/companion';
import type { Engine } from '@portside/core';

export const LOOPBACK_HOST = '127.0.0.1';

/** Pairs as a user would, with the PIN that the companion shows. Resolves to the `computerId`. */
export async function pairWithCompanion(
  { computers }: Engine,
  companion: Pick<Companion, 'port' | 'getState'>,
): Promise<string> {
  const start = await computers.startPairing({ host: LOOPBACK_HOST, port: companion.port });
  const { pairing } = await companion.getState();
  if (start.status !== 'started' || pairing.kind !== 'pin') {
    throw new Error(`pairing did not start: status ${start.status}`);
  }
  const { status } = await computers.confirmPairing(start.challenge, pairing.pin);
  if (status !== 'paired') throw new Error(`pairing failed: status ${status}`);
  return start.challenge.endpoint.id;
}
