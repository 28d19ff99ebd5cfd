import { get } from 'node:http';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { startCompanionWindow } from '.';

const companion = { getState: async () => ({ name: 'Studio' }), removePhone: vi.fn() };
let page;
let url: URL;

beforeAll(async () => {
  page = await startCompanionWindow(companion);
  url = new URL(page.url);
});
afterAll(() => page.stop());

function fetchApi(method: string, path: string, token = url.hash.slice(1)) {
  return fetch(`${url.origin}/api${path}`, {
    method,
    headers: { authorization: `Bearer ${token}` },
  });
}

it('serves the page on loopback, and forbids framing it', async () => {
  const response = await fetch(url);
  expect(url.hostname).toBe('127.0.0.1');
  expect(await response.text()).toContain('<title>Portside Companion</title>');
  expect(response.headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
});

it('gives the state to the holder of the token, and to no other origin', async () => {
  const response = await fetchApi('GET', '/state');
  expect(await response.json()).toEqual({ name: 'Studio' });
  expect(response.headers.has('access-control-allow-origin')).toBe(false);
});

it.each([
  ['GET', '/state'],
  ['GET', '/files?date=2026-05-14&limit=1'],
  ['DELETE', '/pin'],
  ['DELETE', '/phones/a'],
  ['POST', '/directory/open'],
])('refuses %s %s with another token', async (method, path) => {
  expect((await fetchApi(method, path, 'other')).status).toBe(401);
});

it('refuses a request for another hostname', async () => {
  const response = await new Promise((resolve) =>
    get(url, { headers: { host: 'other.test' } }, resolve),
  );
  expect(response.resume().statusCode).toBe(421);
});

it('removes a phone', async () => {
  await fetchApi('DELETE', '/phones/b');
  expect(companion.removePhone).toHaveBeenCalledExactlyOnceWith('b');
});
