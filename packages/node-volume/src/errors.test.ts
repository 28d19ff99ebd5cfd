import { expect, it } from 'vitest';
import { toPortsideError } from './errors';

const createSystemError = (code) => Object.assign(new Error(code), { code, syscall: 'read' });

it('reports a failed system call as a failure of the disk', () => {
  expect(toPortsideError(createSystemError('EIO')).code).toBe('ioError');
});

it.each([new RangeError('could not allocate memory'), createSystemError('EMFILE')])(
  'does not report %s as a failure of the disk',
  (error) => {
    expect(toPortsideError(error).code).toBe('unknown');
  },
);
