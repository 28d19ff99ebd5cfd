import type { Contact, LabeledValue, PostalAddress } from '../devices/personal-data';

const MAX_LINE_BYTES = 75;

/** The year that Apple's Contacts writes, and reads back, for a birthday without one. */
const OMITTED_YEAR = 1604;

const TYPES_BY_LABEL = new Map([
  ['home', 'HOME'],
  ['work', 'WORK'],
  ['mobile', 'CELL'],
  ['iphone', 'CELL'],
  ['pager', 'PAGER'],
  ['home fax', 'HOME,FAX'],
  ['work fax', 'WORK,FAX'],
]);

function escapeText(text: string): string {
  return text
    .replace(/[\\,;]/g, '\\$&')
    .replace(/\r\n|[\r\n\u2028\u2029]/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');
}

function joinComponents(components: string[]): string {
  return components.map(escapeText).join(';');
}

function countUtf8Bytes(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  return codePoint < 0x80 ? 1 : codePoint < 0x800 ? 2 : codePoint < 0x10000 ? 3 : 4;
}

/** Folds at 75 bytes, never inside a character. */
function foldLine(line: string): string {
  // A photo's base64 is long and all ASCII, so it is folded without visiting each character.
  if (/^[ -~]*$/.test(line)) return (line.match(/.{1,74}/g) ?? []).join('\r\n ');
  let foldedLine = '';
  let byteCount = 0;
  for (const character of line) {
    if (byteCount + countUtf8Bytes(character) > MAX_LINE_BYTES) {
      foldedLine += '\r\n ';
      byteCount = 1;
    }
    foldedLine += character;
    byteCount += countUtf8Bytes(character);
  }
  return foldedLine;
}

function getDisplayName(contact: Contact): string {
  const { namePrefix, givenName, middleName, familyName, nameSuffix } = contact;
  const name = [namePrefix, givenName, middleName, familyName, nameSuffix]
    .filter(Boolean)
    .join(' ');
  return (
    name ||
    contact.organization ||
    (contact.phoneNumbers[0] ?? contact.emailAddresses[0])?.value ||
    ''
  );
}

function formatAddress({ street, city, region, postalCode, country }: PostalAddress): string {
  return joinComponents(['', '', street, city, region, postalCode, country]);
}

/** A label with no standard type is kept in Apple's `X-ABLabel`, in a group with its property. */
function formatLabeledProperties(contact: Contact): string[] {
  const describe = (name: string) => (field: LabeledValue) => ({
    name,
    label: field.label,
    value: escapeText(field.value),
  });
  const properties = [
    ...contact.phoneNumbers.map(describe('TEL')),
    ...contact.emailAddresses.map(describe('EMAIL')),
    ...contact.urls.map(describe('URL')),
    ...contact.postalAddresses.map((address) => ({
      name: 'ADR',
      label: address.label,
      value: formatAddress(address),
    })),
  ];
  return properties.flatMap(({ name, label, value }, index) => {
    const type = TYPES_BY_LABEL.get(label.toLowerCase());
    if (type) return [`${name};TYPE=${type}:${value}`];
    if (label === '') return [`${name}:${value}`];
    return [`item${index + 1}.${name}:${value}`, `item${index + 1}.X-ABLabel:${escapeText(label)}`];
  });
}

function formatBirthday({ year, month, day }: NonNullable<Contact['birthday']>): string {
  const padNumber = (value: number, length: number) => String(value).padStart(length, '0');
  const date = `${padNumber(year ?? OMITTED_YEAR, 4)}-${padNumber(month, 2)}-${padNumber(day, 2)}`;
  return year === null ? `BDAY;X-APPLE-OMIT-YEAR=${OMITTED_YEAR}:${date}` : `BDAY:${date}`;
}

/** vCard 3.0, the version that iOS and macOS export. */
export function formatVCard(contact: Contact): string {
  const { familyName, givenName, middleName, namePrefix, nameSuffix } = contact;
  const { organization, department, jobTitle, birthday, photo } = contact;
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${joinComponents([familyName, givenName, middleName, namePrefix, nameSuffix])}`,
    `FN:${escapeText(getDisplayName(contact))}`,
  ];
  if (organization || department) lines.push(`ORG:${joinComponents([organization, department])}`);
  if (jobTitle) lines.push(`TITLE:${escapeText(jobTitle)}`);
  lines.push(...formatLabeledProperties(contact));
  if (birthday) lines.push(formatBirthday(birthday));
  if (photo) lines.push(`PHOTO;ENCODING=b;TYPE=${photo.format}:${photo.base64.replace(/\s/g, '')}`);
  lines.push('END:VCARD');
  return lines.map((line) => `${foldLine(line)}\r\n`).join('');
}
