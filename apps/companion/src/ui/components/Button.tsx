import type { Tone } from '@portside/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../api';
import styles from './components.module.css';

interface ButtonProps {
  tone: Tone;
  label: string;
  accessibilityLabel?: string;
  onClick: () => void;
}

export function Button({ tone, label, accessibilityLabel, onClick }: ButtonProps) {
  return (
    <button
      className={styles.button}
      data-tone={tone}
      aria-label={accessibilityLabel}
      onClick={onClick}
    >
      {label}
    </button>
  );
}

type RequestButtonProps = Omit<ButtonProps, 'onClick'> & {
  method: 'POST' | 'DELETE';
  path: string;
};

/** Sends one request to the companion, and shows a failure below itself. */
export function RequestButton({ method, path, ...button }: RequestButtonProps) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const handleClick = async () => setHasFailed((await sendRequest(method, path)).kind === 'failed');
  return (
    <div className={styles.action}>
      <Button {...button} onClick={handleClick} />
      {hasFailed && <p role="alert">{t('common.actionFailed')}</p>}
    </div>
  );
}
