import type { SessionProgress } from '@portside/core';
import { spacing } from '@portside/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DriveThumbnail } from '../../components/DriveThumbnail';
import { ProgressBar } from '../../components/ProgressBar';
import { StatisticGrid } from '../../components/StatisticGrid';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/theme';
import { useAnnouncement } from '../../components/use-announcement';
import { formatBytes, formatEta, formatPercent, formatSpeed } from '../../i18n/formatters';
import { ItemThumbnail } from './ItemThumbnail';
import {
  formatByteRatio,
  formatItemRatio,
  getHeadline,
  getProgressFraction,
} from './progress-presentation';
import { useSampledValue } from './use-sampled-value';

/** VoiceOver announces each tenth of the transfer. */
const ANNOUNCEMENT_COUNT = 10;
const THUMBNAIL_SIZE = 64;

/** A fast drive changes item quicker than a thumbnail loads, or a name or a speed can be read. */
const SAMPLE_INTERVAL_MS = 1000;

export function ProgressFigures({ progress }: { progress: SessionProgress }) {
  const { t } = useTranslation('transfer');
  const isLargeText = useIsLargeText();
  const { session } = progress;
  const sample = useSampledValue(progress, SAMPLE_INTERVAL_MS);
  const { currentItem, bytesPerSecond, etaSec } = sample;
  const { tone } = getHeadline(progress);
  const fraction = getProgressFraction(session);
  const announcedFraction = Math.floor(fraction * ANNOUNCEMENT_COUNT) / ANNOUNCEMENT_COUNT;
  const announcement = t('progress.announcement', { percent: formatPercent(announcedFraction) });
  useAnnouncement(announcedFraction > 0 ? announcement : undefined);

  const speed = bytesPerSecond ? formatSpeed(bytesPerSecond) : t('progress.noValue');
  return (
    <>
      <View style={styles.currentItem}>
        <CurrentThumbnail progress={sample} />
        <View accessible style={styles.titles}>
          <Text variant="row" numberOfLines={1} ellipsizeMode="middle">
            {currentItem?.name}
          </Text>
          <Text variant="detail" color="secondary" isTabular>
            {currentItem && formatBytes(currentItem.byteSize)}
          </Text>
        </View>
        {!isLargeText && (
          <Text variant="title" color={tone} isTabular>
            {formatPercent(fraction)}
          </Text>
        )}
      </View>
      <View style={styles.progress}>
        <ProgressBar label={t('progress.label')} fraction={fraction} tone={tone} />
        <View accessible style={!isLargeText && styles.totals}>
          <Text variant="detail" color="secondary" isTabular>
            {formatItemRatio(progress)}
          </Text>
          <Text variant="detail" color="secondary" isTabular>
            {formatByteRatio(progress)}
          </Text>
        </View>
      </View>
      {session.state !== 'paused' && (
        <StatisticGrid
          statistics={[
            { label: t('progress.speed'), value: speed },
            { label: t('progress.timeLeft'), value: formatEta(etaSec) },
          ]}
        />
      )}
    </>
  );
}

function CurrentThumbnail({ progress: { session, currentItem } }: { progress: SessionProgress }) {
  if (session.kind !== 'restore' || !currentItem)
    return <ItemThumbnail assetId={currentItem?.assetId ?? null} size={THUMBNAIL_SIZE} />;
  const file = { path: currentItem.id, byteSize: currentItem.byteSize, modifiedAt: 0 };
  return <DriveThumbnail file={file} size={THUMBNAIL_SIZE} />;
}

const styles = StyleSheet.create({
  currentItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
  progress: { gap: spacing.sm },
  totals: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
