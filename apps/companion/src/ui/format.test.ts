import { expect, it } from 'vitest';
import { formatBytes, formatCountdown } from './format';

it.each([
  [0, '0 B'],
  [999, '999 B'],
  [999_999, '1 MB'],
  [48_211_904, '48.2 MB'],
  [2e12, '2 TB'],
])('formats %d bytes as %s', (byteCount, text) => {
  expect(formatBytes(byteCount)).toBe(text);
});

it.each([
  [600_000, '10:00'],
  [61_000, '1:01'],
  [1, '0:01'],
])('formats %d ms as %s', (remainingMs, text) => {
  expect(formatCountdown(remainingMs)).toBe(text);
});
