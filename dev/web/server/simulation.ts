import path from 'node:path';
import { type Companion, type CompanionOptions, startCompanion } from '@portside/companion';
import { type CompanionWindow, startCompanionWindow } from '@portside/companion/window';
import type { Services } from '@portside/core';
import { createFakePhone, type FakeControls, type FakePhoneOptions } from '../../fakes';

export interface SimulationOptions extends FakePhoneOptions {
  driveDirectory: string;
  companionDirectory: string;
  companion?: Pick<CompanionOptions, 'name' | 'createPin' | 'getTime' | 'createVolume'>;
}

/** One phone, with its drive and its computer. */
export interface Simulation {
  options: SimulationOptions;
  /** A scenario may replace members before the app starts. */
  services: Services;
  controls: FakeControls;
  companion: Companion;
  /** The first call builds the companion's page. */
  getCompanionUrl(): Promise<string>;
  close(): Promise<void>;
}

const LIMITED_SELECTION_COUNT = 6;

export async function startSimulation(options: SimulationOptions): Promise<Simulation> {
  const { services, controls } = createFakePhone(options);
  controls.library.setLimitedSelection(
    controls.library.listAssetIds().slice(0, LIMITED_SELECTION_COUNT),
  );
  const companion = await startCompanion({
    name: 'MacBook Pro',
    ...options.companion,
    backupDirectory: path.join(options.companionDirectory, 'Portside'),
    configurationDirectory: path.join(options.companionDirectory, 'configuration'),
    host: '127.0.0.1',
    port: 0,
    isAdvertised: false,
  });
  controls.discovery.setServices([companion.service]);
  let companionWindow: Promise<CompanionWindow> | undefined;

  return {
    options,
    services,
    controls,
    companion,
    async getCompanionUrl() {
      companionWindow ??= startCompanionWindow(companion);
      return (await companionWindow).url;
    },
    async close() {
      controls.dispose();
      await companion.stop();
      await (await companionWindow)?.stop();
    },
  };
}
