import { randomBytes, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:https';
import { buffer as readBuffer } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestPhone } from '../test-phone';

const { cert, private: key } = await generate(undefined, { keyType: 'ec', algorithm: 'sha256' });
const fingerprint = new X509Certificate(cert).fingerprint256.replaceAll(':', '').toLowerCase();

async function startServer() {
  const received = { connectionCount: 0, requestCount: 0, bodies: [] as Buffer[] };
  const server = createServer({ cert, key }, (request, response) => {
    received.requestCount += 1;
    if (request.url === '/stall') return;
    if (request.url === '/full') return void response.writeHead(507).end('full');
    readBuffer(request).then(
      (body) => received.bodies.push(body) && response.writeHead(201, { 'X-Name': 'a' }).end('é'),
      () => response.destroy(),
    );
  });
  server.on('secureConnection', () => (received.connectionCount += 1));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const { services, controls } = createTestPhone();
  const sendRequest = (path: string, overrides = {}) =>
    services.transport.sendRequest({
      method: 'PUT',
      url: `https://127.0.0.1:${server.address().port}${path}`,
      headers: {},
      certificateFingerprint: fingerprint,
      body: null,
      idleTimeoutMs: 10_000,
      ...overrides,
    });
  const createBody = (bytes: Buffer, offset = 0, byteCount = bytes.length) => {
    controls.documents.writeFile('a', bytes);
    return { source: { kind: 'document', path: 'a' }, offset, byteCount };
  };
  return { received, controls, sendRequest, createBody };
}

describe('fake transport', () => {
  it('reports the fingerprint at first contact', async () => {
    const { sendRequest } = await startServer();
    expect(await sendRequest('/', { certificateFingerprint: null })).toMatchObject({
      status: 201,
      headers: { 'x-name': 'a' },
      body: 'é',
      certificateFingerprint: fingerprint,
    });
  });

  it('sends nothing to a server with another certificate', async () => {
    const { received, sendRequest } = await startServer();
    await sendRequest('/');
    const request = sendRequest('/', { certificateFingerprint: '0'.repeat(64) });
    await expect(request).rejects.toMatchObject({ code: 'certificateChanged' });
    expect(received.requestCount).toBe(1);
  });

  it('uploads a range of a source, on the connection of the previous request', async () => {
    const { received, sendRequest, createBody } = await startServer();
    const bytes = randomBytes(3e6);
    await sendRequest('/');
    await sendRequest('/', { body: createBody(bytes, 5, 2e6) });
    expect(received.bodies[1].equals(bytes.subarray(5, 5 + 2e6))).toBe(true);
    expect(received.connectionCount).toBe(1);
  });

  it('resolves to a response that precedes the end of the upload', async () => {
    const { sendRequest, createBody } = await startServer();
    const response = await sendRequest('/full', { body: createBody(Buffer.alloc(30e6)) });
    expect(response).toMatchObject({ status: 507, body: 'full' });
  });

  it('drops the connection after the configured number of bytes', async () => {
    const { controls, sendRequest, createBody } = await startServer();
    controls.network.configure({ dropEveryBytes: 1000 });
    const request = sendRequest('/', { body: createBody(Buffer.alloc(3000)) });
    await expect(request).rejects.toMatchObject({ code: 'network' });
    expect(controls.network.getState().sentByteCount).toBe(1000);
  });

  it('times out on a server that never answers', async () => {
    const { sendRequest } = await startServer();
    await sendRequest('/');
    const request = sendRequest('/stall', { idleTimeoutMs: 20 });
    await expect(request).rejects.toMatchObject({ code: 'network' });
  });

  it('fails a request in flight when the network goes offline', async () => {
    const { received, controls, sendRequest } = await startServer();
    const request = sendRequest('/stall');
    await expect.poll(() => received.requestCount).toBe(1);
    controls.network.configure({ isOnline: false });
    await expect(request).rejects.toMatchObject({ code: 'network' });
  });

  it('rejects with cancelled when its signal aborts', async () => {
    const { sendRequest } = await startServer();
    const controller = new AbortController();
    const request = sendRequest('/stall', { signal: controller.signal });
    controller.abort();
    await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  });
});
