import { radii, sizes, spacing } from '@portside/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../components/theme';

export function StepIndicator({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }) {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('progress', { step: stepIndex + 1, stepCount })}
      style={styles.dots}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === stepIndex && styles.current]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  dot: {
    width: sizes.legendDot,
    height: sizes.legendDot,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  current: { width: 3 * sizes.legendDot, backgroundColor: tones.blue.graphic },
}));
