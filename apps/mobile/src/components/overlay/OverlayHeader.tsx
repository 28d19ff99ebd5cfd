import { maxFontScales, spacing, type Tone } from '@portside/theme';
import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

export interface OverlayHeaderProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

/** Takes VoiceOver's focus when it appears, and whenever its title changes. */
export function OverlayHeader({
  title,
  subtitle,
  icon,
  tone,
  children,
}: PropsWithChildren<OverlayHeaderProps>) {
  const titlesRef = useRef<View>(null);
  useEffect(() => {
    if (titlesRef.current) AccessibilityInfo.sendAccessibilityEvent(titlesRef.current, 'focus');
  }, [title]);

  return (
    <View style={styles.header}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View ref={titlesRef} accessible style={styles.titles}>
        <Text role="heading" variant="header" maxFontSizeMultiplier={maxFontScales.title}>
          {title}
        </Text>
        {subtitle && (
          <Text
            variant="detail"
            color="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.title}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1, gap: spacing.xxs },
});
