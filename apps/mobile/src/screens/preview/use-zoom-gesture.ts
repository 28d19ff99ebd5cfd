import { durationsMs } from '@portside/theme';
import { useCallback, useMemo, useRef, useState } from 'react';
import { Animated, useAnimatedValue } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useIsMotionReduced } from '../../components/motion';
import {
  constrainZoom,
  DOUBLE_TAP_SCALE,
  NO_ZOOM,
  scaleAround,
  type Size,
  type Zoom,
} from './zoom';

/** Pinch, double-tap, and dragging while zoomed, for an image of `imageSize` fitted to `viewport`. */
export function useZoomGesture(imageSize: Size, viewport: Size) {
  const isMotionReduced = useIsMotionReduced();
  const zoom = useRef(NO_ZOOM);
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useAnimatedValue(NO_ZOOM.scale);
  const translateX = useAnimatedValue(NO_ZOOM.x);
  const translateY = useAnimatedValue(NO_ZOOM.y);

  const applyZoom = useCallback(
    (requestedZoom: Zoom, isAnimated = false) => {
      zoom.current = constrainZoom(requestedZoom, imageSize, viewport);
      setIsZoomed(zoom.current.scale > 1);
      const targets = [
        [scale, zoom.current.scale],
        [translateX, zoom.current.x],
        [translateY, zoom.current.y],
      ] as const;
      for (const [value, toValue] of targets) {
        const timing = { toValue, duration: durationsMs.short, useNativeDriver: true };
        if (isAnimated && !isMotionReduced) Animated.timing(value, timing).start();
        else value.setValue(toValue);
      }
    },
    [imageSize, viewport, isMotionReduced, scale, translateX, translateY],
  );

  const gesture = useMemo(() => {
    const scaleAt = (factor: number, x: number, y: number) =>
      scaleAround(zoom.current, factor, { x: x - viewport.width / 2, y: y - viewport.height / 2 });
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) =>
        applyZoom(scaleAt(scaleChange, focalX, focalY)),
      );
    // Without zoom, a drag belongs to the pager.
    const pan = Gesture.Pan()
      .runOnJS(true)
      .enabled(isZoomed)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        applyZoom({ ...zoom.current, x: zoom.current.x + changeX, y: zoom.current.y + changeY }),
      );
    const doubleTap = Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .onStart(({ x, y }) => applyZoom(isZoomed ? NO_ZOOM : scaleAt(DOUBLE_TAP_SCALE, x, y), true));
    return Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan));
  }, [applyZoom, isZoomed, viewport]);

  return { gesture, isZoomed, applyZoom, transform: [{ translateX }, { translateY }, { scale }] };
}
