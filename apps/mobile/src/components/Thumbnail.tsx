import { radii, sizes } from '@portside/theme';
import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type PropsWithChildren } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { createThemedStyles } from './theme';

interface ThumbnailProps extends PropsWithChildren {
  uri: string | null;
  /** Shown while there is no `uri`, and when it fails to load. */
  fallbackIcon?: LucideIcon;
  /** The side of the square. `fill` takes the parent's width. */
  size?: number | 'fill';
  style?: StyleProp<ViewStyle>;
}

/** Decorative: its row or cell carries the label. Its children lie over the image. */
export function Thumbnail({
  uri,
  fallbackIcon = ImageIcon,
  size = sizes.tile.medium,
  style,
  children,
}: ThumbnailProps) {
  const styles = useStyles();
  // A list recycles this component, so a failure is remembered for its URI only.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View style={[styles.frame, { width: size === 'fill' ? '100%' : size }, style]}>
      {uri === null || uri === failedUri ? (
        <Icon icon={fallbackIcon} color="neutral" />
      ) : (
        <Image
          key={uri}
          aria-hidden
          accessibilityIgnoresInvertColors
          source={{ uri }}
          resizeMode="cover"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: tones.neutral.background,
    overflow: 'hidden',
  },
}));
