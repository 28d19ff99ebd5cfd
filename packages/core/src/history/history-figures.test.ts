import { afterEach, describe, expect, test, vi } from 'vitest';
import type { TransferSession } from '../model/records';
import { computeDailyBytes, computeHistoryTotals, groupSessionsByDay } from './history-figures';

function createSession(localTime: string, fields: Partial<TransferSession> = {}) {
  const startedAt = new Date(localTime).getTime();
  const defaults = { id: localTime, kind: 'offload', startedAt, bytesCopied: 1, bytesFreed: 0 };
  return { ...defaults, ...fields } as TransferSession;
}

function getDailyByteCounts(sessions: TransferSession[], localNow: string) {
  return computeDailyBytes(sessions, new Date(localNow).getTime()).map((day) => day.byteCount);
}

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('computeHistoryTotals', () => {
  test('an empty history has zero totals', () => {
    expect(computeHistoryTotals([])).toEqual({ bytesBackedUp: 0, bytesFreed: 0, sessionCount: 0 });
  });

  test('restores and drive checks count as sessions, but not as bytes backed up', () => {
    const totals = computeHistoryTotals([
      createSession('2026-05-01T10:00', { kind: 'panic', bytesCopied: 300, bytesFreed: 500 }),
      createSession('2026-05-02T10:00', { kind: 'mac', bytesCopied: 20, bytesFreed: 20 }),
      createSession('2026-05-03T10:00', { kind: 'restore', bytesCopied: 7000 }),
      createSession('2026-05-04T10:00', { kind: 'verify', bytesCopied: 9000 }),
    ]);
    expect(totals).toEqual({ bytesBackedUp: 320, bytesFreed: 520, sessionCount: 4 });
  });
});

describe('groupSessionsByDay', () => {
  test('days split at local midnight, and are newest first whatever the input order', () => {
    vi.stubEnv('TZ', 'Asia/Kolkata');
    const times = ['2026-05-02T00:01', '2026-05-01T23:59', '2026-05-02T18:00'];
    const days = groupSessionsByDay(times.map((time) => createSession(time)));
    expect(days.map((day) => day.sessions.map((session) => session.id))).toEqual([
      ['2026-05-02T18:00', '2026-05-02T00:01'],
      ['2026-05-01T23:59'],
    ]);
    expect(days[0]?.dayStart).toBe(Date.parse('2026-05-01T18:30Z'));
  });
});

describe('computeDailyBytes', () => {
  test('covers today and the 29 days before it, and nothing else', () => {
    const sessions = [
      createSession('2026-04-30T23:59', { bytesCopied: 1 }),
      createSession('2026-05-01T00:00', { bytesCopied: 2 }),
      createSession('2026-05-30T08:00', { bytesCopied: 4 }),
      createSession('2026-05-30T09:00', { bytesCopied: 8 }),
      createSession('2026-05-30T10:00', { bytesCopied: 16, kind: 'restore' }),
      createSession('2026-05-31T00:00', { bytesCopied: 32 }),
    ];
    expect(getDailyByteCounts(sessions, '2026-05-30T12:00')).toEqual([2, ...Array(28).fill(0), 12]);
  });

  test.each([
    ['a 23-hour day', 'America/New_York', '2026-03'],
    ['a 25-hour day', 'Europe/Berlin', '2026-10'],
    ['a day without a midnight', 'America/Santiago', '2026-09'],
    ['a half-hour change', 'Australia/Lord_Howe', '2026-04'],
  ])('each date keeps its own sessions across %s', (_name, timeZone, month) => {
    vi.stubEnv('TZ', timeZone);
    const dates = Array.from({ length: 30 }, (_, index) => index + 1);
    const sessions = dates.flatMap((date) =>
      ['00:10', '23:50'].map((time) =>
        createSession(`${month}-${String(date).padStart(2, '0')}T${time}`, { bytesCopied: date }),
      ),
    );
    const offsets = new Set(
      sessions.map(({ startedAt }) => new Date(startedAt).getTimezoneOffset()),
    );
    expect(offsets.size).toBe(2);
    for (const time of ['00:05', '23:55']) {
      expect(getDailyByteCounts(sessions, `${month}-30T${time}`)).toEqual(
        dates.map((date) => date * 2),
      );
    }
  });
});
