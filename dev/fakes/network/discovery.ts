import type { DiscoveredService, ServiceDiscovery } from '@portside/core';
import { createEmitter } from '../emitter';

type Access = Awaited<ReturnType<ServiceDiscovery['requestAccess']>>;

/** Sends no packet. Every service type finds the services that `setServices` was given. */
export function createFakeDiscovery(onChange: () => void) {
  const changes = createEmitter();
  changes.subscribe(onChange);
  let services: DiscoveredService[] = [];
  let access: Access = 'granted';

  const discovery: ServiceDiscovery = {
    requestAccess: async () => access,
    browse(_serviceType, listener) {
      let isBrowsing = true;
      const notify = () => isBrowsing && listener(access === 'denied' ? [] : services);
      const unsubscribe = changes.subscribe(notify);
      // As on a network, the first results arrive after `browse` has returned.
      void Promise.resolve().then(notify);
      return () => {
        isBrowsing = false;
        unsubscribe();
      };
    },
  };

  const controls = {
    getState: () => ({ services, access }),
    setServices(nextServices: DiscoveredService[]) {
      services = nextServices;
      changes.emit();
    },
    setAccess(nextAccess: Access) {
      access = nextAccess;
      changes.emit();
    },
  };

  return { discovery, controls };
}
