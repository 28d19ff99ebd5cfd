import { DocumentDirectoryPath, readDir } from '@dr.pogodin/react-native-fs';
import type { DocumentDirectory, DocumentFile } from '@portside/core';
import { awaitLibraryCall } from './library-call';

/** The Files app's Recently Deleted, and the marker that `AppDirectories.swift` writes. */
const SYSTEM_PATHS = ['.Trash', '.portside-keep'];

/** `pathPrefix` is `''` for the root, and otherwise ends with `/`. */
async function collectFiles(pathPrefix: string, files: DocumentFile[]): Promise<void> {
  const entries = await awaitLibraryCall(
    `Listing of Documents/${pathPrefix}`,
    readDir(`${DocumentDirectoryPath}/${pathPrefix}`),
    () => 'sourceUnreadable',
  );
  for (const entry of entries) {
    const path = pathPrefix + entry.name;
    if (SYSTEM_PATHS.includes(path)) continue;
    if (entry.isDirectory()) await collectFiles(`${path}/`, files);
    if (entry.isFile()) {
      files.push({ path, byteSize: entry.size, modifiedAt: entry.mtime?.getTime() ?? 0 });
    }
  }
}

export function createDocumentDirectory(): DocumentDirectory {
  return {
    async listFiles() {
      const files: DocumentFile[] = [];
      await collectFiles('', files);
      return files;
    },
  };
}
