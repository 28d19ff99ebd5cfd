import { create, useStore } from 'zustand';
import { useEngine } from '../../stores/contexts';

/** The user's last choice, which applies to that session only. */
const useVisibilityChoice = create<{ sessionId: string | null; isVisible: boolean }>(() => ({
  sessionId: null,
  isVisible: false,
}));

export function setTransferSheetVisible(sessionId: string, isVisible: boolean): void {
  useVisibilityChoice.setState({ sessionId, isVisible });
}

/** By default, the sheet shows the sessions that the user started. */
export function useIsTransferSheetVisible(): boolean {
  const { sessionId, isVisible } = useVisibilityChoice();
  return useStore(useEngine().sessions.store, ({ progress }) => {
    if (!progress) return false;
    return progress.session.id === sessionId ? isVisible : progress.isUserInitiated;
  });
}
