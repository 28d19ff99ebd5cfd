import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { runDeletionPhase, type DeletionReport } from '../deletion/deletion-phase';
import { createDeletionLimit, isDeletionEnabled } from '../deletion/deletion-policy';
import { PendingDeletion } from '../deletion/pending-deletion';
import type { EngineParts } from '../engine/engine-parts';
import type { DeletionTerms } from '../model/deletion-terms';
import { PortsideError } from '../model/errors';
import type { SessionJob } from '../session/session-job';
import type { SessionProgress } from '../session/session-run';
import { loadPersistentStore } from '../storage/persistent-store';
import { endTargetSession, type TargetHandle } from '../targets/target-handle';
import type { VerifiedCopy } from './back-up-asset';
import { backupRequestSchema, type BackupRequest } from './backup-request';
import { BackupRun } from './backup-run';
import { runCopyPhase } from './copy-phase';
import { loadRetryRequest, type BackupSession } from './retry-request';

const statusSchema = z.object({
  /** The health score's inputs, which are kept apart from History. */
  lastBackupAt: z.number().nullable(),
  hasLastBackupFailed: z.boolean(),
  /** Set while a session is unfinished, so that it is still set after a kill. */
  unfinishedRequest: backupRequestSchema.nullable(),
});
export type BackupStatus = z.infer<typeof statusSchema>;

export type BackupResult = SessionProgress & DeletionReport;

interface StartOptions {
  isUserInitiated: boolean;
  /** False leaves the deletion waiting on the Dashboard, instead of prompting. */
  promptsForDeletion: boolean;
  verifiedCopies: readonly VerifiedCopy[];
}

/** Starts backup sessions of every kind, to a drive or a computer. */
export class Backups {
  readonly status: StoreApi<BackupStatus>;
  readonly pendingDeletion: PendingDeletion;
  /** What the last backup session deleted and kept. Set before its final progress. */
  readonly lastReport = createStore<{ sessionId: string | null } & DeletionReport>(() => {
    return { sessionId: null, deletedAssetIds: [], keptAssets: [] };
  });
  private readonly parts: EngineParts;

  private constructor(
    parts: EngineParts,
    status: StoreApi<BackupStatus>,
    pendingDeletion: PendingDeletion,
  ) {
    this.parts = parts;
    this.status = status;
    this.pendingDeletion = pendingDeletion;
    for (const store of [parts.settings.store, parts.drives.savedDrives, parts.computers.pairing]) {
      store.subscribe(() => {
        const { pending } = pendingDeletion.store.getState();
        if (pending && !this.canDelete(pending.request)) pendingDeletion.clear();
      });
    }
  }

  static async load(parts: EngineParts): Promise<Backups> {
    const initialStatus = {
      lastBackupAt: null,
      hasLastBackupFailed: false,
      unfinishedRequest: null,
    };
    const status = await loadPersistentStore(
      parts.database,
      'backupStatus',
      statusSchema,
      initialStatus,
    );
    return new Backups(parts, status, await PendingDeletion.load(parts.database));
  }

  /** Null for a drive that was forgotten, or a computer that was unpaired. */
  findTarget(targetId: string): TargetHandle | null {
    return this.parts.drives.getHandle(targetId) ?? this.parts.computers.getHandle(targetId);
  }

  /** Resolves when the session has ended. Rejects only when it cannot start. */
  start(request: BackupRequest): Promise<BackupResult> {
    const isUserInitiated = request.kind !== 'auto';
    return this.runSession(request, {
      isUserInitiated,
      promptsForDeletion: true,
      verifiedCopies: [],
    });
  }

  /** Repeats what `session` left undone. It deletes no more than the original request could. */
  async retry(session: BackupSession): Promise<BackupResult> {
    return this.runSession(await loadRetryRequest(this.parts.history, session), {
      isUserInitiated: true,
      promptsForDeletion: true,
      verifiedCopies: [],
    });
  }

  /** Asks about the assets that wait for deletion. Resolves to null when there are none. */
  async finishPendingDeletion(): Promise<BackupResult | null> {
    const work = this.pendingDeletion.getWork();
    if (!work) return null;
    const options = {
      isUserInitiated: true,
      promptsForDeletion: true,
      verifiedCopies: work.copies,
    };
    return this.runSession(work.request, options);
  }

