import type { SessionKind, SessionProgress, TransferSession } from '@portside/core';
import type { Tone } from '@portside/theme';
import type { LucideIcon } from 'lucide-react-native';
import ArchiveIcon from 'lucide-react-native/icons/archive';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import ImageDown from 'lucide-react-native/icons/image-down';
import Laptop from 'lucide-react-native/icons/laptop';
import Pause from 'lucide-react-native/icons/pause';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import { i18n } from '../../i18n';
import { formatBytes, formatCount } from '../../i18n/formatters';
import {
  describeOutcome,
  getSessionOutcome,
  type SessionOutcome,
} from '../../stores/session-messages';

export interface Headline {
  title: string;
  icon: LucideIcon;
  tone: Tone;
}

export const ICON_BY_KIND: Record<SessionKind, LucideIcon> = {
  offload: HardDriveDownload,
  auto: HardDriveDownload,
  mac: Laptop,
  panic: Zap,
  full: ArchiveIcon,
  restore: ImageDown,
  verify: ShieldCheck,
};

const STYLE_BY_OUTCOME: Record<SessionOutcome, Omit<Headline, 'title'>> = {
  completed: { icon: CircleCheck, tone: 'green' },
  partial: { icon: TriangleAlert, tone: 'amber' },
  stopped: { icon: CircleAlert, tone: 'red' },
  cancelled: { icon: CircleStop, tone: 'neutral' },
};

/** The state of a session in a few words, for the sheet's header and the Dashboard's card. */
export function getHeadline({ session, spaceShortfall }: SessionProgress): Headline {
  if (session.endedAt !== null)
    return { title: describeOutcome(session), ...STYLE_BY_OUTCOME[getSessionOutcome(session)] };
  if (spaceShortfall)
    return { title: i18n.t('transfer:space.title'), icon: HardDrive, tone: 'amber' };
  if (session.state === 'paused')
    return { title: i18n.t('transfer:paused.title'), icon: Pause, tone: 'amber' };
  return {
    title: i18n.t(`transfer:running.${session.kind}`),
    icon: ICON_BY_KIND[session.kind],
    tone: session.targetType === 'computer' ? 'purple' : 'blue',
  };
}

export function getProgressFraction({ bytesDone, bytesTotal }: TransferSession): number {
  return bytesTotal > 0 ? bytesDone / bytesTotal : 0;
}

/** Marks a total to which the scan may still add. */
function formatTotal(total: string, isPlanning: boolean): string {
  return isPlanning ? i18n.t('transfer:progress.growingTotal', { total }) : total;
}

export function formatItemRatio({ session, isPlanning }: SessionProgress): string {
  return i18n.t(`transfer:progress.${session.kind === 'verify' ? 'files' : 'items'}`, {
    count: session.itemsTotal,
    done: formatCount(session.itemsDone + session.itemsSkipped + session.itemsFailed),
    total: formatTotal(formatCount(session.itemsTotal), isPlanning),
  });
}

export function formatByteRatio({ session, isPlanning }: SessionProgress): string {
  return i18n.t('transfer:progress.bytes', {
    done: formatBytes(session.bytesDone),
    total: formatTotal(formatBytes(session.bytesTotal), isPlanning),
  });
}
