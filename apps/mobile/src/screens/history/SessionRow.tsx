import { isSessionUnfinished, type TransferSession } from '@portside/core';
import { spacing } from '@portside/theme';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Pill } from '../../components/Pill';
import { rowStyles } from '../../components/RowContent';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { formatTime, joinDetails } from '../../i18n/formatters';
import { useEngine } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { describeSession } from './describe-session';
import { SwipeToDelete } from './SwipeToDelete';

export function SessionRow({ session }: { session: TransferSession }) {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { history } = useEngine();
  const deletion = useAction(() => history.deleteSession(session.id));
  const isDeletable = !isSessionUnfinished(session);
  const { title, tile, status, outcome } = describeSession(session);
  const time = formatTime(session.startedAt);

  return (
    <SwipeToDelete isEnabled={isDeletable} onDelete={deletion.run}>
      <Touchable
        role="button"
        label={[title, session.targetName, time, status.label, outcome].filter(Boolean).join(', ')}
        accessibilityActions={isDeletable ? [{ name: 'delete', label: t('delete.action') }] : []}
        onAccessibilityAction={({ nativeEvent }) => {
          if (isDeletable && nativeEvent.actionName === 'delete') deletion.run();
        }}
        onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
        style={[rowStyles.row, rowStyles.padded]}
      >
        {!isLargeText && <IconTile {...tile} size="small" />}
        <View style={[rowStyles.content, rowStyles.titles]}>
          <View style={styles.line}>
            <Text variant="row">{title}</Text>
            {status.tone !== 'green' && <Pill {...status} />}
          </View>
          {outcome && (
            <Text variant="detail" color="secondary" isTabular>
              {outcome}
            </Text>
          )}
          <Text variant="caption" color="muted" numberOfLines={1}>
            {joinDetails(time, session.targetName)}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="muted" />
      </Touchable>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
