import { Backups } from '../backup/backups';
import { loadCapture, type Capture } from '../capture';
import type { Services } from '../devices';
import type { ComputerLink } from '../devices/computer-link';
import { loadOverview, type Overview } from '../health/overview';
import { LibraryScanner } from '../library/library-scanner';
import { DEFAULT_SETTINGS, settingsSchema } from '../model/settings';
import { Sessions } from '../session/sessions';
import { BackupRecords } from '../storage/backup-records';
import { Database } from '../storage/database';
import { History } from '../storage/history';
import { loadInstallationId } from '../storage/installation';
import { loadPersistentStore } from '../storage/persistent-store';
import { Computers } from '../targets/computers';
import { Drives } from '../targets/drives';
import type { EngineParts } from './engine-parts';

export interface Engine extends EngineParts {
  backups: Backups;
  capture: Capture;
  overview: Overview;
  /** Cancels the session, saves every record and releases the drive. Idempotent. */
  dispose(): Promise<void>;
}

async function loadParts(services: Services, link: ComputerLink): Promise<EngineParts> {
  const { storage, sourceReader, logError } = services;
  const database = new Database(storage, logError);
  const [installationId, settingsStore, records, history] = await Promise.all([
    loadInstallationId(services),
    loadPersistentStore(database, 'settings', settingsSchema, DEFAULT_SETTINGS),
    BackupRecords.load(database),
    History.load(database),
  ]);
  const [drives, computers] = await Promise.all([
    Drives.load(services, database, { installationId, records, sourceReader }),
    Computers.load(database, { services, link, records, installationId }),
  ]);
  return {
    services,
    installationId,
    database,
    settings: { store: settingsStore, update: (changes) => settingsStore.setState(changes) },
    records,
    history,
    library: new LibraryScanner(services, database),
    drives,
    computers,
    sessions: new Sessions({ database, history, logError }),
  };
}

/**
 * Loads the small records only, and starts nothing: call `drives.refresh()` to connect a drive, or
 * `startAutomation` for everything that the app does by itself.
 */
export async function createEngine(services: Services, link: ComputerLink): Promise<Engine> {
  const parts = await loadParts(services, link);
  const [backups, capture, overview] = await Promise.all([
    Backups.load(parts),
    loadCapture(parts),
    loadOverview(parts),
  ]);
  const stopWatchingDrives = services.driveAccess.subscribe(() => void parts.drives.refresh());
  return {
    ...parts,
    backups,
    capture,
    overview,
    async dispose() {
      stopWatchingDrives();
      await parts.sessions.cancel();
      await capture.close();
      await parts.drives.close();
      await parts.database.close();
    },
  };
}

/** Disposes `engine` and erases the app's own data. Photos and drives are not touched. */
export async function resetAppData(engine: Engine): Promise<void> {
  const { storage } = engine.services;
  await engine.sessions.cancel();
  await engine.computers.unpair();
  await engine.dispose();
  await storage.removeMany(await storage.getAllKeys());
}
