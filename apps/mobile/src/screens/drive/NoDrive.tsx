import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { DriveIllustration } from '../../components/illustrations/DriveIllustration';
import { Screen } from '../../components/Screen';
import { describeErrorCode } from '../../i18n/error-messages';
import { HelpLink } from '../../navigation/HelpLink';
import { useEngine } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';

export function NoDrive({ unpluggedDriveId }: { unpluggedDriveId: string | null }) {
  const { t } = useTranslation('drive');
  const { drives } = useEngine();
  const errorCode = useStore(drives.store, (state) => state.errorCode);
  const name = useStore(drives.savedDrives, (saved) => saved[unpluggedDriveId ?? '']?.name);
  const pickDrive = useAction(() => drives.pick());

  const state = name === undefined ? 'connect' : 'unplugged';
  return (
    <Screen title={t('title')}>
      <EmptyState
        illustration={<DriveIllustration isConnected={false} />}
        title={errorCode ? t('unusable') : t(`${state}.title`)}
        message={errorCode ? describeErrorCode(errorCode) : t(`${state}.message`, { name })}
        action={{
          label: t(`${state}.action`),
          variant: state === 'connect' ? 'primary' : 'secondary',
          isLoading: pickDrive.isPending,
          onPress: pickDrive.run,
        }}
      >
        <HelpLink topicId="connectDrive" label={t('connect.help')} isCentered />
      </EmptyState>
    </Screen>
  );
}
