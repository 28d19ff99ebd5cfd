import { PIN_LENGTH } from '@portside/protocol';
import { maxFontScales, radii, sizes, spacing } from '@portside/theme';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../components/Text';
import { createThemedStyles, useTheme } from '../../components/theme';

interface PinInputProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange: (digits: string) => void;
}

/** One real input lies over six boxes, so that typing, pasting and VoiceOver work as usual. */
export function PinInput({ label, value, isInvalid, onChange }: PinInputProps) {
  const { isDark } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              index === value.length && !isInvalid && styles.current,
            ]}
          >
            <Text variant="title" isTabular maxFontSizeMultiplier={maxFontScales.bar}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        autoFocus
        caretHidden
        inputMode="numeric"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        textContentType="oneTimeCode"
        value={value}
        // No `maxLength`: it would cut a pasted "123 456" before the space is removed.
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, PIN_LENGTH))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  container: { width: '100%', maxWidth: sizes.dialogMaxWidth, alignSelf: 'center' },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  current: { borderWidth: sizes.border * 2, borderColor: colors.primary },
  invalid: { borderColor: tones.red.graphic, backgroundColor: tones.red.background },
  // Transparent rather than hidden: iOS sends no touches to a view with no opacity.
  input: { color: 'transparent', outlineWidth: 0, outlineStyle: 'solid' },
}));
