import { accessSync, constants, statfsSync } from 'node:fs';
import { basename } from 'node:path';
import type { VolumeInfo } from '@portside/core';
import { getSystemErrorCode } from './errors';

const LINUX_FAT_FILESYSTEM_TYPE = 0x4d44;
const FAT_MAX_FILE_BYTES = 2 ** 32 - 1;

export function getVolumeInfo(directory: string): VolumeInfo {
  const { type, bsize, blocks, bavail } = statfsSync(directory);
  return {
    name: basename(directory),
    totalBytes: blocks * bsize,
    freeBytes: bavail * bsize,
    clusterBytes: bsize,
    maxFileBytes: type === LINUX_FAT_FILESYSTEM_TYPE ? FAT_MAX_FILE_BYTES : null,
    isReadOnly: isReadOnly(directory),
  };
}

function isReadOnly(directory: string): boolean {
  try {
    accessSync(directory, constants.W_OK);
    return false;
  } catch (error) {
    if (['EROFS', 'EACCES', 'EPERM'].includes(getSystemErrorCode(error))) return true;
    throw error;
  }
}
