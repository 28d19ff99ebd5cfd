import { checkDrive, type ErrorCode } from '@portside/core';
import type { Command } from 'commander';
import { withDrive } from '../harness';
import { createDriveCommand, type DriveOptions } from '../options';
import { printResult } from '../output';

export function createVerifyCommand(): Command {
  return createDriveCommand('verify')
    .description("read every file of the drive's manifest back")
    .action((options: DriveOptions) =>
      withDrive(options, async (engine, driveId) => {
        const { session, failures } = await checkDrive(engine, driveId);
        const listPaths = (errorCode: ErrorCode) =>
          failures.flatMap((item) => (item.errorCode === errorCode ? item.id : [])).sort();
        printResult({
          verifiedCount: session.itemsDone,
          corruptedPaths: listPaths('copyCorrupted'),
          missingPaths: listPaths('copyMissing'),
        });
        if (session.state !== 'completed') process.exitCode = 1;
      }),
    );
}
