import type { AssetSummary } from '../model/media';
import { addToGroup } from '../support/collections';

export const MAX_ASSETS_PER_PROMPT = 5000;

export function groupBurstFrames<Asset extends Pick<AssetSummary, 'burstId'>>(
  assets: Iterable<Asset>,
): Map<string, Asset[]> {
  const framesByBurstId = new Map<string, Asset[]>();
  for (const asset of assets) {
    if (asset.burstId !== null) addToGroup(framesByBurstId, asset.burstId, asset);
  }
  return framesByBurstId;
}

/** Splits `copies` into one batch for each prompt, never between the frames of a burst. */
export function splitIntoPrompts<Copy extends { assetId: string }>(
  copies: readonly Copy[],
  framesByBurstId: ReadonlyMap<string, readonly AssetSummary[]>,
): Copy[][] {
  const burstIds = new Map<string, string>();
  for (const [burstId, frames] of framesByBurstId) {
    for (const { assetId } of frames) burstIds.set(assetId, `burst:${burstId}`);
  }
  const units = new Map<string, Copy[]>();
  for (const copy of copies)
    addToGroup(units, burstIds.get(copy.assetId) ?? `asset:${copy.assetId}`, copy);

  const batches: Copy[][] = [];
  for (const unit of units.values()) {
    const batch = batches.at(-1);
    if (batch && batch.length + unit.length <= MAX_ASSETS_PER_PROMPT) batch.push(...unit);
    else batches.push(unit);
  }
  return batches;
}
