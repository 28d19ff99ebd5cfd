import type { DeletionTerms } from '../model/deletion-terms';
import { isBackupKind, type BackupKind, type TransferSession } from '../model/records';
import type { History } from '../storage/history';
import type { BackupRequest } from './backup-request';

export type BackupSession = TransferSession & { kind: BackupKind };

/** True for a backup that has ended with something left to copy. */
export function canRetrySession(session: TransferSession): session is BackupSession {
  const { kind, endedAt, itemsFailed, errorCode } = session;
  const hasWork = itemsFailed > 0 || (errorCode !== null && kind !== 'panic');
  return isBackupKind(kind) && endedAt !== null && hasWork;
}

/** A session that has no stored `request` gets the narrowest terms that its kind can have. */
export function getRetryTerms({ kind, request }: BackupSession): DeletionTerms {
  return request?.terms ?? { deletion: kind === 'panic' ? 'always' : 'never' };
}

/** Repeats the request of `session`, for its failed assets only when those are all that is left. */
export async function loadRetryRequest(
  history: History,
  session: BackupSession,
): Promise<BackupRequest> {
  const { id, kind, targetId, errorCode } = session;
  const request = { ...getRetryTerms(session), kind, targetId };
  const { failed: failures } = await history.loadItems(session, 0);
  const failedIds = failures.flatMap((item) => item.assetId ?? []);
  // Contacts, files and the rest of a stopped session have no `assetId`: a whole run finds them.
  const isListComplete = errorCode === null && failedIds.length === failures.length;
  // Panic Mode's warning counts the failed assets, so its retry never exceeds them.
  if (isListComplete || kind === 'panic') return { ...request, assetIds: failedIds };
  if (session.request?.isWholeLibrary) return { ...request, assetIds: null };
  const assetIds = await history.loadAssetIds(id);
  // With the original scope unknown, the whole library is copied and nothing is deleted.
  return { ...request, assetIds, deletion: assetIds ? request.deletion : 'never' };
}
