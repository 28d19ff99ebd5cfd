import { rankPanicCandidates, selectPanicAssets, type Engine } from '@portside/core';
import type { Command } from 'commander';
import { withDrive } from '../harness';
import { createDriveCommand, parseByteCount, type DriveOptions } from '../options';
import { printDiagnostic } from '../output';
import { reportSession } from '../summary';

async function selectAssetIds({ library }: Engine, targetBytes: number): Promise<string[]> {
  await library.listAssets();
  await library.lookUpAll(new AbortController().signal);
  const candidates = await rankPanicCandidates(library, false);
  const { itemCount, byteCount, isTargetReached } = selectPanicAssets(candidates, targetBytes);
  if (!isTargetReached) {
    printDiagnostic('warning', `only ${byteCount} of ${targetBytes} bytes can be freed`);
  }
  return candidates.items.slice(0, itemCount).map((item) => item.assetId);
}

export function createPanicCommand(): Command {
  return createDriveCommand('panic')
    .description('move the largest assets, except favourites, to the drive')
    .requiredOption('--target-bytes <count>', 'the space to free', parseByteCount)
    .action((options: DriveOptions & { targetBytes: number }) =>
      withDrive(options, async (engine, targetId) => {
        const assetIds = await selectAssetIds(engine, options.targetBytes);
        reportSession(
          await engine.backups.start({ kind: 'panic', targetId, assetIds, deletion: 'always' }),
        );
      }),
    );
}
