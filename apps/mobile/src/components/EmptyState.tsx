import { sizes, spacing, type Tone } from '@portside/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

type Picture = { icon: LucideIcon; tone?: Tone } | { illustration: ReactNode };

type EmptyStateProps = Picture &
  PropsWithChildren<{ title: string; message: string; action?: ButtonProps }>;

/** Centres itself in the space that is left. Its children go under the action. */
export function EmptyState({ title, message, action, children, ...picture }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {'icon' in picture ? (
        <IconTile {...picture} size="large" />
      ) : (
        <View style={styles.illustration}>{picture.illustration}</View>
      )}
      <View style={styles.text}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="secondary" isCentered>
          {message}
        </Text>
      </View>
      {(action || children) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  illustration: { width: '100%', height: sizes.illustration },
  text: { maxWidth: sizes.dialogMaxWidth, gap: spacing.sm },
  actions: { minWidth: '70%', maxWidth: '100%', gap: spacing.xs, paddingTop: spacing.xs },
});
