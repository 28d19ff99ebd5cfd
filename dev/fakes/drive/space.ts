import { statSync } from 'node:fs';
import { join } from 'node:path';
import { PortsideError } from '@portside/core';
import { listFilePaths } from '../list-files';
import type { DriveSettings } from './settings';

/** Accounts for the space that `directory` uses, in whole clusters. */
export function createSpaceAccount(directory: string, settings: DriveSettings) {
  /** Null until measured. Removals are not subtracted, so it is measured again before a refusal. */
  let usedBytes: number | null = null;

  const roundToClusters = (byteCount: number) =>
    Math.ceil(byteCount / settings.clusterBytes) * settings.clusterBytes;

  function measureUsedBytes(): number {
    usedBytes = listFilePaths(directory).reduce(
      (total, path) => total + roundToClusters(getFileSize(join(directory, path))),
      0,
    );
    return usedBytes;
  }

  return {
    getFreeBytes: (totalBytes: number) =>
      Math.max(0, totalBytes - settings.reservedBytes - measureUsedBytes()),
    /** Throws unless a file of `byteSize` can grow by `byteCount`. */
    allocate(byteSize: number, byteCount: number) {
      const { maxFileBytes, totalBytes, reservedBytes } = settings;
      if (maxFileBytes !== null && byteSize + byteCount > maxFileBytes) {
        throw new PortsideError('fileTooLarge', `file exceeds maxFileBytes ${maxFileBytes}`);
      }
      if (totalBytes === null) return;
      const addedBytes = roundToClusters(byteSize + byteCount) - roundToClusters(byteSize);
      const maxUsedBytes = totalBytes - reservedBytes - addedBytes;
      if (usedBytes === null || usedBytes > maxUsedBytes) usedBytes = measureUsedBytes();
      if (addedBytes > 0 && usedBytes > maxUsedBytes) {
        throw new PortsideError('diskFull', `write exceeds totalBytes ${totalBytes}`);
      }
      usedBytes += addedBytes;
    },
  };
}

/** A missing file has size 0. */
export function getFileSize(filePath: string): number {
  return statSync(filePath, { throwIfNoEntry: false })?.size ?? 0;
}
