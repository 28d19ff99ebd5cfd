import {
  catchErrorCode,
  type ComputerLink,
  type DiscoveredComputer,
  type DiscoveredService,
  type PairingLockout,
  type PairingOutcome,
  type Services,
} from '@portside/core';
import { isValidAddress } from '../address';
import { ROUTES, SERVICE_TYPE } from '../constants';
import { RefusalError } from '../errors';
import {
  confirmPairingResponseSchema,
  emptyResponseSchema,
  serviceTxtSchema,
  startPairingResponseSchema,
} from '../schemas';
import { connectComputerTarget } from './computer-target';
import { createHttpClient } from './http-client';

function toComputers(services: DiscoveredService[]): DiscoveredComputer[] {
  return services.filter(isValidAddress).flatMap(({ host, port, txt }) => {
    const record = serviceTxtSchema.safeParse(txt).data;
    return record ? [{ id: record.id, displayName: record.name, host, port }] : [];
  });
}

/** Rethrows an error that is not a lockout. */
function toLockout(error: unknown): PairingLockout {
  const retryAfterSec = error instanceof RefusalError ? error.refusal.retryAfterSec : undefined;
  if (retryAfterSec === undefined) throw error;
  return { status: 'locked', retryAfterSec };
}

function toFailedOutcome(error: unknown): PairingOutcome {
  const refusal = error instanceof RefusalError ? error.refusal : undefined;
  if (refusal?.error === 'pinExpired') return { status: 'expired' };
  if (refusal?.attemptsLeft) return { status: 'wrongPin', attemptsLeft: refusal.attemptsLeft };
  return toLockout(error);
}

export function createComputerLink({
  transport,
  discovery,
  sourceReader,
}: Pick<Services, 'transport' | 'discovery' | 'sourceReader'>): ComputerLink {
  return {
    browse: (listener) =>
      discovery.browse(SERVICE_TYPE, (services) => listener(toComputers(services))),

    async startPairing({ host, port }, phone) {
      const client = createHttpClient(transport, { host, port, certificateFingerprint: null });
      try {
        const { value, certificateFingerprint } = await client.sendJson(
          { method: 'POST', path: ROUTES.startPairing, body: phone },
          startPairingResponseSchema,
        );
        const { computerId: id, name: displayName, pairingId, expiresInSec } = value;
        const endpoint = { id, displayName, host, port, certificateFingerprint };
        return { status: 'started', challenge: { endpoint, pairingId, expiresInSec } };
      } catch (error) {
        return toLockout(error);
      }
    },

    async confirmPairing({ endpoint, pairingId }, pin) {
      try {
        const { value } = await createHttpClient(transport, endpoint).sendJson(
          { method: 'POST', path: ROUTES.confirmPairing, body: { pairingId, pin } },
          confirmPairingResponseSchema,
        );
        return { status: 'paired', sharedKey: value.sharedKey };
      } catch (error) {
        return toFailedOutcome(error);
      }
    },

    connect: (endpoint, sharedKey) =>
      connectComputerTarget(createHttpClient(transport, { ...endpoint, sharedKey }), sourceReader),

    async unpair(endpoint, sharedKey) {
      const client = createHttpClient(transport, { ...endpoint, sharedKey });
      const unpairing = client.sendJson(
        { method: 'DELETE', path: ROUTES.unpair },
        emptyResponseSchema,
      );
      // The computer has removed this phone already.
      await catchErrorCode(unpairing, 'notPaired', null);
    },
  };
}
