import type { ResourceType } from '../model/media';
import { getDirectoryPath, getPathKey, joinPath } from '../support/paths';
import type { WorkContext } from '../support/work-context';
import type { ArchiveIo } from './archive-io';
import { isIdenticalCopy, type FilePlacement, type PlacementScope } from './asset-placement';
import { addClashSuffix, sanitizeFilename, sanitizeName } from './file-names';
import type { FileEntry, StoredResource } from './manifest-entry';
import {
  describeStoredFile,
  withPreparedFiles,
  type IncomingFile,
  type PreparedFile,
} from './staged-file';
import { moveIntoPlace } from './store-asset';

export interface FileDestination extends Pick<FileEntry, 'category' | 'createdAt' | 'durationSec'> {
  /** Refused characters in it are replaced. */
  directory: string;
}

export interface StoredFile {
  resource: StoredResource;
  isDuplicate: boolean;
}

function getFilePath(destination: FileDestination, filename: string, clashIndex: number): string {
  const { stem, extension } = sanitizeFilename(filename);
  const directorySegments = destination.directory.split('/').map(sanitizeName);
  return joinPath(...directorySegments, addClashSuffix(stem, clashIndex) + extension);
}

/** The first name that is free, or that holds this content. A changed file is never overwritten. */
async function choosePlacement(
  scope: PlacementScope,
  destination: FileDestination,
  file: PreparedFile,
): Promise<FilePlacement> {
  for (let clashIndex = 0; ; clashIndex += 1) {
    const path = getFilePath(destination, file.filename, clashIndex);
    const knownFile = scope.manifest.getFile(path);
    if (knownFile) {
      if (knownFile.sha256 !== file.digest.sha256) continue;
      const state = await scope.io.inspectCopy(knownFile.path, file.digest, scope.context);
      if (state !== 'changed') return { file, path: knownFile.path, isPresent: state === 'intact' };
      continue;
    }
    const listedFile = (await scope.io.loadSnapshot(getDirectoryPath(path))).getFile(path);
    if (!listedFile) return { file, path, isPresent: false };
    if (await isIdenticalCopy(scope, listedFile, file)) {
      return { file, path: listedFile.path, isPresent: true };
    }
  }
}

function placeFile(
  io: ArchiveIo,
  destination: FileDestination,
  file: PreparedFile,
  context: WorkContext,
  sourceDirectories: string[],
): Promise<StoredFile> {
  const directory = getDirectoryPath(getFilePath(destination, file.filename, 0));
  return io.runPlacement(getPathKey(directory), async () => {
    const manifest = await io.loadManifest();
    const placement = await choosePlacement({ io, manifest, context }, destination, file);
    const resource = describeStoredFile(file, placement.path);
    if (!placement.isPresent || !manifest.getFile(placement.path)) {
      const { category, createdAt, durationSec } = destination;
      const changedDirectories = [...sourceDirectories, ...(await moveIntoPlace(io, [placement]))];
      await io.commit({
        entry: {
          kind: 'file',
          writtenAt: Date.now(),
          category,
          createdAt,
          durationSec,
          resources: [resource],
        },
        changedDirectories,
      });
    }
    return { resource, isDuplicate: placement.isPresent };
  });
}

export async function storeFile(
  io: ArchiveIo,
  destination: FileDestination,
  file: IncomingFile,
  context: WorkContext,
): Promise<StoredFile> {
  const manifest = await io.loadManifest();
  const isDuplicateCandidate =
    manifest.getFile(getFilePath(destination, file.filename, 0)) !== undefined;
  return withPreparedFiles(io, { files: [file], isDuplicateCandidate, context }, ([preparedFile]) =>
    placeFile(io, destination, preparedFile as PreparedFile, context, []),
  );
}

/** Renames a file that is already on the drive. It stays at `path` until it has its final name. */
export async function adoptFile(
  io: ArchiveIo,
  destination: FileDestination,
  { path, type, filename }: { path: string; type: ResourceType; filename: string },
  context: WorkContext,
): Promise<StoredFile> {
  await io.volume.flush(path);
  const file: PreparedFile = {
    type,
    filename,
    digest: await io.readBack(path, context),
    stage: () => Promise.resolve(),
    moveTo: (targetPath) => io.volume.moveFile(path, targetPath),
  };
  const storedFile = await placeFile(io, destination, file, context, [getDirectoryPath(path)]);
  if (storedFile.isDuplicate) await io.volume.removeFile(path);
  return storedFile;
}
