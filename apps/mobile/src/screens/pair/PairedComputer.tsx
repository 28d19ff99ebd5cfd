import type { Computer } from '@portside/core';
import Laptop from 'lucide-react-native/icons/laptop';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { describeErrorCode } from '../../i18n/error-messages';
import { formatDate } from '../../i18n/formatters';
import { useEngine } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { useIsSending } from './use-is-sending';

export function PairedComputer({ computer }: { computer: Computer }) {
  const { t } = useTranslation('pair');
  const { computers } = useEngine();
  const isOnline = useStore(computers.store, (state) => state.target !== null);
  const errorCode = useStore(computers.store, (state) => state.errorCode);
  const isSending = useIsSending();
  const [isConfirming, setIsConfirming] = useState(false);
  const unpair = useAction(() => {
    setIsConfirming(false);
    return computers.unpair();
  });

  return (
    <>
      <RowGroup
        title={t('paired.title')}
        footnote={errorCode ? describeErrorCode(errorCode) : undefined}
      >
        <Row
          icon={Laptop}
          tone="purple"
          title={computer.displayName}
          subtitle={t('paired.since', { date: formatDate(computer.pairedAt) })}
          pill={
            isOnline
              ? { label: t('paired.online'), tone: 'green' }
              : { label: t('paired.offline'), tone: 'neutral' }
          }
        />
        <Row
          icon={Unlink}
          tone="red"
          title={t('paired.unpair')}
          isDestructive
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <Dialog
        isVisible={isConfirming}
        icon={Unlink}
        tone="red"
        title={t('unpair.title', { name: computer.displayName })}
        message={t('unpair.message')}
        action={{
          label: t('paired.unpair'),
          variant: 'destructive',
          disabledReason: isSending ? t('unpair.busy') : undefined,
          onPress: unpair.run,
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
