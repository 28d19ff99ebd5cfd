import { radii, sizes, spacing } from '@portside/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../stores/contexts';
import { ToastContext, type Toast } from '../stores/toast';
import { IconTile } from './IconTile';
import { useTransitionValue } from './motion';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './use-announcement';

const TOAST_KINDS = {
  success: { icon: CircleCheck, tone: 'green', durationMs: 3000 },
  error: { icon: CircleAlert, tone: 'red', durationMs: 8000 },
} as const;

/** Shows the latest toast over its children, until it times out or is tapped. */
export function ToastHost({ children }: PropsWithChildren) {
  const { haptics } = useServices();
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    haptics.trigger(toast.kind);
    const timer = setTimeout(() => setToast(null), TOAST_KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast, haptics]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastCard {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

function ToastCard({ kind, message, onDismiss }: Toast & { onDismiss: () => void }) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.sm;
  const opacity = useTransitionValue(1, { initialValue: 0 });
  const { icon, tone } = TOAST_KINDS[kind];
  return (
    <Animated.View style={[styles.position, { top, opacity }]}>
      <Touchable role="alert" label={message} onPress={onDismiss} style={styles.card}>
        <IconTile icon={icon} tone={tone} size="small" />
        <Text variant="detail" style={styles.message}>
          {message}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  position: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: sizes.border,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
}));
