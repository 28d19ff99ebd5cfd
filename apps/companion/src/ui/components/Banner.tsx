import styles from './components.module.css';
import { Row, type RowProps } from './Row';

export function Banner(props: RowProps) {
  return (
    <div className={styles.banner} data-tone={props.tone}>
      <Row {...props} />
    </div>
  );
}
