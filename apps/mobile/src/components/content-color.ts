import type { Tone } from '@portside/theme';
import { useTheme } from './theme';

/** The colours that text and icons may take. */
export type ContentColor = 'main' | 'secondary' | 'muted' | 'onFill' | Tone;

export function useContentColor(color: ContentColor): string {
  const { colors, tones } = useTheme();
  switch (color) {
    case 'main':
      return colors.text;
    case 'secondary':
      return colors.textSecondary;
    case 'muted':
      return colors.textMuted;
    case 'onFill':
      return colors.onFill;
    default:
      return tones[color].foreground;
  }
}
