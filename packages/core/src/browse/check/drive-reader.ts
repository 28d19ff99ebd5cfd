import pLimit from 'p-limit';
import type { Engine } from '../../engine/engine';
import { getErrorCode, PortsideError } from '../../model/errors';
import type { FileDigest } from '../../model/media';
import { createStreamOptions, type WorkContext } from '../../support/work-context';
import { saveFileStates, type FileState } from './damage';

const READ_CONCURRENCY = 4;

/** Reads files back during one session, and remembers how each compared with the manifest. */
export class DriveReader {
  private readonly engine: Engine;
  private readonly driveId: string;
  private readonly states = new Map<string, FileState>();
  private readonly limitReads = pLimit(READ_CONCURRENCY);

  constructor(engine: Engine, driveId: string) {
    this.engine = engine;
    this.driveId = driveId;
  }

  /** Each byte adds `weight` to the item's progress. */
  hashFile(path: string, context: WorkContext, weight: number): Promise<FileDigest> {
    const { volume } = this.engine.drives.requireConnection(this.driveId);
    return this.limitReads(() => volume.hashFile(path, createStreamOptions(context, weight)));
  }

  /** Rejects with `copyMissing` or `copyCorrupted`, unless the file has `expected`'s content. */
  async verifyFile(
    expected: FileDigest & { path: string },
    context: WorkContext,
    weight: number,
  ): Promise<void> {
    const { path } = expected;
    const connection = this.engine.drives.requireConnection(this.driveId);
    const { sha256 } = await this.hashFile(path, context, weight).catch(async (cause: unknown) => {
      // An unplugged drive can fail with any code, and says nothing about the file.
      if (context.signal.aborted || !(await connection.isConnected())) throw cause;
      // Nor does a failure of the app itself.
      if (getErrorCode(cause) === 'unknown') throw cause;
      const state = getErrorCode(cause) === 'notFound' ? 'missing' : 'corrupted';
      throw this.recordDamage(path, state, cause);
    });
    if (sha256 !== expected.sha256) {
      throw this.recordDamage(path, 'corrupted', `expected ${expected.sha256}, actual ${sha256}`);
    }
    this.states.set(path, 'intact');
  }

  /** To be called when the session ends, whatever its outcome. */
  saveStates(): Promise<void> {
    return saveFileStates(this.engine, this.driveId, this.states);
  }

  private recordDamage(path: string, state: 'missing' | 'corrupted', cause: unknown): Error {
    this.states.set(path, state);
    const code = state === 'missing' ? 'copyMissing' : 'copyCorrupted';
    return new PortsideError(code, `${path} is ${state}: ${String(cause)}`, { cause });
  }
}
