import { durationsMs, opacities, radii } from '@portside/theme';
import { useTranslation } from 'react-i18next';
import { Animated } from 'react-native';
import { useStore } from 'zustand';
import { useTransitionValue } from '../../components/motion';
import { createThemedStyles } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useEngine, useServices } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { cameraSizes } from './metrics';

const { shutter, shutterRing, shutterDisc, stopSquare } = cameraSizes;

/** A white disc for a photo, and a red one for a video, which shrinks to a square while recording. */
export function Shutter() {
  const { t } = useTranslation('capture');
  const styles = useStyles();
  const { capture } = useEngine();
  const { haptics } = useServices();
  const { mode, activity, blocker } = useStore(capture.store);
  const isRecording = activity === 'recording';
  const isDisabled = !isRecording && (blocker !== null || activity !== 'idle');
  const press = useAction(() => {
    haptics.trigger('selection');
    return capture.pressShutter();
  });
  const stopFraction = useTransitionValue(isRecording ? 1 : 0, {
    durationMs: durationsMs.short,
    useNativeDriver: false,
  });
  const interpolate = (outputRange: number[]) =>
    stopFraction.interpolate({ inputRange: [0, 1], outputRange });
  const size = interpolate([shutterDisc, stopSquare]);
  const borderRadius = interpolate([shutterDisc / 2, radii.small]);

  return (
    <Touchable
      role="button"
      label={t(`shutter.${isRecording ? 'stop' : mode}`)}
      accessibilityHint={isDisabled && blocker ? t(`blockers.${blocker}`) : undefined}
      disabled={isDisabled}
      onPress={() => press.run()}
      style={[styles.ring, isDisabled && styles.disabled]}
    >
      <Animated.View style={[styles[mode], { width: size, height: size, borderRadius }]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    width: shutter,
    height: shutter,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: shutterRing,
    borderColor: colors.onFill,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  photo: { backgroundColor: colors.onFill },
  video: { backgroundColor: colors.recording },
  disabled: { opacity: opacities.disabled },
}));
