import { expect, it } from 'vitest';
import { formatComputerAddress, parseComputerAddress } from './address';
import { DEFAULT_PORT } from './constants';

it.each([
  [' 192.168.1.20 ', '192.168.1.20', DEFAULT_PORT],
  ['studio.local:9000', 'studio.local', 9000],
  ['fd00::1', 'fd00::1', DEFAULT_PORT],
  ['[fe80::1%en0]:9000', 'fe80::1%en0', 9000],
])('parses %j, and formats it so that it parses again', (text, host, port) => {
  expect(parseComputerAddress(text)).toEqual({ host, port });
  expect(parseComputerAddress(formatComputerAddress({ host, port }))).toEqual({ host, port });
});

it.each(['', 'a b', 'studio:0', 'studio:70000', 'studio:port', 'studio/path', 'user@studio'])(
  'refuses %j',
  (text) => {
    expect(parseComputerAddress(text)).toBeNull();
  },
);
