import { once } from 'node:events';
import { symlink, writeFile } from 'node:fs/promises';
import { get, type IncomingMessage } from 'node:http';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { convertToBrowserUri, PANEL_SOCKET_PATH, THUMBNAILS_PATH } from '../rpc/routes';
import { createSimulator } from './simulator';
import { startWebServer } from './web-server';

const VIDEO_FILENAME = 'IMG_4021.MOV';
const simulator = createSimulator();
let server: Awaited<ReturnType<typeof startWebServer>>;
let libraryDirectory: string;

beforeAll(async () => {
  await simulator.launchScenario({ library: { photoCount: 0, videoByteSizes: [1_000_000] } });
  const { options } = simulator.getSimulation();
  libraryDirectory = options.libraryDirectory;
  server = await startWebServer({
    port: 0,
    simulator,
    directories: { stateDirectory: options.stateDirectory },
    createClientHandler: async () => (_request, _response, next) => next(),
  });
});

afterAll(() => server.close());

function getFilePath(relativePath: string): string {
  return convertToBrowserUri(pathToFileURL(path.join(libraryDirectory, relativePath)).href);
}

function sendRequest(urlPath: string, headers = {}): Promise<IncomingMessage> {
  return new Promise((resolve) =>
    get(server.url + urlPath, { headers }, (response) => resolve(response.resume())),
  );
}

test('a video is served in ranges', async () => {
  const response = await sendRequest(getFilePath(VIDEO_FILENAME), { range: 'bytes=0-99' });
  expect(response.headers['content-range']).toBe('bytes 0-99/1000000');
});

test('an image request for a video gets its cover image', async () => {
  const response = await sendRequest(`${THUMBNAILS_PATH}/${VIDEO_FILENAME}`, { accept: 'image/*' });
  expect(response.headers['content-type']).toBe('image/jpeg');
});

test('a file outside the simulation is not served, directly or through a link', async () => {
  const outsidePath = path.join(libraryDirectory, '../outside.txt');
  await writeFile(outsidePath, 'private');
  await symlink(outsidePath, path.join(libraryDirectory, 'link.txt'));
  expect((await sendRequest(getFilePath('../outside.txt'))).statusCode).toBe(404);
  expect((await sendRequest(getFilePath('link.txt'))).statusCode).toBe(404);
});

test.each([
  { host: 'example.test' },
  { origin: 'https://example.test' },
  { 'sec-fetch-site': 'cross-site' },
  { 'sec-fetch-site': 'same-site' },
])('a request with %o is refused', async (headers) => {
  expect((await sendRequest(getFilePath(VIDEO_FILENAME), headers)).statusCode).toBe(403);
});

test('another site cannot open a socket', async () => {
  const socket = new WebSocket(server.url + PANEL_SOCKET_PATH, { origin: 'https://example.test' });
  const [error] = await once(socket, 'error');
  expect(error.message).toContain('403');
});
