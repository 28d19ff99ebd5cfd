import { maxFontScales, sizes, spacing } from '@portside/theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePermission } from '../../stores/use-permission';
import { OnboardingPage } from './OnboardingPage';
import { PhotoAccessActions } from './PhotoAccessActions';
import { StepIndicator } from './StepIndicator';

const INTRODUCTION_PAGES = ['drive', 'computer'] as const;
const STEP_COUNT = INTRODUCTION_PAGES.length + 1;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState(0);
  const photoAccess = usePermission('photos');
  const status = photoAccess.status ?? 'undetermined';
  const introductionPage = INTRODUCTION_PAGES[stepIndex];
  const pageName = introductionPage ?? status;

  const footer = (
    <View style={styles.actions}>
      {introductionPage ? (
        <Button label={t('actions.continue')} onPress={() => setStepIndex(stepIndex + 1)} />
      ) : (
        <PhotoAccessActions status={status} requestAccess={photoAccess.request} />
      )}
    </View>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.header}>
        <Text variant="header" isCentered maxFontSizeMultiplier={maxFontScales.title}>
          {t('appName')}
        </Text>
        {stepIndex > 0 && (
          <View style={styles.back}>
            <IconButton
              icon={ChevronLeft}
              label={t('actions.back')}
              onPress={() => setStepIndex(stepIndex - 1)}
            />
          </View>
        )}
      </View>
      <OnboardingPage key={pageName} name={pageName} />
      <StepIndicator stepIndex={stepIndex} stepCount={STEP_COUNT} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { height: sizes.touchTarget, justifyContent: 'center' },
  back: { position: 'absolute' },
  // Room for two buttons, so that the main one stays under the thumb from step to step.
  actions: { minHeight: sizes.button + spacing.xs + sizes.touchTarget, gap: spacing.xs },
});
