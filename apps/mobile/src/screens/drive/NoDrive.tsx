import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Screen } from '../../components/Screen';
import { useEngine } from '../../stores/contexts';
import { ConnectDrivePrompt } from './ConnectDrivePrompt';

export function NoDrive({ unpluggedDriveId }: { unpluggedDriveId: string | null }) {
  const { t } = useTranslation('drive');
  const { drives } = useEngine();
  const name = useStore(drives.savedDrives, (saved) => saved[unpluggedDriveId ?? '']?.name);
  const state = name === undefined ? 'connect' : 'unplugged';
  return (
    <Screen title={t('title')}>
      <ConnectDrivePrompt
        title={t(`${state}.title`)}
        message={t(`${state}.message`, { name })}
        isAwaitingDrive={state === 'unplugged'}
      />
    </Screen>
  );
}
