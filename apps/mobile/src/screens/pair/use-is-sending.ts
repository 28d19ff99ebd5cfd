import { isSessionUnfinished } from '@portside/core';
import { useStore } from 'zustand';
import { useEngine } from '../../stores/contexts';

/** True while a session needs the paired computer, which must not be unpaired or replaced then. */
export function useIsSending(): boolean {
  return useStore(
    useEngine().sessions.store,
    ({ progress }) =>
      progress?.session.targetType === 'computer' && isSessionUnfinished(progress.session),
  );
}
