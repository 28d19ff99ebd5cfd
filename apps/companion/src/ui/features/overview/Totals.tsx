import { isToday, parseISO } from 'date-fns';
import { CalendarCheck, Images, ShieldCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { ReceivedDay } from '../../../state';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { IconTile } from '../../components/IconTile';
import { formatBytes } from '../../format';
import styles from './overview.module.css';

export function Totals({ days }: { days: ReceivedDay[] }) {
  const { t } = useTranslation();
  const todayCount = days.find((day) => isToday(parseISO(day.date)))?.fileCount ?? 0;
  const fileCount = days.reduce((total, day) => total + day.fileCount, 0);
  const byteCount = days.reduce((total, day) => total + day.byteCount, 0);
  const totals = [
    { name: 'today', icon: CalendarCheck, tone: 'blue', value: todayCount.toLocaleString('en') },
    { name: 'files', icon: Images, tone: 'purple', value: fileCount.toLocaleString('en') },
    { name: 'bytes', icon: ShieldCheck, tone: 'green', value: formatBytes(byteCount) },
  ] as const;
  return (
    <div className={styles.columns}>
      {totals.map(({ name, icon, tone, value }) => (
        <Card key={name}>
          <div className={styles.total}>
            <IconTile icon={icon} tone={tone} />
            <Figure label={t(`totals.${name}`)} value={value} />
          </div>
        </Card>
      ))}
    </div>
  );
}
