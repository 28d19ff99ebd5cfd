import {
  press,
  type Scenario,
  type ScenarioContext,
  scrollToText,
  waitForHold,
  waitForText,
} from '../scenario-kit';

const openScreen = press('Settings', { role: 'tab' });
const scrollToEnd = scrollToText('Portside collects nothing');
const LONG_DRIVE_NAME = 'Family Archive 2019–2026 (Samsung T9 Portable SSD)';

function addAbsentDrive({ runEngine }: ScenarioContext): Promise<void> {
  return runEngine(({ drives }) =>
    drives.savedDrives.setState({
      absent: {
        id: 'absent',
        name: LONG_DRIVE_NAME,
        totalBytes: 8e12,
        freeBytes: 3.2e12,
        lastSeenAt: Date.now() - 400 * 86_400_000,
        bookmark: 'absent',
        isKnown: true,
        lastCheckedAt: null,
      },
    }),
  );
}

export const defaults: Scenario = {
  drive: 'none',
  settings: { autoBackupOnConnect: true },
  steps: [openScreen, waitForText('Delete After Transfer')],
};

export const confirmDeletion: Scenario = {
  steps: [openScreen, press('Delete After Transfer'), waitForText('after each backup?')],
};

export const keepOnPhone: Scenario = {
  settings: { deleteAfterTransfer: true, keepOnPhone: { favorites: true, recentDayCount: 90 } },
  steps: [openScreen, press('Keep on iPhone'), waitForText('Recent Items')],
};

export const contactsDenied: Scenario = {
  phone: { permissions: { contacts: 'denied' } },
  steps: [openScreen, scrollToText('Contacts access is off')],
};

export const videoQuality: Scenario = {
  steps: [openScreen, press('4K'), scrollToText('Needs a drive')],
};

export const savedDrives: Scenario = { setUp: addAbsentDrive, steps: [openScreen, scrollToEnd] };

export const noDrives: Scenario = { drive: 'none', steps: [openScreen, scrollToEnd] };

export const confirmForget: Scenario = {
  setUp: addAbsentDrive,
  steps: [openScreen, press(LONG_DRIVE_NAME), waitForText('Forget this drive?')],
};

export const driveInUse: Scenario = {
  setUp: ({ holds }) => holds.hold('write', 4),
  steps: [
    press('Offload Now'),
    waitForHold(),
    press('Hide'),
    openScreen,
    press('Connected'),
    waitForText('Forget this drive?'),
  ],
};

export const confirmReset: Scenario = {
  steps: [openScreen, press('Reset App Data'), waitForText('Reset app data?')],
};
