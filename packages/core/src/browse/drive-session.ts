import type { Manifest } from '../archive/manifest';
import type { Engine } from '../engine/engine';
import { PortsideError } from '../model/errors';
import type { SessionControl } from '../session/session-job';
import type { SessionProgress } from '../session/session-run';
import { endTargetSession } from '../targets/target-handle';
import { DriveReader } from './check/drive-reader';

/** What the steps of one Restore or Check Drive session share. */
export interface DriveSession {
  engine: Engine;
  driveId: string;
  control: SessionControl;
  /** As it was when the session started. */
  manifest: Manifest;
  reader: DriveReader;
}

/** Runs a session that reads a drive, which may be read-only. Rejects only when it cannot start. */
export async function runDriveSession(
  engine: Engine,
  { kind, driveId }: { kind: 'restore' | 'verify'; driveId: string },
  execute: (session: DriveSession) => Promise<void>,
): Promise<SessionProgress> {
  const target = engine.drives.getHandle(driveId);
  if (!target) throw new PortsideError('notFound', `drive ${driveId} is unknown`);
  const reader = new DriveReader(engine, driveId);
  let isSynchronized = false;

  return engine.sessions.start({
    kind,
    target,
    isUserInitiated: true,
    async execute(control) {
      const manifest = await control.runStep(async () => {
        const connection = engine.drives.requireConnection(driveId);
        await connection.synchronizeRecords();
        return connection.archive.loadManifest();
      });
      isSynchronized = true;
      await execute({ engine, driveId, control, manifest, reader });
    },
    async finish() {
      // Ending a session vouches for the records, which is true only once they were synchronized.
      if (!isSynchronized) return;
      await reader.saveStates();
      await endTargetSession(target);
    },
    onEnd({ itemsFailed }) {
      // Damage lowers the health score even when its originals have left the phone.
      if (kind === 'verify' && itemsFailed > 0)
        engine.backups.status.setState({ hasLastBackupFailed: true });
    },
  });
}
