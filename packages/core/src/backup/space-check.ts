import type { TargetCapacity } from '../devices/backup-target';
import type { SpaceShortfall } from '../session/session-job';
import { forEachSliced, sortSliced } from '../support/scheduling';

/** Kept free on the target, beyond the bytes to copy. */
export const SPACE_MARGIN_BYTES = 100_000_000;

/** Few assets have more than a Live Photo's two files, so this covers a library's average. */
const FILES_PER_ASSET_ESTIMATE = 3;

export interface SpaceRequest {
  createdAt: number;
  /** Sizes of the files to write. Empty for a duplicate candidate. */
  fileSizes: number[];
}

function computeRequiredBytes({ fileSizes }: SpaceRequest, capacity: TargetCapacity): number {
  const { clusterBytes, maxFileBytes } = capacity;
  // Such an item fails before it writes anything.
  if (maxFileBytes !== null && fileSizes.some((size) => size > maxFileBytes)) return 0;
  return fileSizes.reduce(
    (total, size) => total + Math.ceil(size / clusterBytes) * clusterBytes,
    0,
  );
}

/** Whether the whole library fits, judged before the size of any asset is known. */
export function hasRoomForLibrary(
  capacity: TargetCapacity,
  library: { phoneUsedBytes: number; assetCount: number },
): boolean {
  const roundingBytes = library.assetCount * FILES_PER_ASSET_ESTIMATE * capacity.clusterBytes;
  return capacity.freeBytes > library.phoneUsedBytes + roundingBytes + SPACE_MARGIN_BYTES;
}

/** When not everything fits, `fitting` holds what does, oldest first. */
export async function checkSpace<Request extends SpaceRequest>(
  requests: readonly Request[],
  capacity: TargetCapacity,
): Promise<{ fitting: readonly Request[]; shortfall: SpaceShortfall | null }> {
  let totalBytes = 0;
  await forEachSliced(requests, (request) => {
    totalBytes += computeRequiredBytes(request, capacity);
  });
  const availableBytes = Math.max(0, capacity.freeBytes - SPACE_MARGIN_BYTES);
  if (totalBytes <= availableBytes) return { fitting: requests, shortfall: null };

  const fitting: Request[] = [];
  let fittingBytes = 0;
  await forEachSliced(await sortSliced(requests, ({ createdAt }) => createdAt), (request) => {
    const requiredBytes = computeRequiredBytes(request, capacity);
    if (fittingBytes + requiredBytes > availableBytes) return;
    fitting.push(request);
    fittingBytes += requiredBytes;
  });
  return {
    fitting,
    shortfall: {
      requiredBytes: totalBytes + SPACE_MARGIN_BYTES,
      freeBytes: capacity.freeBytes,
      itemCount: requests.length,
      fittingItemCount: fitting.length,
      fittingBytes,
    },
  };
}
