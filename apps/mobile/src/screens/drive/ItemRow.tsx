import { getFilename, sumByteSizes, type DriveItem } from '@portside/core';
import { Thumbnail } from '../../components/Thumbnail';
import { joinDetails } from '../../i18n/formatters';
import { formatBytes, formatDate } from '../../i18n/formatters';
import type { EntryProps } from './entry-props';
import { EntryRow } from './EntryRow';
import { useItemThumbnail } from './use-item-thumbnail';

export function ItemRow({ item, ...entryProps }: EntryProps & { item: DriveItem }) {
  const { thumbnailProps, badgeLabels } = useItemThumbnail(item);
  const details = [formatDate(item.createdAt), formatBytes(sumByteSizes(item.files))];
  return (
    <EntryRow
      title={getFilename(item.path)}
      subtitle={joinDetails(...details, ...badgeLabels)}
      leading={<Thumbnail {...thumbnailProps} />}
      {...entryProps}
    />
  );
}
