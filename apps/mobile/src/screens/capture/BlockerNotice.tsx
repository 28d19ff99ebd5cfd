import { MIN_4K_WRITE_BYTES_PER_SECOND } from '@portside/core';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Gauge from 'lucide-react-native/icons/gauge';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { TextLink } from '../../components/TextLink';
import { useAnnouncement } from '../../components/use-announcement';
import { describeErrorCode } from '../../i18n/error-messages';
import { formatSpeed } from '../../i18n/formatters';
import { HelpLink } from '../../navigation/HelpLink';
import { useEngine } from '../../stores/contexts';
import { StatusPill } from './StatusPill';

/** Says why the shutter is disabled, and what to do about it. */
export function BlockerNotice() {
  const { t } = useTranslation(['capture', 'common']);
  const { capture, settings } = useEngine();
  const { blocker, probe } = useStore(capture.store);
  const title = blocker ? t(`blockers.${blocker}`) : '';
  useAnnouncement(blocker === 'cameraStarting' || blocker === 'measuring' ? undefined : title);
  const measureAgain = { label: t('advice.measureAgain'), onPress: () => capture.repeatProbe() };

  switch (blocker) {
    case null:
    case 'noDrive':
    case 'cameraStarting':
      return null;
    case 'measuring':
      return <StatusPill label={title} />;
    case 'readOnly':
    case 'driveFull':
      return (
        <Banner
          icon={HardDrive}
          title={title}
          message={t(`advice.${blocker}`)}
          link={blocker === 'readOnly' && <HelpLink topicId="driveFormat" tone="amber" />}
        />
      );
    case 'cameraUnavailable':
    case 'interrupted':
      return (
        <Banner
          icon={CameraOff}
          title={title}
          message={t(`advice.${blocker}`)}
          action={{
            label: t('common:actions.tryAgain'),
            onPress: () => void capture.camera.restart(),
          }}
        />
      );
    case 'probeFailed':
      return (
        probe.status === 'failed' && (
          <Banner
            icon={Gauge}
            title={title}
            message={describeErrorCode(probe.errorCode)}
            action={measureAgain}
          />
        )
      );
    case 'qualityBlocked':
      return (
        probe.status === 'measured' && (
          <Banner
            icon={Gauge}
            title={title}
            message={t('advice.qualityBlocked', {
              speed: formatSpeed(probe.bytesPerSecond),
              requiredSpeed: formatSpeed(MIN_4K_WRITE_BYTES_PER_SECOND),
            })}
            action={{
              label: t('advice.switchQuality'),
              onPress: () => settings.update({ videoQuality: '1080p' }),
            }}
            link={<TextLink {...measureAgain} tone="amber" />}
          />
        )
      );
  }
}
