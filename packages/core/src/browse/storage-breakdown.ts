import type { DriveVolume } from '../devices/drive-volume';
import { catchErrorCode } from '../model/errors';
import { sumByteSizes } from '../model/media';
import { forEachSliced } from '../support/scheduling';
import { throwIfCancelled } from '../support/work-context';
import { groupItems } from './listing/group-items';
import { readDirectory, walkDirectory } from './listing/list-directory';

/** Byte counts, which add up to the drive's capacity. */
export type StorageBreakdown = Record<'photos' | 'videos' | 'contacts' | 'other' | 'free', number>;

/** Counts every visible file, whichever program wrote it. A Live Photo's video counts as a photo. */
export async function measureStorage(
  volume: DriveVolume,
  signal: AbortSignal,
): Promise<StorageBreakdown> {
  const byteCounts = { photo: 0, video: 0, contacts: 0, other: 0 };
  const readContents = (directory: string) => {
    throwIfCancelled(signal);
    const emptyContents = { directories: [], files: [] };
    return catchErrorCode(readDirectory(volume, directory), 'permissionDenied', emptyContents);
  };
  await walkDirectory(readContents, '', async (files) =>
    forEachSliced(await groupItems(files, null), (item) => {
      byteCounts[item.kind] += sumByteSizes(item.files);
    }),
  );

  const { totalBytes, freeBytes: free } = await volume.getInfo();
  const { photo: photos, video: videos, contacts } = byteCounts;
  // Hidden files and the unused ends of clusters take space too.
  const other = Math.max(byteCounts.other, totalBytes - free - photos - videos - contacts);
  return { photos, videos, contacts, other, free };
}
