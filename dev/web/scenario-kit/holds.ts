import { EventEmitter, once } from 'node:events';
import type { MountedVolume, Services } from '@portside/core';
import type { FakeControls } from '../../fakes';

/** Writing a file to the drive, Capture's speed probe, reading back, listing, uploading, importing. */
export type HeldOperation = 'write' | 'probe' | 'read' | 'list' | 'upload' | 'import';
export type Holds = ReturnType<typeof installHolds>;

/** Wraps members of `services`, so that a scenario can stop a transfer part-way. */
export function installHolds(services: Services, controls: FakeControls) {
  const { driveAccess, transport, photoLibrary } = services;
  const events = new EventEmitter().setMaxListeners(0);
  const remainingCallCounts = new Map<HeldOperation, number>();
  let heldCallCount = 0;

  function release(): void {
    remainingCallCounts.clear();
    events.emit('release');
  }
  // A held call has to fail when the drive is removed, as a running one does.
  driveAccess.subscribe(() => controls.drive.getState().isAttached || events.emit('release'));

  async function waitWhileHeld(operation: HeldOperation, signal?: AbortSignal): Promise<void> {
    const remainingCallCount = remainingCallCounts.get(operation);
    if (remainingCallCount === undefined || signal?.aborted) return;
    if (remainingCallCount > 0)
      return void remainingCallCounts.set(operation, remainingCallCount - 1);
    heldCallCount++;
    events.emit('hold');
    await Promise.race([once(events, 'release'), ...(signal ? [once(signal, 'abort')] : [])]);
    heldCallCount--;
  }

  function wrapVolume(volume: MountedVolume): MountedVolume {
    return {
      ...volume,
      async writeFile(source, path, options) {
        // The probe's `signal` is its timeout, which must not end the hold.
        if (source.kind === 'filler') await waitWhileHeld('probe');
        else if (source.kind !== 'text') await waitWhileHeld('write', options.signal);
        return volume.writeFile(source, path, options);
      },
      async hashFile(path, options) {
        await waitWhileHeld('read', options?.signal);
        return volume.hashFile(path, options);
      },
      async listDirectory(path) {
        await waitWhileHeld('list');
        return volume.listDirectory(path);
      },
    };
  }

  services.driveAccess = {
    ...driveAccess,
    async openVolume(bookmarks) {
      const volume = await driveAccess.openVolume(bookmarks);
      return volume && wrapVolume(volume);
    },
  };
  services.transport = {
    async sendRequest(request) {
      if (request.method === 'PUT') await waitWhileHeld('upload', request.signal);
      return transport.sendRequest(request);
    },
  };
  services.photoLibrary = {
    ...photoLibrary,
    async importAsset(request) {
      await waitWhileHeld('import');
      return photoLibrary.importAsset(request);
    },
  };

  return {
    /** Lets `afterCallCount` more calls of `operation` through. Later ones wait for `release`. */
    hold: (operation: HeldOperation, afterCallCount = 0) =>
      void remainingCallCounts.set(operation, afterCallCount),
    release,
    async waitUntilHeld(): Promise<void> {
      if (heldCallCount === 0) await once(events, 'hold');
    },
  };
}
