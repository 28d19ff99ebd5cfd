import { radii, sizes } from '@portside/theme';
import { useEffect, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createThemedStyles } from '../../components/theme';
import { useServices } from '../../stores/contexts';
import { cameraSizes } from './metrics';

const FRAME_DURATION_MS = 1500;

/** Lies exactly over the viewfinder. A tap focuses there, and briefly shows a frame. */
export function FocusArea() {
  const styles = useStyles();
  const { camera, logError } = useServices();
  const [point, setPoint] = useState<{ x: number; y: number } | null>(null);

  useEffect(() => {
    if (!point) return;
    const timer = setTimeout(() => setPoint(null), FRAME_DURATION_MS);
    return () => clearTimeout(timer);
  }, [point]);

  function focusAtTouch({ nativeEvent }: GestureResponderEvent) {
    const nextPoint = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    setPoint(nextPoint);
    camera.focus(nextPoint).catch(logError);
  }

  return (
    <View
      testID="focus-area"
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderRelease={focusAtTouch}
    >
      {point && <View style={[styles.frame, { left: point.x, top: point.y }]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  frame: {
    position: 'absolute',
    width: cameraSizes.focusFrame,
    height: cameraSizes.focusFrame,
    margin: -cameraSizes.focusFrame / 2,
    borderWidth: sizes.iconStroke,
    borderColor: tones.amber.foreground,
    borderRadius: radii.small,
    pointerEvents: 'none',
  },
}));
