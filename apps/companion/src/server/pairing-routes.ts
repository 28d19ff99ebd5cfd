import {
  confirmPairingRequestSchema,
  PIN_LIFETIME_MS,
  ROUTES,
  startPairingRequestSchema,
  type StartPairingResponse,
} from '@portside/protocol';
import type { FastifyInstance } from 'fastify';
import { describeComputer, type ServerScope } from './server-scope';

/** These routes need no key, so anyone on the network can make the companion parse this much. */
const OPTIONS = { bodyLimit: 4096 };

export function addPairingRoutes(routes: FastifyInstance, scope: ServerScope): void {
  const { pairing, phones } = scope;

  routes.post(ROUTES.startPairing, OPTIONS, (request): StartPairingResponse => {
    const pairingId = pairing.startPairing(startPairingRequestSchema.parse(request.body));
    return { ...describeComputer(scope), pairingId, expiresInSec: PIN_LIFETIME_MS / 1000 };
  });

  routes.post(ROUTES.confirmPairing, OPTIONS, async (request) => {
    const { pairingId, pin } = confirmPairingRequestSchema.parse(request.body);
    const { installationId, name } = await pairing.confirmPairing(pairingId, pin);
    return { sharedKey: await phones.addPhone(installationId, name) };
  });
}
