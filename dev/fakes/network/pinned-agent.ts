import { Agent, type RequestOptions } from 'node:https';
import type { Duplex } from 'node:stream';
import { connect, type TLSSocket } from 'node:tls';
import { PortsideError } from '@portside/core';

/** Parsing the certificate again for each response would show in the benchmark. */
const fingerprints = new WeakMap<TLSSocket, string>();

export function getFingerprint(socket: TLSSocket): string {
  const fingerprint =
    fingerprints.get(socket) ??
    socket.getPeerCertificate().fingerprint256.replaceAll(':', '').toLowerCase();
  fingerprints.set(socket, fingerprint);
  return fingerprint;
}

/** Gives a request its socket only after the certificate has matched, so nothing is sent before. */
export class PinnedAgent extends Agent {
  private readonly expectedFingerprint: string | null;

  constructor(expectedFingerprint: string | null) {
    super({ keepAlive: true });
    this.expectedFingerprint = expectedFingerprint;
  }

  override createConnection(
    options: RequestOptions,
    callback?: (error: Error | null, socket: Duplex) => void,
  ): undefined {
    const { host, port, timeout } = options;
    // The fingerprint takes the place of a certificate authority.
    const socket = connect({ host: String(host), port: Number(port), rejectUnauthorized: false });
    const failConnection = (error: Error) => callback?.(error, socket.destroy());
    const failOnTimeout = () => failConnection(new Error(`no handshake in ${timeout} ms`));
    socket.setNoDelay().setTimeout(timeout ?? 0);
    socket.once('error', failConnection).once('timeout', failOnTimeout);
    socket.once('secureConnect', () => {
      const fingerprint = getFingerprint(socket);
      if (this.expectedFingerprint !== null && fingerprint !== this.expectedFingerprint) {
        const message = `fingerprint: expected ${this.expectedFingerprint}, actual ${fingerprint}`;
        failConnection(new PortsideError('certificateChanged', message));
        return;
      }
      socket.off('error', failConnection).off('timeout', failOnTimeout);
      callback?.(null, socket);
    });
    return undefined;
  }
}
