import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { formatClock } from '../../i18n/formatters';
import { useCountdown } from './use-countdown';

export function LockedStep({ deadline, onEnd }: { deadline: number; onEnd: () => void }) {
  const { t } = useTranslation('pair');
  const remainingSec = useCountdown(deadline, onEnd);
  return (
    <EmptyState icon={Lock} tone="amber" title={t('locked.title')} message={t('locked.message')}>
      <Text role="timer" variant="display" isCentered isTabular>
        {formatClock(remainingSec)}
      </Text>
      <Text variant="detail" color="secondary" isCentered>
        {t('locked.remaining')}
      </Text>
    </EmptyState>
  );
}
