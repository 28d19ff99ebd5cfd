import {
  isSessionReportable,
  type Engine,
  type TransferSession,
  type Unsubscribe,
} from '@portside/core';
import { i18n } from '../i18n';
import { describeOutcome, describeResult, getSessionOutcome } from './session-messages';

const HAPTIC_BY_OUTCOME = { completed: 'success', partial: 'warning', stopped: 'error' } as const;

/**
 * Signals the end of each session: by haptics in the foreground, and by a notification outside it.
 * This is not a hook, because a background launch renders no screen.
 */
export function watchSessionEnd({ sessions, backups, services }: Engine): Unsubscribe {
  function postNotification(session: TransferSession): Promise<void> {
    const sentences = [describeResult(session)];
    if (backups.pendingDeletion.store.getState().pending)
      sentences.push(i18n.t('transfer:pendingDeletion.notification'));
    const title = describeOutcome(session);
    return services.notifications.post({ title, body: sentences.join(' ') });
  }

  return sessions.store.subscribe(({ progress }) => {
    if (!progress?.session.endedAt) return;
    const { session, isUserInitiated } = progress;
    const outcome = getSessionOutcome(session);
    if (outcome === 'cancelled' || !isSessionReportable(session, isUserInitiated)) return;
    if (services.lifecycle.getState() === 'active')
      services.haptics.trigger(HAPTIC_BY_OUTCOME[outcome]);
    else postNotification(session).catch(services.logError);
  });
}
