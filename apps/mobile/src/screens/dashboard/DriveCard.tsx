import { getErrorCode, type Drive, type ErrorCode } from '@portside/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Usb from 'lucide-react-native/icons/usb';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { IconNote } from '../../components/IconNote';
import { formatDay, formatFreeSpace } from '../../i18n/formatters';
import { useEngine } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { useAttachedDrive } from '../../stores/use-targets';
import { DamageNotice } from '../drive/DamageNotice';
import { ErrorBanner } from './ErrorBanner';
import { CapacityBar } from './PhoneStorage';

export function DriveCard() {
  const drive = useAttachedDrive();
  return <Card>{drive ? <ConnectedDrive drive={drive} /> : <NoDrive />}</Card>;
}

function NoDrive() {
  const { t } = useTranslation(['dashboard', 'common']);
  const { drives } = useEngine();
  const connectionErrorCode = useStore(drives.store, (state) => state.errorCode);
  const [pickerErrorCode, setPickerErrorCode] = useState<ErrorCode | null>(null);
  const pickDrive = useAction(async () => {
    setPickerErrorCode(null);
    await drives.pick().catch((error: unknown) => {
      if (getErrorCode(error) !== 'notExternalDrive') throw error;
      setPickerErrorCode('notExternalDrive');
    });
  });
  const errorCode = pickerErrorCode ?? connectionErrorCode;
  return (
    <>
      {connectionErrorCode ? (
        <CardHeader
          icon={CircleAlert}
          tone="amber"
          title={t('drive.unusable.title')}
          detail={t('drive.unusable.detail')}
        />
      ) : (
        <CardHeader
          icon={Usb}
          tone="blue"
          title={t('drive.none.title')}
          detail={t('drive.none.detail')}
        />
      )}
      {errorCode && <ErrorBanner errorCode={errorCode} />}
      <Button
        label={t(`common:actions.${connectionErrorCode ? 'chooseAnotherDrive' : 'connectDrive'}`)}
        variant="secondary"
        isCompact
        isLoading={pickDrive.isPending}
        onPress={pickDrive.run}
      />
    </>
  );
}

function ConnectedDrive({ drive }: { drive: Drive & { isReadOnly: boolean } }) {
  const { t } = useTranslation(['dashboard', 'common']);
  const { freeBytes, totalBytes, lastCheckedAt } = drive;
  return (
    <>
      <CardHeader
        icon={HardDrive}
        tone="blue"
        title={drive.name}
        detail={formatFreeSpace(freeBytes, totalBytes)}
      />
      <CapacityBar label={t('storage.drive')} freeBytes={freeBytes} totalBytes={totalBytes} />
      {lastCheckedAt !== null && (
        <IconNote icon={Clock} text={t('common:lastChecked', { day: formatDay(lastCheckedAt) })} />
      )}
      <DamageNotice driveId={drive.id} />
      {drive.isReadOnly && <ErrorBanner errorCode="readOnly" />}
    </>
  );
}
