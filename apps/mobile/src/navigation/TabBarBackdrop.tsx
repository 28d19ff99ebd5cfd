import { sizes } from '@portside/theme';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useFloatingOffset } from '../components/screen-insets';
import { useTheme } from '../components/theme';

/** Fades out scrolling content, which would otherwise show in the gap under the tab bar. */
export function TabBarBackdrop() {
  const { page } = useTheme().colors;
  const height = useFloatingOffset() + sizes.tabBarHeight;
  return (
    <View aria-hidden style={[styles.backdrop, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="tabBarFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={page} stopOpacity={0} />
            <Stop offset={0.65} stopColor={page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tabBarFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
