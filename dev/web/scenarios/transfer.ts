import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createFakeLifecycle } from '../../fakes/device-state';
import {
  backUpLibrary,
  failListing,
  press,
  repeatLibrary,
  type Scenario,
  scrollToText,
  type Step,
  waitForHold,
  waitForText,
} from '../scenario-kit';

const offload = press('Offload Now');
const holdCopy: Scenario['setUp'] = ({ holds }) => holds.hold('write', 8);

function interruptCopy(interrupt: Step, text: string): Scenario {
  return { setUp: holdCopy, steps: [offload, waitForHold(), interrupt, waitForText(text)] };
}

export const preparing: Scenario = {
  setUp: ({ controls }) => controls.library.setLookupLatency(60_000),
  steps: [offload, waitForText('Getting ready')],
};

export const notEnoughSpace: Scenario = {
  phone: { drive: { totalBytes: 64e9, reservedBytes: 63.86e9 } },
  steps: [offload, waitForText('Copy What Fits')],
};

export const nothingFits: Scenario = {
  phone: { drive: { totalBytes: 64e9, reservedBytes: 63.95e9 } },
  steps: [offload, waitForText('Nothing will fit')],
};

export const copying: Scenario = {
  library: { photoCount: 120 },
  phone: { drive: { bytesPerSecond: 60e6 } },
  setUp: ({ holds }) => holds.hold('write', 90),
  steps: [offload, waitForHold(), waitForText('Time left')],
};

export const notificationOffer: Scenario = {
  ...copying,
  phone: { ...copying.phone, permissions: { notifications: 'undetermined' } },
};

export const largeFigures: Scenario = {
  library: { videoByteSizes: [90e6, 60e6] },
  phone: {
    capacity: { totalBytes: 2e12, freeBytes: 412e9 },
    drive: {
      name: 'Alexandria’s SanDisk Extreme PRO Portable SSD (Family Archive 2019–2027)',
      totalBytes: 16e12,
    },
  },
  setUp: ({ services, holds }) => {
    repeatLibrary(services, 100_000);
    holds.hold('write', 1);
  },
  steps: [offload, waitForText(/of \d+,\d{3}\+? items$/)],
};

export const pausedByUser = interruptCopy(press('Pause'), 'You paused');

export const pausedDriveRemoved = interruptCopy(
  ({ controls }) => controls.drive.remove(),
  'Drive unplugged',
);

export const pausedBattery = interruptCopy(
  ({ controls }) => controls.battery.setStatus({ levelPct: 15, isCharging: false }),
  'Battery low',
);

export const pausedNetwork: Scenario = {
  computer: 'paired',
  setUp: ({ holds }) => holds.hold('upload', 6),
  steps: [
    press('Send to Mac'),
    waitForHold(),
    ({ controls, holds }) => {
      controls.network.configure({ isOnline: false });
      holds.release();
    },
    waitForText('Connection lost'),
  ],
};

export const pausedCapture: Scenario = {
  setUp: ({ holds }) => {
    holds.hold('write', 8);
    holds.hold('probe');
  },
  steps: [
    offload,
    waitForHold(),
    press('Hide'),
    press('Capture', { role: 'tab' }),
    waitForText('Measuring drive speed'),
    press('Dashboard', { role: 'tab' }),
    press(/^Paused/),
    waitForText('when you finish in Capture'),
  ],
};

/** Separate from the phone's lifecycle, whose `background` state covers the app with a Home Screen. */
const appLifecycle = createFakeLifecycle(() => undefined);

export const pausedBackground: Scenario = {
  ...interruptCopy(() => appLifecycle.controls.setState('background'), 'when you come back'),
  settings: { backgroundBackup: false },
  setUp: ({ services, holds }) => {
    appLifecycle.controls.setState('active');
    services.lifecycle = appLifecycle.lifecycle;
    holds.hold('write', 8);
  },
};

export const stopped: Scenario = {
  setUp: ({ services }) => failListing(services),
  steps: [offload, waitForText('Backup stopped')],
};

export const mediaBlocked: Scenario = {
  setUp: ({ driveDirectory }) => writeFileSync(join(driveDirectory, 'Media'), ''),
  steps: [offload, waitForText('A file named')],
};

export const confirmCancel = interruptCopy(press('Cancel'), 'Cancel this transfer?');

export const cancelledWithDeletionOffer: Scenario = {
  settings: { deleteAfterTransfer: true },
  setUp: holdCopy,
  steps: [
    offload,
    waitForText(/^[3-9] of 14 items$/),
    press('Cancel'),
    press('Cancel Transfer'),
    waitForText('Backup canceled'),
  ],
};

export const deleting: Scenario = {
  settings: { deleteAfterTransfer: true },
  phone: { prompts: { deletion: 'pending' } },
  steps: [offload, waitForText('Confirm the deletion')],
};

export const complete: Scenario = { steps: [offload, waitForText('safe to unplug')] };

export const nothingNew: Scenario = {
  setUp: ({ runEngine }) => runEngine(backUpLibrary),
  steps: [offload, waitForText('nothing new')],
};

export const recentlyDeleted: Scenario = {
  settings: { deleteAfterTransfer: true },
  steps: [offload, waitForText('Recently Deleted')],
};

export const deletionDeclined: Scenario = {
  settings: { deleteAfterTransfer: true },
  phone: { prompts: { deletion: 'decline' } },
  steps: [offload, waitForText('You chose not to delete')],
};

export const failures: Scenario = {
  library: { isPlain: true },
  setUp: ({ controls }) => {
    for (const assetId of controls.library.listAssetIds().slice(0, 5))
      controls.sources.setFault(assetId, 'error');
  },
  steps: [offload, waitForText('Backup incomplete')],
};

export const failureList: Scenario = {
  ...failures,
  steps: [offload, scrollToText('safe to unplug')],
};

export const everyNote: Scenario = {
  library: { cloudOnlyCount: 2 },
  phone: { ...notEnoughSpace.phone, permissions: { contacts: 'denied' } },
  steps: [press('Full Backup'), press('Copy What Fits'), waitForText('Contacts were left out')],
};
