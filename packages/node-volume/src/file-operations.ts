import { lstatSync, openSync, renameSync, statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { sep } from 'node:path';
import { forEachSliced, PortsideError, type DirectoryEntry } from '@portside/core';
import { flushDescriptor, withDescriptor, writeChunk } from './descriptors';

export async function listEntries(directory: string): Promise<DirectoryEntry[]> {
  const entries: DirectoryEntry[] = [];
  await forEachSliced(await readdir(directory), (name) => {
    const stats = lstatSync(`${directory}${sep}${name}`, { throwIfNoEntry: false });
    if (!stats?.isFile() && !stats?.isDirectory()) return;
    const isDirectory = stats.isDirectory();
    const byteSize = isDirectory ? 0 : stats.size;
    entries.push({ name, isDirectory, byteSize, modifiedAt: Math.round(stats.mtimeMs) });
  });
  return entries;
}

export function appendAndFlush(filePath: string, text: string): Promise<void> {
  return withDescriptor(openSync(filePath, 'a'), async (descriptor) => {
    await writeChunk(descriptor, Buffer.from(text));
    await flushDescriptor(descriptor);
  });
}

export async function flushPath(absolutePath: string): Promise<void> {
  // Windows flushes only files that are open for writing. NTFS journals directory entries itself.
  const isWindows = process.platform === 'win32';
  if (isWindows && !statSync(absolutePath).isFile()) return;
  await withDescriptor(openSync(absolutePath, isWindows ? 'r+' : 'r'), flushDescriptor);
}

/**
 * exFAT has no hard links, and Node has no exclusive rename. The check and the rename are
 * synchronous, so that no other rename in this process can run between them.
 */
export function renameExclusively(sourcePath: string, targetPath: string): void {
  if (lstatSync(targetPath, { throwIfNoEntry: false })) {
    throw new PortsideError('alreadyExists', `targetPath exists: ${targetPath}`);
  }
  renameSync(sourcePath, targetPath);
}
