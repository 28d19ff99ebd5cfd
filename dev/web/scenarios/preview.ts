import { press, type Scenario, type Step, waitForDuration, waitForText } from '../scenario-kit';
import {
  backUpIntoOneMonth,
  BROWSING_LIBRARY,
  OPEN_DRIVE_TAB,
  OPEN_MONTH,
  writeDriveFile,
} from '../scenario-kit/drive-browsing';

const backedUp: Scenario = {
  library: BROWSING_LIBRARY,
  setUp: (context) => backUpIntoOneMonth(context),
};

function openItem(name: string): Step[] {
  return [...OPEN_MONTH, press(name), waitForText(/^\d+ of 22$/), waitForDuration(1000)];
}

export const photo: Scenario = { ...backedUp, steps: openItem('IMG_4040') };

export const video: Scenario = { ...backedUp, steps: openItem('IMG_4037') };

export const otherFile: Scenario = {
  setUp: (context) => writeDriveFile(context, 'Boarding pass.pdf', Buffer.alloc(180_000)),
  steps: [OPEN_DRIVE_TAB, press('Boarding pass.pdf'), waitForText('No preview')],
};

export const unreadable: Scenario = {
  setUp: (context) => writeDriveFile(context, 'IMG_0007.JPG', Buffer.alloc(180_000)),
  steps: [OPEN_DRIVE_TAB, press('IMG_0007.JPG'), waitForText('This can’t be shown')],
};

export const confirmDelete: Scenario = {
  ...backedUp,
  steps: [...openItem('IMG_4042'), press('Delete from Drive'), waitForText('stays on your iPhone')],
};

export const onlyCopy: Scenario = {
  ...backedUp,
  setUp: (context) => backUpIntoOneMonth(context, { deletion: 'always', includesFavorites: true }),
  steps: [...openItem('IMG_4042'), press('Delete from Drive'), waitForText('the only copy')],
};

export const readOnly: Scenario = {
  ...backedUp,
  setUp: async (context) => {
    await backUpIntoOneMonth(context);
    context.controls.drive.configure({ isReadOnly: true });
  },
  steps: [...openItem('IMG_4042'), press('Delete from Drive'), waitForText('can’t be deleted')],
};

export const unplugged: Scenario = {
  ...backedUp,
  steps: [
    ...openItem('IMG_4042'),
    ({ controls }) => controls.drive.remove(),
    waitForText('to keep looking'),
  ],
};
