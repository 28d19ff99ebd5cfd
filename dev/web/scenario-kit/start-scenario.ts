import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type DemoLibraryOptions, writeDemoLibrary } from '../../fakes/demo/demo-library';
import { type Simulation, startSimulation } from '../server/simulation';
import { runEngine, SCENARIO_PIN, seedAppData } from './headless-engine';
import { installHolds } from './holds';
import type { Scenario, ScenarioContext } from './scenario';

const SCENARIO_LIBRARY: DemoLibraryOptions = {
  photoCount: 12,
  videoByteSizes: [14_200_000, 8_600_000],
};

/** Runs the set-up of `scenario` in a temporary directory, which closing the simulation removes. */
export async function startScenario(
  scenario: Scenario,
): Promise<{ simulation: Simulation; context: ScenarioContext }> {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'portside-scenario-'));
  const libraryDirectory = path.join(rootDirectory, 'library');
  const driveDirectory = path.join(rootDirectory, 'drive');
  await writeDemoLibrary(libraryDirectory, { ...SCENARIO_LIBRARY, ...scenario.library });
  const simulation = await startSimulation({
    ...scenario.phone,
    stateDirectory: path.join(rootDirectory, 'phone'),
    companionDirectory: path.join(rootDirectory, 'companion'),
    companion: { createPin: () => SCENARIO_PIN, ...scenario.companion },
    libraryDirectory,
    driveDirectory,
  });
  const { services, controls, companion } = simulation;
  const context: ScenarioContext = {
    services,
    controls,
    companion,
    runEngine: (operation) => runEngine(services, operation),
    holds: installHolds(services, controls),
    libraryDirectory,
    driveDirectory,
  };

  async function close(): Promise<void> {
    await simulation.close();
    await rm(rootDirectory, { recursive: true, force: true, maxRetries: 3 });
  }

  try {
    await seedAppData(scenario, simulation);
    await scenario.setUp?.(context);
  } catch (error) {
    await close();
    throw error;
  }
  return { simulation: { ...simulation, close }, context };
}
