import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import open from 'open';
import { createToken } from '../server/bearer-token';
import type { Companion } from '../server/start-companion';
import { buildPage } from './build-page';
import { addWindowRoutes } from './window-api';

const LOOPBACK_HOST = '127.0.0.1';
const SECURITY_HEADERS = {
  'content-security-policy': "default-src 'self'; base-uri 'none'; frame-ancestors 'none'",
  'cross-origin-opener-policy': 'same-origin',
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

export interface CompanionWindow {
  /** Its fragment is the access token, which lasts until `stop`. */
  url: string;
  openInBrowser(): Promise<void>;
  stop(): Promise<void>;
}

/** Builds the companion's page and serves it on a free loopback port. */
export async function startCompanionWindow(companion: Companion): Promise<CompanionWindow> {
  // `mkdtemp` makes the directory readable by its owner only.
  const privateDirectory = await mkdtemp(join(tmpdir(), 'portside-window-'));
  const pageDirectory = join(privateDirectory, 'page');
  await buildPage(pageDirectory);

  const accessToken = createToken();
  const app = Fastify({ forceCloseConnections: true });
  app.addHook('onRequest', async (request, reply) => {
    reply.headers(SECURITY_HEADERS);
    // Another site's name can be made to resolve to loopback (DNS rebinding).
    if (request.hostname !== LOOPBACK_HOST) return reply.code(421).send();
  });
  await app.register(fastifyStatic, { root: pageDirectory });
  await app.register(async (api) => addWindowRoutes(api, companion, accessToken), {
    prefix: '/api',
  });
  await app.listen({ host: LOOPBACK_HOST, port: 0 });
  const { port } = app.server.address() as AddressInfo;
  const url = `http://${LOOPBACK_HOST}:${port}/#${accessToken}`;

  return {
    url,
    async openInBrowser() {
      // Other users can read a process's arguments, so the browser gets a file that redirects.
      const redirectPath = join(privateDirectory, 'Portside.html');
      await writeFile(redirectPath, `<meta http-equiv="refresh" content="0; url=${url}">`);
      await open(redirectPath);
    },
    async stop() {
      await app.close();
      await rm(privateDirectory, { recursive: true, force: true });
    },
  };
}
