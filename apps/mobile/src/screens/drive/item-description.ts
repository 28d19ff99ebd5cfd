import { getItemBadges, type DriveItem } from '@portside/core';
import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import Users from 'lucide-react-native/icons/users';
import { i18n } from '../../i18n';
import { formatClock } from '../../i18n/formatters';

export const ITEM_ICONS: Record<DriveItem['kind'], LucideIcon> = {
  photo: ImageIcon,
  video: Film,
  contacts: Users,
  other: FileText,
};

/** "Live", "RAW", "Edited", and a video's length. */
export function listBadgeLabels(item: DriveItem, durationSec: number | null): string[] {
  const labels: string[] = getItemBadges(item).map((badge) => i18n.t(`drive:badges.${badge}`));
  return durationSec === null ? labels : [...labels, formatClock(durationSec)];
}
