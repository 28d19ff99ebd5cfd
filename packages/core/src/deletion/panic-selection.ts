import type { LibraryScanner } from '../library/library-scanner';
import { createMediaItem, isCloudOnly, type MediaItem } from '../model/media';
import { forEachSliced } from '../support/scheduling';
import { groupBurstFrames } from './deletion-batches';

export const PANIC_TARGET_GB = { min: 1, max: 20, default: 5 } as const;

/** What Panic Mode may take, in the order in which it takes it. */
export interface PanicCandidates {
  /** Largest first. The other frames of a burst follow its largest one. */
  items: MediaItem[];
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
  const getResources = await library.loadResourceLookup();
  const eligibleItems: MediaItem[] = [];
  let unmeasuredCount = 0;
  await forEachSliced(assets ?? [], (asset) => {
    const resources = getResources(asset);
    if (!resources) unmeasuredCount += 1;
    if (!resources || isCloudOnly(resources) || !asset.isDeletable) return;
    if (includesFavorites || !asset.isFavorite)
      eligibleItems.push(createMediaItem(asset, resources));
  });
  eligibleItems.sort((left, right) => right.byteSize - left.byteSize);

  const allFrames = groupBurstFrames(access === 'granted' ? (assets ?? []) : []);
  const eligibleFrames = groupBurstFrames(eligibleItems);
  const candidates: PanicCandidates = { items: [], cumulativeBytes: [], unmeasuredCount };
  const addItem = (item: MediaItem) => {
    candidates.items.push(item);
    candidates.cumulativeBytes.push((candidates.cumulativeBytes.at(-1) ?? 0) + item.byteSize);
  };
  await forEachSliced(eligibleItems, (item) => {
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
