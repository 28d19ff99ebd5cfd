import { getHealthScore } from '@portside/core';
import { spacing } from '@portside/theme';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/theme';
import { useEngine } from '../../stores/contexts';
import { useSettings } from '../../stores/use-settings';
import { HealthReasons, HealthRing } from './Health';
import { LibraryStatus } from './LibraryStatus';
import { PhoneStorage } from './PhoneStorage';
import { useDriveBackup } from './use-backup-action';

/** Answers "are my photos safe, and what do I do next?" within the smallest phone's first screen. */
export function OverviewCard({ now }: { now: number }) {
  const { t } = useTranslation('dashboard');
  const { overview, backups } = useEngine();
  const isLargeText = useIsLargeText();
  const { deleteAfterTransfer } = useSettings();
  const offload = useDriveBackup('offload');
  const figures = useStore(overview.store, (state) => state.figures);
  const status = useStore(backups.status);
  const score = figures && getHealthScore(figures, status, now);

  return (
    <Card>
      <View style={[styles.status, !isLargeText && styles.row]}>
        <HealthRing value={score?.value ?? null} />
        <View style={!isLargeText && styles.fill}>
          <LibraryStatus figures={figures} />
        </View>
      </View>
      {score && <HealthReasons reasons={score.reasons} />}
      {figures && <PhoneStorage figures={figures} />}
      <View style={styles.action}>
        <Button label={t('offload.action')} icon={HardDriveDownload} {...offload} />
        {offload.disabledReason === undefined && (
          <Text variant="caption" color="secondary" isCentered>
            {t(deleteAfterTransfer ? 'offload.deletes' : 'offload.keeps')}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  action: { gap: spacing.sm, marginTop: spacing.xs },
});
