import { join } from 'node:path';
import { chromium } from 'playwright-core';
import { buildClient, serveBuiltClient } from '../web/server/client-handlers';
import { createSimulator } from '../web/server/simulator';
import { startWebServer } from '../web/server/web-server';
import { getChromiumOptions } from './chromium';

/** Builds the browser preview in `directory`, serves it on loopback, and launches Chromium. */
export async function startBuiltPreview(
  directory: string,
  buildOptions: Parameters<typeof buildClient>[1],
) {
  const clientDirectory = join(directory, 'client');
  await buildClient(clientDirectory, buildOptions);
  const simulator = createSimulator();
  const browser = await chromium.launch(getChromiumOptions());
  const server = await startWebServer({
    port: 0,
    simulator,
    directories: { stateDirectory: directory },
    createClientHandler: serveBuiltClient(clientDirectory),
  });
  const close = () => Promise.all([browser.close(), server.close()]);
  return { browser, simulator, serverUrl: server.url, close };
}
