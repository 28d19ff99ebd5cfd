import type { PanicCandidates, PanicItem, PanicSelection } from '@portside/core';
import { spacing } from '@portside/theme';
import Info from 'lucide-react-native/icons/info';
import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { IconNote } from '../../components/IconNote';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/theme';
import { formatBytes, formatDate, formatItemCount } from '../../i18n/formatters';
import { ItemThumbnail } from '../transfer/ItemThumbnail';

/** The sheet's content is not virtualised, and a selection may hold thousands of items. */
const MAX_ROW_COUNT = 30;

/** With large text the sheet's button follows the rows, so they have to be few. */
const MAX_LARGE_TEXT_ROW_COUNT = 5;

interface PanicPreviewProps {
  candidates: PanicCandidates;
  selection: PanicSelection;
}

export function PanicPreview({ candidates, selection }: PanicPreviewProps) {
  const { t } = useTranslation('panic');
  const { itemCount, isTargetReached } = selection;
  const size = formatBytes(selection.byteCount);
  const rowCount = Math.min(itemCount, useIsLargeText() ? MAX_LARGE_TEXT_ROW_COUNT : MAX_ROW_COUNT);
  const isMeasuring = candidates.unmeasuredCount > 0;
  return (
    <View style={styles.preview}>
      {isMeasuring && (
        <IconNote
          icon={LoaderCircle}
          text={t('measuring', { count: candidates.unmeasuredCount })}
        />
      )}
      {!isMeasuring && !isTargetReached && (
        <Banner icon={Info} message={itemCount > 0 ? t('unreachable', { size }) : t('empty')} />
      )}
      {itemCount > 0 && (
        <View>
          <View accessible style={styles.heading}>
            <Text variant="label">{t('selection')}</Text>
            <Text variant="detail" color="secondary" isTabular>
              {t('selectionSize', { items: formatItemCount(itemCount), size })}
            </Text>
          </View>
          {candidates.items.slice(0, rowCount).map((item) => (
            <ItemRow key={item.assetId} item={item} />
          ))}
        </View>
      )}
      {itemCount > rowCount && (
        <Text variant="detail" color="secondary" isCentered>
          {t('more', { count: itemCount - rowCount })}
        </Text>
      )}
    </View>
  );
}

const ItemRow = memo(function ItemRow({ item }: { item: PanicItem }) {
  const { t } = useTranslation('panic');
  const date = formatDate(item.createdAt);
  return (
    <Row
      leading={<ItemThumbnail assetId={item.assetId} />}
      title={item.filename}
      subtitle={t(item.isFavorite ? 'favorite' : `details.${item.mediaType}`, { date })}
      value={formatBytes(item.byteSize)}
      isSingleLine
      isFlush
    />
  );
});

const styles = StyleSheet.create({
  preview: { gap: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
