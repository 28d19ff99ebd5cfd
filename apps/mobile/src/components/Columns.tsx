import { spacing } from '@portside/theme';
import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from './theme';

/** Lays its children out side by side at equal widths, and stacks them for large text. */
export function Columns({ children }: PropsWithChildren) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.columns, !isLargeText && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={!isLargeText && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
