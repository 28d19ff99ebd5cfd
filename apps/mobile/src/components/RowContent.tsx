import { sizes, spacing, type Tone } from '@portside/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from './IconTile';
import { Pill, type PillProps } from './Pill';
import { Text } from './Text';
import { useIsLargeText } from './theme';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** In place of the icon's tile, such as a `Thumbnail`. */
  leading?: ReactNode;
  value?: string;
  pill?: PillProps;
  isDestructive?: boolean;
  /** Truncates the title in the middle, for a filename. */
  isSingleLine?: boolean;
}

export function getRowLabel({ title, subtitle, value, pill }: RowContentProps): string {
  return [title, subtitle, value, pill?.label].filter(Boolean).join(', ');
}

/** The part that `Row` and `ToggleRow` share. For large text, the value moves under the title. */
export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  pill,
  isDestructive,
  isSingleLine,
}: RowContentProps) {
  const isLargeText = useIsLargeText();
  return (
    <>
      {icon ? <IconTile icon={icon} tone={isDestructive ? 'red' : tone} size="small" /> : leading}
      <View style={[rowStyles.content, isLargeText ? rowStyles.stacked : rowStyles.inline]}>
        <View style={[rowStyles.titles, !isLargeText && rowStyles.content]}>
          <Text
            variant="row"
            color={isDestructive ? 'red' : 'main'}
            numberOfLines={isSingleLine ? 1 : undefined}
            ellipsizeMode="middle"
          >
            {title}
          </Text>
          {subtitle && (
            <Text variant="detail" color="secondary">
              {subtitle}
            </Text>
          )}
        </View>
        {value && (
          <Text
            variant="detail"
            color="secondary"
            isTabular
            style={!isLargeText && rowStyles.value}
          >
            {value}
          </Text>
        )}
        {pill && <Pill {...pill} />}
      </View>
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  padded: { paddingHorizontal: spacing.lg },
  content: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stacked: { alignItems: 'flex-start', gap: spacing.xs },
  titles: { maxWidth: '100%', gap: spacing.xxs },
  value: { maxWidth: '50%', textAlign: 'right' },
});
