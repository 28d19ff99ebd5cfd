import { radii, spacing } from '@portside/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme';
import { formatClock } from '../../i18n/formatters';
import { useEngine } from '../../stores/contexts';

export function RecordingTimer() {
  const { t } = useTranslation('capture');
  const styles = useStyles();
  const time = useStore(useEngine().capture.store, (state) =>
    formatClock(state.progress.durationSec),
  );
  return (
    <View
      accessible
      role="timer"
      aria-label={t('status.timerLabel', { time })}
      style={styles.timer}
    >
      <Text variant="heading" color="onFill" isTabular>
        {time}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  timer: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.destructive,
  },
}));
