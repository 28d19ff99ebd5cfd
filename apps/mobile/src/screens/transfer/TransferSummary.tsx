import type { TransferItem, TransferSession } from '@portside/core';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { StatisticGrid } from '../../components/StatisticGrid';
import { Text } from '../../components/Text';
import { formatBytes } from '../../i18n/formatters';
import { HELP_TOPIC_BY_ERROR_CODE } from '../../navigation/help-topics';
import { HelpLink } from '../../navigation/HelpLink';
import { useEngine } from '../../stores/contexts';
import { describeResult, getSessionCategory } from '../../stores/session-messages';
import { FailureList } from './FailureList';
import { KeptAssetList } from './KeptAssetList';
import { PendingDeletionOffer } from './PendingDeletionOffer';
import { listSessionStatistics } from './session-statistics';
import { SummaryNotes } from './SummaryNotes';

interface TransferSummaryProps {
  session: TransferSession;
  failures: readonly TransferItem[];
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
      <StatisticGrid statistics={listSessionStatistics(session)} columnCount={3} />
      {session.itemsDeleted > 0 && (
        <Banner
          icon={Trash}
          tone="blue"
          title={t('recentlyDeleted.title')}
          message={t('recentlyDeleted.message', { size: formatBytes(session.bytesFreed) })}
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
