import { radii, spacing, type Tone } from '@portside/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { useTheme } from './theme';

interface BannerProps {
  icon: LucideIcon;
  tone?: Tone;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  /** A further link beside the action, such as a `HelpLink`. */
  link?: ReactNode;
}

export function Banner({ icon, tone = 'amber', title, message, action, link }: BannerProps) {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Icon icon={icon} color={tone} />
      <View style={styles.content}>
        {title && <Text variant="row">{title}</Text>}
        <Text variant="detail" color={title ? 'secondary' : 'main'}>
          {message}
        </Text>
        {(action || link) && (
          <View style={styles.links}>
            {action && <TextLink {...action} tone={tone} />}
            {link}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  content: { flex: 1, gap: spacing.xxs },
  // A link's touch target is taller than its text, and stands in for the bottom padding.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
