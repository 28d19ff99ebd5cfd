import { expect, it } from 'vitest';
import { groupBurstFrames, splitIntoPrompts } from './deletion-batches';

function computePromptSizes(assetCount: number, burstIndexes: number[] = []) {
  const assets = Array.from({ length: assetCount }, (_, index) => {
    return { assetId: String(index), burstId: burstIndexes.includes(index) ? 'burst' : null };
  });
  return splitIntoPrompts(assets, groupBurstFrames(assets)).map((batch) => batch.length);
}

it('puts at most 5,000 assets in a prompt', () => {
  expect(computePromptSizes(10_001)).toEqual([5000, 5000, 1]);
});

it('moves a burst that would straddle two prompts to the second', () => {
  expect(computePromptSizes(5002, [4999, 5001])).toEqual([4999, 3]);
});
