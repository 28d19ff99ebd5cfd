import type { BackupTarget } from '../devices/backup-target';
import type { Unsubscribe } from '../devices/io';
import { PortsideError } from '../model/errors';
import type { TargetType } from '../model/records';

/** One drive or computer, across its connections. */
export interface TargetHandle {
  id: string;
  type: TargetType;
  name: string;
  /** The current connection, or null. */
  getTarget(): BackupTarget | null;
  /** Checks the connection at once, and looks for the target if there is none. Never rejects. */
  refresh(): Promise<void>;
  /** Calls `listener` whenever the connection may have changed. */
  subscribe(listener: () => void): Unsubscribe;
}

/** The pause reason, and the error code, of a target that cannot be reached. */
export const DISCONNECTION_REASONS = { drive: 'driveRemoved', computer: 'network' } as const;

export function requireTarget(handle: TargetHandle): BackupTarget {
  const target = handle.getTarget();
  if (target) return target;
  throw new PortsideError(
    DISCONNECTION_REASONS[handle.type],
    `${handle.type} ${handle.id} is not connected`,
  );
}

/** A target that is gone by now completes its index at its next connection instead. */
export async function endTargetSession(handle: TargetHandle): Promise<void> {
  const target = handle.getTarget();
  try {
    await target?.endSession();
  } catch (error) {
    await handle.refresh();
    if (handle.getTarget() === target) throw error;
  }
}
