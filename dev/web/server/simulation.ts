import type { Services } from '@portside/core';
import { createFakePhone, type FakeControls, type FakePhoneOptions } from '../../fakes';

export interface SimulationOptions extends FakePhoneOptions {
  driveDirectory: string;
  companionDirectory: string;
}

/** One phone, with its drive and its computer. */
export interface Simulation {
  options: SimulationOptions;
  /** A scenario may replace members before the app starts. */
  services: Services;
  controls: FakeControls;
  close(): Promise<void>;
}

const LIMITED_SELECTION_COUNT = 6;

export async function startSimulation(options: SimulationOptions): Promise<Simulation> {
  const { services, controls } = createFakePhone(options);
  controls.library.setLimitedSelection(
    controls.library.listAssetIds().slice(0, LIMITED_SELECTION_COUNT),
  );
  return {
    options,
    services: services as Services,
    controls,
    async close() {
      controls.drive.remove();
      controls.network.configure({ isOnline: false });
    },
  };
}
