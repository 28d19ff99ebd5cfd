import { getFilename, isMediaItem, type DriveItem } from '@portside/core';
import { spacing } from '@portside/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../i18n/formatters';
import { getEntryAccessibility, type EntryProps } from './entry-props';
import { SelectionMark } from './SelectionMark';
import { useItemThumbnail } from './use-item-thumbnail';

export function ItemCell({ item, isSelected, ...handlers }: EntryProps & { item: DriveItem }) {
  const { t } = useTranslation('drive');
  const { thumbnailProps, badgeLabels } = useItemThumbnail(item);
  const name = getFilename(item.path);
  const details = [t(`kinds.${item.kind}`), formatDate(item.createdAt), ...badgeLabels];
  return (
    <Touchable
      label={[name, ...details].join(', ')}
      {...getEntryAccessibility(isSelected)}
      {...handlers}
      style={styles.cell}
    >
      <Thumbnail size="fill" {...thumbnailProps}>
        <View style={styles.badges}>
          {badgeLabels.map((label) => (
            <Pill key={label} label={label} tone="overlay" style={styles.badge} />
          ))}
          {!isMediaItem(item) && (
            <Text variant="caption" isCentered numberOfLines={1} style={styles.name}>
              {name}
            </Text>
          )}
        </View>
        {isSelected !== undefined && (
          <View style={styles.mark}>
            <SelectionMark isSelected={isSelected} isOverPhoto />
          </View>
        )}
      </Thumbnail>
    </Touchable>
  );
}

const INSET = spacing.xs + spacing.xxs;

const styles = StyleSheet.create({
  cell: { padding: spacing.xxs },
  badges: {
    position: 'absolute',
    left: INSET,
    right: INSET,
    bottom: INSET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xxs,
  },
  badge: { paddingHorizontal: INSET, paddingVertical: spacing.xxs },
  name: { flex: 1 },
  mark: { position: 'absolute', top: INSET, right: INSET },
});
