import { maxFontScales } from '@portside/theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';

interface PageStepperProps {
  index: number;
  count: number;
  onIndexChange: (index: number) => void;
}

/** The alternative to swiping. */
export function PageStepper({ index, count, onIndexChange }: PageStepperProps) {
  const { t } = useTranslation('preview');
  if (count === 1) return null;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label={t('previous')}
        variant="plain"
        disabledReason={index === 0 ? t('isFirst') : undefined}
        onPress={() => onIndexChange(index - 1)}
      />
      <Text
        variant="detail"
        color="secondary"
        isCentered
        isTabular
        maxFontSizeMultiplier={maxFontScales.title}
        style={styles.position}
      >
        {t('position', { position: index + 1, count })}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('next')}
        variant="plain"
        disabledReason={index === count - 1 ? t('isLast') : undefined}
        onPress={() => onIndexChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  position: { flexShrink: 1 },
});
