import { expect, it, onTestFinished } from 'vitest';
import { createDriveTarget } from './drive-target';
import { Simulation } from './simulation';

it('asks once for each 5,000 assets, and stops at a decline', { timeout: 300_000 }, async () => {
  const library = Array.from({ length: 5003 }, (_, index) => ({
    assetId: `asset${index}`,
    filenames: { photo: `IMG_${index}.JPG` },
    createdAt: Date.UTC(2020, index % 50, 14),
    burstId: index >= 4990 ? 'burst' : null,
  }));
  const simulation = await Simulation.create(createDriveTarget, library, 1);
  onTestFinished(() => simulation.close());
  const { phone } = simulation;

  const { result } = await simulation.runSession({ events: [{ callIndex: 0, kind: 'decline' }] });
  expect(phone.promptSizes.splice(0)).toHaveLength(1);
  expect(result.keptAssets.filter(({ reason }) => reason === 'declined')).toHaveLength(5003);

  await simulation.runSession();
  expect(phone.promptSizes).toHaveLength(2);
  expect(Math.max(...phone.promptSizes)).toBeLessThanOrEqual(5000);
  expect([phone.assets.size, simulation.violations]).toEqual([0, []]);
});
