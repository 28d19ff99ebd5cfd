import { maxFontScales, radii, sizes, spacing, typography } from '@portside/theme';
import type { LucideIcon } from 'lucide-react-native';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme';
import { useAnnouncement } from './use-announcement';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a search field, whose icon and placeholder say what it is. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  hint,
  error,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View style={styles.inputContainer}>
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={maxFontScales.text}
          placeholderTextColor={colors.textMuted}
          style={[
            styles.input,
            icon && styles.inputWithIcon,
            error !== undefined && styles.invalid,
          ]}
          {...inputProps}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} color="muted" />
          </View>
        )}
      </View>
      {note && (
        <Text variant="detail" color={error ? 'red' : 'secondary'}>
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  field: { gap: spacing.sm },
  inputContainer: { justifyContent: 'center' },
  // No line height: it moves a single-line input's text off centre on iOS.
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.button.fontSize,
  },
  inputWithIcon: { paddingLeft: spacing.lg + sizes.icon.medium + spacing.sm },
  invalid: { borderColor: tones.red.graphic },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
}));
