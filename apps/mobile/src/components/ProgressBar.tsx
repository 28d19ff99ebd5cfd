import { radii, sizes, type Tone } from '@portside/theme';
import { useMemo, useState } from 'react';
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
  const [trackWidth, setTrackWidth] = useState(0);
  const progress = useTransitionValue(clampFraction(fraction));
  // A transform runs on the native driver, and leaves the JavaScript thread to the transfer.
  const translateX = useMemo(
    () => progress.interpolate({ inputRange: [0, 1], outputRange: [-trackWidth, 0] }),
    [progress, trackWidth],
  );
  return (
    <View
      {...getProgressAccessibility(label, fraction)}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      style={styles.track}
    >
      <Animated.View
        style={[styles.fill, { width: trackWidth, backgroundColor, transform: [{ translateX }] }]}
      />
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
