import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { DriveIllustration } from '../../components/illustrations/DriveIllustration';
import { describeErrorCode } from '../../i18n/error-messages';
import { HelpLink } from '../../navigation/HelpLink';
import { useEngine } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';

interface ConnectDrivePromptProps {
  title: string;
  message: string;
  /** A particular drive is expected back, so choosing one is only the alternative. */
  isAwaitingDrive?: boolean;
}

/** The empty state of a tab that needs a drive. A connection error replaces its text. */
export function ConnectDrivePrompt({ title, message, isAwaitingDrive }: ConnectDrivePromptProps) {
  const { t } = useTranslation(['drive', 'common']);
  const { drives } = useEngine();
  const errorCode = useStore(drives.store, (state) => state.errorCode);
  const pickDrive = useAction(() => drives.pick());
  const isAlternative = isAwaitingDrive || errorCode !== null;
  return (
    <EmptyState
      illustration={<DriveIllustration isConnected={false} />}
      title={errorCode ? t('unusable') : title}
      message={errorCode ? describeErrorCode(errorCode) : message}
      action={{
        label: t(`common:actions.${isAlternative ? 'chooseAnotherDrive' : 'connectDrive'}`),
        variant: isAlternative ? 'secondary' : 'primary',
        isLoading: pickDrive.isPending,
        onPress: pickDrive.run,
      }}
    >
      <HelpLink topicId="connectDrive" label={t('connect.help')} isCentered />
    </EmptyState>
  );
}
