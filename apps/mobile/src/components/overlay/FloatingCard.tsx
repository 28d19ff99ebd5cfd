import { radii, sizes, spacing } from '@portside/theme';
import { useContext, type PropsWithChildren } from 'react';
import { Animated, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTransitionValue } from '../motion';
import { useFloatingOffset } from '../screen-insets';
import { createThemedStyles } from '../theme';
import { LayerVisibilityContext } from './OverlayHost';

interface FloatingCardProps extends PropsWithChildren {
  kind: 'sheet' | 'dialog';
  label: string;
  onClose?: () => void;
}

const ENTRY_DISTANCES = { sheet: 120, dialog: 16 };

/** The scrim and the card of a sheet or a dialog, kept clear of the keyboard and the safe areas. */
export function FloatingCard({ kind, label, onClose, children }: FloatingCardProps) {
  const styles = useStyles();
  const insets = {
    paddingTop: useSafeAreaInsets().top + spacing.md,
    paddingBottom: useFloatingOffset(),
  };
  const opacity = useTransitionValue(useContext(LayerVisibilityContext) ? 1 : 0, {
    initialValue: 0,
  });
  const translateY = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [ENTRY_DISTANCES[kind], 0],
  });
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={styles.fill}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, { opacity }]}>
        <Pressable tabIndex={-1} onPress={() => onClose?.()} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, styles.passThrough]}>
        <View style={[styles.fill, styles.passThrough, styles[`${kind}Area`], insets]}>
          <Animated.View
            style={[styles.card, styles[kind], { opacity, transform: [{ translateY }] }]}
          >
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  fill: { flex: 1 },
  passThrough: { pointerEvents: 'box-none' },
  scrim: { backgroundColor: colors.scrim },
  sheetArea: { justifyContent: 'flex-end', paddingHorizontal: spacing.md },
  dialogArea: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: spacing.gutter },
  card: {
    flexShrink: 1,
    borderWidth: sizes.border,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  sheet: { borderRadius: radii.sheet },
  dialog: { width: '100%', maxWidth: sizes.dialogMaxWidth, borderRadius: radii.dialog },
}));
