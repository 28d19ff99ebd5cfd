import type { PermissionStatus } from '@portside/core';
import { sizes, spacing } from '@portside/theme';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { ComputerIllustration } from '../../components/illustrations/ComputerIllustration';
import { DriveIllustration } from '../../components/illustrations/DriveIllustration';
import { PhotosIllustration } from '../../components/illustrations/PhotosIllustration';
import { useTransitionValue } from '../../components/motion';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/use-announcement';

/** The photo access step has one page for each status. */
export type PageName = 'drive' | 'computer' | PermissionStatus;

const ILLUSTRATIONS = {
  drive: <DriveIllustration isConnected />,
  computer: <ComputerIllustration />,
  undetermined: <PhotosIllustration tone="blue" />,
  granted: <PhotosIllustration tone="green" badge="check" />,
  limited: <PhotosIllustration tone="amber" badge="partial" />,
  denied: <PhotosIllustration tone="red" badge="lock" />,
};

export function OnboardingPage({ name }: { name: PageName }) {
  const { t } = useTranslation('onboarding');
  const opacity = useTransitionValue(1, { initialValue: 0 });
  const title = t(`${name}.title`);
  useAnnouncement(title);
  return (
    <Animated.View style={[styles.page, { opacity }]}>
      <View style={styles.illustration}>{ILLUSTRATIONS[name]}</View>
      <View style={styles.text}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="secondary" isCentered>
          {t(`${name}.message`)}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  illustration: { flexGrow: 1, minHeight: sizes.illustration, maxHeight: 2 * sizes.illustration },
  text: { gap: spacing.md, paddingHorizontal: spacing.sm },
});
