import { opacities } from '@portside/theme';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from './theme';

export function PageBackground() {
  const { page, pageGradient } = useTheme().colors;
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: page }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            {pageGradient.map((color, index) => (
              <Stop key={index} offset={index / (pageGradient.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect
          opacity={opacities.pageGradient}
          width="100%"
          height="100%"
          fill={`url(#${gradientId})`}
        />
      </Svg>
    </View>
  );
}
