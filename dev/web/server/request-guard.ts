import type { IncomingMessage } from 'node:http';

/**
 * True for the server's own pages and for a typed or followed link to its root. The host check
 * defeats DNS rebinding; the others stop another site, even one on a different local port.
 */
export function isTrustedRequest({ headers, socket, url = '' }: IncomingMessage): boolean {
  const ownHosts = ['127.0.0.1', 'localhost'].map((hostname) => `${hostname}:${socket.localPort}`);
  if (!ownHosts.includes(headers.host ?? '')) return false;
  if (headers.origin !== undefined && headers.origin !== `http://${headers.host}`) return false;
  const isLinkToRoot = headers['sec-fetch-dest'] === 'document' && url === '/';
  return (
    isLinkToRoot ||
    ['same-origin', 'none', undefined].includes(headers['sec-fetch-site']?.toString())
  );
}
