import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Engine } from '@portside/core';
import {
  backUpLibrary,
  failListing,
  press,
  repeatLibrary,
  type Scenario,
  scrollToText,
  waitForHold,
  waitForText,
} from '../scenario-kit';

const DAY_MS = 86_400_000;
const LONG_NAME = 'Alexandria’s SanDisk Extreme PRO Portable SSD (Family Archive 2019–2027)';

const waitUntilMeasured = waitForText(/^[\d.]+ [MG]B$/);

function getComputerId(engine: Engine): string | undefined {
  return engine.computers.pairing.getState().computer?.id;
}

async function backUpSome(engine: Engine, assetCount: number) {
  const assets = await engine.library.listAssets();
  const assetIds = assets.slice(-assetCount).map((asset) => asset.assetId);
  return backUpLibrary(engine, { assetIds });
}

export const fresh: Scenario = {
  drive: 'none',
  computer: 'none',
  steps: [waitUntilMeasured],
};

export const scanning: Scenario = {
  setUp: ({ controls }) => controls.library.setLookupLatency(60_000),
  steps: [waitForText('Measuring')],
};

export const workToDo: Scenario = {
  library: { photoCount: 40, videoByteSizes: [4.2e9, 1.9e9, 760e6] },
  phone: { drive: { reservedBytes: 140e9 } },
  setUp: ({ runEngine }) => runEngine((engine) => backUpSome(engine, 24)),
  steps: [waitForText('Some items have no backup'), waitUntilMeasured],
};

export const everyReason: Scenario = {
  phone: { capacity: { totalBytes: 128e9, freeBytes: 640e6 } },
  settings: { deleteAfterTransfer: true },
  setUp: ({ runEngine }) =>
    runEngine(async (engine) => {
      const { session } = await backUpSome(engine, 2);
      const copiedAt = Date.now() - 12 * DAY_MS;
      const records = await engine.records.loadTarget(session.targetId);
      for (const [id, record] of records.listEntries()) records.set(id, { ...record, copiedAt });
      engine.backups.status.setState({ lastBackupAt: copiedAt, hasLastBackupFailed: true });
    }),
  steps: [waitForText('Last backup or check had problems')],
};

export const allBackedUp: Scenario = {
  computer: 'paired',
  phone: { drive: { reservedBytes: 140e9 } },
  setUp: ({ runEngine }) =>
    runEngine(async (engine) => {
      const { session } = await backUpLibrary(engine);
      engine.drives.updateDrive(session.targetId, { lastCheckedAt: Date.now() - 3 * DAY_MS });
      await backUpLibrary(engine, { kind: 'mac', targetId: getComputerId(engine) });
    }),
  steps: [waitForText('All backed up')],
};

export const computerOnline: Scenario = {
  ...allBackedUp,
  steps: [waitForText('Online'), scrollToText('Full Backup')],
};

export const computerUnpaired: Scenario = { ...fresh, steps: [scrollToText('Full Backup')] };

export const computerDiscovered: Scenario = {
  settings: { hasRequestedNetworkAccess: true },
  steps: [waitForText('Found on your network'), scrollToText('Full Backup')],
};

export const computerOffline: Scenario = {
  computer: 'paired',
  setUp: ({ controls }) => controls.network.configure({ isOnline: false }),
  steps: [waitForText('can’t be reached'), scrollToText('Send to Mac')],
};

export const emptyLibrary: Scenario = {
  library: { photoCount: 0, videoByteSizes: [] },
  steps: [waitForText('No photos')],
};

export const newDrive: Scenario = {
  drive: 'new',
  settings: { autoBackupOnConnect: true },
  steps: [waitUntilMeasured, waitForText('Back up to this drive?')],
};

export const notExternalDrive: Scenario = {
  drive: 'none',
  steps: [press('Connect a Drive'), scrollToText('isn’t on an external drive')],
};

