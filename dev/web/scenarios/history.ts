import type { Engine, TransferSession } from '@portside/core';
import {
  backUpLibrary,
  press,
  type Scenario,
  scrollToText,
  swipeLeft,
  waitForDuration,
  waitForHold,
  waitForText,
} from '../scenario-kit';

const HOUR_MS = 3_600_000;

interface SeededSession extends Partial<TransferSession> {
  ageHours: number;
}

/** Adds a completed backup to History, with `fields` in place of its defaults. Returns its id. */
function seedSession(engine: Engine, { ageHours, ...fields }: SeededSession): string {
  const { itemsDone = 0, itemsFailed = 0, itemsSkipped = 0, bytesCopied = 0 } = fields;
  const startedAt = Date.now() - ageHours * HOUR_MS;
  const [drive] = Object.values(engine.drives.savedDrives.getState());
  const id = `seeded-${ageHours}`;
  engine.history.saveSession({
    id,
    kind: 'offload',
    targetId: drive?.id ?? 'absent',
    targetType: 'drive',
    targetName: drive?.name ?? 'Samsung T7',
    state: itemsFailed > 0 ? 'failed' : 'completed',
    pauseReason: 'none',
    errorCode: null,
    startedAt,
    endedAt: startedAt + bytesCopied / 60_000,
    itemsTotal: itemsDone + itemsFailed + itemsSkipped,
    itemsDone,
    itemsSkipped,
    itemsFailed,
    itemsCloudOnly: 0,
    itemsLeftOut: 0,
    itemsDeleted: 0,
    bytesTotal: bytesCopied,
    bytesDone: bytesCopied,
    bytesCopied,
    bytesFreed: 0,
    notes: [],
    ...fields,
  });
  return id;
}

const openScreen = press('History', { role: 'tab' });
const openOffload = [openScreen, press(/^Offload,/)];
const computer = { kind: 'mac', targetType: 'computer', targetName: 'MacBook Pro' } as const;

const MONTH_OF_SESSIONS: SeededSession[] = [
  { ageHours: 0.2, itemsDone: 214, bytesCopied: 3.4e9, itemsDeleted: 214, bytesFreed: 3.4e9 },
  { ageHours: 0.5, ...computer, itemsDone: 86, bytesCopied: 1.2e9 },
  { ageHours: 26, kind: 'full', itemsDone: 412, itemsFailed: 2, bytesCopied: 6.1e9 },
  { ageHours: 27, kind: 'panic', itemsDone: 6, bytesCopied: 5e9, itemsDeleted: 6, bytesFreed: 5e9 },
  { ageHours: 74, kind: 'auto', endedAt: null, state: 'running', itemsDone: 9, bytesCopied: 4e8 },
  { ageHours: 75, state: 'cancelled', itemsDone: 31, bytesCopied: 9e8 },
  { ageHours: 76, ...computer, state: 'failed', errorCode: 'notPaired' },
  { ageHours: 77, kind: 'verify', itemsDone: 4810, itemsFailed: 1, bytesCopied: 61e9 },
  { ageHours: 78, kind: 'restore', itemsDone: 120, bytesCopied: 7e8 },
  { ageHours: 79, itemsSkipped: 4120 },
  ...[2.2, 0.6, 4.3, 1.1, 7.8, 0.9, 3.1, 14, 2.6].map((gigabyteCount, index) => ({
    ageHours: 130 + index * 67,
    itemsDone: Math.round(gigabyteCount * 90),
    bytesCopied: gigabyteCount * 1e9,
  })),
];

const seedMonth: Scenario['setUp'] = ({ runEngine }) =>
  runEngine((engine) => MONTH_OF_SESSIONS.forEach((session) => seedSession(engine, session)));

