import styles from './components.module.css';

export function Figure({ label, value }: { label: string; value: string }) {
  return (
    <dl className={styles.figure}>
      <dt>{label}</dt>
      <dd>{value}</dd>
    </dl>
  );
}
