import { radii, sizes, spacing } from '@portside/theme';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from './theme';

interface CardProps extends ViewProps {
  /** Without padding or gaps, for rows that reach the card's edges. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, !isFlush && styles.padded, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderWidth: sizes.border,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
