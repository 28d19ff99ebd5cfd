import { radii, sizes, type Tone } from '@portside/theme';
import { Animated, View } from 'react-native';
import { useTransitionValue } from './motion';
import { clampFraction, getProgressAccessibility } from './progress';
import { createThemedStyles, useTheme } from './theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'blue' }: ProgressBarProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].graphic;
  const progress = useTransitionValue(clampFraction(fraction), { useNativeDriver: false });
  const width = progress.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] });
  return (
    <View {...getProgressAccessibility(label, fraction)} style={styles.track}>
      <Animated.View style={[styles.fill, { width, backgroundColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: sizes.progressTrack,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.pill },
}));
