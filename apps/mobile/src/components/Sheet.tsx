import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { FloatingCard } from './overlay/FloatingCard';
import { OverlayBody } from './overlay/OverlayBody';
import { OverlayHeader, type OverlayHeaderProps } from './overlay/OverlayHeader';
import { Portal } from './overlay/Portal';

interface SheetProps extends PropsWithChildren<OverlayHeaderProps> {
  isVisible: boolean;
  /** Called by the close button, a tap on the scrim and VoiceOver's escape gesture. */
  onClose?: () => void;
  /** Replaces the cross, for a sheet whose work continues after it closes. */
  closeButton?: { icon: LucideIcon; label: string };
  footer?: ReactNode;
}

export function Sheet({
  isVisible,
  onClose,
  closeButton,
  footer,
  children,
  ...headerProps
}: SheetProps) {
  const { t } = useTranslation();
  return (
    <Portal isVisible={isVisible}>
      <FloatingCard kind="sheet" label={headerProps.title} onClose={onClose}>
        <OverlayHeader {...headerProps}>
          {onClose && (
            <IconButton
              icon={closeButton?.icon ?? X}
              label={closeButton?.label ?? t('actions.close')}
              variant="tinted"
              color="secondary"
              onPress={onClose}
            />
          )}
        </OverlayHeader>
        <OverlayBody footer={footer}>{children}</OverlayBody>
      </FloatingCard>
    </Portal>
  );
}
