import type { CreateFaultTarget } from './fault-target';
import type { AssetTemplate } from './memory-phone';
import { Simulation } from './simulation';

/** `npm run test:faults` sets it. Otherwise the slow suites run a sample. */
export const IS_FULL_RUN = process.env.PORTSIDE_FAULTS === 'full';

const LIVE_PHOTO_FILENAMES = { photo: 'IMG_0002.HEIC', pairedVideo: 'IMG_0002.MOV' };

export const SMALL_LIBRARY: AssetTemplate[] = [
  { assetId: 'backedUp', filenames: { photo: 'IMG_0001.JPG' } },
  { assetId: 'livePhoto', filenames: LIVE_PHOTO_FILENAMES },
  { assetId: 'copyLost', filenames: { video: 'IMG_0003.MOV' }, createdAt: Date.UTC(2025, 0, 14) },
];

export const MIXED_LIBRARY: AssetTemplate[] = [
  ...SMALL_LIBRARY,
  { assetId: 'duplicate', filenames: LIVE_PHOTO_FILENAMES, contentKey: 'livePhoto' },
  { assetId: 'sameName', filenames: LIVE_PHOTO_FILENAMES },
  {
    assetId: 'edited',
    filenames: {
      photo: 'IMG_0004.HEIC',
      fullSizePhoto: 'FullSizeRender.jpg',
      adjustmentData: 'Adjustments.plist',
    },
  },
  { assetId: 'frame1', filenames: { photo: 'IMG_0005.JPG' }, burstId: 'burst' },
  { assetId: 'frame2', filenames: { photo: 'IMG_0006.JPG' }, burstId: 'burst' },
];

export interface Scenario {
  createTarget: CreateFaultTarget;
  library: AssetTemplate[];
  /** The target starts with two copies, one of which has since been removed from it. */
  hasEarlierBackup: boolean;
}

/** Runs `runSessions`, then a recovery. Resolves to the closed simulation. */
export async function runScenario(
  { createTarget, library, hasEarlierBackup }: Scenario,
  seed: number,
  runSessions: (simulation: Simulation) => Promise<unknown>,
): Promise<Simulation> {
  const simulation = await Simulation.create(createTarget, library, seed);
  try {
    if (hasEarlierBackup) {
      const assetIds = ['backedUp', 'copyLost'];
      await simulation.runSession({ request: { assetIds, deletion: 'never' } });
      await simulation.quitApp();
      simulation.target.overwriteFile('Media/2025/01/IMG_0003.MOV', null);
    }
    await runSessions(simulation);
    await simulation.recover();
    return simulation;
  } finally {
    await simulation.close();
  }
}
