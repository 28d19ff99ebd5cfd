import { durationsMs, radii, sizes, spacing } from '@portside/theme';
import { Animated, StyleSheet, View } from 'react-native';
import { useTransitionValue } from './motion';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { createThemedStyles } from './theme';
import { Touchable } from './Touchable';

interface ToggleRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isFlush?: boolean;
}

const THUMB_TRAVEL = sizes.toggle.width - sizes.toggle.height;

/** The whole row is the switch. It moves only when `isOn` does, so a change can be confirmed first. */
export function ToggleRow({ isOn, onChange, isFlush, ...content }: ToggleRowProps) {
  const styles = useStyles();
  const progress = useTransitionValue(isOn ? 1 : 0, { durationMs: durationsMs.short });
  const translateX = progress.interpolate({ inputRange: [0, 1], outputRange: [0, THUMB_TRAVEL] });
  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[rowStyles.row, !isFlush && rowStyles.padded]}
    >
      <RowContent {...content} />
      <View style={styles.track}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.fill, { opacity: progress }]} />
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    ...sizes.toggle,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  fill: { borderRadius: radii.pill, backgroundColor: colors.primary },
  thumb: {
    width: sizes.toggle.height - 2 * spacing.xxs,
    height: sizes.toggle.height - 2 * spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.onFill,
  },
}));
