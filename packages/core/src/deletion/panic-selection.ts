import type { LibraryScanner } from '../library/library-scanner';
import { decodeResources } from '../library/resource-cache';
import { getPrimaryFilename, type MediaItem } from '../model/media';
import { forEachSliced, sortSliced } from '../support/scheduling';
import { groupBurstFrames } from './deletion-batches';

export const PANIC_TARGET_GB = { min: 1, max: 20, default: 5 } as const;

export type PanicItem = Omit<MediaItem, 'resources' | 'modifiedAt' | 'isDeletable'>;

/** What Panic Mode may take, in the order in which it takes it. */
export interface PanicCandidates {
  /** Largest first. The other frames of a burst follow its largest one. */
  items: PanicItem[];
  /** `cumulativeBytes[index]` is the size of `items[0]` to `items[index]`. */
  cumulativeBytes: number[];
  /** Assets whose size the scan has yet to learn. */
  unmeasuredCount: number;
}

export interface PanicSelection {
  /** The selection is the first `itemCount` of the candidates. */
  itemCount: number;
  byteCount: number;
  isTargetReached: boolean;
}

/** Ranks the last listing of `library`. It is sorted once, not for each slider position. */
export async function rankPanicCandidates(
  library: LibraryScanner,
  includesFavorites: boolean,
): Promise<PanicCandidates> {
  const { assets, access } = library.store.getState();
  const getCacheEntry = await library.loadResourceLookup();
  const eligibleItems: PanicItem[] = [];
  let unmeasuredCount = 0;
  await forEachSliced(assets ?? [], (asset) => {
    const cached = getCacheEntry(asset);
    if (!cached) unmeasuredCount += 1;
    const { assetId, mediaType, createdAt, isFavorite, isDeletable, burstId } = asset;
    if (!cached || cached.isCloudOnly || !isDeletable || (isFavorite && !includesFavorites)) return;
    const { byteSize } = cached;
    const filename = getPrimaryFilename(decodeResources(cached) ?? []);
    eligibleItems.push({ assetId, mediaType, createdAt, isFavorite, burstId, filename, byteSize });
  });
  const rankedItems = await sortSliced(eligibleItems, (item) => -item.byteSize);

  const allFrames = groupBurstFrames(access === 'granted' ? (assets ?? []) : []);
  const eligibleFrames = groupBurstFrames(rankedItems);
  const candidates: PanicCandidates = { items: [], cumulativeBytes: [], unmeasuredCount };
  const addItem = (item: PanicItem) => {
    candidates.items.push(item);
    candidates.cumulativeBytes.push((candidates.cumulativeBytes.at(-1) ?? 0) + item.byteSize);
  };
  await forEachSliced(rankedItems, (item) => {
    if (item.burstId === null) return addItem(item);
    // A burst is deleted whole or not at all.
    const frames = eligibleFrames.get(item.burstId) ?? [];
    if (frames[0] === item && frames.length === allFrames.get(item.burstId)?.length)
      frames.forEach(addItem);
  });
  return candidates;
}

/** Takes candidates until their sum reaches `targetBytes`, and then the rest of the last burst. */
export function selectPanicAssets(
  candidates: PanicCandidates,
  targetBytes: number,
): PanicSelection {
  const { items, cumulativeBytes } = candidates;
  const reachingIndex = cumulativeBytes.findIndex((byteCount) => byteCount >= targetBytes);
  let itemCount = reachingIndex === -1 ? items.length : reachingIndex + 1;
  const lastBurstId = items[itemCount - 1]?.burstId;
  while (lastBurstId && items[itemCount]?.burstId === lastBurstId) itemCount += 1;
  return {
    itemCount,
    byteCount: cumulativeBytes[itemCount - 1] ?? 0,
    isTargetReached: reachingIndex !== -1,
  };
}
