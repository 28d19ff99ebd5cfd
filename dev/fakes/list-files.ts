import { readdirSync } from 'node:fs';
import { join, posix } from 'node:path';

/** Lists regular files recursively, as `/`-separated paths relative to `rootDirectory`. */
export function listFilePaths(rootDirectory: string, directoryPath = ''): string[] {
  const entries = readdirSync(join(rootDirectory, directoryPath), { withFileTypes: true });
  return entries.flatMap((entry) => {
    const path = posix.join(directoryPath, entry.name);
    if (entry.isDirectory()) return listFilePaths(rootDirectory, path);
    return entry.isFile() ? [path] : [];
  });
}
