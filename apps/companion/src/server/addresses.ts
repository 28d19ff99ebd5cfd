import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { formatComputerAddress } from '@portside/protocol';

const WILDCARD_HOSTS = ['0.0.0.0', '::'];

export function listNetworkHosts(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

/** The addresses at which a server that listens on `listenHost` can be reached. */
export function listAddresses(listenHost: string, port: number): string[] {
  const hosts = WILDCARD_HOSTS.includes(listenHost) ? listNetworkHosts() : [listenHost];
  return hosts.map((host) => formatComputerAddress({ host, port }));
}

/** Rejects with `EADDRINUSE` when another process listens on the port. */
export async function assertPortAvailable(host: string, port: number): Promise<void> {
  const server = createServer((socket) => socket.destroy());
  await once(server.listen(port, host), 'listening');
  await once(server.close(), 'close');
}
