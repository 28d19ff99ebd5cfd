import { isSessionUnfinished } from '@portside/core';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useEngine } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { useAttachedDrive } from '../../stores/use-targets';
import { SavedDriveRow } from './SavedDriveRow';

export function DriveSettings() {
  const { t } = useTranslation(['settings', 'transfer']);
  const { drives, sessions } = useEngine();
  const savedDrives = Object.values(useStore(drives.savedDrives));
  const attachedId = useAttachedDrive()?.id;
  const busyTargetId = useStore(sessions.store, ({ progress }) =>
    progress && isSessionUnfinished(progress.session) ? progress.session.targetId : null,
  );
  const pick = useAction(() => drives.pick());
  const busyReason = t('transfer:unavailable.busy');
  // Picking a drive releases the connected one.
  const isPickBlocked = attachedId === busyTargetId;

  return (
    <RowGroup title={t('drives.title')}>
      {savedDrives.map((drive) => (
        <SavedDriveRow
          key={drive.id}
          drive={drive}
          isConnected={drive.id === attachedId}
          busyReason={drive.id === busyTargetId ? busyReason : undefined}
        />
      ))}
      <Row
        icon={Plus}
        tone={isPickBlocked ? 'neutral' : 'blue'}
        title={t(savedDrives.length > 0 ? 'drives.connectAnother' : 'drives.connect')}
        subtitle={isPickBlocked ? busyReason : undefined}
        onPress={isPickBlocked ? undefined : pick.run}
      />
    </RowGroup>
  );
}
