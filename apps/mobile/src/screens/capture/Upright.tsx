import type { PhoneRotation } from '@portside/core';
import type { PropsWithChildren } from 'react';
import { Animated } from 'react-native';
import { useStore } from 'zustand';
import { useTransitionValue } from '../../components/motion';
import { useEngine } from '../../stores/contexts';

const COUNTER_ROTATIONS: Record<PhoneRotation, number> = { 0: 0, 90: -90, 180: 180, 270: 90 };

/** Turns its children against the phone's rotation, while the layout stays in portrait. */
export function Upright({ children }: PropsWithChildren) {
  const rotation = useStore(useEngine().capture.camera.store, (state) => state.rotation);
  const rotate = useTransitionValue(COUNTER_ROTATIONS[rotation]).interpolate({
    inputRange: [0, 360],
    outputRange: ['0deg', '360deg'],
  });
  return <Animated.View style={{ transform: [{ rotate }] }}>{children}</Animated.View>;
}
