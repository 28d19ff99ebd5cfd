// react-native-web with the text scaling of iOS, which it lacks. `--text-scale` builds with this.
import type { TextInputProps, TextProps } from 'react-native';
import * as ReactNativeWeb from 'react-native-web';

export * from 'react-native-web';

declare const __TEXT_SCALE__: number;

const renderer = ReactNativeWeb as unknown as typeof import('react-native');

function computeScaledStyle({
  style,
  allowFontScaling,
  maxFontSizeMultiplier,
}: TextProps | TextInputProps) {
  const scale =
    allowFontScaling === false ? 1 : Math.min(__TEXT_SCALE__, maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = renderer.StyleSheet.flatten(style) ?? {};
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

export function Text(props: TextProps) {
  return <renderer.Text {...props} style={[props.style, computeScaledStyle(props)]} />;
}

export function TextInput(props: TextInputProps) {
  return <renderer.TextInput {...props} style={[props.style, computeScaledStyle(props)]} />;
}

export function useWindowDimensions() {
  return { ...renderer.useWindowDimensions(), fontScale: __TEXT_SCALE__ };
}
