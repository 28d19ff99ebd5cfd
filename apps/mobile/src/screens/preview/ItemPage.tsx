import { getFilename, type DriveItem } from '@portside/core';
import { spacing } from '@portside/theme';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Pill } from '../../components/Pill';
import { useEngine, useViews } from '../../stores/contexts';
import { ITEM_ICONS, listBadgeLabels } from '../drive/item-description';
import type { Size } from './zoom';
import { ZoomableImage } from './ZoomableImage';

interface ItemPageProps {
  item: DriveItem;
  uri: string;
  size: Size;
  isActive: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

function PageContent({ item, uri, size, isActive, onZoomChange }: ItemPageProps) {
  const { t } = useTranslation('preview');
  const { VideoPlayer } = useViews();
  const { drives } = useEngine();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  // An unplugged drive replaces this page with its own message, so the file is not blamed for it.
  const handleError = () => void drives.refresh().then(() => setFailedUri(uri));

  if (failedUri === uri) {
    return (
      <EmptyState
        icon={ImageOff}
        tone="amber"
        title={t('unreadable.title')}
        message={t('unreadable.message')}
      />
    );
  }
  switch (item.kind) {
    case 'photo':
      return (
        <>
          <ZoomableImage
            uri={uri}
            label={getFilename(item.path)}
            size={size}
            isActive={isActive}
            onZoomChange={onZoomChange}
            onError={handleError}
          />
          <View style={styles.badges}>
            {listBadgeLabels(item, null).map((label) => (
              <Pill key={label} label={label} />
            ))}
          </View>
        </>
      );
    case 'video':
      return (
        <VideoPlayer uri={uri} isPaused={!isActive} onError={handleError} style={styles.fill} />
      );
    default:
      return (
        <EmptyState
          icon={ITEM_ICONS[item.kind]}
          title={t('noPreview.title')}
          message={t('noPreview.message')}
        />
      );
  }
}

export function ItemPage(props: ItemPageProps) {
  const { width, height } = props.size;
  return (
    <View aria-hidden={!props.isActive} style={[styles.page, { width, height }]}>
      <PageContent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  fill: { flex: 1 },
  badges: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.gutter,
    flexDirection: 'row',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
});
