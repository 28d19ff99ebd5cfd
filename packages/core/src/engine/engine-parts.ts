import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '../devices';
import type { LibraryScanner } from '../library/library-scanner';
import type { Settings } from '../model/settings';
import type { Sessions } from '../session/sessions';
import type { BackupRecords } from '../storage/backup-records';
import type { Database } from '../storage/database';
import type { History } from '../storage/history';
import type { Computers } from '../targets/computers';
import type { Drives } from '../targets/drives';

/** What every feature of the engine builds on. */
export interface EngineParts {
  services: Services;
  installationId: string;
  database: Database;
  settings: { store: StoreApi<Settings>; update(changes: Partial<Settings>): void };
  records: BackupRecords;
  history: History;
  library: LibraryScanner;
  drives: Drives;
  computers: Computers;
  sessions: Sessions;
}