async function seedLargeSession(engine: Engine): Promise<void> {
  const itemCount = 50_000;
  const sessionId = seedSession(engine, {
    ageHours: 0.1,
    targetName: 'Family Archive 2019–2026 (Samsung T9 Portable SSD)',
    itemsDone: itemCount,
    itemsSkipped: 104_310,
    itemsCloudOnly: 1204,
    itemsDeleted: itemCount,
    bytesCopied: 12.4e12,
    bytesFreed: 12.4e12,
  });
  const itemLog = engine.history.createItemLog(sessionId);
  for (let index = 0; index < itemCount; index++) {
    const name = `Summer holiday in the mountains, day ${index + 1}.MOV`;
    const item = { id: name, assetId: null, name, byteSize: 248e6 };
    itemLog.set(name, { ...item, state: 'verified', errorCode: null });
  }
  await itemLog.flush();
}

export const empty: Scenario = { steps: [openScreen, waitForText('will appear here')] };

export const totalsAndChart: Scenario = {
  setUp: seedMonth,
  steps: [openScreen, waitForText('Last 30 days')],
};

export const sessionStates: Scenario = {
  setUp: seedMonth,
  steps: [openScreen, scrollToText('Panic Mode'), scrollToText('Canceled')],
};

export const swipeToDelete: Scenario = {
  isSizeDependent: true,
  setUp: seedMonth,
  steps: [openScreen, swipeLeft(/^Offload,/), waitForDuration(600)],
};

export const running: Scenario = {
  setUp: ({ holds }) => holds.hold('write', 4),
  steps: [
    press('Offload Now'),
    waitForHold(),
    press('Hide'),
    openScreen,
    waitForText('In progress'),
  ],
};

export const detailPaused: Scenario = {
  setUp: ({ controls }) => controls.battery.setStatus({ levelPct: 15, isCharging: false }),
  steps: [press('Offload Now'), press('Hide'), ...openOffload, waitForText('when it finishes')],
};

export const detail: Scenario = {
  setUp: ({ runEngine }) => runEngine(backUpLibrary),
  steps: [...openOffload, waitForText('Copied and checked')],
};

export const detailFailures: Scenario = {
  library: { isPlain: true },
  setUp: ({ runEngine, controls }) =>
    runEngine(async (engine) => {
      controls.sources.setFault('IMG_4033.JPG', 'error');
      controls.sources.setFault('IMG_4034.JPG', 'truncate');
      await backUpLibrary(engine);
    }),
  steps: [...openOffload, waitForText('Couldn’t be copied')],
};

export const detailInterrupted: Scenario = {
  setUp: seedMonth,
  steps: [
    openScreen,
    scrollToText('Panic Mode'),
    press('Interrupted'),
    waitForText('was interrupted'),
  ],
};

export const largeTotals: Scenario = {
  setUp: ({ runEngine }) => runEngine(seedLargeSession),
  steps: [openScreen, waitForText('Last 30 days')],
};

export const detailLarge: Scenario = {
  setUp: largeTotals.setUp,
  steps: [...openOffload, waitForText('Copied and checked')],
};

export const confirmDelete: Scenario = {
  setUp: detail.setUp,
  steps: [...openOffload, press('Delete Record'), waitForText('Delete this record?')],
};

export const swipedLastRecord: Scenario = {
  setUp: ({ runEngine }) => runEngine((engine) => seedSession(engine, { ageHours: 1 })),
  steps: [
    openScreen,
    swipeLeft(/^Offload,/),
    waitForDuration(600),
    press('Delete'),
    waitForText('will appear here'),
  ],
};

export const itemsUnreadable: Scenario = {
  async setUp({ runEngine, services }) {
    await runEngine(backUpLibrary);
    const { storage } = services;
    services.storage = {
      ...storage,
      getItem: (key) =>
        key.startsWith('items/')
          ? Promise.reject(new Error(`injected read fault for key ${key}`))
          : storage.getItem(key),
    };
  },
  steps: [...openOffload, waitForText('couldn’t be opened')],
};
