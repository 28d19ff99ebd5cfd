import { spacing } from '@portside/theme';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PageBackground } from './PageBackground';
import { useBottomInset, useContentInsets } from './screen-insets';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends PropsWithChildren, Partial<ScreenHeaderProps> {
  /** When false, the children fill the screen without padding: see `useContentInsets`. */
  isScrollable?: boolean;
  /** Pinned under the content, above the tab bar and the keyboard. */
  footer?: ReactNode;
}

export function Screen({
  title,
  isScrollable = true,
  footer,
  children,
  ...headerProps
}: ScreenProps) {
  const { top } = useSafeAreaInsets();
  const contentInsets = useContentInsets();
  const bottomInset = useBottomInset();
  const hasFooter = Boolean(footer);
  // A page title scrolls away with its content. A header with a Back button stays in reach.
  const isHeaderPinned = !isScrollable || headerProps.onBack !== undefined;
  const header = title !== undefined && <ScreenHeader title={title} {...headerProps} />;

  return (
    <View style={styles.fill}>
      <PageBackground />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={[styles.fill, { paddingTop: top }]}
      >
        {isHeaderPinned && header}
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
            {!isHeaderPinned && header}
            <View style={[styles.content, contentInsets, hasFooter && styles.contentAboveFooter]}>
              {children}
            </View>
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {hasFooter && (
          <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.section },
  contentAboveFooter: { paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
