import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startCompanion } from '@portside/companion';
import { listFilePaths } from '@portside/dev/fakes';
import { createNodeVolume } from '@portside/node-volume';
import { createFakeTransport } from '../../dev/fakes/network/transport';
import type { CreateFaultTarget } from './fault-target';
import type { MemoryPhone } from './memory-phone';

const PIN = '246810';

function createTransport(phone: MemoryPhone) {
  return createFakeTransport((source, _signal, offset = 0) => {
    const bytes = phone.readSource(source);
    async function read(buffer: Uint8Array) {
      const byteCount = bytes.copy(buffer, 0, offset);
      offset += byteCount;
      return byteCount;
    }
    return { read, close: async () => {} };
  });
}

/** The real companion, on loopback over TLS. Its calls to its disk are numbered too. */
export const createComputerTarget: CreateFaultTarget = async ({ phone, injector }) => {
  const directory = mkdtempSync(join(tmpdir(), 'portside-faults-'));
  const backupDirectory = join(directory, 'backup');
  const network = createTransport(phone);
  let companionProcess = { isKilled: false };

  const startProcess = (port: number) =>
    startCompanion({
      backupDirectory,
      configurationDirectory: join(directory, 'configuration'),
      host: '127.0.0.1',
      port,
      isAdvertised: false,
      createPin: () => PIN,
      createVolume: (options) =>
        injector.wrapDevice('volume', createNodeVolume(options), companionProcess),
      logError() {},
    });
  let companion = await startProcess(0);
  const unplug = () => network.controls.configure({ isOnline: false });

  return {
    createServices: (appProcess) => ({
      driveAccess: { subscribe: () => () => {} },
      transport: injector.wrapDevice('transport', network.transport, appProcess),
    }),
    async connect({ computers }) {
      await computers.refresh();
      if (!computers.pairing.getState().computer) {
        const { challenge } = await computers.startPairing(companion.service);
        await computers.confirmPairing(challenge, PIN);
      }
      return computers.store.getState().target ? companion.computerId : undefined;
    },
    unplug,
    cutPower() {
      unplug();
      companionProcess.isKilled = true;
    },
    async plug() {
      if (companionProcess.isKilled) {
        await companion.stop();
        companionProcess = { isKilled: false };
        companion = await startProcess(companion.port);
      }
      network.controls.configure({ isOnline: true });
    },
    canCorruptFile: () => true,
    overwriteFile: (path, bytes) =>
      bytes
        ? writeFileSync(join(backupDirectory, path), bytes)
        : rmSync(join(backupDirectory, path)),
    readFiles: () =>
      new Map(
        listFilePaths(backupDirectory).map((path) => [
          path,
          readFileSync(join(backupDirectory, path)),
        ]),
      ),
    async close() {
      unplug();
      await companion.stop();
      rmSync(directory, { recursive: true });
    },
  };
};
