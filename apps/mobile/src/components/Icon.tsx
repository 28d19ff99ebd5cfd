import { sizes } from '@portside/theme';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useContentColor, type ContentColor } from './content-color';

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof sizes.icon;
  color?: ContentColor;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ icon: Glyph, size = 'medium', color = 'main' }: IconProps) {
  const strokeColor = useContentColor(color);
  return (
    <View aria-hidden>
      <Glyph size={sizes.icon[size]} color={strokeColor} strokeWidth={sizes.iconStroke} />
    </View>
  );
}
