import type { SessionProgress } from '@portside/core';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { Dialog } from '../../components/Dialog';
import { describeErrorCode } from '../../i18n/error-messages';
import { useEngine } from '../../stores/contexts';
import { getSessionCategory } from '../../stores/session-messages';
import { useShowToast } from '../../stores/toast';
import { useAction } from '../../stores/use-action';

export function TransferControls({ progress }: { progress: SessionProgress }) {
  const { t } = useTranslation(['transfer', 'common']);
  const { sessions } = useEngine();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancel = useAction(() => {
    setIsConfirming(false);
    return sessions.cancel();
  });
  const resume = useAction(async () => {
    await sessions.resume();
    const reason = sessions.store.getState().progress?.session.pauseReason;
    if (reason === 'driveRemoved' || reason === 'network')
      showToast({ kind: 'error', message: describeErrorCode(reason) });
  });

  const { kind, state, pauseReason } = progress.session;
  if (progress.phase === 'finishing') return null;
  // Resume cannot lift a condition of the phone.
  const isPhoneCondition = ['battery', 'capture', 'background'].includes(pauseReason);
  return (
    <>
      <Columns>
        <Button
          label={t('common:actions.cancel')}
          variant="secondary"
          tone="neutral"
          onPress={() => setIsConfirming(true)}
        />
        {state === 'paused' ? (
          <Button
            label={t('actions.resume')}
            icon={Play}
            isLoading={resume.isPending}
            disabledReason={isPhoneCondition ? t(`paused.${pauseReason}.title`) : undefined}
            isReasonHidden
            onPress={resume.run}
          />
        ) : (
          <Button
            label={t('actions.pause')}
            icon={Pause}
            variant="secondary"
            onPress={() => sessions.pause()}
          />
        )}
      </Columns>
      <Dialog
        isVisible={isConfirming}
        icon={CircleStop}
        tone="red"
        title={t('confirmCancel.title')}
        message={t(`confirmCancel.${getSessionCategory(kind)}`)}
        action={{ label: t('confirmCancel.action'), variant: 'destructive', onPress: cancel.run }}
        closeLabel={t('confirmCancel.dismiss')}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
