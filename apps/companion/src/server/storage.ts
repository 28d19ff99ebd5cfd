import { randomUUID } from 'node:crypto';
import {
  Archive,
  createBatcher,
  getDirectoryPath,
  getFilename,
  UPLOADS_DIRECTORY,
  type DriveVolume,
} from '@portside/core';
import { RefusalError, type Acknowledgement } from '@portside/protocol';

interface Connection {
  connectionId: string;
  archive: Archive;
}

async function openConnection(volume: DriveVolume): Promise<Connection> {
  const archive = await Archive.open(volume);
  if (archive.writeBlocker === null) await volume.createDirectory(UPLOADS_DIRECTORY);
  // A killed companion leaves `SHA256SUMS` behind the manifest.
  archive.invalidate();
  await archive.updateChecksums();
  return { connectionId: randomUUID(), archive };
}

export type Storage = Awaited<ReturnType<typeof openStorage>>;

/** The backup directory as an `Archive`, which is opened again after its disk has been away. */
export async function openStorage(volume: DriveVolume) {
  let connection = await openConnection(volume);

  const refreshConnection = createBatcher<void, Connection>(async () => {
    const { archive } = connection;
    if (archive.writeBlocker === null && (await archive.isConnected())) return connection;
    try {
      connection = await openConnection(volume);
      return connection;
    } catch (error) {
      throw new RefusalError('storageUnavailable', `backup directory cannot be opened: ${error}`);
    }
  });

  return {
    volume,
    refreshConnection,
    getArchive: () => connection.archive,

    /** The manifest names only files that were flushed, read back and given their final name. */
    async acknowledgeFile(hash: string): Promise<Acknowledgement> {
      const { archive } = connection;
      for (const group of (await archive.loadManifest()).listGroups()) {
        const file = group.files.find(({ sha256 }) => sha256 === hash);
        if (!file) continue;
        const filename = getFilename(file.path);
        const entries = await archive.listFiles(getDirectoryPath(file.path));
        const entry = entries.find(({ name }) => name.normalize('NFC') === filename);
        if (entry?.byteSize === file.byteSize) return { hash, size: file.byteSize, ok: true };
      }
      return { hash, size: 0, ok: false };
    },
  };
}