  /** Repeats the session that a kill interrupted, if its target is connected. */
  async resumeInterrupted(): Promise<BackupResult | null> {
    const request = this.status.getState().unfinishedRequest;
    if (!request || this.parts.sessions.isBusy || !this.findTarget(request.targetId)?.getTarget())
      return null;
    return this.runSession(request, {
      isUserInitiated: false,
      promptsForDeletion: false,
      verifiedCopies: [],
    });
  }

  private async runSession(request: BackupRequest, options: StartOptions): Promise<BackupResult> {
    const { sessions, drives, history } = this.parts;
    const handle = this.findTarget(request.targetId);
    if (!handle) throw new PortsideError('notFound', `target ${request.targetId} is unknown`);
    const terms = this.createRepeatTerms(request);
    const result = sessions.start({
      ...this.createJob({ ...request, deletion: terms.deletion }, handle, options),
      request: { terms, isWholeLibrary: request.assetIds === null },
    });
    this.status.setState({ unfinishedRequest: { ...request, ...terms } });
    drives.updateDrive(handle.id, { isKnown: true });
    const progress = await result;
    const { deletedAssetIds, keptAssets } = this.lastReport.getState();
    // Only the retry of a session that stopped early needs the list.
    if (request.assetIds && progress.session.errorCode === null)
      await history.removeAssetIds(progress.session.id);
    return { ...progress, deletedAssetIds, keptAssets };
  }

  /** Binds `request` to the current settings, so that no later change makes it delete more. */
  private createRepeatTerms(request: BackupRequest): DeletionTerms {
    const { kind, deletion, includesFavorites, deletionLimit } = request;
    const settings = this.parts.settings.store.getState();
    if (!isDeletionEnabled(deletion, settings)) return { deletion: 'never' };
    if (deletion === 'always') return { deletion, includesFavorites };
    return {
      deletion,
      deletionLimit: deletionLimit ?? createDeletionLimit(kind, settings, Date.now()),
    };
  }

  private savePendingDeletion({ request, deletionCandidates }: BackupRun): void {
    if (this.canDelete(request))
      this.pendingDeletion.add(request, [...deletionCandidates.values()]);
  }

  /** False once Delete After Transfer is off, or the target is forgotten or unpaired. */
  private canDelete({ deletion, targetId }: Omit<BackupRequest, 'assetIds'>): boolean {
    const isEnabled = isDeletionEnabled(deletion, this.parts.settings.store.getState());
    return isEnabled && this.findTarget(targetId) !== null;
  }

  private createJob(
    request: BackupRequest,
    handle: TargetHandle,
    options: StartOptions,
  ): SessionJob {
    let run: BackupRun | null = null;
    return {
      kind: request.kind,
      target: handle,
      isUserInitiated: options.isUserInitiated,
      execute: async (control) => {
        run = new BackupRun(this.parts, request, handle, control);
        for (const copy of options.verifiedCopies) run.deletionCandidates.set(copy.assetId, copy);
        if (request.assetIds)
          await this.parts.history.saveAssetIds(control.sessionId, request.assetIds);
        await runCopyPhase(run);
        // Saved before the prompt, so that the deletion still waits after a kill.
        this.savePendingDeletion(run);
        const candidateIds = [...run.deletionCandidates.keys()];
        if (!options.promptsForDeletion) return;
        await runDeletionPhase(run).finally(() => this.pendingDeletion.remove(candidateIds));
        this.pendingDeletion.remove(request.assetIds ?? []);
      },
      finish: async () => {
        if (run) {
          this.savePendingDeletion(run);
          this.lastReport.setState({ sessionId: run.control.sessionId, ...run.report });
        }
        await endTargetSession(handle);
      },
      onEnd: ({ state, itemsDone }) => {
        if (state === 'completed' || itemsDone > 0)
          this.status.setState({ lastBackupAt: Date.now() });
        if (state !== 'cancelled')
          this.status.setState({ hasLastBackupFailed: state === 'failed' });
        this.status.setState({ unfinishedRequest: null });
      },
    };
  }
}
