import { sizes, spacing } from '@portside/theme';
import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue: (value: number) => string;
  onValueChange: (value: number) => void;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** One adjustable element for VoiceOver, which reads the formatted value, not a percentage. */
export function Slider({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue,
  onValueChange,
}: SliderProps) {
  const { colors, tones } = useTheme();

  function adjustValue({ nativeEvent }: AccessibilityActionEvent) {
    const change = nativeEvent.actionName === 'increment' ? step : -step;
    onValueChange(Math.min(max, Math.max(min, value + change)));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={formatValue(value)}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={adjustValue}
    >
      <View style={styles.labels}>
        <Text variant="row" style={styles.label}>
          {label}
        </Text>
        <Text variant="header" color="blue" isTabular>
          {formatValue(value)}
        </Text>
      </View>
      <View aria-hidden>
        <NativeSlider
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onValueChange={onValueChange}
          tapToSeek
          minimumTrackTintColor={tones.blue.graphic}
          maximumTrackTintColor={colors.track}
          thumbTintColor={tones.blue.graphic}
          style={styles.slider}
        />
      </View>
      <View style={styles.labels}>
        <Text variant="caption" color="muted">
          {formatValue(min)}
        </Text>
        <Text variant="caption" color="muted">
          {formatValue(max)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  label: { flexShrink: 1 },
  slider: { height: sizes.touchTarget },
});
