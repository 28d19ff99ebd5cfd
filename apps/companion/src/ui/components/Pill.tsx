import type { Tone } from '@portside/theme';
import styles from './components.module.css';

export function Pill({ tone, label }: { tone: Tone; label: string }) {
  return (
    <span className={styles.pill} data-tone={tone}>
      {label}
    </span>
  );
}
