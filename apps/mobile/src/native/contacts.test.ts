import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import Contacts from 'react-native-contacts';
import { createContactBook } from './contacts';

jest.mock('react-native-contacts', () => ({ getAll: jest.fn(), getCount: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({ readFile: jest.fn(), unlink: jest.fn() }));

/** The keys that the library's iOS code always sets. */
const EMPTY_CONTACT = {
  recordID: '1:ABPerson',
  phoneNumbers: [],
  emailAddresses: [],
  urlAddresses: [],
  postalAddresses: [],
  imAddresses: [],
  hasThumbnail: false,
  thumbnailPath: '',
};

async function convertContact(fields) {
  Contacts.getAll.mockResolvedValue([{ ...EMPTY_CONTACT, ...fields }]);
  Contacts.getCount.mockResolvedValue(1);
  const [contact] = await createContactBook().listContacts();
  return contact;
}

beforeEach(() => jest.resetAllMocks());

test('labelled values and addresses are converted, and omitted text is empty', async () => {
  const contact = await convertContact({
    givenName: '花子',
    familyName: '山田',
    company: 'Harbour, Inc.',
    phoneNumbers: [{ label: 'mobile', number: '+81 90 0000 0000' }],
    emailAddresses: [{ label: 'work', email: 'hanako@example.com' }],
    urlAddresses: [{ label: 'homepage', url: 'https://example.com' }],
    postalAddresses: [{ label: 'home', street: '1 Quay', region: 'Kyoto', postCode: '600' }],
  });
  expect(contact).toEqual({
    namePrefix: '',
    givenName: '花子',
    middleName: '',
    familyName: '山田',
    nameSuffix: '',
    organization: 'Harbour, Inc.',
    department: '',
    jobTitle: '',
    phoneNumbers: [{ label: 'mobile', value: '+81 90 0000 0000' }],
    emailAddresses: [{ label: 'work', value: 'hanako@example.com' }],
    urls: [{ label: 'homepage', value: 'https://example.com' }],
    postalAddresses: [
      {
        label: 'home',
        street: '1 Quay',
        city: '',
        region: 'Kyoto',
        postalCode: '600',
        country: '',
      },
    ],
    birthday: null,
    photo: null,
  });
});

test('a birthday keeps its one-based month, and may have no year', async () => {
  const { birthday } = await convertContact({ birthday: { month: 1, day: 31 } });
  expect(birthday).toEqual({ year: null, month: 1, day: 31 });
});

test.each([
  ['/9j/4AAQ', { format: 'JPEG', base64: '/9j/4AAQ' }],
  ['iVBORw0KGgoA', { format: 'PNG', base64: 'iVBORw0KGgoA' }],
  ['', null],
])('a photo file holding "%s" gives %j and is removed', async (base64, expectedPhoto) => {
  const thumbnailPath = '/Caches/rncontacts_1.png';
  readFile.mockResolvedValue(base64);
  const { photo } = await convertContact({ hasThumbnail: true, thumbnailPath });
  expect(photo).toEqual(expectedPhoto);
  expect(unlink).toHaveBeenCalledWith(thumbnailPath);
});

test('an enumeration that stopped early rejects', async () => {
  Contacts.getAll.mockResolvedValue([EMPTY_CONTACT]);
  Contacts.getCount.mockResolvedValue(2);
  await expect(createContactBook().listContacts()).rejects.toMatchObject({
    code: 'sourceUnreadable',
  });
});

test.each(['denied', 'undefined'])('status "%s" rejects with permissionDenied', async (status) => {
  Contacts.getAll.mockRejectedValue(new Error(status));
  await expect(createContactBook().listContacts()).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});
