import { checkSpace, type SpaceRequest } from '../../backup/space-check';
import type { Engine } from '../../engine/engine';
import { catchErrorCode } from '../../model/errors';
import type { SessionTask } from '../../session/session-job';
import type { SessionProgress } from '../../session/session-run';
import { getDirectoryPath } from '../../support/paths';
import { forEachSliced } from '../../support/scheduling';
import { runDriveSession, type DriveSession } from '../drive-session';
import {
  createDriveItem,
  isMediaItem,
  listOriginals,
  type DriveFile,
  type DriveItem,
} from '../listing/drive-item';
import { groupItems } from '../listing/group-items';
import { readDirectory, walkDirectory } from '../listing/list-directory';
import { LibraryContents } from './library-contents';
import { RestoreRun } from './restore-run';

/** The block size of APFS. */
const PHONE_CLUSTER_BYTES = 4096;

export interface RestoreRequest {
  driveId: string;
  /** Restored with everything under them. The root is `''`. */
  directories: readonly string[];
  /** The path of any one file of each further item. */
  itemPaths: readonly string[];
}

/** The photos and videos that `request` names. A directory that does not exist has none. */
async function listRequestedItems(
  { engine, control, manifest }: DriveSession,
  { driveId, directories, itemPaths }: RestoreRequest,
): Promise<Iterable<DriveItem>> {
  const items = new Map<string, DriveItem>();
  const readContents = (directory: string) =>
    control.runStep(async () => {
      const connection = engine.drives.requireConnection(driveId);
      const reading = readDirectory(connection.volume, directory);
      const contents = await catchErrorCode(reading, 'notFound', null);
      if (contents) return contents;
      // An unplugged drive has no directories either.
      return (await connection.isConnected()) ? { directories: [], files: [] } : reading;
    });
  const addItems = async (files: DriveFile[], isRequested: (item: DriveItem) => boolean) =>
    forEachSliced(await groupItems(files, manifest), (item) => {
      if (isMediaItem(item) && isRequested(item)) items.set(item.path, item);
    });

  // What Copy Again left behind is damaged, or else the user's own edit: only a selection restores it.
  const isBackup = (item: DriveItem) => item.entry !== null || !manifest.isStemReplaced(item.path);
  for (const directory of directories) {
    await walkDirectory(readContents, directory, (files) => addItems(files, isBackup));
  }
  // An item that has lost every file is in no listing, and must fail rather than go unmentioned.
  await forEachSliced(manifest.listEntries(), (entry) => {
    const [primary] = entry.resources;
    if (!primary || items.has(primary.path)) return;
    if (
      !directories.some((directory) => directory === '' || primary.path.startsWith(`${directory}/`))
    )
      return;
    const missingFile = {
      path: primary.path,
      byteSize: primary.byteSize,
      modifiedAt: entry.writtenAt,
    };
    const missingItems = [createDriveItem(entry.resources, [missingFile], entry)].flat();
    missingItems.filter(isMediaItem).forEach((item) => items.set(item.path, item));
  });
  const requestedPaths = new Set(itemPaths);
  for (const directory of new Set(itemPaths.map(getDirectoryPath))) {
    await addItems((await readContents(directory)).files, (item) =>
      [item, ...item.files].some(({ path }) => requestedPaths.has(path)),
    );
  }
  return items.values();
}

/** Imports photos and videos into the photo library, skipping those that it already holds. */
export function restoreFromDrive(
  engine: Engine,
  request: RestoreRequest,
): Promise<SessionProgress> {
  return runDriveSession(engine, { kind: 'restore', driveId: request.driveId }, async (session) => {
    const { control } = session;
    const library = await LibraryContents.load(session);
    const run = new RestoreRun(session, library);
    const plannedTasks: (SpaceRequest & { task: SessionTask })[] = [];
    await forEachSliced(await listRequestedItems(session, request), (item) => {
      const { resources } = item;
      const mayBePresent = listOriginals(resources).every(({ byteSize }) =>
        library.hasSize(byteSize),
      );
      const fileSizes = mayBePresent ? [] : resources.map(({ byteSize }) => byteSize);
      plannedTasks.push({ task: run.createTask(item), createdAt: item.createdAt, fileSizes });
    });

    const { freeBytes } = await engine.services.phone.getCapacity();
    const capacity = { freeBytes, clusterBytes: PHONE_CLUSTER_BYTES, maxFileBytes: null };
    const { fitting, shortfall } = await checkSpace(plannedTasks, capacity);
    if (shortfall) await control.confirmPartialCopy(shortfall);
    control.addCounts({ itemsLeftOut: plannedTasks.length - fitting.length });
    control.addTasks(fitting.map(({ task }) => task));
    await control.waitForTasks();
  });
}
