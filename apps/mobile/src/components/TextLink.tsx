import { sizes, spacing, type Tone } from '@portside/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextLinkProps {
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** A `link` leads to another screen, and shows a chevron. */
  role?: 'button' | 'link';
  isCentered?: boolean;
}

/** An action without padding, so that it lines up with the text above it. */
export function TextLink({
  label,
  onPress,
  tone = 'blue',
  role = 'button',
  isCentered,
}: TextLinkProps) {
  return (
    <Touchable
      role={role}
      label={label}
      onPress={() => onPress()}
      style={[styles.link, isCentered && styles.centered]}
    >
      <Text variant="label" color={tone} style={styles.label}>
        {label}
      </Text>
      {role === 'link' && <Icon icon={ChevronRight} size="small" color={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  centered: { alignSelf: 'center' },
  label: { flexShrink: 1 },
});
