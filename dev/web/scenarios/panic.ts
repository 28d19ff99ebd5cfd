import { press, repeatLibrary, type Scenario, scrollToText, waitForText } from '../scenario-kit';

const openSheet = press('Panic Mode');
const fullPhone: Scenario = {
  library: { videoByteSizes: [2.4e9, 1.3e9, 870e6, 640e6, 310e6] },
  phone: { capacity: { totalBytes: 128e9, freeBytes: 640e6 } },
};

export const preview: Scenario = { ...fullPhone, steps: [openSheet, waitForText('Largest first')] };

export const warning: Scenario = {
  ...fullPhone,
  steps: [openSheet, press(/^Free \d/), waitForText('iCloud Photos')],
};

export const retryWarning: Scenario = {
  library: { isPlain: true, photoCount: 3, videoByteSizes: [] },
  setUp: ({ controls }) => {
    for (const assetId of controls.library.listAssetIds())
      controls.sources.setFault(assetId, 'error');
  },
  steps: [
    openSheet,
    press(/^Free \d/),
    press('Copy and Delete'),
    press('Retry'),
    waitForText('iCloud Photos'),
  ],
};

export const favoriteKept: Scenario = {
  library: { isPlain: true, photoCount: 3, videoByteSizes: [] },
  steps: [
    openSheet,
    press(/^Free \d/),
    ({ controls }) => {
      const [assetId = ''] = controls.library.listAssetIds();
      controls.library.editMetadata(assetId, { isFavorite: true });
    },
    press('Copy and Delete'),
    scrollToText('Marked as a favorite'),
  ],
};

export const noTarget: Scenario = { ...preview, drive: 'none' };

export const toComputer: Scenario = {
  ...fullPhone,
  drive: 'none',
  computer: 'paired',
  steps: [openSheet, waitForText('Copies to MacBook Pro')],
};

export const targetNotReachable: Scenario = { steps: [openSheet, waitForText('can be freed')] };

export const favoritesIncluded: Scenario = {
  steps: [openSheet, press('Include Favorites'), scrollToText('Favorite ·')],
};

export const nothingToRemove: Scenario = {
  library: { photoCount: 0, videoByteSizes: [] },
  steps: [openSheet, waitForText('nothing that Panic Mode can remove')],
};

export const measuring: Scenario = {
  setUp: ({ controls }) => controls.library.setLookupLatency(60_000),
  steps: [openSheet, waitForText('Still measuring')],
};

export const largeLibrary: Scenario = {
  setUp: ({ services }) => repeatLibrary(services, 100_000),
  steps: [openSheet, scrollToText('smaller items')],
};
