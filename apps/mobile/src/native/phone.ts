import type { PhoneInfo } from '@portside/core';
import { getFreeDiskStorage, getModel, getTotalDiskCapacity } from 'react-native-device-info';

export function createPhoneInfo(): PhoneInfo {
  return {
    // Since iOS 16 the device name is "iPhone" for every phone, so the model says more.
    getName: async () => getModel(),
    async getCapacity() {
      // 'important' counts purgeable space as free, as the Settings app does.
      const [totalBytes, freeBytes] = await Promise.all([
        getTotalDiskCapacity(),
        getFreeDiskStorage('important'),
      ]);
      return { totalBytes, freeBytes };
    },
  };
}
