import { isSessionUnfinished, type Computer, type Drive } from '@portside/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useEngine } from './contexts';

/** The connected drive, or null. */
export function useAttachedDrive(): (Drive & { isReadOnly: boolean }) | null {
  const { drives } = useEngine();
  const connection = useStore(drives.store, (state) => state.connection);
  const drive = useStore(drives.savedDrives, (saved) => connection && saved[connection.driveId]);
  return connection && drive ? { ...drive, isReadOnly: connection.info.isReadOnly } : null;
}

/** The paired computer while it is online, or null. */
export function useOnlineComputer(): Computer | null {
  const { computers } = useEngine();
  const isOnline = useStore(computers.store, (state) => state.target !== null);
  return useStore(computers.pairing, (state) => (isOnline ? state.computer : null));
}

/** The reason that no session can start while another is unfinished. Ignores progress updates. */
export function useBusyReason(): string | undefined {
  const { t } = useTranslation('transfer');
  const isBusy = useStore(useEngine().sessions.store, ({ progress }) =>
    isSessionUnfinished(progress?.session ?? null),
  );
  return isBusy ? t('unavailable.busy') : undefined;
}

/** The reason that no session can start on the target `targetId`, if there is one. */
export function useTargetUnavailableReason(targetId: string, name: string): string | undefined {
  const { t } = useTranslation('transfer');
  const { backups } = useEngine();
  const connectedIds = [useAttachedDrive()?.id, useOnlineComputer()?.id];
  const busyReason = useBusyReason();
  if (connectedIds.includes(targetId)) return busyReason;
  const isRemembered = backups.findTarget(targetId) !== null;
  return t(isRemembered ? 'unavailable.disconnected' : 'unavailable.forgotten', { name });
}
