import { statSync, utimesSync } from 'node:fs';
import { copyFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  catchErrorCode,
  createKeyedLock,
  joinPath,
  PortsideError,
  UPLOADS_DIRECTORY,
  type DriveVolume,
} from '@portside/core';
import { writeStream } from '@portside/node-volume';
import { RefusalError } from '@portside/protocol';
import { convertFileErrors } from './file-errors';

/** Left free for the manifest and for the computer's other work. */
export const RESERVED_BYTES = 100_000_000;
export const UPLOAD_LIFETIME_MS = 7 * 24 * 60 * 60_000;
const SETTLE_TIMEOUT_MS = 1000;

export interface Upload {
  /** Its filename in the uploads directory. */
  name: string;
  byteSize: number;
}

export interface IncomingRange {
  body: Readable;
  offset: number;
  onChunk: (byteCount: number) => void;
}

export type UploadStore = ReturnType<typeof createUploadStore>;

/** Partial files in `.portside/uploads/`. A file's size is its offset, so it survives a restart. */
export function createUploadStore(backupDirectory: string, volume: DriveVolume) {
  const lock = createKeyedLock();
  const activeWrites = new Map<string, { body: Readable; remainingBytes: number }>();
  const getPath = (name: string) => joinPath(UPLOADS_DIRECTORY, name);
  const getFilePath = (name: string) => join(backupDirectory, UPLOADS_DIRECTORY, name);

  async function getOffset({ name }: Upload): Promise<number> {
    const stats = convertFileErrors(() => statSync(getFilePath(name), { throwIfNoEntry: false }));
    return (await catchErrorCode(stats, 'notFound', null))?.size ?? 0;
  }

  /** Counts the bytes that other uploads are still going to write. */
  async function assertCapacity(ranges: readonly (Upload & { offset: number })[]): Promise<void> {
    const { freeBytes, maxFileBytes } = await volume.getInfo();
    const remainingBytesByName = new Map<string, number>();
    activeWrites.forEach((write, name) => remainingBytesByName.set(name, write.remainingBytes));
    for (const { name, byteSize, offset } of ranges) {
      if (byteSize > (maxFileBytes ?? Infinity)) {
        throw new RefusalError('fileTooLarge', `byteSize is ${byteSize}, limit ${maxFileBytes}`);
      }
      remainingBytesByName.set(name, byteSize - offset);
    }
    const requiredBytes = [...remainingBytesByName.values()].reduce(
      (total, count) => total + count,
      RESERVED_BYTES,
    );
    if (requiredBytes > freeBytes) {
      throw new RefusalError('diskFull', `${requiredBytes} bytes required, ${freeBytes} free`);
    }
  }

  async function writeRange(upload: Upload, { body, offset, onChunk }: IncomingRange) {
    const write = { body, remainingBytes: upload.byteSize - offset };
    activeWrites.set(upload.name, write);
    try {
      const receivedBytes = offset === 0 ? 0 : await getOffset(upload);
      if (offset > receivedBytes) {
        throw new RefusalError(
          'offsetMismatch',
          `range starts at ${offset}, received ${receivedBytes}`,
        );
      }
      await assertCapacity([{ ...upload, offset }]);
      await convertFileErrors(() =>
        writeStream(body, getFilePath(upload.name), offset, (byteCount) => {
          write.remainingBytes -= byteCount;
          onChunk(byteCount);
        }),
      );
    } finally {
      activeWrites.delete(upload.name);
    }
  }

  async function extractFile(upload: Upload, targetPath: string, isShared: boolean) {
    const targetFilePath = join(backupDirectory, targetPath);
    if (upload.byteSize === 0) return writeFile(targetFilePath, '');
    if ((await getOffset(upload)) !== upload.byteSize) {
      throw new PortsideError('copyMissing', `upload ${upload.name} is not complete`);
    }
    return isShared
      ? copyFile(getFilePath(upload.name), targetFilePath)
      : volume.moveFile(getPath(upload.name), targetPath);
  }

  return {
    /** Gives a request whose connection has just dropped a moment to write what it received. */
    async getSettledOffset(upload: Upload): Promise<number> {
      if (activeWrites.has(upload.name)) {
        await Promise.race([lock(upload.name, async () => undefined), sleep(SETTLE_TIMEOUT_MS)]);
      }
      return getOffset(upload);
    },

    assertCapacity,

    /** Ends an earlier request for the same upload, whose connection may be dead but still open. */
    receiveRange(upload: Upload, range: IncomingRange): Promise<void> {
      activeWrites.get(upload.name)?.body.destroy();
      return lock(upload.name, () => writeRange(upload, range));
    },

    /**
     * Moves a complete upload to `targetPath`, or copies it when it `isShared` by several resources.
     * Rejects with `copyMissing` for an incomplete one.
     */
    extractUpload(
      upload: Upload,
      targetPath: string,
      options: { modifiedAt: Date; isShared: boolean },
    ) {
      const { modifiedAt, isShared } = options;
      return lock(upload.name, async () => {
        await convertFileErrors(() => extractFile(upload, targetPath, isShared));
        await convertFileErrors(() =>
          utimesSync(join(backupDirectory, targetPath), modifiedAt, modifiedAt),
        );
      });
    },

    removeUpload: ({ name }: Upload) => volume.removeFile(getPath(name)),

    async removeExpiredUploads(time: number): Promise<void> {
      const entries = await catchErrorCode(volume.listDirectory(UPLOADS_DIRECTORY), 'notFound', []);
      for (const { name, modifiedAt, isDirectory } of entries) {
        const isExpired = !isDirectory && time - modifiedAt > UPLOAD_LIFETIME_MS;
        if (isExpired && !activeWrites.has(name)) await volume.removeFile(getPath(name));
      }
    },
  };
}
