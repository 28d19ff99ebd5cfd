import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { isBackupKind, type TransferSession } from '../model/records';

export const HISTORY_CHART_DAY_COUNT = 30;

export interface HistoryTotals {
  bytesBackedUp: number;
  bytesFreed: number;
  sessionCount: number;
}

export interface SessionDay {
  /** The first instant of the day, in the phone's time zone. */
  dayStart: number;
  sessions: TransferSession[];
}

export interface DailyBytes {
  dayStart: number;
  byteCount: number;
}

/** A restore or a drive check also counts `bytesCopied`, but backs nothing up. */
function sumBytesBackedUp(sessions: readonly TransferSession[]): number {
  return sessions
    .filter((session) => isBackupKind(session.kind))
    .reduce((total, session) => total + session.bytesCopied, 0);
}

function getDayStart(timestamp: number): number {
  return startOfDay(timestamp).getTime();
}

export function computeHistoryTotals(sessions: readonly TransferSession[]): HistoryTotals {
  return {
    bytesBackedUp: sumBytesBackedUp(sessions),
    bytesFreed: sessions.reduce((total, session) => total + session.bytesFreed, 0),
    sessionCount: sessions.length,
  };
}

/** Days and their sessions are newest first. A session belongs to the local day of `startedAt`. */
export function groupSessionsByDay(sessions: readonly TransferSession[]): SessionDay[] {
  const days: SessionDay[] = [];
  for (const session of [...sessions].sort((left, right) => right.startedAt - left.startedAt)) {
    const dayStart = getDayStart(session.startedAt);
    const currentDay = days[days.length - 1];
    if (currentDay?.dayStart === dayStart) currentDay.sessions.push(session);
    else days.push({ dayStart, sessions: [session] });
  }
  return days;
}

/** One entry for each of the last `HISTORY_CHART_DAY_COUNT` calendar days, ending with `now`'s. */
export function computeDailyBytes(sessions: readonly TransferSession[], now: number): DailyBytes[] {
  const sessionsByDay = new Map(
    groupSessionsByDay(sessions).map((day) => [day.dayStart, day.sessions]),
  );
  return Array.from({ length: HISTORY_CHART_DAY_COUNT }, (_, index) => {
    const dayStart = getDayStart(subDays(now, HISTORY_CHART_DAY_COUNT - 1 - index).getTime());
    return { dayStart, byteCount: sumBytesBackedUp(sessionsByDay.get(dayStart) ?? []) };
  });
}
