import { networkInterfaces } from 'node:os';
import type { DiscoveredService } from '@portside/core';
import { formatComputerAddress, SERVICE_TYPE } from '@portside/protocol';
import { Bonjour } from 'bonjour-service';

const WILDCARD_HOSTS = ['0.0.0.0', '::'];

/** The addresses at which a server that listens on `host` can be reached. */
export function listAddresses(host: string, port: number): string[] {
  if (!WILDCARD_HOSTS.includes(host)) return [formatComputerAddress({ host, port })];
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => formatComputerAddress({ host: address, port }));
}

/** Returns a function that withdraws the advertisement. */
export function advertiseService(
  { name, port, txt }: DiscoveredService,
  logError: (error: unknown) => void,
): () => Promise<void> {
  const bonjour = new Bonjour({}, logError);
  // A hostname of its own: answering for the computer's would conflict with the system's responder.
  bonjour.publish({
    name,
    type: SERVICE_TYPE,
    host: `${name}.local`,
    port,
    txt,
    disableIPv6: true,
  });
  return () => new Promise((resolve) => bonjour.unpublishAll(() => bonjour.destroy(resolve)));
}
