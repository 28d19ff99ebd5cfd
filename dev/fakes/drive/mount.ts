import { PortsideError } from '@portside/core';
import { toPortsideError } from '@portside/node-volume';
import { sleep } from '../sleep';
import type { DriveSettings } from './settings';
import { createSpaceAccount } from './space';
import { createThrottle } from './throttle';

export type Mount = ReturnType<typeof createMount>;

/** The time from one plug to the next removal. Every operation on the drive runs through it. */
export function createMount(directory: string, settings: DriveSettings) {
  const operations = new Set<AbortController>();
  let isRemoved = false;

  function assertAttached() {
    // iOS has no error for a removed drive, so the app has to work that out from an I/O error.
    if (isRemoved) throw new PortsideError('ioError', `device is not attached: ${directory}`);
  }

  /** `operation`'s signal aborts when `signal` does, and when the drive is removed. */
  async function runOperation<Result>(
    access: 'read' | 'write',
    operation: (signal: AbortSignal) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    const controller = new AbortController();
    const abort = () => controller.abort();
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    operations.add(controller);
    try {
      await sleep(settings.latencyMs, controller.signal);
      assertAttached();
      if (access === 'write' && settings.isReadOnly) {
        throw new PortsideError('readOnly', `drive is read-only: ${directory}`);
      }
      const result = await operation(controller.signal);
      assertAttached();
      return result;
    } catch (error) {
      assertAttached();
      throw toPortsideError(error);
    } finally {
      operations.delete(controller);
      signal?.removeEventListener('abort', abort);
    }
  }

  return {
    directory,
    settings,
    space: createSpaceAccount(directory, settings),
    throttle: createThrottle(settings),
    runOperation,
    remove() {
      isRemoved = true;
      for (const controller of operations) controller.abort();
    },
  };
}
