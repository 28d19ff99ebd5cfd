import { computeDailyBytes, type TransferSession } from '@portside/core';
import { spacing } from '@portside/theme';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatBytes, formatDate, formatDay } from '../../i18n/formatters';
import { BarChart } from './BarChart';
import { Figure } from './Figure';

interface DailyChartProps {
  sessions: readonly TransferSession[];
  now: number;
}

export function DailyChart({ sessions, now }: DailyChartProps) {
  const { t } = useTranslation(['history', 'common']);
  const days = useMemo(() => computeDailyBytes(sessions, now), [sessions, now]);
  const [selectedIndex, setSelectedIndex] = useState(days.length - 1);
  const byteCounts = days.map((day) => day.byteCount);
  const totalBytes = byteCounts.reduce((total, byteCount) => total + byteCount, 0);
  const selectedDay = {
    label: formatDay(days[selectedIndex]?.dayStart ?? now, now),
    value: formatBytes(byteCounts[selectedIndex] ?? 0),
  };

  return (
    <Card>
      <View style={styles.labels}>
        <Figure label={t('chart.title', { count: days.length })} value={formatBytes(totalBytes)} />
        <Figure {...selectedDay} color="blue" textAlign="right" />
      </View>
      <View style={styles.plot}>
        <BarChart
          label={t('chart.label')}
          values={byteCounts}
          selectedIndex={selectedIndex}
          selectionText={t('common:labeledValue', selectedDay)}
          onSelect={setSelectedIndex}
        />
        <View aria-hidden style={styles.labels}>
          <Text variant="caption" color="muted">
            {formatDate(days[0]?.dayStart ?? now, now)}
          </Text>
          <Text variant="caption" color="muted">
            {formatDay(now, now)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  plot: { gap: spacing.sm },
});
