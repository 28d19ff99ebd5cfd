import { describe } from 'vitest';
import { createComputerTarget } from './computer-target';
import { testEveryCall } from './every-call';
import { IS_FULL_RUN, SMALL_LIBRARY } from './scenario';

/** Each run starts a server and flushes a real disk. */
const CALL_STRIDE = IS_FULL_RUN ? 1 : 12;

describe('an offload with deletion to a computer', () => {
  const scenario = { createTarget: createComputerTarget, library: SMALL_LIBRARY };
  testEveryCall({ ...scenario, hasEarlierBackup: true }, CALL_STRIDE);
});
