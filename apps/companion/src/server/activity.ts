import type { PhoneSummary, TransferActivity } from '../state';

/** A phone that is silent for this long is no longer shown as sending. */
const ACTIVITY_TIMEOUT_MS = 5000;
const SPEED_INTERVAL_MS = 1000;

type FileProgress = TransferActivity['currentFile'];

interface Run {
  transfer: Omit<TransferActivity, 'isChecking'>;
  updatedAt: number;
  workCount: number;
  speedSample: { time: number; receivedBytes: number };
}

export type Activity = ReturnType<typeof createActivity>;

/** Live progress for the window. */
export function createActivity(getTime: () => number) {
  const runs = new Map<string, Run>();

  function isActive({ workCount, updatedAt }: Run): boolean {
    return workCount > 0 || getTime() - updatedAt < ACTIVITY_TIMEOUT_MS;
  }

  function getRun({ id: phoneId, name: phoneName }: PhoneSummary, currentFile: FileProgress): Run {
    const currentRun = runs.get(phoneId);
    if (currentRun && isActive(currentRun)) return currentRun;
    const time = getTime();
    const counts = { storedFileCount: 0, receivedBytes: 0, bytesPerSecond: 0 };
    const transfer = { phoneId, phoneName, currentFile, ...counts };
    const run = {
      transfer,
      updatedAt: time,
      workCount: 0,
      speedSample: { time, receivedBytes: 0 },
    };
    runs.set(phoneId, run);
    return run;
  }

  function updateSpeed(run: Run): TransferActivity {
    const { transfer, speedSample } = run;
    const time = getTime();
    if (time - speedSample.time >= SPEED_INTERVAL_MS) {
      const byteCount = transfer.receivedBytes - speedSample.receivedBytes;
      transfer.bytesPerSecond = Math.round((byteCount * 1000) / (time - speedSample.time));
      run.speedSample = { time, receivedBytes: transfer.receivedBytes };
    }
    return { ...transfer, isChecking: run.workCount > 0 };
  }

  return {
    addBytes(phone: PhoneSummary, file: FileProgress, byteCount: number): void {
      const run = getRun(phone, file);
      const { transfer } = run;
      file.receivedBytes += byteCount;
      transfer.receivedBytes += byteCount;
      run.updatedAt = getTime();
      // Of two files that arrive together the larger is shown, so that the name does not flicker.
      const { byteSize, receivedBytes } = transfer.currentFile;
      if (receivedBytes === byteSize || file.byteSize >= byteSize) transfer.currentFile = file;
    },

    addStoredFiles(phone: PhoneSummary, fileCount: number): void {
      const run = runs.get(phone.id);
      if (!run || fileCount === 0) return;
      run.transfer.storedFileCount += fileCount;
      run.updatedAt = getTime();
    },

    /** Keeps a phone that is sending shown as such during work in which no byte arrives. */
    async trackWork<Result>(phone: PhoneSummary, work: () => Promise<Result>): Promise<Result> {
      const run = runs.get(phone.id);
      if (!run || !isActive(run)) return work();
      run.workCount += 1;
      return work().finally(() => (run.workCount -= 1));
    },

    listTransfers: (): TransferActivity[] => [...runs.values()].filter(isActive).map(updateSpeed),
  };
}
