import { createStore } from 'zustand/vanilla';
import type { EngineParts } from '../engine/engine-parts';
import { getErrorCode, type ErrorCode } from '../model/errors';
import { PersistentMap } from '../storage/persistent-map';
import { createBatcher } from '../support/batcher';
import { throwIfCancelled } from '../support/work-context';
import type { DriveConnection } from '../targets/drive-connection';
import { captureFileSchema, getFinalLocation, type CaptureFile } from './capture-file';
import { hasFile, listPendingFiles, revertRenames, storeCapture } from './store-capture';

export interface CaptureOutcome {
  file: CaptureFile;
  /** Why the file could not be stored. It is then still pending. */
  errorCode: ErrorCode | null;
}

interface CaptureFilesState {
  /** Of the record that changed last. Null once dismissed. */
  outcome: CaptureOutcome | null;
  /** The newest stored capture that is still on the connected drive. */
  latestFile: CaptureFile | null;
}

/** The capture records, and the one path by which a new or a recovered file enters the archive. */
export class CaptureFiles {
  readonly store = createStore<CaptureFilesState>(() => ({ outcome: null, latestFile: null }));

  /** Stores everything in the connected drive's recordings directory. Never rejects. */
  readonly storePending = createBatcher<void, void>(() => this.runStorePass());

  private readonly parts: EngineParts;
  private readonly records: PersistentMap<CaptureFile>;
  private cancellation = new AbortController();
  private suspensionCount = 0;
  private preparedConnection: DriveConnection | null = null;
  /** The connection whose `SHA256SUMS` lacks a capture. */
  private staleConnection: DriveConnection | null = null;

  private constructor(parts: EngineParts, records: PersistentMap<CaptureFile>) {
    this.parts = parts;
    this.records = records;
  }

  static async load(parts: EngineParts): Promise<CaptureFiles> {
    const records = await PersistentMap.load(parts.database, 'captures', captureFileSchema);
    return new CaptureFiles(parts, records);
  }

  listRecords(): CaptureFile[] {
    return this.records.listValues();
  }

  /** Saves at once, because recovery after a kill reads the record. Never rejects. */
  async saveRecord(file: CaptureFile): Promise<void> {
    this.records.set(file.id, file);
    this.store.setState({
      outcome: file.status === 'recording' ? null : { file, errorCode: null },
    });
    await this.records.flush();
  }

  dismissOutcome(): void {
    this.store.setState({ outcome: null });
  }

  /** Stops storing until `resume`. Storing reads a whole clip back, which slows the drive. */
  suspend(): void {
    this.suspensionCount += 1;
    this.cancellation.abort();
  }

  resume(): void {
    this.suspensionCount -= 1;
    if (this.suspensionCount === 0) this.cancellation = new AbortController();
  }

  /** Like `storePending`, then rewrites `SHA256SUMS`, which is too slow to do for each photo. */
  async storeAndIndex(): Promise<void> {
    await this.storePending();
    const { staleConnection: connection, parts } = this;
    if (!connection || parts.sessions.isBusy || this.suspensionCount > 0) return;
    this.staleConnection = null;
    if (connection !== parts.drives.store.getState().connection) return;
    await connection.endSession().catch(parts.services.logError);
  }

  private listDriveFiles(driveId: string, fileState: CaptureFile['fileState']): CaptureFile[] {
    return this.listRecords().filter((it) => it.driveId === driveId && it.fileState === fileState);
  }

  private async runStorePass(): Promise<void> {
    const { drives, services } = this.parts;
    const { connection } = drives.store.getState();
    const { signal } = this.cancellation;
    if (!connection || signal.aborted) return;
    try {
      if (!connection.archive.writeBlocker) await this.storeFiles(connection, signal);
      await this.updateLatestFile(connection);
    } catch (error) {
      if (!signal.aborted) services.logError(error);
    }
  }

  private async storeFiles(connection: DriveConnection, signal: AbortSignal): Promise<void> {
    const { drives, services } = this.parts;
    const knownFiles = this.listDriveFiles(connection.driveId, 'pending');
    if (this.preparedConnection !== connection) {
      await connection.synchronizeRecords();
      await revertRenames(connection, knownFiles);
      this.preparedConnection = connection;
    }
    for (const file of await listPendingFiles(connection, knownFiles)) {
      // After a suspension, the listing may include the clip that is being recorded.
      throwIfCancelled(signal);
      this.records.set(file.id, file);
      try {
        const { mediaInspector } = services;
        const result = await storeCapture(connection, file, { mediaInspector, signal });
        if (result.fileState === 'stored') this.staleConnection = connection;
        if (result !== file) await this.saveRecord(result);
      } catch (error) {
        throwIfCancelled(signal);
        services.logError(error);
        this.store.setState({ outcome: { file, errorCode: getErrorCode(error) } });
      }
      await drives.refreshCapacity();
    }
  }

  private async updateLatestFile(connection: DriveConnection): Promise<void> {
    const [file] = this.listDriveFiles(connection.driveId, 'stored').sort(
      (left, right) => right.createdAt - left.createdAt,
    );
    const isPresent = file !== undefined && (await hasFile(connection, getFinalLocation(file)));
    this.store.setState({ latestFile: isPresent ? file : null });
  }
}
