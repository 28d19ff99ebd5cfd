import { durationsMs } from '@portside/theme';
import { useEffect } from 'react';
import { AccessibilityInfo, Animated, Easing, useAnimatedValue } from 'react-native';
import { create } from 'zustand';

/** The system's Reduce Motion setting. One subscription serves every component. */
export const useIsMotionReduced = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => set(isEnabled));
  AccessibilityInfo.addEventListener('reduceMotionChanged', (isEnabled) => set(isEnabled));
  return false;
});

interface TransitionOptions {
  initialValue?: number;
  durationMs?: number;
  /** The native driver animates opacity and transforms only. */
  useNativeDriver?: boolean;
}

/** An animated value that eases to each new `target`, or jumps to it under Reduce Motion. */
export function useTransitionValue(
  target: number,
  options: TransitionOptions = {},
): Animated.Value {
  const {
    initialValue = target,
    durationMs = durationsMs.medium,
    useNativeDriver = true,
  } = options;
  const isMotionReduced = useIsMotionReduced();
  const value = useAnimatedValue(isMotionReduced ? target : initialValue);

  useEffect(() => {
    if (isMotionReduced) return value.setValue(target);
    const easing = Easing.out(Easing.cubic);
    const animation = Animated.timing(value, {
      toValue: target,
      duration: durationMs,
      easing,
      useNativeDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [value, target, durationMs, useNativeDriver, isMotionReduced]);

  return value;
}
