import { sizes } from '@portside/theme';
import { format, isToday, isYesterday, parseISO } from 'date-fns';
import type { TFunction } from 'i18next';
import { ChevronRight } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReceivedDay } from '../../../state';
import { Card } from '../../components/Card';
import { formatBytes } from '../../format';
import { FileList } from './FileList';
import styles from './received.module.css';

function formatDay(date: Date, t: TFunction): string {
  if (isToday(date)) return t('received.today');
  return isYesterday(date) ? t('received.yesterday') : format(date, 'PPPP');
}

export function DayCard({
  day,
  isInitiallyExpanded,
}: {
  day: ReceivedDay;
  isInitiallyExpanded: boolean;
}) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Card>
      <button
        className={styles.heading}
        aria-expanded={isExpanded}
        onClick={() => setIsExpanded(!isExpanded)}
      >
        {formatDay(parseISO(day.date), t)}
        <p>
          {t('common.fileCount', { count: day.fileCount })} · {formatBytes(day.byteCount)}
        </p>
        <ChevronRight aria-hidden size={sizes.icon.medium} strokeWidth={sizes.iconStroke} />
      </button>
      {isExpanded && <FileList day={day} />}
    </Card>
  );
}
