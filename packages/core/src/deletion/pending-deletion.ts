import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { VerifiedCopy } from '../backup/back-up-asset';
import { backupRequestSchema, type BackupRequest } from '../backup/backup-request';
import { sumByteSizes } from '../model/media';
import type { Database } from '../storage/database';
import { loadPersistentStore } from '../storage/persistent-store';

const stateSchema = z.object({
  pending: z
    .object({
      request: backupRequestSchema.omit({ assetIds: true }),
      /** `[assetId, byteSize]` pairs. */
      assets: z.array(z.tuple([z.string(), z.number()])),
    })
    .nullable(),
});
export type PendingDeletionState = z.infer<typeof stateSchema>;

/** Assets that are due for deletion and wait for the user, as after a session in the background. */
export class PendingDeletion {
  readonly store: StoreApi<PendingDeletionState>;
  /** Never saved: after a restart every copy is read back again. */
  private readonly copies = new Map<string, VerifiedCopy>();

  private constructor(store: StoreApi<PendingDeletionState>) {
    this.store = store;
  }

  static async load(database: Database): Promise<PendingDeletion> {
    return new PendingDeletion(
      await loadPersistentStore(database, 'pendingDeletion', stateSchema, { pending: null }),
    );
  }

  /** The request that finishes the deletion, with the copies that this run of the app verified. */
  getWork(): { request: BackupRequest; copies: VerifiedCopy[] } | null {
    const { pending } = this.store.getState();
    if (!pending) return null;
    const assetIds = pending.assets.map(([assetId]) => assetId);
    return { request: { ...pending.request, assetIds }, copies: [...this.copies.values()] };
  }

  /** Joins assets that wait on the same terms, and replaces any others: those stay on the phone. */
  add(
    { kind, targetId, deletion, includesFavorites = false }: BackupRequest,
    copies: readonly VerifiedCopy[],
  ): void {
    if (copies.length === 0) return;
    const { pending } = this.store.getState();
    const hasSameTerms =
      pending?.request.targetId === targetId &&
      pending.request.deletion === deletion &&
      (pending.request.includesFavorites ?? false) === includesFavorites;
    if (!hasSameTerms) this.copies.clear();
    const byteSizes = new Map(hasSameTerms ? pending.assets : []);
    for (const copy of copies) {
      this.copies.set(copy.assetId, copy);
      byteSizes.set(copy.assetId, sumByteSizes(copy.resources));
    }
    // The user starts the session that finishes the deletion.
    const request = {
      kind: kind === 'auto' || kind === 'full' ? 'offload' : kind,
      targetId,
      deletion,
      includesFavorites,
    } as const;
    this.store.setState({ pending: { request, assets: [...byteSizes] } });
  }

  remove(assetIds: readonly string[]): void {
    const { pending } = this.store.getState();
    if (!pending) return;
    const removedIds = new Set(assetIds);
    assetIds.forEach((assetId) => this.copies.delete(assetId));
    const assets = pending.assets.filter(([assetId]) => !removedIds.has(assetId));
    this.store.setState({ pending: assets.length > 0 ? { ...pending, assets } : null });
  }

  /** Keeps the assets on the phone. */
  clear(): void {
    this.copies.clear();
    this.store.setState({ pending: null });
  }
}
