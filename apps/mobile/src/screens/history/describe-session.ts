import type { TransferSession } from '@portside/core';
import type { Tone } from '@portside/theme';
import type { LucideIcon } from 'lucide-react-native';
import { i18n } from '../../i18n';
import { formatBytes, joinDetails } from '../../i18n/formatters';
import { getSessionCategory, getSessionOutcome } from '../../stores/session-messages';
import { ICON_BY_KIND } from '../transfer/progress-presentation';

export interface SessionDescription {
  title: string;
  tile: { icon: LucideIcon; tone: Tone };
  status: { label: string; tone: Tone };
  /** The main counts in a few words. Null when there are none to tell. */
  outcome: string | null;
}

const TONE_BY_STATUS = {
  running: 'blue',
  paused: 'amber',
  completed: 'green',
  partial: 'amber',
  damaged: 'red',
  stopped: 'red',
  interrupted: 'amber',
  cancelled: 'neutral',
} as const satisfies Record<string, Tone>;

function getStatus(session: TransferSession): keyof typeof TONE_BY_STATUS {
  if (session.endedAt === null) return session.state === 'paused' ? 'paused' : 'running';
  if (session.errorCode === 'interrupted') return 'interrupted';
  const outcome = getSessionOutcome(session);
  return outcome === 'partial' && session.kind === 'verify' ? 'damaged' : outcome;
}

function describeCounts(session: TransferSession): string | null {
  const { itemsDone, itemsFailed, itemsDeleted, bytesCopied, bytesFreed } = session;
  const category = getSessionCategory(session.kind);
  const done = i18n.t(`history:counts.${category}`, { count: itemsDone });
  const joinWithDone = (second: string) => joinDetails(done, second);
  if (itemsFailed > 0) return joinWithDone(i18n.t('history:counts.failed', { count: itemsFailed }));
  if (itemsDeleted > 0)
    return joinWithDone(i18n.t('history:counts.freed', { size: formatBytes(bytesFreed) }));
  if (itemsDone > 0) return joinWithDone(formatBytes(bytesCopied));
  return getStatus(session) === 'completed' ? i18n.t('history:counts.unchanged') : null;
}

export function describeSession(session: TransferSession): SessionDescription {
  const status = getStatus(session);
  return {
    title: i18n.t(`transfer:kinds.${session.kind}`),
    tile: {
      icon: ICON_BY_KIND[session.kind],
      tone: session.targetType === 'computer' ? 'purple' : 'blue',
    },
    status: { label: i18n.t(`history:statuses.${status}`), tone: TONE_BY_STATUS[status] },
    outcome: describeCounts(session),
  };
}
