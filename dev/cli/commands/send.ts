import { join } from 'node:path';
import type { Command } from 'commander';
import { withCompanionThread } from '../companion-thread';
import { withEngine } from '../harness';
import {
  assertOutsideLibrary,
  createDeleteOption,
  createPhoneCommand,
  parsePath,
  type PhoneOptions,
} from '../options';
import { LOOPBACK_HOST, pairWithCompanion } from '../pairing';
import { reportSession } from '../summary';

interface SendOptions extends PhoneOptions {
  companionDirectory: string;
  delete: boolean;
}

async function sendLibrary(options: SendOptions): Promise<void> {
  assertOutsideLibrary(options.companionDirectory, options.libraryDirectory);
  assertOutsideLibrary(options.stateDirectory, options.libraryDirectory);
  const companionOptions = {
    backupDirectory: options.companionDirectory,
    configurationDirectory: join(options.stateDirectory, 'companion'),
    host: LOOPBACK_HOST,
    port: 0,
    isAdvertised: false,
  };
  await withCompanionThread(companionOptions, (companion) =>
    withEngine(options, async (engine) => {
      const targetId = await pairWithCompanion(engine, companion);
      engine.settings.update({ deleteAfterTransfer: options.delete });
      reportSession(
        await engine.backups.start({
          kind: 'mac',
          targetId,
          assetIds: null,
          deletion: 'bySetting',
        }),
      );
    }),
  );
}

export function createSendCommand(): Command {
  return createPhoneCommand('send')
    .description('start a companion on loopback, pair with it, and send the library')
    .requiredOption('--companion-directory <directory>', 'where the companion stores', parsePath)
    .addOption(createDeleteOption())
    .action(sendLibrary);
}
