import { useTranslation } from 'react-i18next';
import type { CompanionState } from '../../../state';
import { Card } from '../../components/Card';
import { PairingSteps } from '../pairing/PairingSteps';
import { WaitingCard } from '../pairing/WaitingCard';
import { PhoneCard } from './PhoneCard';

export function PhonesPage({ state }: { state: CompanionState }) {
  const { t } = useTranslation();
  if (state.phones.length === 0) return <WaitingCard state={state} />;
  return (
    <>
      {state.phones.map((phone) => (
        <PhoneCard
          key={phone.id}
          phone={phone}
          isSending={state.transfers.some((transfer) => transfer.phoneId === phone.id)}
        />
      ))}
      <Card>
        <h2>{t('phones.addTitle')}</h2>
        <PairingSteps state={state} />
      </Card>
    </>
  );
}
