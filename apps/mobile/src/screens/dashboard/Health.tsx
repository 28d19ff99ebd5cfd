import type { HealthReason } from '@portside/core';
import { spacing, type Tone } from '@portside/theme';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Copy from 'lucide-react-native/icons/copy';
import Images from 'lucide-react-native/icons/images';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconNote } from '../../components/IconNote';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { formatCount } from '../../i18n/formatters';

const GOOD_SCORE = 80;
const FAIR_SCORE = 50;

/** The ring has a fixed size, so its text cannot follow Dynamic Type all the way. */
const MAX_RING_FONT_SCALE = 1.2;

const ICON_BY_REASON: Record<HealthReason['code'], LucideIcon> = {
  nothingBackedUp: ShieldAlert,
  notBackedUp: Images,
  staleBackup: CalendarClock,
  lastSessionFailed: TriangleAlert,
  singleTarget: Copy,
};

function getScoreTone(value: number): Tone {
  if (value >= GOOD_SCORE) return 'green';
  return value >= FAIR_SCORE ? 'amber' : 'red';
}

/** `value` is null until the library has been listed for the first time. */
export function HealthRing({ value }: { value: number | null }) {
  const { t } = useTranslation('dashboard');
  const score = value ?? 0;
  return (
    <ProgressRing
      label={t('health.label')}
      fraction={score / 100}
      valueText={value === null ? t('library.scanning.title') : t('health.value', { value })}
      tone={getScoreTone(score)}
    >
      {value !== null && (
        <Text variant="display" isTabular maxFontSizeMultiplier={MAX_RING_FONT_SCALE}>
          {formatCount(value)}
        </Text>
      )}
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={MAX_RING_FONT_SCALE}>
        {t('health.caption')}
      </Text>
    </ProgressRing>
  );
}

export function HealthReasons({ reasons }: { reasons: readonly HealthReason[] }) {
  const { t } = useTranslation('dashboard');
  if (reasons.length === 0) return null;
  return (
    <View style={styles.reasons}>
      {reasons.map(({ code, points }) => (
        <IconNote
          key={code}
          icon={ICON_BY_REASON[code]}
          tone="amber"
          text={t(`health.reasons.${code}`)}
          value={code === 'nothingBackedUp' ? undefined : t('health.deduction', { points })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: spacing.xs },
});
