import type { SessionItems, TransferSession } from '@portside/core';
import { useEffect, useState } from 'react';
import { useEngine, useServices } from '../../stores/contexts';

const FIRST_PAGE_SIZE = 200;

interface LoadState {
  status: 'loading' | 'loaded' | 'failed';
  /** Kept while more are loading. */
  items: SessionItems | null;
}

/** Loads the items of `session` once it has ended. `loadMore` doubles them, or retries a failure. */
export function useSessionItems(session: TransferSession) {
  const { history } = useEngine();
  const { logError } = useServices();
  const [{ status, items }, setState] = useState<LoadState>({ status: 'loading', items: null });
  const isLoading = session.endedAt !== null && status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    history.loadItems(session, items ? 2 * items.verified.length : FIRST_PAGE_SIZE).then(
      (loadedItems) => setState({ status: 'loaded', items: loadedItems }),
      (error: unknown) => {
        logError(error);
        setState({ status: 'failed', items });
      },
    );
  }, [history, isLoading, items, logError, session]);

  return {
    items,
    isLoading,
    hasFailed: status === 'failed',
    loadMore: () => setState({ status: 'loading', items }),
  };
}
