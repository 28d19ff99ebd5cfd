import { expect, it } from 'vitest';
import { computeHealthScore } from './health-score';

const NOW = Date.UTC(2026, 4, 14);
const WEEK_MS = 7 * 86_400_000;
const HEALTHY = {
  assetCount: 1000,
  notBackedUpCount: 0,
  targetCount: 2,
  lastBackupAt: NOW,
  hasLastBackupFailed: false,
};

it.each([
  [{}, 100, []],
  [{ assetCount: 0 }, 100, []],
  [{ targetCount: 0 }, 0, ['nothingBackedUp']],
  [{ notBackedUpCount: 500 }, 80, ['notBackedUp']],
  [{ notBackedUpCount: 1 }, 99, ['notBackedUp']],
  [{ lastBackupAt: NOW - WEEK_MS }, 100, []],
  [{ lastBackupAt: NOW - WEEK_MS - 1 }, 80, ['staleBackup']],
  [{ hasLastBackupFailed: true, targetCount: 1 }, 80, ['lastSessionFailed', 'singleTarget']],
])('scores %j as %i', (changes, expectedValue, expectedCodes) => {
  const { value, reasons } = computeHealthScore({ ...HEALTHY, ...changes }, NOW);
  expect([value, reasons.map(({ code }) => code)]).toEqual([expectedValue, expectedCodes]);
});
