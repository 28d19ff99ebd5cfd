import { expect, it } from 'vitest';
import { CORRUPTIONS, FAULTS } from './events';
import { runScenario, type Scenario } from './scenario';

const SEED = 1;
const TIMEOUT_MS = 15 * 60_000;

/** Declares a test for each fault kind, which injects it at every `callStride`th call of an offload. */
export function testEveryCall(scenario: Scenario, callStride: number): void {
  it.for(Object.keys(FAULTS))(
    'loses nothing and recovers after one %s',
    { timeout: TIMEOUT_MS },
    async (kind, { annotate }) => {
      let callNames: string[] = [];
      await runScenario(scenario, SEED, async (simulation) => {
        ({ callNames } = await simulation.runSession());
      });
      const callIndexes = [...callNames.keys()]
        .filter((callIndex) => kind !== 'corruption' || callNames[callIndex] in CORRUPTIONS)
        .filter((_, index) => index % callStride === 0);

      let firedCount = 0;
      for (const callIndex of callIndexes) {
        const { violations, firedEventKinds } = await runScenario(scenario, SEED, (simulation) =>
          simulation.runSession({ events: [{ callIndex, kind }] }),
        );
        expect(violations, `call ${callIndex}, ${callNames[callIndex]}`).toEqual([]);
        firedCount += firedEventKinds.length;
      }
      expect(firedCount).toBeGreaterThan(callIndexes.length / 2);
      await annotate(`${firedCount} faults injected in ${callNames.length} calls`);
    },
  );
}
