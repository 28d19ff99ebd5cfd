import { sizes, spacing } from '@portside/theme';
import { View } from 'react-native';
import { createThemedStyles } from './theme';

export function Separator() {
  const styles = useStyles();
  return <View style={styles.line} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { height: sizes.border, backgroundColor: colors.separator, marginHorizontal: spacing.lg },
}));
