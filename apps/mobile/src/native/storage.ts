import type { ErrorCode, KeyValueStorage } from '@portside/core';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { awaitLibraryCall } from './library-call';

const DATABASE_NAME = 'portside';
/** Each key is one SQL variable, and SQLite limits their number in a statement. */
const REMOVAL_BATCH_SIZE = 500;

function classifySqliteMessage(message: string): ErrorCode {
  return message.includes('database or disk is full') ? 'phoneFull' : 'unknown';
}

function awaitQuery<Result>(methodName: string, query: Promise<Result>): Promise<Result> {
  return awaitLibraryCall(`AsyncStorage.${methodName}`, query, classifySqliteMessage);
}

/** SQLite in Application Support. `AppDirectories.swift` excludes it from the phone's backups. */
export function createKeyValueStorage(): KeyValueStorage {
  const database = createAsyncStorage(DATABASE_NAME);
  return {
    getAllKeys: () => awaitQuery('getAllKeys', database.getAllKeys()),
    getItem: (key) => awaitQuery('getItem', database.getItem(key)),
    setItem: (key, value) => awaitQuery('setItem', database.setItem(key, value)),
    async removeMany(keys) {
      for (let offset = 0; offset < keys.length; offset += REMOVAL_BATCH_SIZE) {
        const batch = keys.slice(offset, offset + REMOVAL_BATCH_SIZE);
        await awaitQuery('removeMany', database.removeMany(batch));
      }
    },
  };
}
