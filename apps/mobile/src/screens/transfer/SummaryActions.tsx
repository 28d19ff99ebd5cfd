import { canRetrySession, type TransferSession } from '@portside/core';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { useEngine } from '../../stores/contexts';
import { RetryButton } from './RetryButton';

export function SummaryActions({ session }: { session: TransferSession }) {
  const { t } = useTranslation();
  const { sessions } = useEngine();
  return (
    <Columns>
      {canRetrySession(session) && <RetryButton session={session} variant="secondary" />}
      <Button label={t('actions.done')} onPress={() => sessions.dismissSummary()} />
    </Columns>
  );
}
