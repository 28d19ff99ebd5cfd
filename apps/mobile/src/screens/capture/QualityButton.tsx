import { radii } from '@portside/theme';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useEngine } from '../../stores/contexts';
import { useSettings } from '../../stores/use-settings';
import { cameraSizes } from './metrics';
import { Upright } from './Upright';

/** Shows the Video Quality setting, and switches it. */
export function QualityButton() {
  const { t } = useTranslation('capture');
  const styles = useStyles();
  const { settings } = useEngine();
  const quality = useSettings().videoQuality;
  const otherQuality = quality === '4K' ? '1080p' : '4K';
  return (
    <Touchable
      role="button"
      label={t('quality.label', { quality })}
      accessibilityHint={t('quality.hint', { quality: otherQuality })}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={quality}
      onPress={() => settings.update({ videoQuality: otherQuality })}
      style={styles.button}
    >
      <Upright>
        <Text variant="caption" color="onFill" maxFontSizeMultiplier={1}>
          {quality}
        </Text>
      </Upright>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    height: cameraSizes.sideControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
}));
