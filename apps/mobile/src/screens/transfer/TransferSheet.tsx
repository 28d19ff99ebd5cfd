import type { SessionProgress } from '@portside/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Sheet } from '../../components/Sheet';
import { useEngine } from '../../stores/contexts';
import { getSessionCategory } from '../../stores/session-messages';
import { getHeadline } from './progress-presentation';
import { setTransferSheetVisible, useIsTransferSheetVisible } from './sheet-visibility';
import { SpaceActions, SpaceDecision } from './SpaceDecision';
import { SummaryActions } from './SummaryActions';
import { TransferControls } from './TransferControls';
import { TransferProgress } from './TransferProgress';
import { TransferSummary } from './TransferSummary';

function getSheetParts(progress: SessionProgress) {
  const { session, spaceShortfall } = progress;
  if (session.endedAt !== null) {
    return {
      body: <TransferSummary session={session} failures={progress.failures} />,
      footer: <SummaryActions session={session} />,
    };
  }
  if (spaceShortfall) {
    return {
      body: <SpaceDecision shortfall={spaceShortfall} session={session} />,
      footer: <SpaceActions shortfall={spaceShortfall} session={session} />,
    };
  }
  return {
    body: <TransferProgress progress={progress} />,
    footer: <TransferControls progress={progress} />,
  };
}

/** Follows the current session, of any kind, from its start to its summary. */
export function TransferSheet() {
  const { t } = useTranslation('transfer');
  const { sessions } = useEngine();
  const isVisible = useIsTransferSheetVisible();
  const progress = useStore(sessions.store, (state) => (isVisible ? state.progress : null));
  if (!progress) return null;

  const { id, kind, targetName, endedAt } = progress.session;
  const { body, footer } = getSheetParts(progress);
  const closeProps =
    endedAt === null
      ? {
          closeButton: { icon: ChevronDown, label: t('actions.hide') },
          onClose: () => setTransferSheetVisible(id, false),
        }
      : { onClose: () => sessions.dismissSummary() };
  return (
    <Sheet
      isVisible
      {...getHeadline(progress)}
      {...closeProps}
      subtitle={t(`route.${getSessionCategory(kind)}`, { name: targetName })}
      footer={footer}
    >
      {body}
    </Sheet>
  );
}
