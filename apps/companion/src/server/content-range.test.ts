import { expect, it } from 'vitest';
import { parseUploadOffset } from './content-range';

it('refuses a body of unknown length', () => {
  expect(() => parseUploadOffset({}, 10)).toThrow('Content-Length is missing');
});

it('reads offsets beyond 4 GiB', () => {
  const headers = {
    'content-length': '10',
    'content-range': 'bytes 19999999990-19999999999/20000000000',
  };
  expect(parseUploadOffset(headers, 20e9)).toBe(19_999_999_990);
});
