import { getLastBackupAt } from '@portside/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Screen } from '../../components/Screen';
import { formatTimeAgo } from '../../i18n/formatters';
import { useEngine } from '../../stores/contexts';
import { useAttachedDrive } from '../../stores/use-targets';
import { PendingDeletionOffer } from '../transfer/PendingDeletionOffer';
import { ComputerCard } from './ComputerCard';
import { DriveCard } from './DriveCard';
import { BlockingNotice, LibraryNotices } from './LibraryNotices';
import { NewDrivePrompt } from './NewDrivePrompt';
import { OverviewCard } from './OverviewCard';
import { SessionCard } from './SessionCard';
import { ToolCards } from './ToolCards';
import { useCurrentTime } from './use-current-time';

export function DashboardScreen() {
  const { t } = useTranslation('dashboard');
  const { overview, backups } = useEngine();
  const drive = useAttachedDrive();
  const now = useCurrentTime();
  const status = useStore(backups.status);
  const lastBackupAt = useStore(
    overview.store,
    ({ figures }) => figures && getLastBackupAt(figures, status),
  );
  const subtitle =
    lastBackupAt === null
      ? t('noBackup')
      : t('lastBackup', { timeAgo: formatTimeAgo(lastBackupAt, now) });

  return (
    <Screen title={t('title')} subtitle={subtitle}>
      <SessionCard />
      <PendingDeletionOffer />
      <BlockingNotice />
      {drive && !drive.isKnown && <NewDrivePrompt key={drive.id} driveName={drive.name} />}
      <OverviewCard now={now} />
      <LibraryNotices />
      <DriveCard />
      <ComputerCard now={now} />
      <ToolCards />
    </Screen>
  );
}
