import type { TransferItem, TransferSession } from '@portside/core';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { StatisticGrid, type Statistic } from '../../components/StatisticGrid';
import { Text } from '../../components/Text';
import { i18n } from '../../i18n';
import { formatBytes, formatCount } from '../../i18n/formatters';
import { HELP_TOPIC_BY_ERROR_CODE } from '../../navigation/help-topics';
import { HelpLink } from '../../navigation/HelpLink';
import { useEngine } from '../../stores/contexts';
import { describeResult, getSessionCategory } from '../../stores/session-messages';
import { FailureList } from './FailureList';
import { KeptAssetList } from './KeptAssetList';
import { PendingDeletionOffer } from './PendingDeletionOffer';
import { SummaryNotes } from './SummaryNotes';

interface TransferSummaryProps {
  session: TransferSession;
  failures: readonly TransferItem[];
}

function listStatistics(session: TransferSession): Statistic[] {
  const category = getSessionCategory(session.kind);
  const done: Statistic = {
    label: i18n.t(`transfer:statistics.done.${category}`),
    value: formatCount(session.itemsDone),
    color: session.itemsDone > 0 ? 'green' : 'main',
  };
  const failed: Statistic = {
    label: i18n.t(`transfer:statistics.${category === 'verify' ? 'problems' : 'failed'}`),
    value: formatCount(session.itemsFailed),
    color: session.itemsFailed > 0 ? 'red' : 'main',
  };
  if (category === 'verify') return [done, failed];
  const skipped = {
    label: i18n.t('transfer:statistics.skipped'),
    value: formatCount(session.itemsSkipped),
  };
  if (category === 'restore') return [done, skipped, failed];
  return [
    done,
    skipped,
    failed,
    { label: i18n.t('transfer:statistics.deleted'), value: formatCount(session.itemsDeleted) },
    { label: i18n.t('transfer:statistics.freed'), value: formatBytes(session.bytesFreed) },
  ];
}

export function TransferSummary({ session, failures }: TransferSummaryProps) {
  const { t } = useTranslation('transfer');
  const { sessions } = useEngine();
  const dismissSummary = () => sessions.dismissSummary();
  const errorTopicId = session.errorCode && HELP_TOPIC_BY_ERROR_CODE[session.errorCode];
  return (
    <>
      <Text>{describeResult(session)}</Text>
      {errorTopicId && <HelpLink topicId={errorTopicId} onNavigate={dismissSummary} />}
      <StatisticGrid statistics={listStatistics(session)} columnCount={3} />
      {session.itemsDeleted > 0 && (
        <Banner
          icon={Trash}
          tone="blue"
          title={t('recentlyDeleted.title', { size: formatBytes(session.bytesFreed) })}
          message={t('recentlyDeleted.message')}
          link={<HelpLink topicId="spaceNotFreed" onNavigate={dismissSummary} />}
        />
      )}
      {getSessionCategory(session.kind) === 'backup' && <PendingDeletionOffer isInset />}
      {failures.length > 0 && <FailureList sessionId={session.id} failures={failures} />}
      <KeptAssetList sessionId={session.id} />
      <SummaryNotes session={session} />
    </>
  );
}
