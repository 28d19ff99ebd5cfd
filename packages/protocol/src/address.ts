import type { ComputerAddress } from '@portside/core';
import { DEFAULT_PORT } from './constants';

const HOSTNAME = /^\w[\w.-]{0,252}$/;
const IPV6_ADDRESS = /^[\da-f]*:[\da-f]*:[\da-f:.]*(%\w+)?$/i;
const HOST_AND_PORT = /^(?:\[(.+)\]|([^:]+))(?::(\d{1,5}))?$/;

export function isValidAddress({ host, port }: ComputerAddress): boolean {
  return (HOSTNAME.test(host) || IPV6_ADDRESS.test(host)) && port >= 1 && port <= 65535;
}

/** Parses what a user typed: a hostname or an IP address, with or without a port. */
export function parseComputerAddress(text: string): ComputerAddress | null {
  const match = HOST_AND_PORT.exec(text.trim());
  const address = {
    host: match?.[1] ?? match?.[2] ?? text.trim(),
    port: Number(match?.[3] ?? DEFAULT_PORT),
  };
  return isValidAddress(address) ? address : null;
}

/** The inverse of `parseComputerAddress`. */
export function formatComputerAddress({ host, port }: ComputerAddress): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}
