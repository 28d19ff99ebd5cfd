import type { Sharing } from '@portside/core';
import Share from 'react-native-share';
import { awaitLibraryCall } from './library-call';

export function createSharing(): Sharing {
  return {
    async shareFiles(fileUris) {
      // The library never settles its promise when there is nothing to share.
      if (fileUris.length === 0) return;
      const options = { urls: [...fileUris], failOnCancel: false };
      await awaitLibraryCall('Share.open', Share.open(options));
    },
  };
}
