import { setMaxListeners } from 'node:events';
import { PortsideError } from '@portside/core';
import { toPortsideError } from '@portside/node-volume';
import { sleep } from '../sleep';
import type { DriveSettings } from './settings';
import { createSpaceAccount } from './space';
import { createThrottle } from './throttle';

export type Mount = ReturnType<typeof createMount>;

/** The time from one plug to the next removal. Every operation on the drive runs through it. */
export function createMount(directory: string, settings: DriveSettings) {
  const removal = new AbortController();
  setMaxListeners(0, removal.signal);

  function assertAttached() {
    // iOS has no error for a removed drive, so the app has to work that out from an I/O error.
    if (removal.signal.aborted)
      throw new PortsideError('ioError', `device is not attached: ${directory}`);
  }

  async function runWhileAttached<Result>(
    access: 'read' | 'write',
    operation: (signal: AbortSignal) => Promise<Result>,
    signal: AbortSignal,
  ): Promise<Result> {
    try {
      await sleep(settings.latencyMs, signal);
      assertAttached();
      if (access === 'write' && settings.isReadOnly) {
        throw new PortsideError('readOnly', `drive is read-only: ${directory}`);
      }
      const result = await operation(signal);
      assertAttached();
      return result;
    } catch (error) {
      assertAttached();
      throw toPortsideError(error);
    }
  }

  /** `operation`'s signal aborts when `signal` does, and when the drive is removed. */
  async function runOperation<Result>(
    access: 'read' | 'write',
    operation: (signal: AbortSignal) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    if (!signal) return runWhileAttached(access, operation, removal.signal);
    const controller = new AbortController();
    const abort = () => controller.abort();
    if (signal.aborted) abort();
    signal.addEventListener('abort', abort);
    removal.signal.addEventListener('abort', abort);
    try {
      return await runWhileAttached(access, operation, controller.signal);
    } finally {
      signal.removeEventListener('abort', abort);
      removal.signal.removeEventListener('abort', abort);
    }
  }

  return {
    directory,
    settings,
    space: createSpaceAccount(directory, settings),
    throttle: createThrottle(settings),
    runOperation,
    remove: () => removal.abort(),
  };
}
