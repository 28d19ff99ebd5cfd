import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useServices } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { StatusPill } from './StatusPill';

export function NoSoundNotice({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation(['capture', 'common']);
  const { permissions } = useServices();
  const openSettings = useAction(() => permissions.openSettings());
  if (isCompact) return <StatusPill icon={MicOff} tone="amber" label={t('noSound.recording')} />;
  return (
    <Banner
      icon={MicOff}
      title={t('noSound.title')}
      message={t('noSound.message')}
      action={{ label: t('common:actions.openSettings'), onPress: openSettings.run }}
    />
  );
}
