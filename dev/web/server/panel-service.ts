import pLimit from 'p-limit';
import type { PanelApi, PanelState } from '../rpc/panel-api';
import { loadScenarios } from '../scenario-kit/load-scenarios';
import {
  type Directories,
  erasePersistentSimulation,
  startPersistentSimulation,
} from './persistent-simulation';
import type { Simulator } from './simulator';
import { describePrompt } from './system-prompts';

const STATE_POLL_INTERVAL_MS = 100;
const runExclusively = pLimit(1);

function getPanelState(simulator: Simulator): PanelState | null {
  const { simulation, launchId, scenario } = simulator.store.getState();
  if (!simulation) return null;
  const { controls, options } = simulation;
  const drive = controls.drive.getState();
  const prompt = controls.prompts.getPending();
  return {
    launchId,
    scenario,
    drive,
    libraryDirectory: options.libraryDirectory,
    battery: controls.battery.getStatus(),
    permissions: controls.permissions.getStatuses(),
    lifecycleState: controls.lifecycle.getState(),
    isOnline: controls.network.getState().isOnline,
    prompt: prompt && describePrompt(prompt, drive.name),
  };
}

/** The panel's side of one connection, which ends with `closeSignal`. */
export function createPanelService(
  simulator: Simulator,
  directories: Directories,
  closeSignal: AbortSignal,
): PanelApi {
  const getControls = () => simulator.getSimulation().controls;

  async function launchPersistentSimulation({ isErased }: { isErased: boolean }): Promise<void> {
    await simulator.closeSimulation();
    if (isErased) await erasePersistentSimulation(directories);
    simulator.launchSimulation(await startPersistentSimulation(directories));
  }

  async function openScenario(name: string): Promise<void> {
    let launchId: number | undefined;
    const report = (scenario: PanelState['scenario']) => {
      if (simulator.store.getState().launchId === launchId) simulator.store.setState({ scenario });
    };
    try {
      const scenario = (await loadScenarios(name)).get(name);
      if (!scenario) throw new Error(`no scenario is named ${name}`);
      const runSteps = await runExclusively(() => simulator.launchScenario(scenario));
      launchId = simulator.store.getState().launchId;
      report({ name, status: 'running' });
      await runSteps();
      report({ name, status: 'finished' });
    } catch (error) {
      if (launchId === undefined)
        await runExclusively(launchPersistentSimulation, { isErased: false });
      launchId ??= simulator.store.getState().launchId;
      report({ name, status: 'failed', message: String(error) });
    }
  }

  return {
    subscribe(listener) {
      let sentJson = '';
      function sendChangedState() {
        const state = getPanelState(simulator);
        if (!state || JSON.stringify(state) === sentJson) return;
        sentJson = JSON.stringify(state);
        listener(state);
      }
      sendChangedState();
      const timer = setInterval(sendChangedState, STATE_POLL_INTERVAL_MS);
      closeSignal.addEventListener('abort', () => clearInterval(timer));
    },
    setDriveAttached: (isAttached) =>
      isAttached ? getControls().drive.plug() : getControls().drive.remove(),
    configureDrive: (settings) => getControls().drive.configure(settings),
    setBattery: (status) => getControls().battery.setStatus(status),
    setPermission(name, status) {
      // On an iPhone this takes a visit to Settings, after which the app becomes active again.
      const { permissions, lifecycle } = getControls();
      const previousState = lifecycle.getState();
      lifecycle.setState('inactive');
      permissions.setStatus(name, status);
      lifecycle.setState(previousState);
    },
    setLifecycleState: (state) => getControls().lifecycle.setState(state),
    setOnline(isOnline) {
      const { controls, companion } = simulator.getSimulation();
      controls.network.configure({ isOnline });
      controls.discovery.setServices(isOnline ? [companion.service] : []);
    },
    answerPrompt: (answer) => getControls().prompts.answer(answer),
    listScenarioNames: async () => [...(await loadScenarios()).keys()],
    openScenario: (name) =>
      name === null
        ? runExclusively(launchPersistentSimulation, { isErased: false })
        : openScenario(name),
    reset: () => runExclusively(launchPersistentSimulation, { isErased: true }),
  };
}
