import type { CaptureOutcome } from '@portside/core';
import { i18n } from '../../i18n';
import { formatDuration } from '../../i18n/formatters';

export type OutcomeDescription =
  | { kind: 'saving' | 'saved'; title: string }
  | { kind: 'recovered' | 'stopped' | 'failed'; title: string; message: string };

const t = i18n.getFixedT(null, 'capture');

function describeFileState({ file, errorCode }: CaptureOutcome, hasDrive: boolean): string {
  if (file.fileState === 'discarded') return t('outcome.discarded');
  if (file.fileState === 'stored') {
    const duration = formatDuration(file.durationSec ?? 0);
    return t(file.status === 'saved' ? 'outcome.complete' : 'outcome.partial', { duration });
  }
  if (!hasDrive) return t('outcome.awaitingDrive');
  return t(errorCode ? 'outcome.failed' : 'outcome.pending');
}

/** The title says why the capture ended, and the message what became of its file. */
export function describeOutcome(outcome: CaptureOutcome, hasDrive: boolean): OutcomeDescription {
  const { file, errorCode } = outcome;
  const stopReason = file.stopReason ?? 'user';
  const isStored = file.fileState === 'stored';
  if (stopReason === 'user' && isStored) {
    return { kind: 'saved', title: t(`outcome.saved.${file.mediaType}`) };
  }
  if (stopReason === 'user' && file.fileState === 'pending' && hasDrive && !errorCode) {
    return { kind: 'saving', title: t('outcome.saving') };
  }
  const message = describeFileState(outcome, hasDrive);
  if (isStored && (stopReason === 'driveRemoved' || stopReason === 'appClosed')) {
    return { kind: 'recovered', title: t('outcome.recovered'), message };
  }
  const kind = errorCode && hasDrive ? 'failed' : 'stopped';
  return { kind, title: t(`outcome.titles.${stopReason}`), message };
}
