import type { ClientRequest, IncomingMessage } from 'node:http';
import { request as createRequest, type Agent } from 'node:https';
import { text as readText } from 'node:stream/consumers';
import type { TLSSocket } from 'node:tls';
import { PortsideError, type PinnedRequest, type PinnedResponse } from '@portside/core';
import type { ByteReader } from '@portside/node-volume';
import { getFingerprint } from './pinned-agent';

const CHUNK_BYTES = 1_048_576;

export interface Exchange {
  request: PinnedRequest;
  agent: Agent;
  body: { reader: ByteReader; byteCount: number };
  /** Returns how many of `byteCount` body bytes the network carries before it drops. */
  admitBytes: (byteCount: number) => number;
  signal: AbortSignal;
}

export function sendRequest(exchange: Exchange): Promise<PinnedResponse> {
  const { request, agent, body, signal } = exchange;
  return new Promise((resolve, reject) => {
    const outgoing = createRequest(request.url, {
      method: request.method,
      headers: { ...request.headers, 'content-length': body.byteCount },
      timeout: request.idleTimeoutMs,
      agent,
    });
    const fail = (error: unknown) => {
      reject(error);
      outgoing.destroy();
    };
    signal.addEventListener('abort', () => fail(new Error('request is aborted')));
    outgoing.on('error', fail);
    outgoing.on('timeout', () => fail(new Error(`idle for ${request.idleTimeoutMs} ms`)));
    outgoing.on('socket', () => void writeBody(outgoing, exchange).catch(fail));
    outgoing.on('response', (incoming) => {
      readResponse(incoming).then((response) => {
        resolve(response);
        // The server has answered without reading the whole body.
        if (!outgoing.writableEnded) outgoing.destroy();
      }, fail);
    });
  });
}

async function writeBody(outgoing: ClientRequest, { request, body, admitBytes }: Exchange) {
  const buffer = Buffer.allocUnsafe(Math.min(CHUNK_BYTES, body.byteCount));
  for (let sentBytes = 0; sentBytes < body.byteCount;) {
    const byteCount = await body.reader.read(buffer.subarray(0, body.byteCount - sentBytes));
    if (byteCount === 0) {
      const message = `source ended after ${sentBytes} of ${body.byteCount} bytes`;
      throw new PortsideError('sourceTruncated', message);
    }
    const admittedBytes = admitBytes(byteCount);
    await new Promise<void>((resolve, reject) => {
      const chunk = buffer.subarray(0, admittedBytes);
      outgoing.write(chunk, (error) => (error ? reject(error) : resolve()));
    });
    if (admittedBytes < byteCount) throw new Error('connection dropped');
    sentBytes += byteCount;
    request.onProgress?.(sentBytes);
  }
  outgoing.end();
}

async function readResponse(incoming: IncomingMessage): Promise<PinnedResponse> {
  const certificateFingerprint = getFingerprint(incoming.socket as TLSSocket);
  const headers = Object.entries(incoming.headers).map(([name, value]) => [name, String(value)]);
  return {
    status: incoming.statusCode ?? 0,
    headers: Object.fromEntries(headers),
    body: await readText(incoming),
    certificateFingerprint,
  };
}
