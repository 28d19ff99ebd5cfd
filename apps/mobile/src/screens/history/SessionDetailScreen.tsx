import { canRetrySession, isSessionUnfinished, type TransferSession } from '@portside/core';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Dialog } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { formatDateTime } from '../../i18n/formatters';
import type { RouteProps } from '../../navigation/routes';
import { useEngine } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { RetryButton } from '../transfer/RetryButton';
import { describeSession } from './describe-session';
import { SessionItemList } from './SessionItemList';

export function SessionDetailScreen({ route, navigation }: RouteProps<'SessionDetail'>) {
  const { t } = useTranslation('history');
  const session = useStore(useEngine().history.store, ({ sessions }) =>
    sessions.find(({ id }) => id === route.params.sessionId),
  );
  const goBack = () => navigation.goBack();

  if (session) return <SessionDetail key={session.id} session={session} onBack={goBack} />;
  return (
    <Screen title={t('title')} onBack={goBack}>
      <EmptyState
        icon={Trash}
        tone="neutral"
        title={t('missing.title')}
        message={t('missing.message')}
      />
    </Screen>
  );
}

function SessionDetail({ session, onBack }: { session: TransferSession; onBack: () => void }) {
  const { t } = useTranslation(['history', 'common']);
  const { history } = useEngine();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const deletion = useAction(() => {
    setIsConfirmingDeletion(false);
    onBack();
    return history.deleteSession(session.id);
  });

  return (
    <Screen
      title={describeSession(session).title}
      subtitle={formatDateTime(session.startedAt)}
      onBack={onBack}
      isScrollable={false}
      actions={
        <IconButton
          icon={Trash}
          label={t('delete.action')}
          onPress={() => setIsConfirmingDeletion(true)}
          disabledReason={isSessionUnfinished(session) ? t('delete.unfinished') : undefined}
        />
      }
      footer={canRetrySession(session) && <RetryButton session={session} />}
    >
      <SessionItemList session={session} />
      <Dialog
        isVisible={isConfirmingDeletion}
        icon={Trash}
        tone="red"
        title={t('delete.title')}
        message={t('delete.message')}
        action={{
          label: t('common:actions.delete'),
          variant: 'destructive',
          onPress: deletion.run,
        }}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}
