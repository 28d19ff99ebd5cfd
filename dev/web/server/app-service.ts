import type { Services, Unsubscribe } from '@portside/core';
import type { Simulation } from './simulation';

/** The services for one run of the app. When `closeSignal` aborts, they act as if it was killed. */
export function createAppServices(
  { services, controls }: Simulation,
  closeSignal: AbortSignal,
): Services {
  const { driveAccess, photoLibrary, battery, lifecycle, discovery, background } = services;

  function limitToRun<Parameters extends unknown[]>(
    subscribe: (...parameters: Parameters) => Unsubscribe,
  ) {
    return (...parameters: Parameters) => {
      const unsubscribe = subscribe(...parameters);
      closeSignal.addEventListener('abort', () => unsubscribe());
      return unsubscribe;
    };
  }

  closeSignal.addEventListener('abort', () => {
    while (controls.prompts.getPending()) controls.prompts.answer('decline');
    controls.network.closeConnections();
    void services.camera.stop();
  });

  return {
    ...services,
    driveAccess: { ...driveAccess, subscribe: limitToRun(driveAccess.subscribe) },
    photoLibrary: { ...photoLibrary, subscribe: limitToRun(photoLibrary.subscribe) },
    battery: { ...battery, subscribe: limitToRun(battery.subscribe) },
    lifecycle: { ...lifecycle, subscribe: limitToRun(lifecycle.subscribe) },
    discovery: { ...discovery, browse: limitToRun(discovery.browse) },
    background: { ...background, setWakeHandler: limitToRun(background.setWakeHandler) },
  };
}
