import type { StopReason } from '@portside/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { useAnnouncement } from '../../components/use-announcement';
import { HelpLink } from '../../navigation/HelpLink';
import type { HelpTopicId } from '../../navigation/help-topics';
import { useEngine, useServices } from '../../stores/contexts';
import { describeOutcome } from './describe-outcome';
import { StatusPill } from './StatusPill';

const SAVED_NOTICE_DURATION_MS = 4000;

const HELP_TOPICS: Partial<Record<StopReason, HelpTopicId>> = {
  driveTooSlow: 'driveTooSlow',
  fileSizeLimit: 'driveFormat',
};

/** What became of the last capture. Anything but a plain save stays until it is dismissed. */
export function OutcomeNotice({ hasDrive }: { hasDrive: boolean }) {
  const { t } = useTranslation(['capture', 'common']);
  const { files } = useEngine().capture;
  const { haptics } = useServices();
  const outcome = useStore(files.store, (state) => state.outcome);
  const notice = outcome && describeOutcome(outcome, hasDrive);
  const kind = notice?.kind;
  useAnnouncement(notice && 'message' in notice ? `${notice.title}. ${notice.message}` : undefined);

  useEffect(() => {
    if (kind === 'stopped' || kind === 'failed') haptics.trigger('error');
    if (kind !== 'saved') return;
    haptics.trigger('success');
    const timer = setTimeout(() => files.dismissOutcome(), SAVED_NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [kind, files, haptics]);

  if (!notice) return null;
  if (!('message' in notice)) {
    const icon = kind === 'saved' ? CircleCheck : undefined;
    return <StatusPill label={notice.title} icon={icon} tone="green" />;
  }

  const problemTone = outcome.file.status === 'aborted' ? 'red' : 'amber';
  const tone = kind === 'recovered' ? 'green' : problemTone;
  const topicId = HELP_TOPICS[outcome.file.stopReason ?? 'user'];
  return (
    <Banner
      icon={kind === 'recovered' ? CircleCheck : TriangleAlert}
      tone={tone}
      title={notice.title}
      message={notice.message}
      action={
        kind === 'failed'
          ? { label: t('common:actions.tryAgain'), onPress: () => void files.storeAndIndex() }
          : { label: t('outcome.dismiss'), onPress: () => files.dismissOutcome() }
      }
      link={topicId && <HelpLink topicId={topicId} tone={tone} />}
    />
  );
}
