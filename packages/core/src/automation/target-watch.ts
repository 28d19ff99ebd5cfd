import type { Unsubscribe } from '../devices/io';
import type { Engine } from '../engine/engine';
import { checkRecordedFiles } from './recorded-files';

const COMPUTER_POLL_INTERVAL_MS = 5000;

/** Connects the attached drive, and keeps its records and its free space current. */
export function watchDrives({ services, drives, records, sessions }: Engine): Unsubscribe {
  const subscriptions = [
    drives.store.subscribe(({ connection }, previous) => {
      if (!connection || connection === previous.connection) return;
      connection
        .synchronizeRecords()
        .then(() => checkRecordedFiles(records, connection.driveId, connection))
        .catch(services.logError);
    }),
    sessions.store.subscribe(({ progress }) => {
      if (progress?.session.endedAt) void drives.refreshCapacity();
    }),
  ];
  void drives.refresh();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** While a computer is paired and the app is open, polls it, and looks for it at a new address. */
export function watchComputer({ services, computers, records }: Engine): Unsubscribe {
  let stopWatching: Unsubscribe | null = null;

  function startWatching(): Unsubscribe {
    const stopBrowsing = computers.browse();
    const timer = setInterval(() => void computers.refresh(), COMPUTER_POLL_INTERVAL_MS);
    void computers.refresh();
    return () => {
      clearInterval(timer);
      stopBrowsing();
    };
  }

  function setWatching(isWatching: boolean): void {
    if (isWatching) {
      stopWatching ??= startWatching();
    } else {
      stopWatching?.();
      stopWatching = null;
    }
  }

  const updateWatch = () =>
    setWatching(
      computers.pairing.getState().computer !== null &&
        services.lifecycle.getState() !== 'background',
    );
  const subscriptions = [
    computers.pairing.subscribe(updateWatch),
    services.lifecycle.subscribe(updateWatch),
    computers.store.subscribe(({ target }, previous) => {
      const { computer } = computers.pairing.getState();
      if (!computer || !target || target === previous.target) return;
      checkRecordedFiles(records, computer.id, target).catch(services.logError);
    }),
  ];
  updateWatch();
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    setWatching(false);
  };
}
