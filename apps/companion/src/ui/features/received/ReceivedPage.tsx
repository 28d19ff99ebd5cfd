import { Images } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { CompanionState } from '../../../state';
import { Card } from '../../components/Card';
import { Message } from '../../components/Message';
import { DayCard } from './DayCard';

export function ReceivedPage({ state: { receivedDays } }: { state: CompanionState }) {
  const { t } = useTranslation();
  if (receivedDays.length === 0) {
    return (
      <Card>
        <Message
          icon={Images}
          tone="blue"
          title={t('received.emptyTitle')}
          body={t('received.emptyBody')}
        />
      </Card>
    );
  }
  return receivedDays.map((day, index) => (
    <DayCard key={day.date} day={day} isInitiallyExpanded={index === 0} />
  ));
}
