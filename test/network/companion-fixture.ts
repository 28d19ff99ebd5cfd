import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startCompanion, type CompanionOptions } from '@portside/companion';
import { createDetachedContext, type CopyContext, type ResourceType } from '@portside/core';
import { createFakePhone } from '@portside/dev/fakes';
import { createDigester } from '@portside/node-volume';
import { createComputerLink } from '@portside/protocol';
import { onTestFinished } from 'vitest';

export const PIN = '246810';
export const METADATA = {
  mediaType: 'photo' as const,
  createdAt: Date.UTC(2026, 4, 14, 12),
  modifiedAt: Date.UTC(2026, 4, 15, 12),
  isFavorite: false,
  durationSec: null,
  location: null,
  albumNames: [],
};

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'portside-companion-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export function computeDigest(bytes: Buffer) {
  const digester = createDigester();
  digester.update(bytes);
  return digester.getDigest();
}

export function createCopyContext(signal = new AbortController().signal): CopyContext {
  const readSource = (read) => read({ signal, onProgress() {} });
  return { ...createDetachedContext(), signal, readSource };
}

export type TestComputer = Awaited<ReturnType<typeof startTestComputer>>;

/** The real companion on loopback, with a fixed PIN and a clock that the test advances. */
export async function startTestComputer(overrides: Partial<CompanionOptions> = {}) {
  const directory = createTemporaryDirectory();
  let time = Date.now();
  const options = {
    backupDirectory: join(directory, 'backup'),
    configurationDirectory: join(directory, 'configuration'),
    host: '127.0.0.1',
    port: 0,
    isAdvertised: false,
    name: 'Studio',
    getTime: () => time,
    createPin: () => PIN,
    ...overrides,
  };
  const getPath = (path: string) => join(options.backupDirectory, path);
  const computer = {
    options,
    companion: await startCompanion(options),
    getPath,
    getAddress: () => ({ host: options.host, port: computer.companion.port }),
    readFile: (path: string) => readFileSync(getPath(path)),
    listFilenames: (path: string) => readdirSync(getPath(path)).sort(),
    advanceClock: (durationMs: number) => (time += durationMs),
    async restart(changes: Partial<CompanionOptions> = {}) {
      const { port } = computer.companion;
      await computer.companion.stop();
      computer.companion = await startCompanion({ ...options, port, ...changes });
    },
  };
  onTestFinished(() => computer.companion.stop());
  return computer;
}

/** The real client on the pinned Node transport. */
export function createTestPhone(name = 'Ana’s iPhone') {
  const directory = createTemporaryDirectory();
  const libraryDirectory = join(directory, 'library');
  mkdirSync(libraryDirectory);
  const { services, controls } = createFakePhone({
    stateDirectory: join(directory, 'state'),
    libraryDirectory,
  });
  onTestFinished(() => controls.network.closeConnections());

  function createFile(filename: string, bytes: Buffer, type: ResourceType = 'photo') {
    const path = randomUUID();
    controls.documents.writeFile(path, bytes);
    return { type, filename, byteSize: bytes.length, source: { kind: 'document' as const, path } };
  }

  const identity = { installationId: randomUUID(), name };
  return { services, controls, identity, link: createComputerLink(services), createFile };
}

export async function pairTestPhone(computer: TestComputer, name?: string) {
  const phone = createTestPhone(name);
  const { challenge } = await phone.link.startPairing(computer.getAddress(), phone.identity);
  const { sharedKey } = await phone.link.confirmPairing(challenge, PIN);
  const { endpoint } = challenge;
  const target = await phone.link.connect(endpoint, sharedKey);

  /** Bypasses the client, to send what the client never would. */
  async function sendRequest(method: string, path: string, body?: unknown, headers = {}) {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const response = await phone.services.transport.sendRequest({
      method,
      url: `https://${endpoint.host}:${endpoint.port}${path}`,
      headers: {
        authorization: `Bearer ${sharedKey}`,
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      certificateFingerprint: endpoint.certificateFingerprint,
      body: Buffer.isBuffer(body)
        ? { source: phone.createFile('', body).source, offset: 0, byteCount: body.length }
        : (JSON.stringify(body) ?? null),
      idleTimeoutMs: 10_000,
    });
    return { ...response, body: JSON.parse(response.body) };
  }

  function storeAsset(assetId: string, files, context = createCopyContext()) {
    return target.storeAsset({ assetId, metadata: METADATA, month: '2026/05', files }, context);
  }

  return { ...phone, endpoint, sharedKey, target, sendRequest, storeAsset };
}

export async function startPairedComputer(overrides?: Partial<CompanionOptions>) {
  const computer = await startTestComputer(overrides);
  return { computer, phone: await pairTestPhone(computer) };
}
