import { useTranslation } from 'react-i18next';
import type { CompanionState } from '../../../state';
import styles from './pairing.module.css';

const STEPS = ['open', 'choose', 'pin'] as const;

export function PairingSteps({ state: { name, addresses } }: { state: CompanionState }) {
  const { t } = useTranslation();
  return (
    <>
      <ol className={styles.steps}>
        {STEPS.map((step) => (
          <li key={step}>
            {t(`setup.${step}Title`)}
            <p>{t(`setup.${step}Body`, { name })}</p>
          </li>
        ))}
      </ol>
      {addresses.length > 0 && (
        <p className={styles.addresses}>
          {t('setup.address')}
          {addresses.map((address) => (
            <code key={address}>{address}</code>
          ))}
        </p>
      )}
    </>
  );
}
