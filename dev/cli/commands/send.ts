import { join } from 'node:path';
import type { Companion } from '@portside/companion';
import type { Engine } from '@portside/core';
import type { Command } from 'commander';
import { withEngine } from '../harness';
import {
  assertOutsideLibrary,
  createDeleteOption,
  createPhoneCommand,
  parsePath,
  type PhoneOptions,
} from '../options';
import { printDiagnostic } from '../output';
import { reportSession } from '../summary';

const LOOPBACK_HOST = '127.0.0.1';

interface SendOptions extends PhoneOptions {
  companionDirectory: string;
  delete: boolean;
}

async function startLoopbackCompanion(options: SendOptions): Promise<Companion> {
  assertOutsideLibrary(options.companionDirectory, options.libraryDirectory);
  assertOutsideLibrary(options.stateDirectory, options.libraryDirectory);
  const { startCompanion } = await import('@portside/companion');
  return startCompanion({
    backupDirectory: options.companionDirectory,
    configurationDirectory: join(options.stateDirectory, 'companion'),
    host: LOOPBACK_HOST,
    port: 0,
    isAdvertised: false,
    logError: (error) => printDiagnostic('error', error),
  });
}

/** Pairs as a user would, with the PIN that the companion shows. */
async function pairWithCompanion({ computers }: Engine, companion: Companion): Promise<void> {
  const start = await computers.startPairing({ host: LOOPBACK_HOST, port: companion.port });
  const { pairing } = await companion.getState();
  if (start.status !== 'started' || pairing.kind !== 'pin') {
    throw new Error(`pairing did not start: status ${start.status}`);
  }
  const { status } = await computers.confirmPairing(start.challenge, pairing.pin);
  if (status !== 'paired') throw new Error(`pairing failed: status ${status}`);
}

export function createSendCommand(): Command {
  return createPhoneCommand('send')
    .description('start a companion on loopback, pair with it, and send the library')
    .requiredOption('--companion-directory <directory>', 'where the companion stores', parsePath)
    .addOption(createDeleteOption())
    .action(async (options: SendOptions) => {
      const companion = await startLoopbackCompanion(options);
      await withEngine(options, async (engine) => {
        await pairWithCompanion(engine, companion);
        engine.settings.update({ deleteAfterTransfer: options.delete });
        const targetId = companion.computerId;
        reportSession(
          await engine.backups.start({
            kind: 'mac',
            targetId,
            assetIds: null,
            deletion: 'bySetting',
          }),
        );
      }).finally(() => companion.stop());
    });
}
