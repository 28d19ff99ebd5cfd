import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createDriveTarget } from './drive-target';
import { FAULTS, USER_ACTIONS } from './events';
import { IS_FULL_RUN, MIXED_LIBRARY, runScenario } from './scenario';

const SEED = Number(process.env.PORTSIDE_SEED ?? 20260514);
const SCHEDULE_COUNT = IS_FULL_RUN ? 10_000 : 150;
const TIMEOUT_MS = 60 * 60_000;

/** A little more than the calls of a session without faults. */
const MAX_CALL_INDEX = 190;

const eventArbitrary = fc.record({
  callIndex: fc.noBias(fc.nat(MAX_CALL_INDEX)),
  kind: fc.constantFrom(...Object.keys(FAULTS), ...Object.keys(USER_ACTIONS)),
});
const sessionArbitrary = fc.record({
  request: fc.constantFrom(
    {},
    { kind: 'auto' },
    { deletion: 'never' },
    { kind: 'panic', deletion: 'always', assetIds: ['livePhoto', 'edited', 'frame1'] },
    'pendingDeletion',
  ),
  events: fc.array(eventArbitrary, { minLength: 1, maxLength: 8, size: 'max' }),
  quitsApp: fc.boolean(),
});
const scheduleArbitrary = fc.record({
  seed: fc.noShrink(fc.nat()),
  hasEarlierBackup: fc.boolean(),
  sessions: fc.array(sessionArbitrary, { minLength: 1, maxLength: 4 }),
});

// With no timer firing, a seed determines the order of the calls.
beforeEach(() => void vi.useFakeTimers({ toNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => void vi.useRealTimers());

it(
  'loses nothing and recovers after any mix of faults, edits, pauses and cancels',
  { timeout: TIMEOUT_MS },
  async ({ annotate }) => {
    let firedCount = 0;
    const property = fc.asyncProperty(scheduleArbitrary, async ({ seed, sessions, ...options }) => {
      const scenario = { createTarget: createDriveTarget, library: MIXED_LIBRARY, ...options };
      const { violations, firedEventKinds } = await runScenario(
        scenario,
        seed,
        async (simulation) => {
          for (const session of sessions) {
            await simulation.runSession(session);
            if (session.quitsApp) await simulation.quitApp();
          }
        },
      );
      vi.clearAllTimers();
      firedCount += firedEventKinds.length;
      expect(violations).toEqual([]);
    });
    await fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT });
    await annotate(`${firedCount} events in ${SCHEDULE_COUNT} schedules`);
  },
);
