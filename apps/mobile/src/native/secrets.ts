import type { SecretStorage } from '@portside/core';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { awaitLibraryCall } from './library-call';

/** The library keeps one item for each `service`, so the key is the service name. */
export function createSecretStorage(): SecretStorage {
  return {
    async getSecret(key) {
      const item = await awaitLibraryCall('Keychain read', getGenericPassword({ service: key }));
      return item === false ? null : item.password;
    },
    async setSecret(key, value) {
      // A background transfer needs the secret while the phone is locked.
      const options = { service: key, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
      await awaitLibraryCall('Keychain write', setGenericPassword(key, value, options));
    },
    async removeSecret(key) {
      await awaitLibraryCall('Keychain removal', resetGenericPassword({ service: key }));
    },
  };
}
