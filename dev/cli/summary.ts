import type { BackupResult, SessionProgress } from '@portside/core';
import { printDiagnostic, printResult } from './output';

/** Prints a finished session's summary, and makes the exit code non-zero unless it completed. */
export function reportSession(result: SessionProgress & Partial<BackupResult>): void {
  const { session, failures, deletedAssetIds = [], keptAssets = [] } = result;
  if (session.itemsLeftOut > 0) {
    printDiagnostic('warning', `assets that did not fit on the target: ${session.itemsLeftOut}`);
  }
  if (session.itemsCloudOnly > 0) {
    printDiagnostic('warning', `assets that are only in iCloud: ${session.itemsCloudOnly}`);
  }
  for (const { assetId, reason } of keptAssets) {
    printDiagnostic('warning', `${assetId} was not deleted: ${reason}`);
  }
  printResult({
    state: session.state,
    copiedCount: session.itemsDone,
    skippedCount: session.itemsSkipped,
    failedCount: session.itemsFailed,
    deletedAssetIds,
    bytesFreed: session.bytesFreed,
    failures: failures.map(({ assetId, name, errorCode }) => ({ assetId, name, errorCode })),
  });
  if (session.state !== 'completed') process.exitCode = 1;
}
