import { computeHistoryTotals, type TransferSession } from '@portside/core';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { StatisticGrid } from '../../components/StatisticGrid';
import { formatBytes, formatCount } from '../../i18n/formatters';

export function TotalsCard({ sessions }: { sessions: readonly TransferSession[] }) {
  const { t } = useTranslation('history');
  const { bytesBackedUp, bytesFreed, sessionCount } = computeHistoryTotals(sessions);
  return (
    <Card>
      <StatisticGrid
        columnCount={3}
        statistics={[
          { label: t('totals.backedUp'), value: formatBytes(bytesBackedUp), color: 'blue' },
          { label: t('totals.freed'), value: formatBytes(bytesFreed), color: 'green' },
          { label: t('totals.sessions'), value: formatCount(sessionCount) },
        ]}
      />
    </Card>
  );
}
