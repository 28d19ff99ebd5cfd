import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { DriveIllustration } from '../../components/illustrations/DriveIllustration';
import { Screen } from '../../components/Screen';
import { describeErrorCode } from '../../i18n/error-messages';
import { HelpLink } from '../../navigation/HelpLink';
import { useEngine, useServices } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { CameraView } from './CameraView';
import { OutcomeNotice } from './OutcomeNotice';
import { useCaptureSession } from './use-capture-session';

export function CaptureScreen() {
  const { t } = useTranslation(['capture', 'common']);
  const { drives } = useEngine();
  const { permissions } = useServices();
  const { connection, errorCode } = useStore(drives.store);
  const drive = useStore(drives.savedDrives, (saved) => connection && saved[connection.driveId]);
  const { camera, microphone } = useCaptureSession();
  const openSettings = useAction(() => permissions.openSettings());
  const requestCamera = useAction(camera.request);
  const pickDrive = useAction(() => drives.pick());

  if (camera.status === null) return null;

  if (camera.status === 'denied') {
    return (
      <Screen>
        <EmptyState
          icon={CameraOff}
          tone="amber"
          title={t('cameraAccess.deniedTitle')}
          message={t('cameraAccess.deniedMessage')}
          action={{ label: t('common:actions.openSettings'), onPress: openSettings.run }}
        />
      </Screen>
    );
  }

  if (!drive) {
    return (
      <Screen>
        <OutcomeNotice hasDrive={false} />
        <EmptyState
          illustration={<DriveIllustration isConnected={false} />}
          title={t('noDrive.title')}
          message={errorCode ? describeErrorCode(errorCode) : t('noDrive.message')}
          action={{ label: t('noDrive.action'), onPress: pickDrive.run }}
        >
          <HelpLink topicId="connectDrive" label={t('noDrive.help')} isCentered />
        </EmptyState>
      </Screen>
    );
  }

  if (camera.status === 'undetermined') {
    return (
      <Screen>
        <EmptyState
          icon={Camera}
          tone="blue"
          title={t('cameraAccess.title')}
          message={t('cameraAccess.message')}
          action={{ label: t('common:actions.continue'), onPress: requestCamera.run }}
        />
      </Screen>
    );
  }

  return <CameraView drive={drive} isMicrophoneDenied={microphone.status === 'denied'} />;
}
