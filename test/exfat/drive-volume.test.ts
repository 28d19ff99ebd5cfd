import { describeDriveVolume } from '../contracts/drive-volume';
import { VOLUME_IMPLEMENTATIONS } from '../contracts/volume-implementations';
import { getExfatDirectory } from './exfat-directory';

for (const implementation of VOLUME_IMPLEMENTATIONS) {
  describeDriveVolume(implementation, { directory: getExfatDirectory(), hasSymbolicLinks: false });
}
