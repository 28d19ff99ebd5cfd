import type { SessionProgress } from '@portside/core';
import { useTranslation } from 'react-i18next';
import { Spinner } from '../../components/Spinner';
import { NotificationOffer } from './NotificationOffer';
import { PauseBanner } from './PauseBanner';
import { ProgressFigures } from './ProgressFigures';

export function TransferProgress({ progress }: { progress: SessionProgress }) {
  const { t } = useTranslation('transfer');
  const { session, phase } = progress;
  const isPaused = session.state === 'paused';
  const waitingPhase = phase === 'deleting' || phase === 'finishing' ? phase : 'preparing';
  if (isPaused) {
    return (
      <>
        <PauseBanner session={session} />
        {phase === 'transferring' && <ProgressFigures progress={progress} />}
      </>
    );
  }
  if (phase !== 'transferring') return <Spinner label={t(`phase.${waitingPhase}`)} isFullSize />;
  return (
    <>
      <ProgressFigures progress={progress} />
      <NotificationOffer />
    </>
  );
}
