import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import { type Contact, type ContactBook, type ErrorCode, PortsideError } from '@portside/core';
import Contacts, { type Contact as LibraryContact } from 'react-native-contacts';
import { awaitLibraryCall } from './library-call';

/** Without access, the library's message is the authorization status. */
function classifyContactsMessage(message: string): ErrorCode {
  return message === 'denied' || message === 'undefined' ? 'permissionDenied' : 'sourceUnreadable';
}

function awaitContactsCall<Result>(callName: string, call: Promise<Result>): Promise<Result> {
  return awaitLibraryCall(callName, call, classifyContactsMessage);
}

/**
 * Reads and removes the file that the library wrote in Caches. Its name always ends in `.png`, so
 * the format comes from the file's signature.
 */
async function extractPhoto(thumbnailPath: string): Promise<Contact['photo']> {
  if (thumbnailPath === '') return null;
  const base64 = await readFile(thumbnailPath, 'base64');
  await unlink(thumbnailPath);
  if (base64.startsWith('/9j/')) return { format: 'JPEG', base64 };
  if (base64.startsWith('iVBORw0KGg')) return { format: 'PNG', base64 };
  return null;
}

/** The library omits a field that iOS has no value for, whatever its type declarations say. */
function toContact(contact: LibraryContact, photo: Contact['photo']): Contact {
  const { birthday } = contact;
  return {
    namePrefix: contact.prefix ?? '',
    givenName: contact.givenName ?? '',
    middleName: contact.middleName ?? '',
    familyName: contact.familyName ?? '',
    nameSuffix: contact.suffix ?? '',
    organization: contact.company ?? '',
    department: contact.department ?? '',
    jobTitle: contact.jobTitle ?? '',
    phoneNumbers: contact.phoneNumbers.map(({ label, number }) => ({ label, value: number })),
    emailAddresses: contact.emailAddresses.map(({ label, email }) => ({ label, value: email })),
    urls: contact.urlAddresses.map(({ label, url }) => ({ label, value: url })),
    postalAddresses: contact.postalAddresses.map((address) => ({
      label: address.label,
      street: address.street ?? '',
      city: address.city ?? '',
      region: address.region ?? '',
      postalCode: address.postCode ?? '',
      country: address.country ?? '',
    })),
    birthday: birthday
      ? { year: birthday.year ?? null, month: birthday.month, day: birthday.day }
      : null,
    photo,
  };
}

export function createContactBook(): ContactBook {
  return {
    async listContacts() {
      const libraryContacts = await awaitContactsCall('Contacts.getAll', Contacts.getAll());
      const contacts: Contact[] = [];
      for (const contact of libraryContacts) {
        const photo = await awaitContactsCall('Photo read', extractPhoto(contact.thumbnailPath));
        contacts.push(toContact(contact, photo));
      }
      // `getAll` resolves with what it has when the enumeration fails partway.
      const expectedCount = await awaitContactsCall('Contacts.getCount', Contacts.getCount());
      if (contacts.length !== expectedCount) {
        throw new PortsideError(
          'sourceUnreadable',
          `Contact count mismatch: expected ${expectedCount}, actual ${contacts.length}`,
        );
      }
      return contacts;
    },
  };
}
