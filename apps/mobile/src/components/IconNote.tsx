import { spacing, type Tone } from '@portside/theme';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsLargeText } from './theme';

export interface IconNoteProps {
  icon: LucideIcon;
  text: string;
  /** Colours the icon. */
  tone?: Tone;
  value?: string;
}

/** A line of secondary text after a small icon. */
export function IconNote({ icon, text, tone = 'neutral', value }: IconNoteProps) {
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={styles.note}>
      <View style={isLargeText ? styles.largeTextIcon : styles.icon}>
        <Icon icon={icon} size="small" color={tone} />
      </View>
      <Text variant="detail" color="secondary" style={styles.text}>
        {text}
      </Text>
      {value && (
        <Text variant="label" color={tone} isTabular>
          {value}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: spacing.xxs },
  largeTextIcon: { paddingTop: spacing.md },
  text: { flex: 1 },
});
