import { PIN_LIFETIME_MS } from '@portside/protocol';
import { Smartphone } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { PairingState } from '../../../state';
import { sendRequest } from '../../api';
import { RequestButton } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { formatCountdown } from '../../format';
import styles from './pairing.module.css';

export function PinDialog({ pin, phoneName, remainingMs }: Extract<PairingState, { kind: 'pin' }>) {
  const { t } = useTranslation();
  return (
    <Dialog
      icon={Smartphone}
      tone="purple"
      title={t('pairing.title', { phoneName })}
      body={t('pairing.body')}
      actions={
        <RequestButton tone="neutral" label={t('common.cancel')} method="DELETE" path="/pin" />
      }
      onDismiss={() => sendRequest('DELETE', '/pin')}
    >
      <output className={styles.pin} aria-label={t('pairing.pinLabel')}>
        {[...pin].map((digit, index) => (
          <span key={index}>{digit}</span>
        ))}
      </output>
      <p className={styles.countdown} role="timer">
        <svg aria-hidden viewBox="0 0 20 20">
          <circle cx={10} cy={10} r={8} />
          <circle
            cx={10}
            cy={10}
            r={8}
            pathLength={1}
            strokeDasharray={`${remainingMs / PIN_LIFETIME_MS} 1`}
          />
        </svg>
        {t('pairing.expiresIn', { time: formatCountdown(remainingMs) })}
      </p>
    </Dialog>
  );
}
