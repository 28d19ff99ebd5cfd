import { dirname, join } from 'node:path';
import { createFakePhone, type DriveSettings } from '@portside/dev/fakes';
import { createNodeVolume } from '@portside/node-volume';
import type { VolumeImplementation } from './drive-volume';

const nodeVolume: VolumeImplementation = {
  name: 'node-volume',
  openVolume: async ({ rootDirectory, documentsDirectory }) =>
    createNodeVolume({
      rootDirectory,
      openSource: (source) => ({
        filePath: join(documentsDirectory, source.kind === 'document' ? source.path : ''),
      }),
    }),
};

function createFakeDrive(name: string, drive: Partial<DriveSettings>): VolumeImplementation {
  return {
    name,
    async openVolume({ rootDirectory, documentsDirectory }) {
      const { services } = createFakePhone({
        stateDirectory: dirname(documentsDirectory),
        libraryDirectory: documentsDirectory,
        driveDirectory: rootDirectory,
        drive,
      });
      const volume = await services.driveAccess.openVolume([]);
      if (!volume) throw new Error(`no volume for ${rootDirectory}`);
      return volume;
    },
  };
}

export const VOLUME_IMPLEMENTATIONS = [
  nodeVolume,
  createFakeDrive('fake drive', {}),
  createFakeDrive('fake drive without limits', { totalBytes: null }),
  createFakeDrive('throttled, case-insensitive fake drive', {
    bytesPerSecond: 1e9,
    latencyMs: 1,
    isCaseSensitive: false,
  }),
];
