import { isBackupKind, type SessionKind, type TransferSession } from '@portside/core';
import { i18n } from '../i18n';
import { describeErrorCode } from '../i18n/error-messages';
import { formatBytes } from '../i18n/formatters';

/** The kinds of backup share their wording. */
export type SessionCategory = 'backup' | 'restore' | 'verify';

/** `partial` ran to its end without some items. `stopped` ended early with an error. */
export type SessionOutcome = 'completed' | 'partial' | 'stopped' | 'cancelled';

export function getSessionCategory(kind: SessionKind): SessionCategory {
  return isBackupKind(kind) ? 'backup' : kind;
}

export function getSessionOutcome(session: TransferSession): SessionOutcome {
  if (session.errorCode !== null) return 'stopped';
  if (session.state === 'cancelled') return 'cancelled';
  return session.itemsFailed + session.itemsLeftOut > 0 ? 'partial' : 'completed';
}

/** The headline of a session that has ended. */
export function describeOutcome(session: TransferSession): string {
  const category = getSessionCategory(session.kind);
  return i18n.t(`transfer:outcome.${category}.${getSessionOutcome(session)}`);
}

/** One sentence with the most important fact about a session that has ended. */
export function describeResult(session: TransferSession): string {
  const { errorCode, itemsFailed, itemsDone, bytesCopied } = session;
  const prefix = `transfer:result.${getSessionCategory(session.kind)}` as const;
  if (errorCode !== null) return describeErrorCode(errorCode);
  if (itemsFailed > 0) return i18n.t(`${prefix}.failed`, { count: itemsFailed });
  if (itemsDone > 0)
    return i18n.t(`${prefix}.done`, { count: itemsDone, size: formatBytes(bytesCopied) });
  const isCompleted = getSessionOutcome(session) === 'completed';
  return i18n.t(`${prefix}.${isCompleted ? 'unchanged' : 'nothing'}`);
}
