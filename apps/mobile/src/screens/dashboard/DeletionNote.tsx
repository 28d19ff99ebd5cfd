import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { IconNote } from '../../components/IconNote';
import { useSettings } from '../../stores/use-settings';

/** Goes beside a button that starts a backup. Shows only while Delete After Transfer is on. */
export function DeletionNote() {
  const { t } = useTranslation('dashboard');
  const { deleteAfterTransfer } = useSettings();
  return deleteAfterTransfer && <IconNote icon={Trash} tone="red" text={t('offload.deletes')} />;
}
