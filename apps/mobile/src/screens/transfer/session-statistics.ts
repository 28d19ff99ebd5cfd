import type { TransferSession } from '@portside/core';
import type { Statistic } from '../../components/StatisticGrid';
import { i18n } from '../../i18n';
import { formatBytes, formatCount } from '../../i18n/formatters';
import { getSessionCategory } from '../../stores/session-messages';

export function listSessionStatistics(session: TransferSession): Statistic[] {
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
