export { failListing } from './fail-listing';
export { backUpLibrary, SCENARIO_PIN } from './headless-engine';
export { repeatLibrary } from './repeat-library';
export type { Scenario, ScenarioContext, Step } from './scenario';
export * from './steps';
