import type { AppLifecycle, DriveAccess } from '@portside/core';
import { NativeDrive } from 'portside-native';
import { createMountedVolume } from './mounted-volume';
import { callNative } from './native-call';

const POLL_INTERVAL_MS = 1500;

export function createDriveAccess(lifecycle: AppLifecycle): DriveAccess {
  return {
    pickDrive: () => callNative(() => NativeDrive.pickDrive()),

    async openVolume(bookmarks) {
      const opened = await callNative(() => NativeDrive.openVolume(bookmarks));
      return opened && createMountedVolume(opened);
    },

    // iOS has no mount event, so the listener polls while the app is visible.
    subscribe(listener) {
      let timer: ReturnType<typeof setInterval> | null = null;
      function setPolling(isPolling: boolean) {
        if (timer !== null) clearInterval(timer);
        timer = isPolling ? setInterval(listener, POLL_INTERVAL_MS) : null;
      }

      setPolling(lifecycle.getState() !== 'background');
      const unsubscribe = lifecycle.subscribe((state) => {
        setPolling(state !== 'background');
        if (state === 'active') listener();
      });
      return () => {
        unsubscribe();
        setPolling(false);
      };
    },
  };
}
