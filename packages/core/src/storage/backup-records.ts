import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasSameFiles, type StoredResource } from '../archive/manifest-entry';
import type { Manifest } from '../archive/manifest';
import type { AssetSummary } from '../model/media';
import { backupRecordSchema, type BackupRecord } from '../model/records';
import { forEachSliced, getOrLoad } from '../support/scheduling';
import type { Database } from './database';
import { PersistentMap } from './persistent-map';
import { loadPersistentStore } from './persistent-store';

/** One target's records, by `assetId`. */
export type TargetRecords = PersistentMap<BackupRecord>;

/** For each target that has records: the index signature of the manifest that they mirror. */
const signaturesSchema = z.record(z.string(), z.string().nullable());
type Signatures = z.infer<typeof signaturesSchema>;

export function createBackupRecord(
  modifiedAt: number,
  resources: readonly StoredResource[],
  copiedAt: number,
): BackupRecord {
  return {
    modifiedAt,
    copiedAt,
    verified: true,
    deletedFromPhone: false,
    resources: resources.map(({ path, byteSize, sha256 }) => ({ path, byteSize, sha256 })),
  };
}

export function isRecordCurrent(record: BackupRecord | undefined, asset: AssetSummary): boolean {
  return record !== undefined && record.verified && record.modifiedAt === asset.modifiedAt;
}

export function* listRecordedFiles(
  records: Iterable<BackupRecord>,
): Generator<BackupRecord['resources'][number]> {
  for (const record of records) yield* record.resources;
}

/** The phone's cache of what each target's manifest says about this installation's assets. */
export class BackupRecords {
  /** `revision` increases after `notifyChanged`. */
  readonly store = createStore(() => ({ revision: 0 }));
  private readonly database: Database;
  private readonly signatures: StoreApi<Signatures>;
  private readonly maps = new Map<string, Promise<TargetRecords>>();

  private constructor(database: Database, signatures: StoreApi<Signatures>) {
    this.database = database;
    this.signatures = signatures;
  }

  static async load(database: Database): Promise<BackupRecords> {
    const signatures = await loadPersistentStore(database, 'targets', signaturesSchema, {});
    return new BackupRecords(database, signatures);
  }

  loadTarget(targetId: string): Promise<TargetRecords> {
    if (!(targetId in this.signatures.getState())) this.signatures.setState({ [targetId]: null });
    return getOrLoad(this.maps, targetId, () =>
      PersistentMap.load(this.database, `records/${targetId}`, backupRecordSchema),
    );
  }

  loadAllTargets(): Promise<TargetRecords[]> {
    return Promise.all(Object.keys(this.signatures.getState()).map((id) => this.loadTarget(id)));
  }

  notifyChanged(): void {
    this.store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  /** The next backup reads these assets back, and copies them again. */
  async markUnverified(targetId: string, assetIds: Iterable<string>): Promise<void> {
    const records = await this.loadTarget(targetId);
    await forEachSliced(assetIds, (assetId) => {
      const record = records.get(assetId);
      if (record?.verified) records.set(assetId, { ...record, verified: false });
    });
    this.notifyChanged();
  }

  async removeTarget(targetId: string): Promise<void> {
    await (await this.loadTarget(targetId)).flush();
    this.maps.delete(targetId);
    this.signatures.setState(({ [targetId]: _removed, ...remaining }) => remaining, true);
    await PersistentMap.remove(this.database, `records/${targetId}`);
    this.notifyChanged();
  }

  getSignature(targetId: string): string | null {
    return this.signatures.getState()[targetId] ?? null;
  }

  /** Saves `signature` only after the records that it vouches for. */
  async saveSignature(targetId: string, signature: string): Promise<void> {
    const records = await this.loadTarget(targetId);
    if (await records.flush()) this.signatures.setState({ [targetId]: signature });
  }

  /** Makes the target's records equal to this installation's entries in `manifest`. */
  async rebuild(targetId: string, manifest: Manifest, installationId: string): Promise<void> {
    const records = await this.loadTarget(targetId);
    await forEachSliced(records.listEntries(), ([assetId]) => {
      if (!manifest.getAssetEntry(installationId, assetId)) records.delete(assetId);
    });
    await forEachSliced(manifest.listEntries(), (entry) => {
      if (entry.kind !== 'asset' || entry.installationId !== installationId) return;
      const { modifiedAt } = entry.metadata;
      const record = records.get(entry.assetId);
      if (record?.modifiedAt === modifiedAt && hasSameFiles(record.resources, entry.resources))
        return;
      records.set(entry.assetId, createBackupRecord(modifiedAt, entry.resources, entry.writtenAt));
    });
    this.notifyChanged();
  }
}
