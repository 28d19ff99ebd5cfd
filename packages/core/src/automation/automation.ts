import { watchCaptures } from '../capture';
import type { Unsubscribe } from '../devices/io';
import type { Engine } from '../engine/engine';
import { watchForAutoBackup } from './auto-backup';
import { watchBackground } from './background-watch';
import { watchBattery } from './battery-watch';
import { watchLibrary } from './library-watch';
import { watchScreen } from './screen-watch';
import { watchComputer, watchDrives } from './target-watch';

const WATCHERS = [
  watchBattery,
  watchBackground,
  watchForAutoBackup,
  watchLibrary,
  watchDrives,
  watchComputer,
  watchCaptures,
  watchScreen,
];

/** Starts everything that the app does by itself. Returns an idempotent function that stops it. */
export function startAutomation(engine: Engine): Unsubscribe {
  const subscriptions = WATCHERS.map((startWatcher) => startWatcher(engine));
  return () => subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
}
