import { createStore } from 'zustand/vanilla';
import type { AppPage } from '../rpc/ui-driver';
import type { PanelState } from '../rpc/panel-api';
import type { Scenario } from '../scenario-kit/scenario';
import { startScenario } from '../scenario-kit/start-scenario';
import type { Simulation } from './simulation';

interface SimulatorState extends Pick<PanelState, 'launchId' | 'scenario'> {
  simulation: Simulation | null;
  /** The page that runs the app on `simulation`, once it has connected. */
  appPage: AppPage | null;
}

export type Simulator = ReturnType<typeof createSimulator>;

/** Holds the one simulation that the browser is connected to. */
export function createSimulator() {
  const store = createStore<SimulatorState>(() => ({
    launchId: 0,
    scenario: null,
    simulation: null,
    appPage: null,
  }));

  async function closeSimulation(): Promise<void> {
    const { simulation } = store.getState();
    store.setState({ simulation: null, appPage: null, scenario: null });
    await simulation?.close();
  }

  function launchSimulation(simulation: Simulation): void {
    store.setState({ simulation, launchId: Date.now() });
  }

  function waitForAppPage(): Promise<AppPage> {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(({ appPage }) => {
        if (!appPage) return;
        unsubscribe();
        resolve(appPage);
      });
    });
  }

  /** Launches `scenario`, and returns a function that runs its steps once a page has connected. */
  async function launchScenario(scenario: Scenario): Promise<() => Promise<void>> {
    await closeSimulation();
    const { simulation, context } = await startScenario(scenario);
    const appPage = waitForAppPage();
    launchSimulation(simulation);
    return async () => {
      const ui = await appPage;
      for (const step of scenario.steps ?? []) await step({ ...context, ui });
    };
  }

  function getSimulation(): Simulation {
    const { simulation } = store.getState();
    if (!simulation) throw new Error('no simulation is running');
    return simulation;
  }

  return { store, getSimulation, closeSimulation, launchSimulation, launchScenario };
}
