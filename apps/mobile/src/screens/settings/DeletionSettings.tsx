import Cloud from 'lucide-react-native/icons/cloud';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { RowGroup } from '../../components/RowGroup';
import { ToggleRow } from '../../components/ToggleRow';
import { useEngine } from '../../stores/contexts';
import { useSettings } from '../../stores/use-settings';
import { KeepOnPhoneRow } from './KeepOnPhoneRow';

export function DeletionSettings() {
  const { t } = useTranslation('settings');
  const { settings } = useEngine();
  const { deleteAfterTransfer } = useSettings();
  const [isConfirming, setIsConfirming] = useState(false);

  function setDeletion(isOn: boolean) {
    settings.update({ deleteAfterTransfer: isOn });
    setIsConfirming(false);
  }

  return (
    <>
      <RowGroup title={t('deletion.title')}>
        <ToggleRow
          icon={Trash}
          tone="red"
          title={t('deletion.toggle')}
          subtitle={t(deleteAfterTransfer ? 'deletion.on' : 'deletion.off')}
          isOn={deleteAfterTransfer}
          onChange={(isOn) => (isOn ? setIsConfirming(true) : setDeletion(false))}
        />
        <KeepOnPhoneRow />
      </RowGroup>
      <Dialog
        isVisible={isConfirming}
        icon={Trash}
        tone="red"
        title={t('deletion.confirm.title')}
        message={t('deletion.confirm.message')}
        action={{
          label: t('deletion.confirm.action'),
          variant: 'destructive',
          onPress: () => setDeletion(true),
        }}
        onClose={() => setIsConfirming(false)}
      >
        <Banner icon={Cloud} message={t('deletion.confirm.cloud')} />
      </Dialog>
    </>
  );
}
