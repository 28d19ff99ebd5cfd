import type { Tone } from '@portside/theme';
import styles from './components.module.css';

interface MeterProps {
  tone: Tone;
  label: string;
  detail: string;
  /** From 0 to 1. */
  fraction: number;
}

export function Meter({ tone, label, detail, fraction }: MeterProps) {
  return (
    <div data-tone={tone}>
      <div className={styles.meterLabels}>
        <span>{label}</span>
        <span>{detail}</span>
      </div>
      <div
        className={styles.track}
        role="progressbar"
        aria-label={label}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={detail}
      >
        <div className={styles.fill} style={{ width: `${fraction * 100}%` }} />
      </div>
    </div>
  );
}
