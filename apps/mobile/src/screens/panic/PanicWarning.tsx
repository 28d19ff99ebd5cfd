import Cloud from 'lucide-react-native/icons/cloud';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';

interface PanicWarningProps {
  itemCount: number;
  targetName: string;
  disabledReason: string | undefined;
  onConfirm: () => void;
  onClose: () => void;
}

/** Precedes every Panic session, a retry included, because each deletes whatever the settings say. */
export function PanicWarning({
  itemCount,
  targetName,
  disabledReason,
  onConfirm,
  onClose,
}: PanicWarningProps) {
  const { t } = useTranslation('panic');
  return (
    <Dialog
      isVisible
      icon={Trash}
      tone="red"
      title={t('warning.title', { count: itemCount })}
      message={t('warning.message', { name: targetName })}
      action={{
        label: t('warning.action'),
        variant: 'destructive',
        disabledReason,
        onPress: onConfirm,
      }}
      onClose={onClose}
    >
      <Banner icon={Cloud} message={t('warning.cloud')} />
    </Dialog>
  );
}
