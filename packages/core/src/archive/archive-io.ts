import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import type { DriveVolume } from '../devices/drive-volume';
import { catchErrorCode, getErrorCode } from '../model/errors';
import { hasSameDigest, type FileDigest } from '../model/media';
import { createBatcher } from '../support/batcher';
import { createKeyedLock } from '../support/keyed-lock';
import { joinPath } from '../support/paths';
import { getOrLoad, settleAll } from '../support/scheduling';
import { COPY_PASS_WEIGHT, createStreamOptions, type WorkContext } from '../support/work-context';
import { loadDirectorySnapshot, type DirectorySnapshot } from './directory-snapshot';
import { TEMPORARY_DIRECTORY } from './layout';
import type { Manifest } from './manifest';
import type { ManifestEntry } from './manifest-entry';
import { ManifestLog } from './manifest-log';
import { catchAbsence } from './volume-files';

const READ_BACK_CONCURRENCY = 4;
const MAX_READ_ATTEMPTS = 3;

export type CopyState = 'intact' | 'missing' | 'changed';

interface Commit {
  entry: ManifestEntry;
  /** Directories whose entries were renamed or removed for `entry`. */
  changedDirectories: readonly string[];
}

/** The caches, locks and ordered writes that the operations on one `Archive` share. */
export class ArchiveIo {
  readonly volume: DriveVolume;
  readonly log: ManifestLog;
  /** Stem keys that an asset has chosen but not yet committed. */
  readonly reservedStems = new Set<string>();
  /** Files whose last read-back did not match. No deletion may rely on them. */
  readonly changedPaths = new Set<string>();
  /** Increases with every commit. */
  revision = 0;

  /** Flushes `changedDirectories`, then appends and flushes `entry`. Concurrent calls share flushes. */
  readonly commit = createBatcher((commits: Commit[]) => this.commitBatch(commits));

  /** Concurrent calls share flushes. */
  readonly flushDirectory = createBatcher((directories: string[]) => this.flushAll(directories));

  private readonly lock = createKeyedLock();
  private readonly limitReadBacks = pLimit(READ_BACK_CONCURRENCY);
  private readonly manifestCache = new Map<'manifest', Promise<Manifest>>();
  private readonly snapshots = new Map<string, Promise<DirectorySnapshot>>();
  private readonly temporaryPrefix = joinPath(TEMPORARY_DIRECTORY, createUuid());
  private temporaryFileCount = 0;

  constructor(volume: DriveVolume) {
    this.volume = volume;
    this.log = new ManifestLog(volume);
  }

  loadManifest(): Promise<Manifest> {
    return getOrLoad(this.manifestCache, 'manifest', () => this.log.load());
  }

  clearManifest(): void {
    this.manifestCache.clear();
  }

  loadSnapshot(directory: string): Promise<DirectorySnapshot> {
    return getOrLoad(this.snapshots, directory, () =>
      loadDirectorySnapshot(this.volume, directory),
    );
  }

  clearSnapshots(): void {
    this.snapshots.clear();
  }

  allocateTemporaryPath(): string {
    this.temporaryFileCount += 1;
    return `${this.temporaryPrefix}-${this.temporaryFileCount}`;
  }

  readBack(path: string, context: WorkContext): Promise<FileDigest> {
    const options = createStreamOptions(context, COPY_PASS_WEIGHT);
    return this.limitReadBacks(() => this.volume.hashFile(path, options));
  }

  /** A file that an attached volume keeps failing to read, as over a bad sector, is `changed`. */
  async inspectCopy(path: string, expected: FileDigest, context: WorkContext): Promise<CopyState> {
    for (let attemptCount = 0; attemptCount < MAX_READ_ATTEMPTS; attemptCount += 1) {
      const reading = catchAbsence(this.volume, this.readBack(path, context));
      const actual = await catchErrorCode(reading, 'ioError', 'unreadable' as const);
      if (actual === null) return 'missing';
      if (actual !== 'unreadable') return hasSameDigest(actual, expected) ? 'intact' : 'changed';
    }
    // Rejects when the volume is removed.
    await this.volume.getInfo();
    return 'changed';
  }

  /**
   * Runs an operation that chooses names and commits them, excluding others with the same `lockKey`.
   * It is repeated once when another program has changed a directory since it was listed.
   */
  runPlacement<Result>(lockKey: string, placeFiles: () => Promise<Result>): Promise<Result> {
    const attemptPlacement = () =>
      placeFiles().catch((error: unknown) => {
        // A failure can leave renamed files that neither the manifest nor a snapshot has.
        this.clearSnapshots();
        throw error;
      });
    return this.lock(lockKey, () =>
      attemptPlacement().catch((error: unknown) => {
        const code = getErrorCode(error);
        if (code === 'alreadyExists' || code === 'notFound') return attemptPlacement();
        throw error;
      }),
    );
  }

  private async flushAll(directories: string[]): Promise<void> {
    await settleAll([...new Set(directories)].map((directory) => this.volume.flush(directory)));
  }

  private async commitBatch(commits: Commit[]): Promise<void> {
    await this.flushAll(commits.flatMap((commit) => commit.changedDirectories));
    const entries = commits.map((commit) => commit.entry);
    await this.log.append(entries);
    const manifest = await this.loadManifest();
    entries.forEach((entry) => manifest.apply(entry));
    this.revision += 1;
  }
}
