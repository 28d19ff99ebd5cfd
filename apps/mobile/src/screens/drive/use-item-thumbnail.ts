import { getItemDurationSec, isMediaItem, type DriveItem } from '@portside/core';
import { useDriveThumbnail } from '../../stores/use-drive-thumbnail';
import { ITEM_ICONS, listBadgeLabels } from './item-description';

/** A video with no manifest entry gets its length from its thumbnail. */
export function useItemThumbnail(item: DriveItem) {
  const thumbnail = useDriveThumbnail(isMediaItem(item) ? item.displayFile : null);
  const durationSec = getItemDurationSec(item) ?? thumbnail?.durationSec ?? null;
  return {
    thumbnailProps: { uri: thumbnail?.uri ?? null, fallbackIcon: ITEM_ICONS[item.kind] },
    badgeLabels: listBadgeLabels(item, durationSec),
  };
}
