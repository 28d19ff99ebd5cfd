import { spacing } from '@portside/theme';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

export interface SectionProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

export function Section({ title, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      {title && (
        <Text role="heading" variant="label" color="secondary" style={styles.text}>
          {title}
        </Text>
      )}
      {children}
      {footnote && (
        <Text variant="caption" color="muted" style={styles.text}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  text: { paddingHorizontal: spacing.xs },
});
