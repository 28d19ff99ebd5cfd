import { maxFontScales, sizes, spacing } from '@portside/theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Makes this a compact header with a Back button, in place of a page title. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const limits = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScales.title };
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} label={t('actions.back')} onPress={onBack} />}
      <View style={styles.titles}>
        <Text role="heading" variant={onBack ? 'header' : 'title'} {...limits}>
          {title}
        </Text>
        {subtitle && (
          <Text variant={onBack ? 'caption' : 'detail'} color="secondary" {...limits}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
