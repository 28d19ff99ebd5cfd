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
  closeLabel?: string;
  footer?: ReactNode;
}

export function Sheet({
  isVisible,
  onClose,
  closeLabel,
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
              icon={X}
              label={closeLabel ?? t('actions.close')}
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
