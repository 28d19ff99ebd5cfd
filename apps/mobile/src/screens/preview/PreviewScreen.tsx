import { getFilename } from '@portside/core';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/routes';
import { useEngine } from '../../stores/contexts';
import { DirectoryPreview } from './DirectoryPreview';

export function PreviewScreen({ route, navigation }: RouteProps<'Preview'>) {
  const { t } = useTranslation('preview');
  const connection = useStore(useEngine().drives.store, (state) => state.connection);
  // The paths mean nothing on another drive.
  const [driveId, setDriveId] = useState(connection?.driveId);
  if (connection && driveId === undefined) setDriveId(connection.driveId);
  const [path, setPath] = useState(route.params.path);

  if (!connection || connection.driveId !== driveId) {
    return (
      <Screen title={getFilename(path)} onBack={navigation.goBack}>
        <EmptyState
          icon={Unplug}
          tone="neutral"
          title={t('unplugged.title')}
          message={t('unplugged.message')}
        />
      </Screen>
    );
  }
  return (
    <DirectoryPreview
      connection={connection}
      directory={route.params.directory}
      path={path}
      onPathChange={setPath}
      onClose={navigation.goBack}
    />
  );
}
