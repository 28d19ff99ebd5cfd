import { getRemainingRecordSec, type Drive } from '@portside/core';
import { maxFontScales, sizes, spacing } from '@portside/theme';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme';
import { formatBytes, formatDuration } from '../../i18n/formatters';
import { useEngine } from '../../stores/contexts';
import { useSettings } from '../../stores/use-settings';
import { Upright } from './Upright';

/** Where captures go, and how much more fits. */
export function DriveStatus({ drive }: { drive: Drive }) {
  const { t } = useTranslation('capture');
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { mode, progress } = useStore(useEngine().capture.store);
  const quality = useSettings().videoQuality;
  const values = {
    drive: drive.name,
    quality,
    size: formatBytes(drive.freeBytes),
    duration: formatDuration(getRemainingRecordSec(drive.freeBytes - progress.byteCount, quality)),
  };
  const key = mode === 'video' ? 'timeLeft' : 'freeSpace';
  const textProps = {
    variant: 'label',
    color: 'onFill',
    numberOfLines: 1,
    maxFontSizeMultiplier: maxFontScales.bar,
  } as const;

  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View accessible aria-label={t(`status.${key}Label`, values)} style={styles.row}>
        <Upright>
          <Icon icon={HardDrive} color="onFill" />
        </Upright>
        <Text {...textProps} style={styles.name}>
          {drive.name}
        </Text>
        <Text {...textProps} isTabular>
          {t(`status.${key}`, values)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { paddingHorizontal: spacing.gutter, backgroundColor: colors.overlay },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flex: 1 },
}));
