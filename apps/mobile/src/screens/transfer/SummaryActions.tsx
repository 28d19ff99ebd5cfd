import type { TransferSession } from '@portside/core';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { useEngine } from '../../stores/contexts';
import { useRetrySession } from '../../stores/use-retry-session';

export function SummaryActions({ session }: { session: TransferSession }) {
  const { t } = useTranslation();
  const { sessions } = useEngine();
  const retry = useRetrySession(session);
  return (
    <Columns>
      {retry && <Button {...retry} variant="secondary" />}
      <Button label={t('actions.done')} onPress={() => sessions.dismissSummary()} />
    </Columns>
  );
}
