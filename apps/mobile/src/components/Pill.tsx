import { radii, spacing, type Tone } from '@portside/theme';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';

export interface PillProps {
  label: string;
  /** `overlay` is for a badge that lies over a photo. */
  tone?: Tone | 'overlay';
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, tone = 'neutral', icon, style }: PillProps) {
  const { colors, tones } = useTheme();
  const backgroundColor = tone === 'overlay' ? colors.overlay : tones[tone].background;
  const color = tone === 'overlay' ? 'onFill' : tone;
  return (
    <View style={[styles.pill, { backgroundColor }, style]}>
      {icon && <Icon icon={icon} size="small" color={color} />}
      <Text variant="caption" color={color} isTabular style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