export const readOnlyDrive: Scenario = {
  setUp: ({ controls }) => controls.drive.configure({ isReadOnly: true }),
  steps: [scrollToText('Use a drive formatted')],
};

export const formatTooNew: Scenario = {
  drive: 'new',
  setUp: async ({ driveDirectory }) => {
    const identity = { formatVersion: 2, driveId: 'c2f1f1f0-6d0e-4d55-9d0b-0d4f3c1b7a11' };
    await mkdir(join(driveDirectory, '.portside'), { recursive: true });
    await writeFile(join(driveDirectory, '.portside', 'drive.json'), JSON.stringify(identity));
  },
  steps: [scrollToText('newer Portside')],
};

export const accessUndetermined: Scenario = {
  phone: { permissions: { photos: 'undetermined' } },
  steps: [waitForText('Allow Photo Access')],
};

export const accessDenied: Scenario = {
  phone: { permissions: { photos: 'denied' } },
  steps: [waitForText('Photo access is off')],
};

export const accessLimited: Scenario = {
  phone: { permissions: { photos: 'limited' } },
  steps: [waitForText('Only selected items')],
};

export const listingFailed: Scenario = {
  setUp: ({ services }) => failListing(services),
  steps: [waitForText('Your library couldn’t be read')],
};

export const cloudOnlyItems: Scenario = {
  library: { cloudOnlyCount: 5 },
  steps: [waitForText('only in iCloud')],
};

export const backedUpExceptCloud: Scenario = {
  ...cloudOnlyItems,
  setUp: ({ runEngine }) => runEngine(backUpLibrary),
  steps: [waitForText('except iCloud')],
};

export const deletionEnabled: Scenario = {
  computer: 'paired',
  settings: { deleteAfterTransfer: true },
  steps: [waitForText('Online'), scrollToText('Full Backup')],
};

export const saveFailed: Scenario = {
  phone: { capacity: { totalBytes: 128e9, freeBytes: 2e6 } },
  setUp: ({ controls }) => controls.storage.setRefusesWrites(true),
  steps: [waitForText('too full')],
};

export const automaticBackup: Scenario = {
  settings: { autoBackupOnConnect: true },
  setUp: ({ holds }) => holds.hold('write', 6),
  steps: [waitForHold(), waitForText('Backing up automatically')],
};

export const automaticBackupComplete: Scenario = {
  settings: { autoBackupOnConnect: true },
  steps: [waitForText('Backup complete'), waitForText('All backed up')],
};

export const sessionPaused: Scenario = {
  setUp: ({ holds }) => holds.hold('write', 6),
  steps: [
    waitUntilMeasured,
    press('Offload Now'),
    waitForHold(),
    press('Hide'),
    ({ controls }) => controls.drive.remove(),
    waitForText('Drive unplugged'),
  ],
};

export const waitingToDelete: Scenario = {
  settings: { deleteAfterTransfer: true },
  setUp: async ({ runEngine, controls }) => {
    controls.lifecycle.setState('background');
    await runEngine((engine) => backUpLibrary(engine, { deletion: 'bySetting' }));
    controls.lifecycle.setState('active');
  },
  steps: [waitForText('ready to delete')],
};

export const largeFigures: Scenario = {
  library: { videoByteSizes: [90e6, 60e6] },
  computer: 'paired',
  companion: { name: 'Alexandria’s 16-inch MacBook Pro (Design Studio)' },
  phone: {
    capacity: { totalBytes: 2e12, freeBytes: 412e9 },
    drive: { name: LONG_NAME, totalBytes: 16e12, reservedBytes: 3.4e12 },
  },
  setUp: ({ services }) => repeatLibrary(services, 100_000),
  steps: [waitForText('100,000 items'), waitForText(/[GT]B( so far…)?$/)],
};

export const longNames: Scenario = {
  ...largeFigures,
  setUp: undefined,
  steps: [waitForText('Online'), scrollToText('Full Backup')],
};
