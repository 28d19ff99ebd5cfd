import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Row';
import { useResetAppData } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { useBusyReason } from '../../stores/use-targets';

export function ResetRow() {
  const { t } = useTranslation('settings');
  const reset = useAction(useResetAppData());
  const busyReason = useBusyReason();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row
        icon={RotateCcw}
        title={t('reset.row')}
        isDestructive
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        icon={RotateCcw}
        tone="red"
        title={t('reset.title')}
        message={t('reset.message')}
        action={{
          label: t('reset.action'),
          variant: 'destructive',
          isLoading: reset.isPending,
          disabledReason: busyReason,
          onPress: reset.run,
        }}
        // The engine is already disposed while the reset runs, so the app must stay covered.
        onClose={() => setIsConfirming(reset.isPending)}
      >
        <Banner icon={ShieldCheck} tone="green" message={t('reset.untouched')} />
      </Dialog>
    </>
  );
}
