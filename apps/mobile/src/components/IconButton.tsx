import { opacities, radii, sizes } from '@portside/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ContentColor } from './content-color';
import { Icon } from './Icon';
import { createThemedStyles } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'tinted' | 'plain';
  color?: ContentColor;
  /** Disables the button. VoiceOver reads it. */
  disabledReason?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color = 'main',
  disabledReason,
}: IconButtonProps) {
  const styles = useStyles();
  const isDisabled = disabledReason !== undefined;
  return (
    <Touchable
      role="button"
      label={label}
      accessibilityHint={disabledReason}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], isDisabled && styles.disabled]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones, shadows }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  raised: { backgroundColor: colors.card, boxShadow: shadows.raised },
  tinted: { backgroundColor: tones.neutral.background },
  disabled: { opacity: opacities.disabled },
}));
