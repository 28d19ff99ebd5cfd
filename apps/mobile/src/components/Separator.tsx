import { sizes, spacing } from '@portside/theme';
import { View } from 'react-native';
import { createThemedStyles } from './theme';

export function Separator({ isFlush }: { isFlush?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.line, !isFlush && styles.inset]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { height: sizes.border, backgroundColor: colors.separator },
  inset: { marginHorizontal: spacing.lg },
}));
