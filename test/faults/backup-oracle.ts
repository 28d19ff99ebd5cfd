import { createHash } from 'node:crypto';
import type { MemoryAsset } from './memory-phone';

/** Files by path. This module reads them with none of the engine's code. Each check lists violations. */
export type BackupFiles = Map<string, Buffer>;

function listFiles(files: BackupFiles, pattern: RegExp) {
  return [...files].filter(([path]) => pattern.test(path));
}

/** The latest entry for each `assetId` that no removal has withdrawn. */
function readAssetEntries(files: BackupFiles) {
  const entries = new Map();
  const lines = listFiles(files, /^\.portside\/manifest\//)
    .sort(([left], [right]) => left.localeCompare(right))
    .flatMap(([, bytes]) => bytes.toString().split('\n'));
  for (const line of lines) {
    try {
      const entry = JSON.parse(line);
      if (entry.kind === 'asset') entries.set(entry.assetId, entry);
      if (entry.kind !== 'removal') continue;
      for (const [assetId, { resources }] of entries) {
        if (resources.some(({ path }) => entry.paths.includes(path))) entries.delete(assetId);
      }
    } catch {
      // A torn or corrupted line is no entry.
    }
  }
  return entries;
}

/** An asset is whole when its entry has its metadata, and names files with its exact bytes. */
export function checkAssetsAreWhole(files: BackupFiles, assets: readonly MemoryAsset[]): string[] {
  const entries = readAssetEntries(files);
  return assets.flatMap(({ details, resources }) => {
    const entry = entries.get(details.assetId);
    if (!entry) return [`${details.assetId} has no manifest entry`];
    const staleFields = ['createdAt', 'modifiedAt', 'isFavorite', 'albumNames'].filter(
      (field) => String(entry.metadata[field]) !== String(details[field]),
    );
    const lostResources = resources.filter(
      ({ type, bytes }) =>
        !entry.resources.some((file) => file.type === type && files.get(file.path)?.equals(bytes)),
    );
    return [...staleFields, ...lostResources.map(({ type }) => type)].map(
      (name) => `${details.assetId} lacks its current ${name}`,
    );
  });
}

export function checkNoPartialFile(files: BackupFiles, isKnownContent: (text: string) => boolean) {
  return listFiles(files, /^Media\//)
    .filter(([, bytes]) => !isKnownContent(bytes.toString()))
    .map(([path]) => `${path} holds no resource`);
}

/** A stem with a corrupted file stays, and its asset is copied again, so it is not counted. */
export function checkNoDuplicate(files: BackupFiles, corruptedContents: ReadonlySet<string>) {
  const getStem = (path: string) => path.replace(/(_edited(_\d+)?)?\.\w+$/, '');
  const mediaFiles = listFiles(files, /^Media\//).map(([path, bytes]) => [path, bytes.toString()]);
  const abandonedStems = mediaFiles
    .filter(([, content]) => corruptedContents.has(content))
    .map(([path]) => getStem(path));
  const backupFiles = mediaFiles.filter(([path]) => !abandonedStems.includes(getStem(path)));
  return backupFiles.flatMap(([path, content]) => {
    const [firstPath] = backupFiles.find(([, otherContent]) => otherContent === content)!;
    return firstPath === path ? [] : [`${path} duplicates ${firstPath}`];
  });
}

/** Restore makes one asset of a stem, so only identical assets may share a primary file. */
export function checkNoSharedStem(files: BackupFiles): string[] {
  const entries = [...readAssetEntries(files).values()];
  const listPaths = ({ resources }) => resources.map(({ path }) => path);
  return entries.flatMap((entry) => {
    const first = entries.find((other) => listPaths(other)[0] === listPaths(entry)[0]);
    const isIdentical = String(listPaths(first)) === String(listPaths(entry));
    return isIdentical ? [] : [`${entry.assetId} shares a stem with ${first.assetId}`];
  });
}

export function checkNoTemporaryFile(files: BackupFiles): string[] {
  return listFiles(files, /^\.portside\/tmp\//).map(([path]) => `${path} is orphaned`);
}

/** `SHA256SUMS` has a correct line for each file of each entry. */
export function checkChecksums(files: BackupFiles): string[] {
  const lines = files.get('.portside/SHA256SUMS')?.toString().split('\n') ?? [];
  return [...readAssetEntries(files).values()]
    .flatMap((entry) => entry.resources)
    .filter(({ path }) => {
      const hash = createHash('sha256').update(files.get(path) ?? '');
      return !lines.includes(`${hash.digest('hex')}  ${path}`);
    })
    .map(({ path }) => `SHA256SUMS lacks ${path}`);
}
