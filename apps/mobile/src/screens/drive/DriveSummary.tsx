import { measureStorage, type DriveConnection } from '@portside/core';
import { spacing } from '@portside/theme';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { RowContent } from '../../components/RowContent';
import { Separator } from '../../components/Separator';
import { StorageBar } from '../../components/StorageBar';
import { useTheme } from '../../components/theme';
import { formatFreeSpace } from '../../i18n/formatters';
import { useEngine } from '../../stores/contexts';
import { useDriveQuery } from '../../stores/use-drive-query';
import { CheckStatus } from './CheckStatus';
import { DamageNotice } from './DamageNotice';

const CATEGORIES = ['photos', 'videos', 'contacts', 'other', 'free'] as const;

export function DriveSummary({ connection }: { connection: DriveConnection }) {
  const { driveId, info, volume } = connection;
  const { t } = useTranslation('drive');
  const { storage } = useTheme();
  const drive = useStore(useEngine().drives.savedDrives, (saved) => saved[driveId]);
  const { value: breakdown } = useDriveQuery(
    useCallback(({ signal }: { signal: AbortSignal }) => measureStorage(volume, signal), [volume]),
  );
  const freeBytes = breakdown?.free ?? drive?.freeBytes ?? info.freeBytes;
  const segments = breakdown
    ? CATEGORIES.map((category) => ({
        label: t(`storage.${category}`),
        byteCount: breakdown[category],
        color: storage[category],
      }))
    : [
        { label: t('storage.used'), byteCount: info.totalBytes - freeBytes, color: storage.other },
        { label: t('storage.free'), byteCount: freeBytes, color: storage.free },
      ];

  return (
    <View style={styles.summary}>
      <DamageNotice driveId={driveId} />
      <Card>
        <View style={styles.title}>
          <RowContent
            icon={HardDrive}
            title={info.name}
            subtitle={formatFreeSpace(freeBytes, info.totalBytes)}
            pill={info.isReadOnly ? { label: t('storage.readOnly'), tone: 'amber' } : undefined}
          />
        </View>
        <StorageBar label={t('storage.label')} segments={segments} />
        <Separator />
        <CheckStatus driveId={driveId} lastCheckedAt={drive?.lastCheckedAt ?? null} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.md,
    paddingHorizontal: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
