import { radii, sizes, spacing } from '@portside/theme';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { formatBytes } from '../i18n/formatters';
import { useTransitionValue } from './motion';
import { clampFraction } from './progress';
import { Text } from './Text';
import { createThemedStyles, useIsLargeText } from './theme';

export interface StorageSegment {
  label: string;
  byteCount: number;
  /** From `Theme.storage` or `Theme.tones`. */
  color: string;
}

interface StorageBarProps {
  label: string;
  /** Every part of the volume, the free space included. */
  segments: readonly StorageSegment[];
  isLegendHidden?: boolean;
}

export function StorageBar({ label, segments, isLegendHidden }: StorageBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const legendItemWidth = useIsLargeText() ? '100%' : '46%';
  const totalBytes = segments.reduce((total, segment) => total + segment.byteCount, 0);
  const descriptions = segments.map((segment) =>
    t('labeledValue', { label: segment.label, value: formatBytes(segment.byteCount) }),
  );
  return (
    <View accessible role="img" aria-label={[label, ...descriptions].join(', ')} style={styles.bar}>
      <View style={styles.track}>
        {segments
          .filter((segment) => segment.byteCount > 0)
          .map(({ label, byteCount, color }) => (
            <Segment key={label} fraction={clampFraction(byteCount / totalBytes)} color={color} />
          ))}
      </View>
      {!isLegendHidden && (
        <View style={styles.legend}>
          {segments.map(({ label, byteCount, color }) => (
            <View key={label} style={[styles.legendItem, { width: legendItemWidth }]}>
              <View style={[styles.dot, { backgroundColor: color }]} />
              <Text variant="caption" color="secondary" style={styles.legendLabel}>
                {label}
              </Text>
              <Text variant="caption" isTabular>
                {formatBytes(byteCount)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

function Segment({ fraction, color }: { fraction: number; color: string }) {
  const styles = useStyles();
  const progress = useTransitionValue(fraction, { useNativeDriver: false });
  const width = progress.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] });
  return <Animated.View style={[styles.segment, { width, backgroundColor: color }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { gap: spacing.md },
  track: {
    height: sizes.storageTrack,
    flexDirection: 'row',
    gap: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  // A few photos on a terabyte drive still show as a sliver.
  segment: { minWidth: spacing.xs, flexShrink: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendLabel: { flex: 1 },
  dot: { width: sizes.legendDot, height: sizes.legendDot, borderRadius: radii.pill },
}));
