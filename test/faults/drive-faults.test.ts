import { afterEach, beforeEach, describe, vi } from 'vitest';
import { createDriveTarget } from './drive-target';
import { testEveryCall } from './every-call';
import { MIXED_LIBRARY } from './scenario';

// With no timer firing, a seed determines the order of the calls.
beforeEach(() => void vi.useFakeTimers({ toNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => void vi.useRealTimers());

describe.each([
  { name: 'a new drive', hasEarlierBackup: false },
  { name: 'a drive with an earlier backup', hasEarlierBackup: true },
])('an offload with deletion to $name', ({ hasEarlierBackup }) => {
  testEveryCall({ createTarget: createDriveTarget, library: MIXED_LIBRARY, hasEarlierBackup }, 1);
});
