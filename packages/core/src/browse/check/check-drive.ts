import type { StoredResource } from '../../archive/manifest-entry';
import type { Engine } from '../../engine/engine';
import type { SessionTask } from '../../session/session-job';
import type { SessionProgress } from '../../session/session-run';
import { getFilename } from '../../support/paths';
import { forEachSliced } from '../../support/scheduling';
import { runDriveSession } from '../drive-session';
import type { DriveReader } from './drive-reader';

function createVerifyTask(reader: DriveReader, file: StoredResource): SessionTask {
  return {
    id: file.path,
    assetId: null,
    name: getFilename(file.path),
    byteSize: file.byteSize,
    async run(context) {
      await reader.verifyFile(file, context, 1);
      return 'done';
    },
  };
}

/** Reads back every file of the manifest. Each is one item of the session, whose id is its path. */
export function checkDrive(engine: Engine, driveId: string): Promise<SessionProgress> {
  return runDriveSession(engine, { kind: 'verify', driveId }, async (session) => {
    const { control, manifest, reader } = session;
    const tasks: SessionTask[] = [];
    await forEachSliced(manifest.listGroups(), (group) => {
      for (const file of group.files) tasks.push(createVerifyTask(reader, file));
    });
    control.addTasks(tasks);
    await control.waitForTasks();
    engine.drives.updateDrive(driveId, { lastCheckedAt: Date.now() });
  });
}
