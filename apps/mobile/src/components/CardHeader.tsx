import { spacing, type Tone } from '@portside/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useIsLargeText } from './theme';

interface CardHeaderProps extends PropsWithChildren {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail: string;
}

/** The first line of a card. Its children follow the titles. Large text takes the tile's room. */
export function CardHeader({ icon, tone, title, detail, children }: CardHeaderProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.header}>
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <View accessible style={styles.titles}>
        <Text variant="row" numberOfLines={isLargeText ? 3 : 2}>
          {title}
        </Text>
        <Text variant="detail" color="secondary" isTabular>
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
});
