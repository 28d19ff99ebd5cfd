import type { TransferSession } from '@portside/core';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { IconNote } from '../../components/IconNote';
import { StatisticGrid } from '../../components/StatisticGrid';
import { Text } from '../../components/Text';
import { formatDuration } from '../../i18n/formatters';
import { HELP_TOPIC_BY_ERROR_CODE } from '../../navigation/help-topics';
import { HelpLink } from '../../navigation/HelpLink';
import { describeResult, getSessionCategory } from '../../stores/session-messages';
import { listSessionStatistics } from '../transfer/session-statistics';
import { SummaryNotes } from '../transfer/SummaryNotes';
import { describeSession } from './describe-session';

export function SessionSummaryCard({ session }: { session: TransferSession }) {
  const { t } = useTranslation(['history', 'transfer']);
  const { startedAt, endedAt, errorCode, targetName } = session;
  const { tile, status } = describeSession(session);
  const topicId = errorCode && HELP_TOPIC_BY_ERROR_CODE[errorCode];
  const durationSec = ((endedAt ?? startedAt) - startedAt) / 1000;
  return (
    <Card>
      <CardHeader
        icon={tile.icon}
        tone={status.tone}
        title={status.label}
        detail={t(`transfer:route.${getSessionCategory(session.kind)}`, { name: targetName })}
      />
      <Text>{endedAt === null ? t('items.unfinished') : describeResult(session)}</Text>
      {topicId && <HelpLink topicId={topicId} />}
      <StatisticGrid statistics={listSessionStatistics(session)} columnCount={3} />
      <SummaryNotes session={session} isPast />
      {durationSec >= 1 && (
        <IconNote icon={Timer} text={t('duration', { duration: formatDuration(durationSec) })} />
      )}
    </Card>
  );
}
