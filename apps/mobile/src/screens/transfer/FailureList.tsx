import type { TransferItem } from '@portside/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/Row';
import { TextLink } from '../../components/TextLink';
import { describeErrorCode } from '../../i18n/error-messages';
import { useEngine } from '../../stores/contexts';
import { ItemThumbnail } from './ItemThumbnail';

const MAX_ROW_COUNT = 3;

interface FailureListProps {
  sessionId: string;
  failures: readonly TransferItem[];
}

/** The first failures. Session Detail lists all of them. */
export function FailureList({ sessionId, failures }: FailureListProps) {
  const { t } = useTranslation('transfer');
  const { sessions } = useEngine();
  const navigation = useNavigation();

  function openDetail() {
    sessions.dismissSummary();
    navigation.navigate('SessionDetail', { sessionId });
  }

  return (
    <View>
      {failures.slice(0, MAX_ROW_COUNT).map(({ id, assetId, name, errorCode }) => (
        <Row
          key={id}
          leading={<ItemThumbnail assetId={assetId} />}
          title={name}
          subtitle={describeErrorCode(errorCode ?? 'unknown')}
          isSingleLine
          isFlush
        />
      ))}
      <TextLink role="link" label={t('failures.showAll')} onPress={openDetail} />
    </View>
  );
}
