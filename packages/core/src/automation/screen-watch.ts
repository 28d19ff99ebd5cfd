import type { Unsubscribe } from '../devices/io';
import type { Engine } from '../engine/engine';
import { isWorking } from './background-watch';

/** Keeps the screen on during a transfer or a recording, since locking would suspend the app. */
export function watchScreen({ services, sessions, capture }: Engine): Unsubscribe {
  let isScreenAwake = false;

  function setScreenAwake(isAwake: boolean): void {
    if (isAwake !== isScreenAwake) services.lifecycle.setScreenAwake(isAwake);
    isScreenAwake = isAwake;
  }
  const updateScreen = () =>
    setScreenAwake(
      isWorking(sessions.store.getState().progress) ||
        capture.store.getState().activity === 'recording',
    );

  const subscriptions = [
    sessions.store.subscribe(updateScreen),
    capture.store.subscribe(updateScreen),
  ];
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    setScreenAwake(false);
  };
}
