import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from './Button';
import { FloatingCard } from './overlay/FloatingCard';
import { OverlayBody } from './overlay/OverlayBody';
import { OverlayHeader, type OverlayHeaderProps } from './overlay/OverlayHeader';
import { Portal } from './overlay/Portal';
import { Text } from './Text';

interface DialogProps extends PropsWithChildren<OverlayHeaderProps> {
  isVisible: boolean;
  message?: string;
  /** The button above the closing one. It does not close the dialog by itself. */
  action?: ButtonProps;
  /** Called by the closing button, a tap on the scrim and VoiceOver's escape gesture. */
  onClose: () => void;
  closeLabel?: string;
}

export function Dialog({
  isVisible,
  message,
  action,
  onClose,
  closeLabel,
  children,
  ...headerProps
}: DialogProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      {action && <Button {...action} />}
      <Button
        label={closeLabel ?? t(action ? 'actions.cancel' : 'actions.done')}
        variant="secondary"
        tone="neutral"
        onPress={onClose}
      />
    </>
  );
  return (
    <Portal isVisible={isVisible}>
      <FloatingCard kind="dialog" label={headerProps.title} onClose={onClose}>
        <OverlayHeader {...headerProps} />
        <OverlayBody footer={footer}>
          {message && <Text color="secondary">{message}</Text>}
          {children}
        </OverlayBody>
      </FloatingCard>
    </Portal>
  );
}
