import { format, formatDistanceToNow } from 'date-fns';
import { Smartphone, Unlink } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhoneSummary } from '../../../state';
import { Button, RequestButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';

export function PhoneCard({ phone, isSending }: { phone: PhoneSummary; isSending: boolean }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  const { name } = phone;
  const detail = [
    t('phones.paired', { date: format(phone.pairedAt, 'PP') }),
    t('phones.lastSeen', { time: formatDistanceToNow(phone.lastSeenAt, { addSuffix: true }) }),
  ].join(' · ');
  return (
    <Card>
      <Row icon={Smartphone} tone="purple" title={name} detail={detail}>
        {isSending && <Pill tone="blue" label={t('phones.sending')} />}
        <Button
          tone="neutral"
          label={t('phones.remove')}
          accessibilityLabel={t('phones.removeLabel', { name })}
          onClick={() => setIsConfirming(true)}
        />
      </Row>
      {isConfirming && (
        <Dialog
          icon={Unlink}
          tone="red"
          title={t('phones.confirmTitle', { name })}
          body={t('phones.confirmBody')}
          onDismiss={closeDialog}
          actions={
            <>
              <Button tone="neutral" label={t('common.cancel')} onClick={closeDialog} />
              <RequestButton
                tone="red"
                label={t('phones.remove')}
                method="DELETE"
                path={`/phones/${encodeURIComponent(phone.id)}`}
              />
            </>
          }
        />
      )}
    </Card>
  );
}
