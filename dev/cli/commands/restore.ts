import { MEDIA_DIRECTORY, restoreFromDrive } from '@portside/core';
import type { Command } from 'commander';
import { withDrive } from '../harness';
import { createDriveCommand, type DriveOptions } from '../options';
import { reportSession } from '../summary';

export function createRestoreCommand(): Command {
  return createDriveCommand('restore')
    .description("import the drive's Media directory, skipping what the library holds")
    .action((options: DriveOptions) =>
      withDrive(options, async (engine, driveId) => {
        const request = { driveId, directories: [MEDIA_DIRECTORY], itemPaths: [] };
        reportSession(await restoreFromDrive(engine, request));
      }),
    );
}
