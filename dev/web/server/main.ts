import { opendirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { createLiveHandler } from './client-handlers';
import { type Directories, startPersistentSimulation } from './persistent-simulation';
import { createSimulator } from './simulator';
import { startWebServer } from './web-server';

const DEFAULT_STATE_DIRECTORY = fileURLToPath(new URL('../../../.dev', import.meta.url));

function parsePort(value: string): number {
  const { data: port } = z.coerce.number().int().min(0).max(65_535).safeParse(value);
  if (port === undefined) throw new InvalidArgumentError('Expected an integer from 0 to 65535.');
  return port;
}

function parseReadableDirectory(value: string): string {
  try {
    opendirSync(value).closeSync();
  } catch (error) {
    throw new InvalidArgumentError(`Expected a readable directory: ${(error as Error).message}`);
  }
  return path.resolve(value);
}

const program = new Command('npm run dev --')
  .description('Runs the app in a browser, on a simulated iPhone, drive and computer.')
  .option('--port <number>', 'port on 127.0.0.1; 0 picks a free one', parsePort, 5173)
  .option(
    '--state-directory <directory>',
    'where the simulation keeps its state',
    (value) => path.resolve(value),
    DEFAULT_STATE_DIRECTORY,
  )
  .option('--library-directory <directory>', 'photo library; never changed', parseReadableDirectory)
  .option('--drive-directory <directory>', 'the drive', parseReadableDirectory)
  .parse();
const { port, ...directories } = program.opts<Directories & { port: number }>();

try {
  const simulator = createSimulator();
  simulator.launchSimulation(await startPersistentSimulation(directories));
  const server = await startWebServer({
    port,
    simulator,
    directories,
    createClientHandler: createLiveHandler,
  });
  console.log(`Portside is running at ${server.url}`);
  // A listener in the browser that throws must not stop the server.
  process.on('unhandledRejection', (error) => console.error(error));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close().finally(() => process.exit()));
  }
} catch (error) {
  program.error(`error: ${(error as Error).message}`);
}
