import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../devices';
import { getErrorCode, PortsideError, type ErrorCode } from '../model/errors';
import { driveSchema, type Drive } from '../model/records';
import type { Database } from '../storage/database';
import { loadPersistentStore } from '../storage/persistent-store';
import { createBatcher } from '../support/batcher';
import { DriveConnection, type DriveDependencies } from './drive-connection';
import type { TargetHandle } from './target-handle';

export interface DriveState {
  connection: DriveConnection | null;
  /** Why a drive that is attached could not be opened, such as `formatTooNew`. */
  errorCode: ErrorCode | null;
}

/** The drives that this phone has seen, and the one that is connected. */
export class Drives {
  readonly store = createStore<DriveState>(() => ({ connection: null, errorCode: null }));
  /** By drive id. */
  readonly savedDrives: StoreApi<Record<string, Drive>>;

  /** Checks the connection, and looks for a drive if there is none. Never rejects. */
  readonly refresh = createBatcher<void, void>(() => this.updateConnection());

  private readonly services: Services;
  private readonly dependencies: DriveDependencies;
  private pickedBookmark: string | null = null;
  private isClosed = false;

  private constructor(
    services: Services,
    savedDrives: StoreApi<Record<string, Drive>>,
    dependencies: DriveDependencies,
  ) {
    this.services = services;
    this.savedDrives = savedDrives;
    this.dependencies = dependencies;
  }

  static async load(
    services: Services,
    database: Database,
    dependencies: DriveDependencies,
  ): Promise<Drives> {
    const schema = z.record(z.string(), driveSchema);
    return new Drives(
      services,
      await loadPersistentStore(database, 'drives', schema, {}),
      dependencies,
    );
  }

  /** Opens the directory picker, and connects what the user picks. Rejects with `notExternalDrive`. */
  async pick(): Promise<void> {
    const bookmark = await this.services.driveAccess.pickDrive();
    if (bookmark === null) return;
    this.pickedBookmark = bookmark;
    await this.disconnect();
    await this.refresh();
  }

  /** The connection to the drive `driveId`. Throws `driveRemoved` when there is none. */
  requireConnection(driveId: string): DriveConnection {
    const connection = this.getConnection(driveId);
    if (connection) return connection;
    throw new PortsideError('driveRemoved', `drive ${driveId} is not connected`);
  }

  getHandle(driveId: string): TargetHandle | null {
    const drive = this.savedDrives.getState()[driveId];
    if (!drive) return null;
    return {
      id: driveId,
      type: 'drive',
      name: drive.name,
      getTarget: () => this.getConnection(driveId),
      refresh: this.refresh,
      subscribe: this.store.subscribe,
    };
  }

  updateDrive(driveId: string, changes: Partial<Drive>): void {
    const drive = this.savedDrives.getState()[driveId];
    if (drive) this.savedDrives.setState({ [driveId]: { ...drive, ...changes } });
  }

  /** Reads the connected drive's free space again. Never rejects. */
  async refreshCapacity(): Promise<void> {
    const { connection } = this.store.getState();
    if (!connection) return;
    try {
      const { freeBytes } = await connection.volume.getInfo();
      this.updateDrive(connection.driveId, { freeBytes, lastSeenAt: Date.now() });
    } catch (error) {
      this.services.logError(error);
      await this.refresh();
    }
  }

  /** For a drive that is lost or erased: its copies stop counting as backups. */
  async forget(driveId: string): Promise<void> {
    this.pickedBookmark = null;
    this.savedDrives.setState(({ [driveId]: _removed, ...remaining }) => remaining, true);
    if (this.getConnection(driveId)) await this.disconnect();
    await this.dependencies.records.removeTarget(driveId);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.refresh();
    await this.disconnect();
  }

  private getConnection(driveId: string): DriveConnection | null {
    const { connection } = this.store.getState();
    return connection?.driveId === driveId ? connection : null;
  }

  private async updateConnection(): Promise<void> {
    if (this.isClosed || (await this.store.getState().connection?.isConnected())) return;
    await this.disconnect();
    try {
      await this.connect();
      if (this.store.getState().errorCode) this.store.setState({ errorCode: null });
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === this.store.getState().errorCode) return;
      this.services.logError(error);
      this.store.setState({ errorCode });
    }
  }

  private listBookmarks(): string[] {
    const savedBookmarks = Object.values(this.savedDrives.getState())
      .sort((left, right) => right.lastSeenAt - left.lastSeenAt)
      .map((drive) => drive.bookmark);
    return this.pickedBookmark === null ? savedBookmarks : [this.pickedBookmark, ...savedBookmarks];
  }

  private async connect(): Promise<void> {
    const volume = await this.services.driveAccess.openVolume(this.listBookmarks());
    if (!volume) return;
    const connection = await DriveConnection.open(volume, this.dependencies).catch(
      async (error: unknown) => {
        await volume.close();
        throw error;
      },
    );
    const { driveId: id, info } = connection;
    const savedDrive = this.savedDrives.getState()[id];
    this.savedDrives.setState({
      [id]: {
        id,
        name: info.name,
        totalBytes: info.totalBytes,
        freeBytes: info.freeBytes,
        lastSeenAt: Date.now(),
        bookmark: volume.bookmark,
        isKnown: savedDrive?.isKnown ?? false,
        lastCheckedAt: savedDrive?.lastCheckedAt ?? null,
      },
    });
    this.store.setState({ connection });
    if (!savedDrive) await this.forgetErasedDrives(id, volume.bookmark);
  }

  /** A bookmark that now opens a new drive belonged to one that has been erased. */
  private async forgetErasedDrives(newDriveId: string, bookmark: string): Promise<void> {
    for (const drive of Object.values(this.savedDrives.getState())) {
      if (drive.id !== newDriveId && drive.bookmark === bookmark) await this.forget(drive.id);
    }
  }

  private async disconnect(): Promise<void> {
    const { connection } = this.store.getState();
    if (!connection) return;
    this.store.setState({ connection: null });
    await connection.volume.close().catch(this.services.logError);
  }
}
