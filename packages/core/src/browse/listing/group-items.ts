import { getStemKey } from '../../archive/file-names';
import type { Manifest, StemGroup } from '../../archive/manifest';
import type { ItemEntry } from '../../archive/manifest-entry';
import { addToGroup } from '../../support/collections';
import { getPathKey } from '../../support/paths';
import { forEachSliced } from '../../support/scheduling';
import { createDriveItem, type DriveFile, type DriveItem } from './drive-item';
import { describeSingleFile, pairByStem } from './pair-by-stem';

function isStrictSubset(entry: ItemEntry, other: ItemEntry): boolean {
  return (
    entry.resources.length < other.resources.length &&
    entry.resources.every(({ path }) => other.resources.some((file) => file.path === path))
  );
}

/**
 * Several assets, of one phone or of several, can share a primary file. The newest entry stands for
 * them, unless another has all of its files and more.
 */
function selectEntry(entries: readonly ItemEntry[]): ItemEntry | undefined {
  return entries.filter((entry) => !entries.some((other) => isStrictSubset(entry, other))).at(-1);
}

function groupKnownStem(stemFiles: readonly DriveFile[], group: StemGroup): DriveItem[] {
  const unclaimedFiles = new Map(stemFiles.map((file) => [getPathKey(file.path), file]));
  const claimFile = ({ path }: { path: string }): DriveFile | [] => {
    const file = unclaimedFiles.get(getPathKey(path));
    unclaimedFiles.delete(getPathKey(path));
    // The manifest's spelling is kept, so that one file has one path.
    return file ? { ...file, path } : [];
  };

  const entriesByPrimary = new Map<string | undefined, ItemEntry[]>();
  for (const entry of group.entries) addToGroup(entriesByPrimary, entry.resources[0]?.path, entry);
  const items = [...entriesByPrimary.values()].flatMap((entries) => {
    const entry = selectEntry(entries);
    if (!entry) return [];
    const files = [entry, ...entries].flatMap(({ resources }) => resources).flatMap(claimFile);
    const resources = entry.kind === 'asset' ? entry.resources : files.map(describeSingleFile);
    return createDriveItem(resources, files, entry);
  });

  // What the manifest still has under this stem is an earlier edit.
  items.find(({ entry }) => entry?.kind === 'asset')?.files.push(...group.files.flatMap(claimFile));
  return [...items, ...pairByStem([...unclaimedFiles.values()])];
}

/** Groups one directory's files. Without `manifest`, names alone decide. */
export async function groupItems(
  files: readonly DriveFile[],
  manifest: Manifest | null,
): Promise<DriveItem[]> {
  const filesByStem = new Map<string, DriveFile[]>();
  await forEachSliced(files, (file) => addToGroup(filesByStem, getStemKey(file.path), file));
  const items: DriveItem[] = [];
  await forEachSliced(filesByStem.values(), (stemFiles) => {
    const group = manifest?.getGroup(stemFiles[0]?.path ?? '');
    items.push(...(group ? groupKnownStem(stemFiles, group) : pairByStem(stemFiles)));
  });
  return items;
}
