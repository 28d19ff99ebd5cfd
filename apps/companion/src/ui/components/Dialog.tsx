import type { ReactNode } from 'react';
import styles from './components.module.css';
import { Message, type MessageProps } from './Message';

interface DialogProps extends MessageProps {
  actions: ReactNode;
  children?: ReactNode;
  /** Called for the Escape key. */
  onDismiss: () => void;
}

function showModal(dialog: HTMLDialogElement | null) {
  dialog?.showModal();
  // Otherwise the first button has the focus, and a stray key press would activate it.
  dialog?.focus();
}

/** Modal for as long as it is rendered. */
export function Dialog({ actions, children, onDismiss, ...message }: DialogProps) {
  return (
    <dialog
      ref={showModal}
      className={styles.dialog}
      aria-label={message.title}
      tabIndex={-1}
      onCancel={onDismiss}
    >
      <Message {...message} />
      {children}
      <div className={styles.dialogActions}>{actions}</div>
    </dialog>
  );
}
