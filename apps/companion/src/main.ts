import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { getSystemErrorCode } from '@portside/node-volume';
import { DEFAULT_PORT } from '@portside/protocol';
import { Command, InvalidArgumentError } from 'commander';
import envPaths from 'env-paths';
import { z } from 'zod';
import { startCompanion } from './server/start-companion';
import { startCompanionWindow } from './window';

const QUIT_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

interface CommandOptions {
  directory: string;
  configurationDirectory: string;
  host: string;
  port: number;
  name?: string;
  advertise: boolean;
  open: boolean;
}

function createParser<Value>(schema: z.ZodType<Value>, expectation: string) {
  return (text: string): Value => {
    const result = schema.safeParse(text);
    if (result.success) return result.data;
    throw new InvalidArgumentError(`Expected ${expectation}.`);
  };
}

/** npm runs a script in the repository root, and puts the caller's directory in `INIT_CWD`. */
function resolveDirectory(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

async function runCompanion(options: CommandOptions): Promise<void> {
  const { directory, advertise, open, ...serverOptions } = options;
  const companion = await startCompanion({
    ...serverOptions,
    backupDirectory: directory,
    isAdvertised: advertise,
  });
  const page = await startCompanionWindow(companion);
  const { name, addresses } = await companion.getState();
  console.log(`Portside Companion is running as "${name}". Press Ctrl+C to quit.`);
  console.log(`  Window:   ${page.url}`);
  console.log(`  Address:  ${addresses.join(', ') || 'none; this computer is not on a network'}`);
  console.log(`  Folder:   ${directory}`);

  if (open) page.openInBrowser().catch(console.error);

  // The listeners stay, because npm forwards a signal that the terminal has delivered already.
  await new Promise((resolve) => QUIT_SIGNALS.forEach((signal) => process.on(signal, resolve)));
  await Promise.all([page.stop(), companion.stop()]);
  process.exit();
}

// The name travels in a TXT record, whose entries hold 255 bytes.
const parseName = createParser(z.string().trim().min(1).max(63), '1 to 63 characters');
const parsePort = createParser(
  z.coerce.number().int().min(0).max(65535),
  'a number from 0 to 65535',
);

const program = new Command('npm run companion --')
  .description('Receives photos and videos from Portside on an iPhone.')
  .option(
    '--directory <path>',
    'where backups are stored',
    resolveDirectory,
    join(homedir(), 'Pictures', 'Portside'),
  )
  .option(
    '--configuration-directory <path>',
    'where the private key and paired phones are kept',
    resolveDirectory,
    envPaths('Portside', { suffix: '' }).config,
  )
  .option('--host <address>', 'address to listen on', '0.0.0.0')
  .option('--port <number>', 'port to listen on; 0 chooses a free one', parsePort, DEFAULT_PORT)
  .option('--name <text>', 'name shown on the iPhone (default: the hostname)', parseName)
  .option('--no-advertise', 'do not announce this computer over Bonjour')
  .option('--no-open', 'do not open the window in a browser')
  .action(runCompanion);

program.parseAsync().catch((error: Error) => {
  const isPortTaken = getSystemErrorCode(error) === 'EADDRINUSE';
  const advice = isPortTaken
    ? '\nIt may be running already. Otherwise, choose another --port.'
    : '';
  program.error(`Portside Companion could not start: ${error.message}${advice}`);
});
