import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useEngine, useServices } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { ConnectDrivePrompt } from '../drive/ConnectDrivePrompt';
import { CameraView } from './CameraView';
import { OutcomeNotice } from './OutcomeNotice';
import { useCaptureSession } from './use-capture-session';

export function CaptureScreen() {
  const { t } = useTranslation(['capture', 'common']);
  const { drives } = useEngine();
  const { permissions } = useServices();
  const connection = useStore(drives.store, (state) => state.connection);
  const drive = useStore(drives.savedDrives, (saved) => connection && saved[connection.driveId]);
  const { camera, microphone } = useCaptureSession();
  const openSettings = useAction(() => permissions.openSettings());
  const requestCamera = useAction(camera.request);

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
        <ConnectDrivePrompt title={t('noDrive.title')} message={t('noDrive.message')} />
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
