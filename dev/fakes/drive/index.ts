import { mkdirSync } from 'node:fs';
import { appendFile } from 'node:fs/promises';
import { resolve, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PortsideError, type DriveAccess } from '@portside/core';
import { createEmitter } from '../emitter';
import type { ShowPrompt } from '../prompts';
import type { OpenPhoneSource } from '../sources';
import { createMount, type Mount } from './mount';
import { DEFAULT_DRIVE_SETTINGS, type DriveSettings } from './settings';
import { getFileSize } from './space';
import { createFakeVolume } from './volume';

export interface FakeDriveOptions {
  /** The directory that `plug` attaches by default. */
  directory: string;
  settings: Partial<DriveSettings>;
  openSource: OpenPhoneSource;
  showPrompt: ShowPrompt;
  onChange: () => void;
}

export type FakeDrive = ReturnType<typeof createFakeDrive>['controls'];

/** A USB port, initially empty. A drive is a directory, and its bookmark is that directory. */
export function createFakeDrive(options: FakeDriveOptions) {
  const settings = { ...DEFAULT_DRIVE_SETTINGS, ...options.settings };
  const changes = createEmitter();
  changes.subscribe(options.onChange);
  let directory = resolve(options.directory);
  let mount: Mount | null = null;

  const driveAccess: DriveAccess = {
    async pickDrive() {
      const answer = await options.showPrompt({ kind: 'drivePicker' });
      if (answer === 'decline') return null;
      // Without a drive, the picker offers only the phone's own storage.
      if (!mount) throw new PortsideError('notExternalDrive', 'no drive is attached');
      return directory;
    },
    async openVolume(bookmarks) {
      if (!mount || (settings.requiresPick && !bookmarks.includes(directory))) return null;
      return createFakeVolume(mount, directory, options.openSource);
    },
    subscribe: changes.subscribe,
  };

  const controls = {
    getState: () => ({ ...settings, directory, isAttached: mount !== null }),
    configure(update: Partial<DriveSettings>) {
      Object.assign(settings, update);
      options.onChange();
    },
    /** Attaches the last directory, or `nextDirectory`, replacing any attached drive. */
    plug(nextDirectory?: string) {
      mount?.remove();
      directory = resolve(nextDirectory ?? directory);
      mkdirSync(directory, { recursive: true });
      mount = createMount(directory, settings);
      changes.emit();
    },
    /** Pulls the cable: calls in flight reject with `ioError`, and open volumes stay dead. */
    remove() {
      mount?.remove();
      mount = null;
      changes.emit();
    },
    /** Appends to a file on the drive, creating it, under the drive's speed and limits. */
    async appendBytes(fileUri: string, bytes: Uint8Array): Promise<void> {
      const filePath = fileURLToPath(fileUri);
      if (!mount || !filePath.startsWith(directory + sep)) {
        throw new PortsideError('ioError', `fileUri is not on an attached drive: ${fileUri}`);
      }
      const { runOperation, throttle, space } = mount;
      await runOperation('write', async (signal) => {
        await throttle.waitForTransfer(bytes.length, signal);
        space.allocate(getFileSize(filePath), bytes.length);
        await appendFile(filePath, bytes);
      });
    },
  };

  return { driveAccess, controls };
}
