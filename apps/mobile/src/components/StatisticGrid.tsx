import { radii, spacing } from '@portside/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ContentColor } from './content-color';
import { Text } from './Text';
import { createThemedStyles, useIsLargeText } from './theme';

export interface Statistic {
  label: string;
  value: string;
  color?: ContentColor;
}

interface StatisticGridProps {
  statistics: readonly Statistic[];
  columnCount?: 2 | 3;
}

/** Each basis is under an equal share, which leaves room for the gaps. Cells grow to fill a line. */
const CELL_BASES = { 2: '40%', 3: '28%' } as const;

export function StatisticGrid({ statistics, columnCount = 2 }: StatisticGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const flexBasis = useIsLargeText() ? '100%' : CELL_BASES[columnCount];
  return (
    <View style={styles.grid}>
      {statistics.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={t('labeledValue', { label, value })}
          style={[styles.cell, { flexBasis }]}
        >
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text variant={columnCount === 2 ? 'header' : 'row'} color={color} isTabular>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: {
    flexGrow: 1,
    gap: spacing.xxs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
}));
