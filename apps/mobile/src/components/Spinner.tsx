import { spacing } from '@portside/theme';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';

interface SpinnerProps {
  label: string;
  /** Fills its parent, and shows `label` under a large indicator. */
  isFullSize?: boolean;
}

export function Spinner({ label, isFullSize }: SpinnerProps) {
  const color = useTheme().tones.blue.graphic;
  return (
    <View accessible role="progressbar" aria-label={label} style={isFullSize && styles.fullSize}>
      <ActivityIndicator aria-hidden color={color} size={isFullSize ? 'large' : 'small'} />
      {isFullSize && (
        <Text color="secondary" isCentered>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fullSize: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
});
