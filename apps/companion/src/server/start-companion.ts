import { mkdir, realpath } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { hostname } from 'node:os';
import { join, sep } from 'node:path';
import { PortsideError, type DiscoveredService, type DriveVolume } from '@portside/core';
import { createNodeVolume, loadWorkerCode } from '@portside/node-volume';
import type { CompanionState, ReceivedFile } from '../state';
import { createActivity } from './activity';
import { assertPortAvailable, listAddresses } from './addresses';
import { advertiseService } from './advertising';
import { getCertificateFingerprint, loadIdentity } from './identity';
import { loadPairedPhones } from './paired-phones';
import { createRandomPin, loadPairing } from './pairing';
import { createProtocolServer } from './protocol-server';
import { openReceivedLog } from './received-log';
import { createReceiver } from './receiver';
import { openStorage } from './storage';
import { createUploadStore } from './upload-store';

const OWNER_ONLY_DIRECTORY_MODE = 0o700;
const LOW_SPACE_BYTES = 2_000_000_000;
const MAINTENANCE_INTERVAL_MS = 10 * 60_000;

export interface CompanionOptions {
  backupDirectory: string;
  /** Holds the private key, so it must be outside `backupDirectory`, which users copy and share. */
  configurationDirectory: string;
  host: string;
  /** 0 chooses a free port. */
  port: number;
  /** Whether to send Bonjour announcements, which go to every network whatever `host` is. */
  isAdvertised: boolean;
  /** Shown on the phone. The default is the hostname. */
  name?: string;
  /** Milliseconds since the Unix epoch, for PINs, the lockout and the expiry of partial files. */
  getTime?: () => number;
  createPin?: () => string;
  createVolume?: (options: { rootDirectory: string }) => DriveVolume;
  logError?: (error: unknown) => void;
}

export interface Companion {
  backupDirectory: string;
  computerId: string;
  certificateFingerprint: string;
  port: number;
  /** What discovery reports for this companion. */
  service: DiscoveredService;
  getState(): Promise<CompanionState>;
  /** The latest `limit` files of a day in `CompanionState.receivedDays`, newest first. */
  listReceivedFiles(date: string, limit: number): ReceivedFile[];
  cancelPairing(): void;
  removePhone(phoneId: string): Promise<void>;
  /** Drops every connection, keeps partial files, and finishes the assets that are being checked. */
  stop(): Promise<void>;
}

async function createDirectories({ backupDirectory, configurationDirectory }: CompanionOptions) {
  await mkdir(backupDirectory, { recursive: true });
  await mkdir(configurationDirectory, { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });
  const backupPrefix = join(await realpath(backupDirectory), sep);
  if (join(await realpath(configurationDirectory), sep).startsWith(backupPrefix)) {
    throw new PortsideError(
      'invalidPath',
      `configuration directory ${configurationDirectory} is inside backup directory ${backupDirectory}`,
    );
  }
}

async function readCapacity(volume: DriveVolume): Promise<CompanionState['capacity']> {
  const [result] = await Promise.allSettled([volume.getInfo()]);
  if (result.status === 'rejected') return null;
  const { totalBytes, freeBytes } = result.value;
  return { totalBytes, freeBytes, isLow: freeBytes < LOW_SPACE_BYTES };
}

/** Starts the server that phones talk to. `@portside/companion/window` adds the page. */
export async function startCompanion(options: CompanionOptions): Promise<Companion> {
  const { backupDirectory, configurationDirectory, host } = options;
  const { getTime = Date.now, createPin = createRandomPin, logError = console.error } = options;
  const { name = hostname().replace(/\.local$/, ''), createVolume = createNodeVolume } = options;
  // Opening the archive would remove the temporary files of a companion that is already running.
  await assertPortAvailable(host, options.port);
  await createDirectories(options);
  await loadWorkerCode();

  const volume = createVolume({ rootDirectory: backupDirectory });
  const identity = await loadIdentity(configurationDirectory);
  const phones = await loadPairedPhones(configurationDirectory, getTime);
  const pairing = await loadPairing({ configurationDirectory, getTime, createPin });
  const storage = await openStorage(volume);
  const uploads = createUploadStore(backupDirectory, volume);
  await uploads.removeExpiredUploads(getTime());
  const receivedLog = await openReceivedLog({ configurationDirectory, getTime, logError });
  const activity = createActivity(getTime);
  const receiver = createReceiver({ storage, uploads, activity, receivedLog });

  const app = await createProtocolServer({
    name,
    identity,
    pairing,
    phones,
    storage,
    receiver,
    logError,
  });
  await app.listen({ host, port: options.port });
  const { port } = app.server.address() as AddressInfo;

  const { computerId } = identity;
  const service = { name: `portside-${computerId}`, host, port, txt: { id: computerId, name } };
  const stopAdvertising = options.isAdvertised ? advertiseService(service, logError) : null;

  const runMaintenance = () =>
    Promise.all([
      uploads.removeExpiredUploads(getTime()).catch(logError),
      storage.getArchive().updateChecksums().catch(logError),
      phones.savePhones().catch(logError),
    ]);
  const maintenanceTimer = setInterval(runMaintenance, MAINTENANCE_INTERVAL_MS);

  return {
    backupDirectory,
    computerId,
    certificateFingerprint: getCertificateFingerprint(identity),
    port,
    service,
    getState: async () => ({
      name,
      addresses: listAddresses(host, port),
      backupDirectory,
      capacity: await readCapacity(volume),
      pairing: pairing.getState(),
      phones: phones.listPhones(),
      transfers: activity.listTransfers(),
      receivedDays: receivedLog.listDays(),
    }),
    listReceivedFiles: receivedLog.listFiles,
    cancelPairing: pairing.cancelPairing,
    removePhone: phones.removePhone,
    async stop() {
      clearInterval(maintenanceTimer);
      await stopAdvertising?.();
      await app.close();
      await receiver.waitUntilIdle();
      await runMaintenance();
      await receivedLog.close();
    },
  };
}
