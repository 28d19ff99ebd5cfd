import { opacities, radii, sizes, spacing, type Tone } from '@portside/theme';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useContentColor } from './content-color';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'destructive' | 'plain';
  /** Colours the `secondary` and `plain` variants. */
  tone?: Tone;
  icon?: LucideIcon;
  isCompact?: boolean;
  isLoading?: boolean;
  /** Disables the button, and is shown under it. */
  disabledReason?: string;
  /** For a screen that already shows the reason. VoiceOver still reads it. */
  isReasonHidden?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  tone = 'blue',
  icon,
  isCompact,
  isLoading = false,
  disabledReason,
  isReasonHidden,
  style,
}: ButtonProps) {
  const { colors, tones, shadows } = useTheme();
  const isDisabled = disabledReason !== undefined;
  const enabledColor = variant === 'primary' || variant === 'destructive' ? 'onFill' : tone;
  const color = isDisabled ? 'neutral' : enabledColor;
  const indicatorColor = useContentColor(color);
  const fills = {
    primary: { backgroundColor: colors.primary, boxShadow: shadows.primary },
    destructive: { backgroundColor: colors.destructive },
    secondary: { backgroundColor: tones[tone].background },
    plain: null,
    disabled: { backgroundColor: tones.neutral.background },
  };
  const fill = fills[isDisabled && variant !== 'plain' ? 'disabled' : variant];

  return (
    <View style={[styles.container, style]}>
      <Touchable
        role="button"
        label={label}
        accessibilityHint={disabledReason}
        aria-busy={isLoading}
        disabled={isDisabled || isLoading}
        onPress={() => onPress()}
        style={[styles.button, isCompact && styles.compact, fill, isDisabled && styles.disabled]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={indicatorColor} />}
        {icon && !isLoading && <Icon icon={icon} color={color} />}
        <Text
          variant={isCompact ? 'label' : 'button'}
          color={color}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
      {isDisabled && !isReasonHidden && (
        <Text variant="caption" color="secondary" isCentered>
          {disabledReason}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
});
