import { join } from 'node:path';
import { PortsideError, type KeyValueStorage, type SecretStorage } from '@portside/core';
import { openPersistentMap } from './persistent-map';

export function createFakeStorage(stateDirectory: string) {
  const items = openPersistentMap<string>(join(stateDirectory, 'storage.jsonl'));
  const keychain = openPersistentMap<string>(join(stateDirectory, 'secrets.jsonl'));
  let refusesWrites = false;

  function assertWritable(key: string) {
    if (refusesWrites) throw new PortsideError('phoneFull', `no space to store key ${key}`);
  }

  const storage: KeyValueStorage = {
    getAllKeys: async () => [...items.values.keys()],
    getItem: async (key) => items.values.get(key) ?? null,
    async setItem(key, value) {
      assertWritable(key);
      items.update([[key, value]]);
    },
    removeMany: async (keys) => items.update(keys.map((key) => [key, null])),
  };

  const secrets: SecretStorage = {
    getSecret: async (key) => keychain.values.get(key) ?? null,
    async setSecret(key, value) {
      assertWritable(key);
      keychain.update([[key, value]]);
    },
    removeSecret: async (key) => keychain.update([[key, null]]),
  };

  const controls = {
    /** While true, `setItem` and `setSecret` reject, as on a full phone. */
    setRefusesWrites(value: boolean) {
      refusesWrites = value;
    },
    /** What a reinstall does: the keychain survives it. */
    clear: () => items.update([...items.values.keys()].map((key) => [key, null])),
  };

  return { storage, secrets, controls };
}
