import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createDriveTarget } from './drive-target';
import { testEveryCall } from './every-call';
import { MIXED_LIBRARY, runScenario, SMALL_LIBRARY } from './scenario';

// With no timer firing, a seed determines the order of the calls.
beforeEach(() => void vi.useFakeTimers({ toNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => void vi.useRealTimers());

describe.each([
  { name: 'a new drive', hasEarlierBackup: false },
  { name: 'a drive with an earlier backup', hasEarlierBackup: true },
])('an offload with deletion to $name', ({ hasEarlierBackup }) => {
  testEveryCall({ createTarget: createDriveTarget, library: MIXED_LIBRARY, hasEarlierBackup }, 1);
});

it.each(['kill', 'powerLoss'])('recovers from a %s at any call, three times over', async (kind) => {
  const scenario = {
    createTarget: createDriveTarget,
    library: SMALL_LIBRARY,
    hasEarlierBackup: false,
  };
  for (let callIndex = 0; ; callIndex += 1) {
    const { violations, firedEventKinds } = await runScenario(scenario, 1, async (simulation) => {
      for (let count = 0; count < 3; count += 1)
        await simulation.runSession({ events: [{ callIndex, kind }] });
    });
    expect(violations, `call ${callIndex}`).toEqual([]);
    if (firedEventKinds.length === 0) break;
  }
});
