import {
  isBackupKind,
  type BackupKind,
  type BackupRequest,
  type TransferItem,
  type TransferSession,
} from '@portside/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { useEngine } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { useSettings } from '../../stores/use-settings';
import { useTargetUnavailableReason } from '../../stores/use-targets';
import { PanicWarning } from '../panic/PanicWarning';

type BackupSession = TransferSession & { kind: BackupKind };

/** True for a backup that has ended with something left to copy. */
export function canRetrySession(session: TransferSession): session is BackupSession {
  const { kind, endedAt, itemsFailed, errorCode } = session;
  const hasWork = itemsFailed > 0 || (errorCode !== null && kind !== 'panic');
  return isBackupKind(kind) && endedAt !== null && hasWork;
}

function createRetryRequest(
  { kind, targetId, errorCode }: BackupSession,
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

interface RetryButtonProps extends Pick<ButtonProps, 'variant'> {
  session: BackupSession;
}

/** Repeats what a backup failed to copy, on the same target. A retry that deletes says so first. */
export function RetryButton({ session, variant }: RetryButtonProps) {
  const { t } = useTranslation('transfer');
  const { backups, history } = useEngine();
  const disabledReason = useTargetUnavailableReason(session.targetId, session.targetName);
  const { deleteAfterTransfer } = useSettings();
  const isPanic = session.kind === 'panic';
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  const retry = useAction(async () => {
    setIsWarningVisible(false);
    await backups.start(createRetryRequest(session, await history.loadItems(session.id)));
  });

  function startRetry() {
    if (!retry.isPending) retry.run();
  }

  return (
    <>
      <Button
        label={t(deleteAfterTransfer && !isPanic ? 'actions.retryAndDelete' : 'actions.retry')}
        variant={variant}
        disabledReason={disabledReason}
        onPress={isPanic ? () => setIsWarningVisible(true) : startRetry}
      />
      {isWarningVisible && (
        <PanicWarning
          itemCount={session.itemsFailed}
          targetName={session.targetName}
          disabledReason={disabledReason}
          onConfirm={startRetry}
          onClose={() => setIsWarningVisible(false)}
        />
      )}
    </>
  );
}
