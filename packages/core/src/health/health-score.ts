const STALE_BACKUP_MS = 7 * 86_400_000;

export interface HealthInputs {
  /** Assets on the phone, apart from those that are only in iCloud and have no backup. */
  assetCount: number;
  notBackedUpCount: number;
  /** Targets that hold at least one verified backup. */
  targetCount: number;
  lastBackupAt: number | null;
  hasLastBackupFailed: boolean;
}

export interface HealthReason {
  code: 'nothingBackedUp' | 'notBackedUp' | 'staleBackup' | 'lastSessionFailed' | 'singleTarget';
  /** The deduction. */
  points: number;
}

export interface HealthScore {
  value: number;
  reasons: HealthReason[];
}

export function computeHealthScore(inputs: HealthInputs, now: number): HealthScore {
  const { assetCount, notBackedUpCount, targetCount, lastBackupAt } = inputs;
  if (targetCount === 0) return { value: 0, reasons: [{ code: 'nothingBackedUp', points: 100 }] };

  const reasons: HealthReason[] = [];
  if (notBackedUpCount > 0) {
    // At least one point, so that 100 always means that everything is backed up.
    const points = Math.max(1, Math.round((40 * notBackedUpCount) / assetCount));
    reasons.push({ code: 'notBackedUp', points });
  }
  if (lastBackupAt === null || now - lastBackupAt > STALE_BACKUP_MS) {
    reasons.push({ code: 'staleBackup', points: 20 });
  }
  if (inputs.hasLastBackupFailed) reasons.push({ code: 'lastSessionFailed', points: 10 });
  if (targetCount === 1) reasons.push({ code: 'singleTarget', points: 10 });
  const deduction = reasons.reduce((total, reason) => total + reason.points, 0);
  return { value: Math.max(0, 100 - deduction), reasons };
}
