import { isSessionUnfinished } from '@portside/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useEngine } from '../../stores/contexts';

/** The `disabledReason` of a button that starts a session. */
export function useBusyReason(): string | undefined {
  const { t } = useTranslation('drive');
  const isBusy = useStore(useEngine().sessions.store, ({ progress }) =>
    isSessionUnfinished(progress?.session ?? null),
  );
  return isBusy ? t('busy') : undefined;
}
