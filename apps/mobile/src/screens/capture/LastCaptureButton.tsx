import { getDirectoryPath } from '@portside/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { DriveThumbnail } from '../../components/DriveThumbnail';
import { Touchable } from '../../components/Touchable';
import { useEngine } from '../../stores/contexts';
import { cameraSizes } from './metrics';
import { Upright } from './Upright';

export function LastCaptureButton({ driveId }: { driveId: string }) {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const file = useStore(useEngine().capture.files.store, (state) => state.latestFile);
  if (file?.driveId !== driveId) {
    return (
      <Upright>
        <DriveThumbnail file={null} size={cameraSizes.sideControl} />
      </Upright>
    );
  }

  const { relativePath: path, byteSize, createdAt: modifiedAt } = file;
  return (
    <Touchable
      role="button"
      label={t('lastCapture')}
      onPress={() => navigation.navigate('Preview', { directory: getDirectoryPath(path), path })}
    >
      <Upright>
        <DriveThumbnail file={{ path, byteSize, modifiedAt }} size={cameraSizes.sideControl} />
      </Upright>
    </Touchable>
  );
}
