import { sizes, type Tone } from '@portside/theme';
import type { LucideIcon } from 'lucide-react';
import styles from './components.module.css';

export interface IconTileProps {
  icon: LucideIcon;
  tone: Tone;
  size?: keyof typeof sizes.tile;
}

export function IconTile({ icon: Icon, tone, size = 'medium' }: IconTileProps) {
  return (
    <span className={styles.tile} data-tone={tone} style={{ width: sizes.tile[size] }}>
      <Icon aria-hidden size={sizes.icon[size]} strokeWidth={sizes.iconStroke} />
    </span>
  );
}
