import type { OverviewFigures } from '@portside/core';
import { spacing } from '@portside/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StorageBar } from '../../components/StorageBar';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/theme';
import { formatFreeSpace } from '../../i18n/formatters';

/** Below this fraction of free space, the bar turns red. */
const LOW_SPACE_FRACTION = 0.05;

function isSpaceLow(freeBytes: number, totalBytes: number): boolean {
  return freeBytes < totalBytes * LOW_SPACE_FRACTION;
}

export function PhoneStorage({ figures }: { figures: OverviewFigures }) {
  const { t } = useTranslation('dashboard');
  const { phoneFreeBytes: freeBytes, phoneTotalBytes: totalBytes } = figures;
  const isLow = isSpaceLow(freeBytes, totalBytes);
  return (
    <View style={styles.storage}>
      <View style={styles.labels}>
        <Text variant="label">{t('storage.phone')}</Text>
        <Text variant="detail" color={isLow ? 'red' : 'secondary'} isTabular>
          {formatFreeSpace(freeBytes, totalBytes)}
        </Text>
      </View>
      <CapacityBar label={t('storage.phone')} freeBytes={freeBytes} totalBytes={totalBytes} />
    </View>
  );
}

interface CapacityBarProps {
  label: string;
  freeBytes: number;
  totalBytes: number;
}

export function CapacityBar({ label, freeBytes, totalBytes }: CapacityBarProps) {
  const { t } = useTranslation('dashboard');
  const { tones, storage } = useTheme();
  const usedTone = isSpaceLow(freeBytes, totalBytes) ? 'red' : 'blue';
  const segments = [
    { label: t('storage.used'), byteCount: totalBytes - freeBytes, color: tones[usedTone].graphic },
    { label: t('storage.free'), byteCount: freeBytes, color: storage.free },
  ];
  return <StorageBar label={label} segments={segments} isLegendHidden />;
}

const styles = StyleSheet.create({
  storage: { gap: spacing.sm, marginTop: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
