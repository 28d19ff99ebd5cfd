import { CircleCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { CompanionState } from '../../../state';
import { Card } from '../../components/Card';
import { Message } from '../../components/Message';
import { WaitingCard } from '../pairing/WaitingCard';
import { DirectoryCard } from './DirectoryCard';
import { Totals } from './Totals';
import { TransferCard } from './TransferCard';

export function OverviewPage({ state }: { state: CompanionState }) {
  const { t } = useTranslation();
  const { phones, transfers, receivedDays, capacity } = state;
  const isReady = phones.length > 0 && transfers.length === 0 && capacity?.isLow === false;
  return (
    <>
      {phones.length === 0 && <WaitingCard state={state} />}
      {isReady && (
        <Card>
          <Message
            icon={CircleCheck}
            tone="green"
            title={t('ready.title')}
            body={t('ready.body')}
          />
        </Card>
      )}
      {transfers.map((transfer) => (
        <TransferCard key={transfer.phoneId} transfer={transfer} />
      ))}
      {receivedDays.length > 0 && <Totals days={receivedDays} />}
      <DirectoryCard state={state} />
    </>
  );
}
