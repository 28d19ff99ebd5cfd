import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAction } from '../../stores/use-action';
import { usePermission } from '../../stores/use-permission';
import { useSettings } from '../../stores/use-settings';

/** Asks for the notification permission during a transfer, when its purpose is plain. */
export function NotificationOffer() {
  const { t } = useTranslation('transfer');
  const { backgroundBackup } = useSettings();
  const permission = usePermission('notifications');
  const request = useAction(permission.request);
  if (!backgroundBackup || permission.status !== 'undetermined') return null;
  return (
    <Banner
      icon={Bell}
      tone="blue"
      message={t('notify.message')}
      action={{ label: t('notify.action'), onPress: request.run }}
    />
  );
}
