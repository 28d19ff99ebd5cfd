import { radii, spacing, type Tone } from '@portside/theme';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createThemedStyles, useTheme } from '../../components/theme';
import { useAnnouncement } from '../../components/use-announcement';

interface StatusPillProps {
  label: string;
  /** Without one, the pill shows an activity indicator. */
  icon?: LucideIcon;
  tone?: Tone;
}

/** A short status over the viewfinder. */
export function StatusPill({ label, icon, tone }: StatusPillProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(label);
  return (
    <View style={styles.pill}>
      {icon ? (
        <Icon icon={icon} color={tone} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.onFill} />
      )}
      <Text variant="label" color="onFill" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.overlay,
  },
  label: { flexShrink: 1 },
}));
