import type { OverviewFigures } from '@portside/core';
import { maxFontScales, spacing } from '@portside/theme';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { i18n } from '../../i18n';
import { formatBytes, formatItemCount } from '../../i18n/formatters';
import { useEngine } from '../../stores/contexts';
import { useAccessReason } from './use-backup-action';

interface StatusText {
  title: string;
  detail: string;
  size?: string;
}

function describeState(
  state: 'noAccess' | 'unreadable' | 'scanning' | 'empty' | 'noSelection',
): StatusText {
  return {
    title: i18n.t(`dashboard:library.${state}.title`),
    detail: i18n.t(`dashboard:library.${state}.detail`),
  };
}

function describeSize({ notBackedUpBytes, unmeasuredCount }: OverviewFigures): string {
  const size = formatBytes(notBackedUpBytes);
  if (unmeasuredCount === 0) return size;
  if (notBackedUpBytes === 0) return i18n.t('dashboard:library.measuring');
  return i18n.t('dashboard:library.measuringFrom', { size });
}

/** Limited access and iCloud both leave assets out, so "all" would be a false promise. */
function getBackedUpTitleKey({ cloudOnlyCount }: OverviewFigures, isLimited: boolean) {
  if (isLimited) return 'limitedTitle';
  return cloudOnlyCount > 0 ? 'exceptCloudTitle' : 'title';
}

function describeFigures(figures: OverviewFigures, isLimited: boolean): StatusText {
  if (figures.assetCount === 0) return describeState(isLimited ? 'noSelection' : 'empty');
  if (figures.notBackedUpCount === 0) {
    return {
      title: i18n.t(`dashboard:library.backedUp.${getBackedUpTitleKey(figures, isLimited)}`),
      detail: i18n.t('dashboard:library.backedUp.detail', { count: figures.assetCount }),
    };
  }
  return {
    title: formatItemCount(figures.notBackedUpCount),
    detail: i18n.t('dashboard:library.notBackedUp'),
    size: describeSize(figures),
  };
}

/** The count and size of what has no backup, or why there are none. */
export function LibraryStatus({ figures }: { figures: OverviewFigures | null }) {
  const hasAccess = useAccessReason() === undefined;
  const { store } = useEngine().library;
  const isLimited = useStore(store, (state) => state.access === 'limited');
  const hasListingFailed = useStore(store, (state) => state.errorCode !== null);

  function describeLibrary(): StatusText {
    if (!hasAccess) return describeState('noAccess');
    if (hasListingFailed) return describeState('unreadable');
    return figures ? describeFigures(figures, isLimited) : describeState('scanning');
  }

  const { title, detail, size } = describeLibrary();
  return (
    <View accessible style={styles.status}>
      <Text variant="heading" isTabular maxFontSizeMultiplier={maxFontScales.title}>
        {title}
      </Text>
      <Text color="secondary">{detail}</Text>
      {size && <Pill label={size} tone="amber" style={styles.size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xxs },
  size: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
