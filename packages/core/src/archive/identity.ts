import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type { DriveVolume } from '../devices/drive-volume';
import { PortsideError } from '../model/errors';
import { parseJson } from '../support/json';
import { DRIVE_FORMAT_VERSION, IDENTITY_PATH, TEMPORARY_DIRECTORY } from './layout';
import { catchAbsence, createFlushedDirectory, writeIndexFile } from './volume-files';

const versionSchema = z.object({ formatVersion: z.number() });
const identitySchema = z.object({
  formatVersion: z.literal(DRIVE_FORMAT_VERSION),
  driveId: z.string().regex(/^[\w-]{1,64}$/),
});

/** Null when `drive.json` is absent or damaged. Rejects with `formatTooNew` for a later format. */
export async function readDriveId(volume: DriveVolume): Promise<string | null> {
  const identity = parseJson((await catchAbsence(volume, volume.readText(IDENTITY_PATH))) ?? '');
  const formatVersion = versionSchema.safeParse(identity).data?.formatVersion ?? 0;
  if (formatVersion > DRIVE_FORMAT_VERSION) {
    throw new PortsideError(
      'formatTooNew',
      `${IDENTITY_PATH} has formatVersion ${formatVersion}, supported ${DRIVE_FORMAT_VERSION}`,
    );
  }
  return identitySchema.safeParse(identity).data?.driveId ?? null;
}

export async function createDriveId(volume: DriveVolume): Promise<string> {
  const identity = { formatVersion: DRIVE_FORMAT_VERSION, driveId: createUuid() };
  await createFlushedDirectory(volume, TEMPORARY_DIRECTORY);
  await writeIndexFile(volume, IDENTITY_PATH, [`${JSON.stringify(identity)}\n`]);
  return identity.driveId;
}
