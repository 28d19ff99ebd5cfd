import { maxFontScales, radii, sizes, spacing } from '@portside/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useEngine } from '../../stores/contexts';

const MODES = ['video', 'photo'] as const;

export function ModeSwitch() {
  const { t } = useTranslation('capture');
  const styles = useStyles();
  const { capture } = useEngine();
  const selectedMode = useStore(capture.store, (state) => state.mode);

  return (
    <View role="radiogroup" aria-label={t('mode.label')} style={styles.group}>
      {MODES.map((mode) => (
        <Touchable
          key={mode}
          role="radio"
          label={t(`mode.${mode}`)}
          aria-checked={mode === selectedMode}
          onPress={() => capture.selectMode(mode)}
          style={styles.target}
        >
          <View style={[styles.option, mode === selectedMode && styles.selectedOption]}>
            <Text
              variant="label"
              color={mode === selectedMode ? 'amber' : 'onFill'}
              maxFontSizeMultiplier={maxFontScales.bar}
              style={styles.label}
            >
              {t(`mode.${mode}`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', alignSelf: 'center' },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  option: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, borderRadius: radii.pill },
  selectedOption: { backgroundColor: colors.overlay },
  label: { textTransform: 'uppercase' },
}));
