import ICAL from 'ical.js';
import { describe, expect, it, vi } from 'vitest';
import { startTestEngine, type TestEngine } from './test-engine';

const MEDIA = { 'IMG_0001.JPG': 'photo', 'IMG_0002.MOV': 'video' };
const CONTACTS = [{ givenName: 'Ana' }];

const runFullBackup = (app: TestEngine) => app.backUp({ kind: 'full' });

async function startFullEngine(options = {}) {
  const app = await startTestEngine(MEDIA, { contacts: CONTACTS, ...options });
  app.controls.documents.writeFile('Notes/list.txt', 'first');
  return app;
}

it('copies media, contacts and files, and nothing the second time', async () => {
  const app = await startFullEngine();
  app.controls.documents.writeFile('empty', '');
  expect((await runFullBackup(app)).session).toMatchObject({ state: 'completed', itemsDone: 5 });
  expect(app.listDriveFiles('Contacts').join()).toMatch(/^contacts-\d{4}-\d\d-\d\d\.vcf$/);
  expect(app.listDriveFiles('Files')).toEqual(['Notes/list.txt', 'empty']);
  expect((await runFullBackup(app)).session).toMatchObject({ itemsDone: 0, itemsSkipped: 5 });
});

it.each([
  ['photos', /IMG_0001/],
  ['videos', /IMG_0002/],
  ['contacts', /^Contacts/],
  ['files', /^Files/],
])('copies only the %s when only their toggle is on', async (name, pattern) => {
  const fullBackupScope = {
    photos: false,
    videos: false,
    contacts: false,
    files: false,
    [name]: true,
  };
  const app = await startFullEngine({ settings: { fullBackupScope } });
  await runFullBackup(app);
  const paths = app.listDriveFiles('').filter((path) => !path.startsWith('.portside'));
  expect(paths).toEqual([expect.stringMatching(pattern)]);
});

it('drops the contacts with a note when access is denied', async () => {
  const app = await startFullEngine({ permissions: { contacts: 'denied' } });
  const { session } = await runFullBackup(app);
  expect(session).toMatchObject({ state: 'completed', itemsDone: 3, notes: ['contactsDenied'] });
});

it('fails only the contacts when they cannot be listed', async () => {
  const app = await startFullEngine();
  vi.spyOn(app.services.contacts, 'listContacts').mockRejectedValue(new Error('unavailable'));
  expect((await runFullBackup(app)).session).toMatchObject({ itemsDone: 3, itemsFailed: 1 });
});

it('never overwrites the earlier copy of a changed file, and stores the change once', async () => {
  const app = await startFullEngine();
  await runFullBackup(app);
  app.controls.documents.writeFile('Notes/list.txt', 'other');
  await runFullBackup(app);
  await runFullBackup(app);
  const contents = app
    .listDriveFiles('Files')
    .map((path) => [path, app.readDriveFile(`Files/${path}`)]);
  expect(contents).toEqual([
    ['Notes/list.txt', 'first'],
    ['Notes/list_1.txt', 'other'],
  ]);
});

describe('the contacts file, read by ical.js', () => {
  async function backUpContact(contact) {
    const app = await startFullEngine({ contacts: [contact, ...CONTACTS] });
    await runFullBackup(app);
    const text = app.readDriveFile(`Contacts/${app.listDriveFiles('Contacts')[0]}`);
    const cards = ICAL.parse(text).map((card) => new ICAL.Component(card));
    expect(cards).toHaveLength(2);
    expect(text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
    return cards[0];
  }

  it('keeps long non-Latin names', async () => {
    const [givenName, familyName] = ['太郎😀'.repeat(20), 'Достоевский محمد'];
    const card = await backUpContact({ givenName, familyName });
    expect(card.getFirstPropertyValue('fn')).toBe(`${givenName} ${familyName}`);
    expect(card.getFirstPropertyValue('n')).toEqual([familyName, givenName, '', '', '']);
  });

  it('keeps commas, semicolons, backslashes and line breaks as text', async () => {
    const jobTitle = 'Head, R\\D\nEND:VCARD';
    const address = { street: '1 Main St, Apt 2\nRear', city: 'A;B', region: '', postalCode: '1' };
    const postalAddresses = [{ label: 'home', country: 'PT', ...address }];
    const card = await backUpContact({ jobTitle, postalAddresses });
    expect(card.getFirstPropertyValue('title')).toBe(jobTitle);
    expect(card.getFirstPropertyValue('adr')).toEqual([
      '',
      '',
      address.street,
      'A;B',
      '',
      '1',
      'PT',
    ]);
  });

  it('keeps several numbers with their labels', async () => {
    const phoneNumbers = [
      { label: 'mobile', value: '+351 912 345 678' },
      { label: 'Boat', value: '555-0100' },
      { label: '', value: '112' },
    ];
    const card = await backUpContact({ givenName: 'Rui', phoneNumbers });
    const numbers = card.getAllProperties('tel');
    expect(numbers.map((number) => number.getFirstValue())).toEqual(
      phoneNumbers.map(({ value }) => value),
    );
    expect(numbers[0].getParameter('type')).toBe('CELL');
    const label = card.getFirstProperty('x-ablabel');
    expect(label.getFirstValue()).toBe('Boat');
    expect(label.getParameter('group')).toBe(numbers[1].getParameter('group'));
  });

  it('keeps a photo', async () => {
    const base64 = Buffer.alloc(5000, 'photo').toString('base64');
    const card = await backUpContact({ photo: { format: 'JPEG', base64 } });
    expect(String(card.getFirstPropertyValue('photo'))).toBe(base64);
  });

  it.each([
    [1987, 3, 4, undefined],
    [null, 2, 29, '1604'],
  ])('keeps the birthday %s-%i-%i', async (year, month, day, omittedYear) => {
    const card = await backUpContact({ birthday: { year, month, day } });
    const birthday = card.getFirstProperty('bday');
    expect(birthday.getFirstValue()).toMatchObject({ year: year ?? 1604, month, day });
    expect(birthday.getParameter('x-apple-omit-year')).toBe(omittedYear);
  });
});
