import { checkDrive, isSessionUnfinished } from '@portside/core';
import { spacing } from '@portside/theme';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/theme';
import { formatDay } from '../../i18n/formatters';
import { useEngine } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { useBusyReason } from '../../stores/use-targets';

interface CheckStatusProps {
  driveId: string;
  lastCheckedAt: number | null;
}

export function CheckStatus({ driveId, lastCheckedAt }: CheckStatusProps) {
  const { t } = useTranslation(['drive', 'common']);
  const engine = useEngine();
  const busyReason = useBusyReason();
  const rowStyle = useIsLargeText() ? styles.stacked : styles.row;
  const check = useStore(engine.sessions.store, ({ progress }) =>
    progress?.session.kind === 'verify' && isSessionUnfinished(progress.session)
      ? progress.session
      : null,
  );
  const startCheck = useAction(() => checkDrive(engine, driveId));
  const cancelCheck = useAction(() => engine.sessions.cancel());

  if (check) {
    const label = t(check.state === 'paused' ? 'check.paused' : 'check.running', {
      done: check.itemsDone + check.itemsFailed,
      total: check.itemsTotal,
    });
    return (
      <View style={rowStyle}>
        <View style={styles.status}>
          <Text variant="detail" color="secondary" isTabular>
            {label}
          </Text>
          <ProgressBar label={label} fraction={check.bytesDone / Math.max(1, check.bytesTotal)} />
        </View>
        <Button
          label={t('common:actions.cancel')}
          variant="secondary"
          tone="neutral"
          isCompact
          onPress={cancelCheck.run}
        />
      </View>
    );
  }
  return (
    <View style={rowStyle}>
      <View style={styles.status}>
        <Text variant="detail" color="secondary">
          {lastCheckedAt === null
            ? t('check.never')
            : t('common:lastChecked', { day: formatDay(lastCheckedAt) })}
        </Text>
      </View>
      <Button
        label={t('check.action')}
        icon={ShieldCheck}
        variant="secondary"
        isCompact
        disabledReason={busyReason}
        isReasonHidden
        onPress={startCheck.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stacked: { gap: spacing.sm },
  status: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
});
