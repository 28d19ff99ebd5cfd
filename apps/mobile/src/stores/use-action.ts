import { getErrorCode } from '@portside/core';
import { useCallback, useState } from 'react';
import { describeError } from '../i18n/error-messages';
import { useServices } from './contexts';
import { useShowToast } from './toast';

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  isPending: boolean;
}

/** Returns a function that logs a failure and shows it as a toast. A cancellation is no failure. */
export function useReportError(): (error: unknown) => void {
  const { logError } = useServices();
  const showToast = useShowToast();
  return useCallback(
    (error) => {
      if (getErrorCode(error) === 'cancelled') return;
      logError(error);
      showToast({ kind: 'error', message: describeError(error) });
    },
    [logError, showToast],
  );
}

/** Turns `operation` into an event handler that tracks its progress and reports its failure. */
export function useAction<Args extends unknown[]>(
  operation: (...args: Args) => unknown,
): Action<Args> {
  const reportError = useReportError();
  const [pendingCount, setPendingCount] = useState(0);

  async function runOperation(args: Args) {
    setPendingCount((count) => count + 1);
    try {
      await operation(...args);
    } catch (error) {
      reportError(error);
    } finally {
      setPendingCount((count) => count - 1);
    }
  }

  return { run: (...args) => void runOperation(args), isPending: pendingCount > 0 };
}
