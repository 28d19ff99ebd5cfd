import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import {
  PortsideError,
  type Contact,
  type ContactBook,
  type DocumentDirectory,
  type Permissions,
} from '@portside/core';
import { listFilePaths } from './list-files';

const EMPTY_CONTACT: Contact = {
  namePrefix: '',
  givenName: '',
  middleName: '',
  familyName: '',
  nameSuffix: '',
  organization: '',
  department: '',
  jobTitle: '',
  phoneNumbers: [],
  emailAddresses: [],
  urls: [],
  postalAddresses: [],
  birthday: null,
  photo: null,
};

export function createFakeContacts(initialContacts: Partial<Contact>[], permissions: Permissions) {
  let entries = initialContacts;
  const contacts: ContactBook = {
    async listContacts() {
      const status = await permissions.getStatus('contacts');
      if (status !== 'granted' && status !== 'limited') {
        throw new PortsideError('permissionDenied', `contacts permission is ${status}`);
      }
      return entries.map((entry) => ({ ...EMPTY_CONTACT, ...entry }));
    },
  };
  const controls = {
    /** Omitted fields are empty. */
    setContacts(nextContacts: Partial<Contact>[]) {
      entries = nextContacts;
    },
  };
  return { contacts, controls };
}

export function createFakeDocuments(directory: string) {
  mkdirSync(directory, { recursive: true });
  const documents: DocumentDirectory = {
    listFiles: async () =>
      listFilePaths(directory).map((path) => {
        const { size, mtimeMs } = statSync(join(directory, path));
        return { path, byteSize: size, modifiedAt: Math.round(mtimeMs) };
      }),
  };
  const controls = {
    getDirectory: () => directory,
    writeFile(path: string, content: string | Uint8Array) {
      mkdirSync(dirname(join(directory, path)), { recursive: true });
      writeFileSync(join(directory, path), content);
    },
  };
  return { documents, controls };
}
