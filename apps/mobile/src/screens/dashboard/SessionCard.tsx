import type { SessionProgress } from '@portside/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { i18n } from '../../i18n';
import { useEngine } from '../../stores/contexts';
import { describeResult } from '../../stores/session-messages';
import {
  formatItemRatio,
  getHeadline,
  getProgressFraction,
} from '../transfer/progress-presentation';
import { setTransferSheetVisible, useIsTransferSheetVisible } from '../transfer/sheet-visibility';

function describeProgress(progress: SessionProgress): string {
  const { session, phase } = progress;
  if (session.endedAt !== null) return describeResult(session);
  if (phase === 'awaitingSpaceDecision') return i18n.t('dashboard:session.decide');
  if (session.state === 'paused') return i18n.t(`transfer:paused.${session.pauseReason}.title`);
  if (phase !== 'transferring') return i18n.t(`transfer:phase.${phase}`);
  return formatItemRatio(progress);
}

/** Stands in for the Transfer sheet while that is hidden, and opens it. */
export function SessionCard() {
  const { t } = useTranslation('transfer');
  const isSheetVisible = useIsTransferSheetVisible();
  const progress = useStore(useEngine().sessions.store, (state) =>
    isSheetVisible ? null : state.progress,
  );
  if (!progress) return null;

  const { session } = progress;
  const headline = getHeadline(progress);
  const detail = describeProgress(progress);
  return (
    <Touchable
      role="button"
      label={`${headline.title}, ${detail}`}
      onPress={() => setTransferSheetVisible(session.id, true)}
    >
      <Card>
        <CardHeader {...headline} detail={detail}>
          <Icon icon={ChevronRight} color="muted" />
        </CardHeader>
        {session.endedAt === null && (
          <ProgressBar
            label={t('progress.label')}
            fraction={getProgressFraction(session)}
            tone={headline.tone}
          />
        )}
      </Card>
    </Touchable>
  );
}
