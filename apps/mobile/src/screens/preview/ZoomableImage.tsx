import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Spinner } from '../../components/Spinner';
import { useServices } from '../../stores/contexts';
import { useZoomGesture } from './use-zoom-gesture';
import { NO_ZOOM, type Size } from './zoom';

/** iOS decodes an image at its view's size, so a larger view that is scaled down stays sharp in a zoom. */
const OVERSAMPLING = 2;

interface ZoomableImageProps {
  uri: string;
  label: string;
  size: Size;
  isActive: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onError: () => void;
}

export function ZoomableImage({
  uri,
  label,
  size,
  isActive,
  onZoomChange,
  onError,
}: ZoomableImageProps) {
  const { t } = useTranslation('preview');
  const { logError } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  const [imageSize, setImageSize] = useState<Size | null>(null);
  const { gesture, isZoomed, applyZoom, transform } = useZoomGesture(imageSize ?? size, size);

  useEffect(() => {
    if (!isLoaded) return;
    Image.getSize(uri, (width, height) => setImageSize({ width, height }), logError);
  }, [uri, isLoaded, logError]);

  useEffect(() => {
    if (!isZoomed) return;
    if (!isActive) return applyZoom(NO_ZOOM);
    onZoomChange(true);
    return () => onZoomChange(false);
  }, [isActive, isZoomed, applyZoom, onZoomChange]);

  const imageStyle = {
    width: size.width * OVERSAMPLING,
    height: size.height * OVERSAMPLING,
    transform: [{ scale: 1 / OVERSAMPLING }],
  };
  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View
        accessible
        role="img"
        aria-label={label}
        accessibilityHint={t('zoomHint')}
        collapsable={false}
        style={styles.viewport}
      >
        {!isLoaded && <Spinner label={t('loading')} />}
        <Animated.View style={[StyleSheet.absoluteFill, styles.viewport, { transform }]}>
          <Image
            aria-hidden
            accessibilityIgnoresInvertColors
            source={{ uri }}
            resizeMode="contain"
            onLoad={() => setIsLoaded(true)}
            onError={onError}
            style={imageStyle}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
