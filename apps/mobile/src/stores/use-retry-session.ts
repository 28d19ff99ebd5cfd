import {
  isBackupKind,
  type BackupKind,
  type BackupRequest,
  type TransferItem,
  type TransferSession,
} from '@portside/core';
import { useTranslation } from 'react-i18next';
import { useEngine } from './contexts';
import { useAction } from './use-action';
import { useTargetUnavailableReason } from './use-targets';

export interface RetryAction {
  label: string;
  onPress: () => void;
  disabledReason: string | undefined;
}

function createRetryRequest(
  kind: BackupKind,
  { targetId, errorCode }: TransferSession,
  items: readonly TransferItem[],
): BackupRequest {
  const failures = items.filter((item) => item.state === 'failed');
  const assetIds = failures.flatMap((item) => item.assetId ?? []);
  // Panic Mode deletes whatever the settings say, so its retry never exceeds the failed assets.
  if (kind === 'panic') return { kind, targetId, assetIds, deletion: 'always' };
  // Contacts, files and the rest of a stopped session have no `assetId`: a whole run finds them.
  const isListComplete = errorCode === null && assetIds.length === failures.length;
  return {
    kind: kind === 'auto' ? 'offload' : kind,
    targetId,
    assetIds: isListComplete ? assetIds : null,
    deletion: 'bySetting',
  };
}

/** Repeats what a backup session failed to copy, on the same target. Null when there is nothing. */
export function useRetrySession(session: TransferSession): RetryAction | null {
  const { t } = useTranslation('transfer');
  const { backups, history } = useEngine();
  const disabledReason = useTargetUnavailableReason(session.targetId, session.targetName);
  const retry = useAction(async (kind: BackupKind) => {
    await backups.start(createRetryRequest(kind, session, await history.loadItems(session.id)));
  });

  const { kind, endedAt, itemsFailed, errorCode } = session;
  const hasWork = itemsFailed > 0 || (errorCode !== null && kind !== 'panic');
  if (!isBackupKind(kind) || endedAt === null || !hasWork) return null;
  return {
    label: t(kind === 'panic' ? 'actions.retryAndDelete' : 'actions.retry'),
    onPress: () => {
      if (!retry.isPending) retry.run(kind);
    },
    disabledReason,
  };
}
