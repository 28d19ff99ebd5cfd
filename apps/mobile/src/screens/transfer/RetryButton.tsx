import { getRetryTerms, type BackupSession } from '@portside/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { useEngine } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { useSettings } from '../../stores/use-settings';
import { useTargetUnavailableReason } from '../../stores/use-targets';
import { PanicWarning } from '../panic/PanicWarning';

interface RetryButtonProps extends Pick<ButtonProps, 'variant'> {
  session: BackupSession;
}

/** Repeats what a backup failed to copy, on the same target. A retry that deletes says so first. */
export function RetryButton({ session, variant }: RetryButtonProps) {
  const { t } = useTranslation('transfer');
  const { backups } = useEngine();
  const disabledReason = useTargetUnavailableReason(session.targetId, session.targetName);
  const { deleteAfterTransfer } = useSettings();
  const { deletion } = getRetryTerms(session);
  const isPanic = deletion === 'always';
  const deletesBySetting = deletion === 'bySetting' && deleteAfterTransfer;
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  const retry = useAction(async () => {
    setIsWarningVisible(false);
    await backups.retry(session);
  });

  function startRetry() {
    if (!retry.isPending) retry.run();
  }

  return (
    <>
      <Button
        label={t(deletesBySetting ? 'actions.retryAndDelete' : 'actions.retry')}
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
