import type { TransferItem } from '@portside/core';
import { radii, sizes } from '@portside/theme';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Row } from '../../components/Row';
import { Separator } from '../../components/Separator';
import { createThemedStyles } from '../../components/theme';
import { describeErrorCode } from '../../i18n/error-messages';
import { formatBytes } from '../../i18n/formatters';
import { HELP_TOPIC_BY_ERROR_CODE } from '../../navigation/help-topics';
import { ItemThumbnail } from '../transfer/ItemThumbnail';

export interface SessionItemRowProps {
  item: TransferItem;
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of a card, so that a list can recycle it. A failure opens its answer in Help. */
export function SessionItemRow({ item, isFirst, isLast }: SessionItemRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const errorCode = item.state === 'failed' ? (item.errorCode ?? 'unknown') : null;
  const topicId = errorCode && (HELP_TOPIC_BY_ERROR_CODE[errorCode] ?? 'failedItems');
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Separator />}
      <Row
        leading={<ItemThumbnail assetId={item.assetId} />}
        title={item.name}
        subtitle={errorCode ? describeErrorCode(errorCode) : formatBytes(item.byteSize)}
        onPress={topicId ? () => navigation.navigate('Help', { topicId }) : undefined}
        isSingleLine
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slice: {
    backgroundColor: colors.card,
    borderColor: colors.separator,
    borderLeftWidth: sizes.border,
    borderRightWidth: sizes.border,
  },
  first: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: sizes.border,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
