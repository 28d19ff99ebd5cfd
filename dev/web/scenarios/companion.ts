import { createNodeVolume } from '@portside/node-volume';
import { press, type Scenario, waitForHold, waitForText } from '../scenario-kit';

const sendLibrary = [press('Send to Mac'), waitForText('Backup complete')];

export const waiting: Scenario = { companionPage: { expectedText: 'Waiting for your iPhone' } };

export const pin: Scenario = {
  steps: [press('Pair a Computer'), press('MacBook Pro'), waitForText('Enter the PIN')],
  companionPage: { expectedText: 'wants to pair' },
};

export const receiving: Scenario = {
  computer: 'paired',
  setUp: ({ holds }) => holds.hold('upload', 6),
  steps: [press('Send to Mac'), waitForHold()],
  companionPage: { expectedText: 'Receiving from' },
};

export const receivedFiles: Scenario = {
  computer: 'paired',
  steps: sendLibrary,
  companionPage: { tabName: 'Received', expectedText: 'IMG_' },
};

export const pairedPhones: Scenario = {
  computer: 'paired',
  companionPage: { tabName: 'iPhones', expectedText: 'Pair another iPhone' },
};

export const lowDisk: Scenario = {
  computer: 'paired',
  companion: {
    createVolume(options) {
      const volume = createNodeVolume(options);
      return { ...volume, getInfo: async () => ({ ...(await volume.getInfo()), freeBytes: 9e8 }) };
    },
  },
  companionPage: { expectedText: 'This disk is almost full' },
};
