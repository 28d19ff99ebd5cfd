import type { Companion } from '@portside/companion';
import type { Engine, Services, Settings } from '@portside/core';
import type { FakeControls, FakePhoneOptions } from '../../fakes';
import type { DemoLibraryOptions } from '../../fakes/demo/demo-library';
import type { UiDriver } from '../rpc/ui-driver';
import type { SimulationOptions } from '../server/simulation';
import type { Holds } from './holds';

export interface ScenarioContext {
  /** `setUp` may replace members. */
  services: Services;
  controls: FakeControls;
  companion: Companion;
  holds: Holds;
  /** Runs the real engine without the app. For `setUp` only: a phone has one engine. */
  runEngine: (operation: (engine: Engine) => unknown) => Promise<void>;
  libraryDirectory: string;
  driveDirectory: string;
}

export type Step = (context: ScenarioContext & { ui: UiDriver }) => unknown;

/** One state of the app, and the way to it. */
export interface Scenario {
  /** By default 12 photos and 2 videos, about 70 MB. */
  library?: Partial<DemoLibraryOptions>;
  /** By default permissions are granted, prompts are accepted, and the drive is not throttled. */
  phone?: Omit<FakePhoneOptions, `${string}Directory`>;
  /** `known`, the default, is attached and accepted; `new` is attached for the first time. */
  drive?: 'known' | 'new' | 'none';
  /** By default the companion is discovered, and not paired. */
  computer?: 'paired' | 'discovered' | 'none';
  companion?: SimulationOptions['companion'];
  /** By default onboarding is complete and auto-backup is off. */
  settings?: Partial<Settings>;
  /** Screenshots then show the companion's page, once it has this text, instead of the phone. */
  companionPage?: { tabName?: string; expectedText: string };
  /** For a state that does not survive resizing: screenshots then run the steps at each size. */
  isSizeDependent?: boolean;
  /** Runs before the app starts. */
  setUp?: (context: ScenarioContext) => unknown;
  /** Run in order after the app has started. The last one should wait for the state's text. */
  steps?: Step[];
}
