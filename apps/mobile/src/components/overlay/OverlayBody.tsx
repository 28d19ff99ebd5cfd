import { spacing } from '@portside/theme';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../theme';

/** Scrolling content over a pinned footer. Large text leaves no room to pin it, so it scrolls too. */
export function OverlayBody({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  const isLargeText = useIsLargeText();
  const footerView = footer && <View style={styles.footer}>{footer}</View>;
  return (
    <View style={styles.body}>
      <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
        <View style={styles.content}>{children}</View>
        {isLargeText && footerView}
      </ScrollView>
      {!isLargeText && footerView}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1, paddingBottom: spacing.lg },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
