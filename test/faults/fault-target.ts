import type { Engine, Services } from '@portside/core';
import type { BackupFiles } from './backup-oracle';
import type { Injector } from './injector';
import type { GetRandomInteger } from './memory-medium';
import type { MemoryPhone } from './memory-phone';

/** A drive or a computer, with the means to break it and to read its bytes. */
export interface FaultTarget {
  /** The target's services for one launch of the app. */
  createServices(appProcess: { isKilled: boolean }): Partial<Services>;
  /** Resolves to the target's id, or to undefined when the engine could not connect. */
  connect(engine: Engine): Promise<string | undefined>;
  /** Breaks the connection. A drive also loses power. */
  unplug(): void;
  /** Breaks the connection, and ends whatever the target was doing. */
  cutPower(): void;
  /** Undoes `unplug` and `cutPower`. */
  plug(): Promise<void>;
  /** False for a file that was read back during this connection: no check sees its later decay. */
  canCorruptFile(path: string): boolean;
  /** Changes a file's bytes as the medium or another program would. Null removes it. */
  overwriteFile(path: string, bytes: Buffer | null): void;
  readFiles(view: 'current' | 'flushed'): BackupFiles;
  close(): Promise<void>;
}

export type CreateFaultTarget = (scope: {
  phone: MemoryPhone;
  injector: Injector;
  getRandomInteger: GetRandomInteger;
}) => Promise<FaultTarget>;
