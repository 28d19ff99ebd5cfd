import type { TransferItem, TransferSession } from '@portside/core';
import { useEffect, useState } from 'react';
import { useEngine, useServices } from '../../stores/contexts';

export type SessionItems =
  | { status: 'unfinished' | 'loading' }
  | { status: 'failed'; reload: () => void }
  | { status: 'loaded'; items: TransferItem[] };

/** Loads the items of `session` once it has ended. */
export function useSessionItems({ id, endedAt }: TransferSession): SessionItems {
  const { history } = useEngine();
  const { logError } = useServices();
  const [state, setState] = useState<SessionItems>({ status: 'loading' });
  const shouldLoad = endedAt !== null && state.status === 'loading';

  useEffect(() => {
    if (!shouldLoad) return;
    history.loadItems(id).then(
      (items) => setState({ status: 'loaded', items }),
      (error: unknown) => {
        logError(error);
        setState({ status: 'failed', reload: () => setState({ status: 'loading' }) });
      },
    );
  }, [history, id, logError, shouldLoad]);

  return endedAt === null ? { status: 'unfinished' } : state;
}
