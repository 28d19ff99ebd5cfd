import { computeHistoryTotals, type TransferSession } from '@portside/core';
import { spacing } from '@portside/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { formatBytes, formatCount } from '../../i18n/formatters';
import { Figure } from './Figure';

export function TotalsCard({ sessions }: { sessions: readonly TransferSession[] }) {
  const { t } = useTranslation('history');
  const { bytesBackedUp, bytesFreed, sessionCount } = computeHistoryTotals(sessions);
  return (
    <Card style={styles.card}>
      <Figure
        variant="heading"
        label={t('totals.backedUp')}
        value={formatBytes(bytesBackedUp)}
        color="blue"
      />
      <Figure
        variant="heading"
        label={t('totals.freed')}
        value={formatBytes(bytesFreed)}
        color="green"
      />
      <Figure variant="heading" label={t('totals.sessions')} value={formatCount(sessionCount)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
});
