import { access, constants, statfs } from 'node:fs/promises';
import { basename } from 'node:path';
import type { VolumeInfo } from '@portside/core';
import { getSystemErrorCode } from './errors';

const LINUX_FAT_FILESYSTEM_TYPE = 0x4d44;
const FAT_MAX_FILE_BYTES = 2 ** 32 - 1;

export async function getVolumeInfo(directory: string): Promise<VolumeInfo> {
  const { type, bsize, blocks, bavail } = await statfs(directory);
  return {
    name: basename(directory),
    totalBytes: blocks * bsize,
    freeBytes: bavail * bsize,
    clusterBytes: bsize,
    maxFileBytes: type === LINUX_FAT_FILESYSTEM_TYPE ? FAT_MAX_FILE_BYTES : null,
    isReadOnly: await isReadOnly(directory),
  };
}

async function isReadOnly(directory: string): Promise<boolean> {
  try {
    await access(directory, constants.W_OK);
    return false;
  } catch (error) {
    if (['EROFS', 'EACCES', 'EPERM'].includes(getSystemErrorCode(error))) return true;
    throw error;
  }
}
