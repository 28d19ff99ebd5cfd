export { startCompanion, type Companion, type CompanionOptions } from './server/start-companion';
export type * from './state';
