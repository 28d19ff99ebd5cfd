import type { DiscoveredService } from '@portside/core';
import { SERVICE_TYPE } from '@portside/protocol';
import { Bonjour } from 'bonjour-service';
import { listNetworkHosts } from './addresses';

const ADDRESS_CHECK_INTERVAL_MS = 3000;

/** Returns a function that withdraws the advertisement. */
export function advertiseService(
  { name, port, txt }: DiscoveredService,
  logError: (error: unknown) => void,
): () => Promise<void> {
  const bonjour = new Bonjour({}, logError);
  // A hostname of its own: answering for the computer's would conflict with the system's responder.
  const host = `${name}.local`;
  const publishService = () =>
    bonjour.publish({ name, type: SERVICE_TYPE, host, port, txt, disableIPv6: true });
  publishService();

  // The library keeps answering with the addresses that it found when the service was published.
  let publishedHosts = listNetworkHosts().join();
  const timer = setInterval(() => {
    const hosts = listNetworkHosts().join();
    if (hosts !== publishedHosts) bonjour.unpublishAll(publishService);
    publishedHosts = hosts;
  }, ADDRESS_CHECK_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    return new Promise((resolve) => bonjour.unpublishAll(() => bonjour.destroy(resolve)));
  };
}
