import { spacing } from '@portside/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Statistic } from '../../components/StatisticGrid';
import { Text } from '../../components/Text';

interface FigureProps extends Statistic {
  variant?: 'heading' | 'header';
  textAlign?: 'left' | 'right';
}

/** A number under its label. */
export function Figure({ label, value, color, variant = 'header', textAlign }: FigureProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t('labeledValue', { label, value })}
      style={styles.figure}
    >
      <Text variant="caption" color="secondary" style={{ textAlign }}>
        {label}
      </Text>
      <Text variant={variant} color={color} isTabular style={{ textAlign }}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1, justifyContent: 'space-between', gap: spacing.xxs },
});
