import type { Unsubscribe } from '../devices/io';
import type { Engine } from '../engine/engine';
import { hasPhotoAccess } from '../library/library-scanner';

export const AUTO_BACKUP_DEBOUNCE_MS = 3000;

/** True when the summary may have a next step: Retry, a waiting deletion, or Recently Deleted. */
function needsAttention({ sessions, backups }: Engine): boolean {
  const session = sessions.store.getState().progress?.session;
  if (!session) return false;
  const { pending } = backups.pendingDeletion.store.getState();
  return session.state !== 'completed' || session.itemsDeleted > 0 || pending !== null;
}

/**
 * Backs up to a known drive that has stayed connected for the debounce time, and repeats a session
 * that a kill interrupted. A drive does not launch the app, so returning to it counts as connecting.
 */
export function watchForAutoBackup(engine: Engine): Unsubscribe {
  const { services, drives, computers, sessions, settings, backups } = engine;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let wasInBackground = services.lifecycle.getState() === 'background';
  /** True from a drive's connection until it is considered for a backup, or a session uses it. */
  let isDriveWaiting = false;

  async function startBackup(): Promise<void> {
    const access = await services.permissions.getStatus('photos');
    if (!hasPhotoAccess(access) || services.lifecycle.getState() === 'background') return;
    if (await backups.resumeInterrupted()) return;
    if (sessions.isBusy) return;
    isDriveWaiting = false;
    const driveId = drives.store.getState().connection?.driveId;
    const drive = driveId === undefined ? undefined : drives.savedDrives.getState()[driveId];
    if (!drive?.isKnown || !settings.store.getState().autoBackupOnConnect) return;
    await backups.start({
      kind: 'auto',
      targetId: drive.id,
      assetIds: null,
      deletion: 'bySetting',
    });
  }

  function restartDebounce(): void {
    clearTimeout(debounceTimer);
    // An unfinished session resumes by itself, so a loose cable starts no second one.
    if (sessions.isBusy) return;
    debounceTimer = setTimeout(
      () => void startBackup().catch(services.logError),
      AUTO_BACKUP_DEBOUNCE_MS,
    );
  }

  function scheduleWaitingBackup(): void {
    if (isDriveWaiting && !needsAttention(engine)) restartDebounce();
  }

  const subscriptions = [
    drives.store.subscribe(({ connection }, previous) => {
      if (connection === previous.connection) return;
      isDriveWaiting = connection !== null;
      if (connection) return restartDebounce();
      clearTimeout(debounceTimer);
      // A session that nobody asked for, and that has not begun to copy, must not block all others.
      const { progress } = sessions.store.getState();
      const hasNotBegun =
        progress?.phase === 'preparing' || progress?.phase === 'awaitingSpaceDecision';
      if (hasNotBegun && progress.session.kind === 'auto' && !progress.isUserInitiated)
        void sessions.cancel();
    }),
    computers.store.subscribe(({ target }, previous) => {
      if (target && !previous.target && backups.status.getState().unfinishedRequest)
        restartDebounce();
    }),
    services.lifecycle.subscribe((state) => {
      if (state === 'inactive') return;
      // A summary that the user is waiting for, or that tells of a deletion, is not replaced.
      const { progress } = sessions.store.getState();
      const hasSummary =
        progress && (progress.isUserInitiated || progress.session.itemsDeleted > 0);
      if (state === 'active' && wasInBackground) {
        if (hasSummary) scheduleWaitingBackup();
        else restartDebounce();
      }
      wasInBackground = state === 'background';
    }),
    sessions.store.subscribe(({ progress }) => {
      if (progress?.session.targetId === drives.store.getState().connection?.driveId)
        isDriveWaiting = false;
      if (sessions.isBusy) clearTimeout(debounceTimer);
      else scheduleWaitingBackup();
    }),
  ];
  return () => {
    clearTimeout(debounceTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
