import type { SessionProgress } from '@portside/core';
import { spacing } from '@portside/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DriveThumbnail } from '../../components/DriveThumbnail';
import { ProgressBar } from '../../components/ProgressBar';
import { Spinner } from '../../components/Spinner';
import { StatisticGrid } from '../../components/StatisticGrid';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/use-announcement';
import { formatBytes, formatEta, formatPercent, formatSpeed } from '../../i18n/formatters';
import { ItemThumbnail } from './ItemThumbnail';
import { NotificationOffer } from './NotificationOffer';
import { PauseBanner } from './PauseBanner';
import {
  formatItemRatio,
  formatRatio,
  getHeadline,
  getProgressFraction,
} from './progress-presentation';

/** VoiceOver announces each tenth of the transfer. */
const ANNOUNCEMENT_COUNT = 10;
const THUMBNAIL_SIZE = 64;

export function TransferProgress({ progress }: { progress: SessionProgress }) {
  const { t } = useTranslation('transfer');
  const { session, phase } = progress;
  const isPaused = session.state === 'paused';
  const waitingPhase = phase === 'deleting' || phase === 'finishing' ? phase : 'preparing';
  if (isPaused) {
    return (
      <>
        <PauseBanner reason={session.pauseReason} targetName={session.targetName} />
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

function ProgressFigures({ progress }: { progress: SessionProgress }) {
  const { t } = useTranslation('transfer');
  const { session, currentItem, isPlanning, bytesPerSecond, etaSec } = progress;
  const { tone } = getHeadline(progress);
  const fraction = getProgressFraction(session);
  const announcedFraction = Math.floor(fraction * ANNOUNCEMENT_COUNT) / ANNOUNCEMENT_COUNT;
  useAnnouncement(
    announcedFraction > 0
      ? t('progress.announcement', { percent: formatPercent(announcedFraction) })
      : undefined,
  );

  const totals = [
    { label: t('progress.items'), value: formatItemRatio(progress) },
    {
      label: t('progress.size'),
      value: formatRatio(
        formatBytes(session.bytesDone),
        formatBytes(session.bytesTotal),
        isPlanning,
      ),
    },
  ];
  const rates = [
    {
      label: t('progress.speed'),
      value: bytesPerSecond === null ? t('progress.noValue') : formatSpeed(bytesPerSecond),
    },
    { label: t('progress.timeLeft'), value: formatEta(etaSec) },
  ];
  return (
    <>
      <View style={styles.currentItem}>
        {session.kind === 'restore' && currentItem ? (
          <DriveThumbnail
            file={{ path: currentItem.id, byteSize: currentItem.byteSize, modifiedAt: 0 }}
            size={THUMBNAIL_SIZE}
          />
        ) : (
          <ItemThumbnail assetId={currentItem?.assetId ?? null} size={THUMBNAIL_SIZE} />
        )}
        <View style={styles.details}>
          <View style={styles.titles}>
            <Text variant="row" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
              {currentItem?.name}
            </Text>
            <Text variant="heading" color={tone} isTabular>
              {formatPercent(fraction)}
            </Text>
          </View>
          <ProgressBar label={t('progress.label')} fraction={fraction} tone={tone} />
        </View>
      </View>
      <StatisticGrid statistics={session.state === 'paused' ? totals : [...totals, ...rates]} />
    </>
  );
}

const styles = StyleSheet.create({
  currentItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: spacing.sm },
  titles: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1 },
});
