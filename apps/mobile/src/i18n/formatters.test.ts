import {
  formatBytes,
  formatClock,
  formatDay,
  formatDuration,
  formatEta,
  formatItemCount,
  formatPercent,
} from './formatters';

it.each([
  [0, '0 bytes'],
  [1, '1 byte'],
  [999, '999 bytes'],
  [1000, '1 KB'],
  [999_999, '1 MB'],
  [1.3e9, '1.3 GB'],
  [127.6e9, '128 GB'],
  [2e15, '2,000 TB'],
])('shows %d bytes in decimal units as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

it.each([
  [45, '45 sec'],
  [59.6, '1 min'],
  [3590, '1 hr'],
  [3900, '1 hr 5 min'],
])('shows a duration of %d s as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it('does not count down the seconds of an estimate', () => {
  expect([null, 12, 180].map(formatEta)).toEqual(['Estimating…', 'Under 1 min', '3 min']);
});

it('shows hours on a clock only when there are some', () => {
  expect([7.9, 600, 3723].map(formatClock)).toEqual(['0:07', '10:00', '1:02:03']);
});

it('shows 100% only for finished work', () => {
  expect([0.29, 0.999, 1].map(formatPercent)).toEqual(['29%', '99%', '100%']);
});

it('groups and pluralises a count of items', () => {
  expect([1, 100_000].map(formatItemCount)).toEqual(['1 item', '100,000 items']);
});

it('names a day by the local calendar', () => {
  const now = new Date(2026, 4, 14, 0, 5).getTime();
  const dates = [
    new Date(2026, 4, 14),
    new Date(2026, 4, 13, 23, 59),
    new Date(2026, 0, 2),
    new Date(2025, 0, 2),
  ];
  expect(dates.map((date) => formatDay(date.getTime(), now))).toEqual([
    'Today',
    'Yesterday',
    'Jan 2',
    'Jan 2, 2025',
  ]);
});
