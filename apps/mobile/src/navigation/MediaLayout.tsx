import { mediaTheme } from '@portside/theme';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { ThemeContext } from '../components/theme';

/** Puts a screen on black, with the media theme and a light status bar. */
export function MediaLayout({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={mediaTheme}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.page}>{children}</View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: mediaTheme.colors.page },
});
