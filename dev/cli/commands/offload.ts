import type { Command } from 'commander';
import { withDrive } from '../harness';
import { createDeleteOption, createDriveCommand, type DriveOptions } from '../options';
import { reportSession } from '../summary';

export function createOffloadCommand(): Command {
  return createDriveCommand('offload')
    .description('copy the library to the drive, verified')
    .addOption(createDeleteOption())
    .action((options: DriveOptions & { delete: boolean }) =>
      withDrive(options, async ({ backups, settings }, targetId) => {
        settings.update({ deleteAfterTransfer: options.delete });
        reportSession(
          await backups.start({ kind: 'offload', targetId, assetIds: null, deletion: 'bySetting' }),
        );
      }),
    );
}
