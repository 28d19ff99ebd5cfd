import { execFileSync } from 'node:child_process';
import { createHash, randomBytes } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DEFAULT_PORT } from '@portside/protocol';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { ADDRESSES, createNetwork } from './namespaces';

const WAIT_OPTIONS = { timeout: 50_000, interval: 200 };
const directory = mkdtempSync(join(tmpdir(), 'portside-network-'));
let network: ReturnType<typeof createNetwork>;
let windowUrl: URL;

beforeAll(async () => {
  execFileSync('npm', ['run', 'precompanion']);
  network = createNetwork();
  const companion = network.startProcess('computer', [
    ...['node', 'apps/companion/dist/server/main.js', '--no-open', '--name', 'Ana’s Mac'],
    ...['--directory', join(directory, 'backup')],
    ...['--configuration-directory', join(directory, 'configuration')],
  ]);
  windowUrl = new URL(
    await vi.waitUntil(() => /http:\S+(?=\n)/.exec(companion.output)?.[0], WAIT_OPTIONS),
  );
});

afterAll(async () => {
  await network?.remove();
  rmSync(directory, { recursive: true });
});

function requestWindowState(side, host: string) {
  return network.startProcess(side, [
    ...['curl', '--silent', '--noproxy', '*', `http://${host}:${windowUrl.port}/api/state`],
    ...['--header', `Authorization: Bearer ${windowUrl.hash.slice(1)}`],
  ]);
}

async function readPin(): Promise<string | undefined> {
  const request = requestWindowState('computer', windowUrl.hostname);
  await request.exit;
  return JSON.parse(request.output).pairing.pin;
}

async function discoverComputer() {
  const command = ['node', '--import', 'tsx', 'test/network/discover-computer.ts'];
  const phone = network.startProcess('phone', command);
  await phone.exit;
  return JSON.parse(phone.output);
}

it('is discovered from another host', async () => {
  expect(await discoverComputer()).toEqual({
    id: expect.any(String),
    displayName: 'Ana’s Mac',
    host: ADDRESSES.computer,
    port: DEFAULT_PORT,
  });
});

it('does not serve its window to another host', async () => {
  const CURL_CONNECTION_FAILED = 7;
  const [exitCode] = await requestWindowState('phone', ADDRESSES.computer).exit;
  expect(exitCode).toBe(CURL_CONNECTION_FAILED);
});

it('pairs with curl and receives a file, by the commands in docs/protocol.md', async () => {
  const bytes = randomBytes(3e6);
  writeFileSync(join(directory, 'photo.jpg'), bytes);
  const blocks = readFileSync('docs/protocol.md', 'utf8').matchAll(/```sh\n(.*?)```/gs);
  const script = [...blocks].map(([, commands]) => commands).join('');
  const shell = network.startProcess('phone', ['sh', '-ec', script], {
    cwd: directory,
    env: {
      PATH: process.env.PATH,
      HOST: ADDRESSES.computer,
      PORT: String(DEFAULT_PORT),
      FILE: 'photo.jpg',
    },
  });
  shell.child.stdin.end(`${await vi.waitUntil(readPin, WAIT_OPTIONS)}\n`);

  expect(await shell.exit).toEqual([0, null]);
  const hash = createHash('sha256').update(bytes).digest('hex');
  expect(JSON.parse(shell.output.trim().split('\n').at(-1))).toEqual({ hash, size: 3e6, ok: true });
  expect(readFileSync(join(directory, 'backup/Media/2026/05/IMG_0001.JPG')).equals(bytes)).toBe(
    true,
  );
});

it('is discovered at its new address after the address changes', async () => {
  network.changeAddress('computer', '10.77.0.9');
  onTestFinished(() => network.changeAddress('computer', ADDRESSES.computer));
  await expect.poll(discoverComputer, WAIT_OPTIONS).toMatchObject({ host: '10.77.0.9' });
});
