import { getDirectoryPath, getPathKey, joinPath } from '../support/paths';
import { settleAll } from '../support/scheduling';
import type { WorkContext } from '../support/work-context';
import type { ArchiveIo } from './archive-io';
import type { ListedFile } from './directory-snapshot';
import {
  addClashSuffix,
  getAssetStem,
  getResourcePath,
  getStemKey,
  getStemPath,
} from './file-names';
import type { Manifest } from './manifest';
import type { PreparedFile } from './staged-file';

export interface PlacementScope {
  io: ArchiveIo;
  manifest: Manifest;
  context: WorkContext;
}

export interface FilePlacement {
  file: PreparedFile;
  path: string;
  /** True when the file at `path` has just been read back with this content. */
  isPresent: boolean;
}

type StemMatch =
  | { isUsable: true; stemPath: string; placements: FilePlacement[] }
  | { isUsable: false; changedPaths: string[] };

/** Whether a listed file that no entry references has the content of `file`. */
export async function isIdenticalCopy(
  { io, context }: PlacementScope,
  listedFile: { path: string; byteSize: number },
  file: PreparedFile,
): Promise<boolean> {
  if (listedFile.byteSize !== file.digest.byteSize) return false;
  // Another program may have written it, and left its bytes in the system's cache.
  await io.volume.flush(listedFile.path);
  return (await io.inspectCopy(listedFile.path, file.digest, context)) === 'intact';
}

/** Reads back the files that the manifest already has for `files` under the stem of `primaryPath`. */
export async function matchKnownStem(
  { io, manifest, context }: PlacementScope,
  primaryPath: string,
  files: PreparedFile[],
): Promise<StemMatch> {
  const unmatchedFiles = new Set(manifest.getGroup(primaryPath)?.files);
  const matches: { file: PreparedFile; path: string }[] = [];
  for (const file of files) {
    const knownFile = [...unmatchedFiles].find(({ sha256 }) => sha256 === file.digest.sha256);
    if (!knownFile) continue;
    unmatchedFiles.delete(knownFile);
    matches.push({ file, path: knownFile.path });
  }

  const states = await settleAll(
    matches.map(async ({ file, path }) => {
      const state = await io.inspectCopy(path, file.digest, context);
      if (state === 'changed') io.changedPaths.add(path);
      else io.changedPaths.delete(path);
      return state;
    }),
  );
  const changedPaths = matches
    .filter((_, index) => states[index] === 'changed')
    .map(({ path }) => path);
  if (changedPaths.length > 0) return { isUsable: false, changedPaths };
  const placements = matches.map((match, index) => ({
    ...match,
    isPresent: states[index] === 'intact',
  }));
  return { isUsable: true, stemPath: getStemPath(primaryPath), placements };
}

/**
 * The copies of `files` among `listedFiles`, which share one stem. Empty when the stem may be another
 * asset's: it holds a different file, and not the primary one.
 */
async function matchUnindexedStem(
  scope: PlacementScope,
  listedFiles: ListedFile[],
  files: PreparedFile[],
): Promise<FilePlacement[]> {
  const unmatchedFiles = new Set(listedFiles);
  const placements: FilePlacement[] = [];
  for (const file of files) {
    for (const listedFile of unmatchedFiles) {
      if (!(await isIdenticalCopy(scope, listedFile, file))) continue;
      unmatchedFiles.delete(listedFile);
      placements.push({ file, path: listedFile.path, isPresent: true });
      break;
    }
  }
  return placements[0]?.file === files[0] || unmatchedFiles.size === 0 ? placements : [];
}

/**
 * Reserves a stem that no other asset uses. It prefers that of identical files with no entry,
 * which an interrupted run or the user has left there. The caller releases the reservation.
 */
export async function reserveNewStem(
  scope: PlacementScope,
  directory: string,
  primary: PreparedFile,
  files: PreparedFile[],
): Promise<{ stemPath: string; stemKey: string; placements: FilePlacement[] }> {
  const { io, manifest } = scope;
  const snapshot = await io.loadSnapshot(directory);
  const baseStemPath = joinPath(directory, getAssetStem(primary.filename));
  const isClaimed = (path: string) =>
    manifest.getGroup(path) !== undefined || io.reservedStems.has(getStemKey(path));
  const reserveStem = (path: string, placements: FilePlacement[]) => {
    const stemKey = getStemKey(path);
    io.reservedStems.add(stemKey);
    return { stemPath: getStemPath(path), stemKey, placements };
  };

  for (const listedFiles of snapshot.findStems(baseStemPath)) {
    if (listedFiles.some(({ path }) => isClaimed(path))) continue;
    const placements = await matchUnindexedStem(scope, listedFiles, files);
    const path = placements[0]?.path;
    if (path !== undefined && !isClaimed(path)) return reserveStem(path, placements);
  }
  for (let clashIndex = 0; ; clashIndex += 1) {
    const path = getResourcePath(addClashSuffix(baseStemPath, clashIndex), primary, 1);
    if (!isClaimed(path) && !snapshot.hasStem(path)) return reserveStem(path, []);
  }
}

/** Returns a placement for each of `files`, in order, naming those that have none yet. */
export async function completePlacements(
  scope: PlacementScope,
  stem: { stemPath: string; placements: FilePlacement[] },
  files: PreparedFile[],
): Promise<FilePlacement[]> {
  const usedPathKeys = new Set(stem.placements.map(({ path }) => getPathKey(path)));

  async function chooseName(file: PreparedFile): Promise<FilePlacement> {
    const snapshot = await scope.io.loadSnapshot(getDirectoryPath(stem.stemPath));
    for (let version = 1; ; version += 1) {
      const path = getResourcePath(stem.stemPath, file, version);
      if (usedPathKeys.has(getPathKey(path)) || scope.manifest.getFile(path)) continue;
      const listedFile = snapshot.getFile(path);
      if (listedFile && !(await isIdenticalCopy(scope, listedFile, file))) continue;
      usedPathKeys.add(getPathKey(path));
      return { file, path: listedFile?.path ?? path, isPresent: listedFile !== undefined };
    }
  }

  const placements: FilePlacement[] = [];
  for (const file of files) {
    placements.push(
      stem.placements.find((known) => known.file === file) ?? (await chooseName(file)),
    );
  }
  return placements;
}
