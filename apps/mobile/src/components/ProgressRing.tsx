import { durationsMs, sizes, type Tone } from '@portside/theme';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useIsMotionReduced, useTransitionValue } from './motion';
import { clampFraction, getProgressAccessibility } from './progress';
import { useTheme } from './theme';

interface ProgressRingProps extends PropsWithChildren {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** What VoiceOver reads in place of a percentage. */
  valueText?: string;
  tone?: Tone;
}

/** Shows its children at its centre. */
export function ProgressRing({
  label,
  fraction,
  valueText,
  tone = 'blue',
  children,
}: ProgressRingProps) {
  const { colors, tones } = useTheme();
  const drawnFraction = useEasedFraction(clampFraction(fraction));
  const size = sizes.ring;
  const center = size / 2;
  const radius = center - sizes.ringStroke / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: sizes.ringStroke };
  return (
    <View
      {...getProgressAccessibility(label, fraction)}
      aria-valuetext={valueText}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          {drawnFraction > 0 && (
            <Circle
              {...circle}
              stroke={tones[tone].graphic}
              strokeLinecap="round"
              strokeDasharray={[circumference * drawnFraction, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

function useEasedFraction(target: number): number {
  const value = useTransitionValue(target, {
    initialValue: 0,
    durationMs: durationsMs.long,
    useNativeDriver: false,
  });
  const [fraction, setFraction] = useState(0);
  useEffect(() => {
    const listenerId = value.addListener((frame) => setFraction(frame.value));
    return () => value.removeListener(listenerId);
  }, [value]);
  return useIsMotionReduced() ? target : fraction;
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
