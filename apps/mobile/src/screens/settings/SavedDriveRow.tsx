import type { Drive } from '@portside/core';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Row';
import { formatBytes, formatDate } from '../../i18n/formatters';
import { useEngine } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';

interface SavedDriveRowProps {
  drive: Drive;
  isConnected: boolean;
  /** Set while a session uses the drive, which cannot be forgotten then. */
  busyReason: string | undefined;
}

export function SavedDriveRow({ drive, isConnected, busyReason }: SavedDriveRowProps) {
  const { t } = useTranslation('settings');
  const { drives } = useEngine();
  const [isConfirming, setIsConfirming] = useState(false);
  const forget = useAction(() => {
    setIsConfirming(false);
    return drives.forget(drive.id);
  });

  return (
    <>
      <Row
        icon={HardDrive}
        tone={isConnected ? 'blue' : 'neutral'}
        title={drive.name}
        subtitle={t(isConnected ? 'drives.connected' : 'drives.lastSeen', {
          size: formatBytes(drive.totalBytes),
          date: formatDate(drive.lastSeenAt),
        })}
        onPress={() => setIsConfirming(true)}
        pill={{ label: t('drives.forget.short'), tone: 'red' }}
        trailing={null}
      />
      <Dialog
        isVisible={isConfirming}
        icon={HardDrive}
        tone="red"
        title={t('drives.forget.title')}
        message={t('drives.forget.message', { name: drive.name })}
        action={{
          label: t('drives.forget.action'),
          variant: 'destructive',
          disabledReason: busyReason,
          onPress: forget.run,
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
