import styles from './components.module.css';
import { IconTile, type IconTileProps } from './IconTile';

export interface MessageProps extends Omit<IconTileProps, 'size'> {
  title: string;
  body: string;
}

export function Message({ icon, tone, title, body }: MessageProps) {
  return (
    <div className={styles.message}>
      <IconTile icon={icon} tone={tone} size="large" />
      <h2>{title}</h2>
      <p>{body}</p>
    </div>
  );
}
