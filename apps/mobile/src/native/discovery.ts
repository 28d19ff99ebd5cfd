import type { AppLifecycle, DiscoveredService, ServiceDiscovery } from '@portside/core';
import Zeroconf, { type Service } from 'react-native-zeroconf';
import { awaitLibraryCall } from './library-call';
import { logError } from './log-error';

/** The access check advertises a temporary service of the app's own type under this prefix. */
const ACCESS_CHECK_NAME_PREFIX = 'rnzeroconf-';

function listResolvedServices(zeroconf: Zeroconf): DiscoveredService[] {
  return Object.values(zeroconf.getServices()).filter(isResolvedPeer).map(toDiscoveredService);
}

/** A service has only a name until it is resolved. */
function isResolvedPeer(service: Service): boolean {
  return 'port' in service && !service.name.startsWith(ACCESS_CHECK_NAME_PREFIX);
}

/** The host name stands in for an IPv6 address, which is often link-local and needs a scope. */
function toDiscoveredService({ name, host, ipv4, port, txt }: Service): DiscoveredService {
  return { name, host: ipv4[0] ?? host.replace(/\.$/, ''), port, txt };
}

export function createServiceDiscovery(lifecycle: AppLifecycle): ServiceDiscovery {
  return {
    requestAccess() {
      const zeroconf = new Zeroconf();
      return awaitLibraryCall(
        'Local network access check',
        zeroconf.checkLocalNetworkAccess(),
        () => 'network',
      ).finally(() => zeroconf.removeDeviceListeners());
    },

    browse(serviceType, listener) {
      const zeroconf = new Zeroconf();
      // A scan does not survive the app's suspension, or an error such as denied access.
      let needsRestart = false;

      function startScan(): void {
        needsRestart = false;
        zeroconf.scan({ type: serviceType, protocol: 'tcp' });
      }

      zeroconf.on('update', () => listener(listResolvedServices(zeroconf)));
      zeroconf.on('error', (error) => {
        needsRestart = true;
        logError(error);
      });
      const unsubscribeLifecycle = lifecycle.subscribe((state) => {
        if (state === 'background') needsRestart = true;
        if (state === 'active' && needsRestart) startScan();
      });
      startScan();

      return () => {
        unsubscribeLifecycle();
        zeroconf.removeDeviceListeners();
        zeroconf.stop();
      };
    },
  };
}
