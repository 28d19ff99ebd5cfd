import type { FastifyInstance } from 'fastify';
import open from 'open';
import { z } from 'zod';
import { hashAuthorizationHeader, hashToken } from '../server/bearer-token';
import type { Companion } from '../server/start-companion';

const dayQuerySchema = z.object({ date: z.iso.date(), limit: z.coerce.number().int().positive() });

/**
 * Every route needs `accessToken` in a header. A cookie would not do: browsers send it to every
 * port of a host, so another user's server on loopback could collect it.
 */
export function addWindowRoutes(api: FastifyInstance, companion: Companion, accessToken: string) {
  const expectedHash = hashToken(accessToken);
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (hashAuthorizationHeader(request.headers.authorization) !== expectedHash) {
      return reply.code(401).send();
    }
  });

  api.get('/state', () => companion.getState());

  api.get('/files', async (request, reply) => {
    const query = dayQuerySchema.safeParse(request.query);
    if (!query.success) return reply.code(400).send();
    return companion.listReceivedFiles(query.data.date, query.data.limit);
  });

  api.delete('/pin', async (_request, reply) => {
    companion.cancelPairing();
    return reply.code(204).send();
  });

  api.delete<{ Params: { id: string } }>('/phones/:id', async (request, reply) => {
    await companion.removePhone(request.params.id);
    return reply.code(204).send();
  });

  api.post('/directory/open', async (_request, reply) => {
    await open(companion.backupDirectory);
    return reply.code(204).send();
  });
}
