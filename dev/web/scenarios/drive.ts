import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { checkDrive } from '@portside/core';
import {
  longPress,
  press,
  type Scenario,
  type ScenarioContext,
  scrollToText,
  type Step,
  waitForDuration,
  waitForHold,
  waitForText,
} from '../scenario-kit';
import {
  backUpIntoOneMonth,
  BROWSING_LIBRARY,
  damageBackup,
  OPEN_DRIVE_TAB,
  OPEN_MONTH,
  writeDriveFile,
} from '../scenario-kit/drive-browsing';

const waitForThumbnails = waitForDuration(1500);

async function fillDrive(context: ScenarioContext) {
  await backUpIntoOneMonth(context);
  await writeDriveFile(context, 'Contacts/contacts-2026-05-24.vcf', Buffer.alloc(240_000));
  await writeDriveFile(context, 'Files/Boarding pass.pdf', Buffer.alloc(180_000));
}

async function findDamage(context: ScenarioContext, removedAssetIds: string[]) {
  await fillDrive(context);
  await damageBackup(context);
  context.controls.library.removeAssets(removedAssetIds);
  await context.runEngine((engine) =>
    Promise.all(
      Object.keys(engine.drives.savedDrives.getState()).map((id) => checkDrive(engine, id)),
    ),
  );
}

const backedUp: Scenario = {
  library: BROWSING_LIBRARY,
  phone: { drive: { totalBytes: 500e6 } },
  setUp: fillDrive,
};

export const noDrive: Scenario = {
  drive: 'none',
  steps: [OPEN_DRIVE_TAB, waitForText('Plug in a USB-C drive to browse')],
};

export const newerFormat: Scenario = {
  setUp: (context) =>
    writeDriveFile(context, '.portside/drive.json', '{"formatVersion":99,"driveId":"future"}'),
  steps: [OPEN_DRIVE_TAB, waitForText('This drive can’t be used')],
};

export const empty: Scenario = { steps: [OPEN_DRIVE_TAB, waitForText('Nothing on this drive')] };

export const root: Scenario = { ...backedUp, steps: [OPEN_DRIVE_TAB, waitForText('Videos')] };

export const loading: Scenario = {
  ...backedUp,
  steps: [
    OPEN_DRIVE_TAB,
    waitForText('Backed-up photos'),
    ({ holds }) => holds.hold('list'),
    press(/^Media/),
    waitForText('Reading the drive'),
  ],
};

export const months: Scenario = {
  setUp: async (context) => {
    await backUpIntoOneMonth(context);
    for (const month of ['01', '02', '03', '04']) {
      await mkdir(join(context.driveDirectory, 'Media/2026', month));
    }
  },
  steps: [OPEN_DRIVE_TAB, press(/^Media/), press('2026'), waitForText('May 2026')],
};

export const emptyDirectory: Scenario = {
  setUp: ({ driveDirectory }) => mkdir(join(driveDirectory, 'Lisbon')),
  steps: [OPEN_DRIVE_TAB, press('Lisbon'), waitForText('This folder is empty')],
};

export const missingDirectory: Scenario = {
  ...emptyDirectory,
  steps: [
    OPEN_DRIVE_TAB,
    waitForText('Lisbon'),
    ({ driveDirectory }) => rm(join(driveDirectory, 'Lisbon'), { recursive: true }),
    press('Lisbon'),
    waitForText('This folder couldn’t be opened'),
  ],
};

export const grid: Scenario = { ...backedUp, steps: [...OPEN_MONTH, waitForThumbnails] };

export const list: Scenario = {
  ...backedUp,
  steps: [...OPEN_MONTH, press('Show as List'), waitForText('IMG_4042'), waitForThumbnails],
};

export const selection: Scenario = {
  ...backedUp,
  steps: [
    ...OPEN_MONTH,
    longPress('IMG_4042'),
    press('IMG_4040'),
    waitForText('2 selected'),
    waitForThumbnails,
  ],
};

export const confirmRestore: Scenario = {
  ...backedUp,
  steps: [...OPEN_MONTH, press('Restore Folder'), waitForText('Restore this folder?')],
};

const offloaded: Scenario = {
  library: BROWSING_LIBRARY,
  setUp: (context) => backUpIntoOneMonth(context, { deletion: 'always', includesFavorites: true }),
};
const startRestore = [OPEN_DRIVE_TAB, press('Restore All'), press('Restore')];

export const restoring: Scenario = {
  ...offloaded,
  steps: [
    ({ holds }) => holds.hold('import', 8),
    ...startRestore,
    waitForHold(),
    waitForText('Time left'),
  ],
};

export const restored: Scenario = {
  ...offloaded,
  steps: [...startRestore, waitForText('Restore complete')],
};

const startHeldCheck: Step[] = [
  OPEN_DRIVE_TAB,
  ({ holds }) => holds.hold('read', 12),
  press('Check Drive'),
  waitForHold(),
];

export const checking: Scenario = {
  ...backedUp,
  steps: [...startHeldCheck, waitForText('Time left')],
};

export const checkingWithSheetHidden: Scenario = {
  ...backedUp,
  steps: [...startHeldCheck, press('Hide'), waitForText(/^Checking \d+ of/)],
};

export const checked: Scenario = {
  ...backedUp,
  steps: [OPEN_DRIVE_TAB, press('Check Drive'), waitForText('Check complete')],
};

export const checkFoundProblems: Scenario = {
  ...backedUp,
  setUp: async (context) => {
    await fillDrive(context);
    await damageBackup(context);
  },
  steps: [OPEN_DRIVE_TAB, press('Check Drive'), waitForText('Check found problems')],
};

export const damageFound: Scenario = {
  ...backedUp,
  setUp: (context) => findDamage(context, []),
  steps: [OPEN_DRIVE_TAB, waitForText('3 files need attention')],
};

export const damageOnDashboard: Scenario = {
  ...damageFound,
  steps: [scrollToText('3 files need attention')],
};

export const damageList: Scenario = {
  ...backedUp,
  setUp: (context) => findDamage(context, ['IMG_4037.MOV']),
  steps: [OPEN_DRIVE_TAB, press('Review'), waitForText('Not on this iPhone')],
};

export const unplugged: Scenario = {
  ...backedUp,
  steps: [...OPEN_MONTH, ({ controls }) => controls.drive.remove(), waitForText('Drive unplugged')],
};
