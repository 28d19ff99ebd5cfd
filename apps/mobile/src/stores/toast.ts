import { createContext } from 'react';
import { useRequiredContext } from './use-required-context';

export interface Toast {
  kind: 'success' | 'error';
  message: string;
}

export const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns a function that shows a toast, with the haptic feedback of its kind. */
export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, 'ToastContext');
}
