import { maxFontScales, typography, type TextVariant } from '@portside/theme';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useContentColor, type ContentColor } from './content-color';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ContentColor;
  isCentered?: boolean;
  /** Gives every digit the same width, for numbers that change. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'main',
  isCentered,
  isTabular,
  style,
  ...textProps
}: TextProps) {
  const textColor = useContentColor(color);
  const isTitle = variant === 'display' || variant === 'title' || variant === 'heading';
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? maxFontScales.title : maxFontScales.text}
      style={[
        typography[variant],
        { color: textColor },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
