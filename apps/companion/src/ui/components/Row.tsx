import type { ReactNode } from 'react';
import styles from './components.module.css';
import { IconTile, type IconTileProps } from './IconTile';

export interface RowProps extends IconTileProps {
  title: string;
  detail?: string;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function Row({ title, detail, children, ...tile }: RowProps) {
  return (
    <div className={styles.row}>
      <IconTile {...tile} />
      <span className={styles.rowText}>
        <span className={styles.rowTitle}>{title}</span>
        {detail && <span className={styles.rowDetail}>{detail}</span>}
      </span>
      {children}
    </div>
  );
}
