import { REFUSALS, RefusalError } from '@portside/protocol';
import Fastify, { type FastifyError } from 'fastify';
import { addBackupRoutes } from './backup-routes';
import { addPairingRoutes } from './pairing-routes';
import { toRefusal } from './refusals';
import type { ServerScope } from './server-scope';

const MAX_JSON_BYTES = 1_000_000;
/** Longer than the phone's timeouts, so that only abandoned connections are closed. */
const CONNECTION_TIMEOUT_MS = 90_000;

export async function createProtocolServer(scope: ServerScope) {
  const { privateKey, certificate } = scope.identity;
  const app = Fastify({
    https: { key: privateKey, cert: certificate, minVersion: 'TLSv1.3' },
    bodyLimit: MAX_JSON_BYTES,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    forceCloseConnections: true,
  });

  app.setErrorHandler((error: FastifyError, request, reply) => {
    const refusal = toRefusal(error);
    if (refusal.error === 'storageFailed') scope.logError(error);
    if (refusal.retryAfterSec) reply.header('retry-after', refusal.retryAfterSec);
    // To keep the connection, Node would read the rest of a refused body, which can be gigabytes.
    const isSmallBody = Number(request.headers['content-length']) <= MAX_JSON_BYTES;
    if (!request.raw.complete && !isSmallBody) reply.header('connection', 'close');
    return reply.code(REFUSALS[refusal.error].status).send(refusal);
  });
  app.setNotFoundHandler(({ method, url }) => {
    throw new RefusalError('unknownRoute', `no route for ${method} ${url}`);
  });

  await app.register(async (routes) => addPairingRoutes(routes, scope));
  await app.register(async (routes) => addBackupRoutes(routes, scope));
  return app;
}
