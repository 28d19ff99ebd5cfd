import { radii, sizes, spacing } from '@portside/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useEngine } from '../../stores/contexts';
import { cameraSizes } from './metrics';
import { Upright } from './Upright';

export function LensChips() {
  const { t } = useTranslation('capture');
  const styles = useStyles();
  const { capture } = useEngine();
  const lenses = useStore(capture.camera.store, (state) => state.lenses);
  const selectedType = useStore(capture.store, (state) => state.lensType);
  if (lenses.length === 0) return null;

  return (
    <View role="radiogroup" aria-label={t('lens.label')} style={styles.group}>
      {lenses.map(({ type, zoomFactor }) => {
        const label = t('lens.factor', { factor: zoomFactor });
        const isSelected = type === selectedType;
        return (
          <Touchable
            key={type}
            role="radio"
            label={label}
            aria-checked={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => capture.selectLens(type)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Upright>
                <Text
                  variant={isSelected ? 'label' : 'caption'}
                  color={isSelected ? 'amber' : 'onFill'}
                  maxFontSizeMultiplier={1}
                >
                  {label}
                </Text>
              </Upright>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', alignSelf: 'center', gap: spacing.xxs, marginBottom: spacing.md },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chip: {
    width: cameraSizes.lensChip,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  selectedChip: { width: sizes.touchTarget, backgroundColor: colors.card },
}));
