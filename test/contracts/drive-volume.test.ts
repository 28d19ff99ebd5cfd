import { tmpdir } from 'node:os';
import { describeDriveVolume } from './drive-volume';
import { VOLUME_IMPLEMENTATIONS } from './volume-implementations';

for (const implementation of VOLUME_IMPLEMENTATIONS) {
  describeDriveVolume(implementation, { directory: tmpdir(), hasSymbolicLinks: true });
}
