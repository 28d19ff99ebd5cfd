import { Wifi } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { CompanionState } from '../../../state';
import { Card } from '../../components/Card';
import { Message } from '../../components/Message';
import { PairingSteps } from './PairingSteps';

export function WaitingCard({ state }: { state: CompanionState }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Message icon={Wifi} tone="purple" title={t('setup.title')} body={t('setup.body')} />
      <PairingSteps state={state} />
    </Card>
  );
}
