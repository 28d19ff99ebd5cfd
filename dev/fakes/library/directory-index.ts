import { existsSync, readdirSync, statSync } from 'node:fs';
import { join, posix } from 'node:path';
import { groupFiles, type LibraryFile } from './group-files';

const HIDDEN_NAME = /^(\.|(Thumbs\.db|desktop\.ini|System Volume Information|\$RECYCLE\.BIN)$)/i;

/** A directory can change again within one tick of the filesystem's clock, unnoticed. */
const TIMESTAMP_RESOLUTION_MS = 20;

interface Listing {
  assets: Map<string, LibraryFile[]>;
  subdirectoryPaths: string[];
}

/** The assets that are in `rootDirectory` now. A listing is reused until its directory changes. */
export function createDirectoryIndex(rootDirectory: string) {
  const cache = new Map<string, { changedAt: number; listing: Listing }>();

  function readListing(directoryPath: string): Listing {
    const directory = join(rootDirectory, directoryPath);
    const changedAt = statSync(directory, { throwIfNoEntry: false })?.ctimeMs;
    if (changedAt === undefined) return { assets: new Map(), subdirectoryPaths: [] };
    const cached = cache.get(directoryPath);
    if (cached?.changedAt === changedAt) return cached.listing;

    const isSettled = Math.abs(Date.now() - changedAt) > TIMESTAMP_RESOLUTION_MS;
    const filenames: string[] = [];
    const subdirectoryPaths: string[] = [];
    for (const entry of readdirSync(directory, { withFileTypes: true })) {
      if (HIDDEN_NAME.test(entry.name)) continue;
      if (entry.isDirectory()) subdirectoryPaths.push(posix.join(directoryPath, entry.name));
      else if (entry.isFile() || isLinkToFile(join(directory, entry.name))) {
        filenames.push(entry.name);
      }
    }
    const listing = { assets: groupFiles(directoryPath, filenames), subdirectoryPaths };
    if (isSettled) cache.set(directoryPath, { changedAt, listing });
    return listing;
  }

  function listAssets(directoryPath: string): [assetId: string, files: LibraryFile[]][] {
    const { assets, subdirectoryPaths } = readListing(directoryPath);
    return [...assets, ...subdirectoryPaths.flatMap(listAssets)];
  }

  return {
    listAssets: () => listAssets('.'),
    findFiles: (assetId: string) => readListing(posix.dirname(assetId)).assets.get(assetId),
  };
}

function isLinkToFile(path: string): boolean {
  // `existsSync` is false for a broken link and for a loop of links.
  return existsSync(path) && statSync(path).isFile();
}
