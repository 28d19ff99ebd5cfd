export interface LabeledValue {
  label: string;
  value: string;
}

export interface PostalAddress {
  label: string;
  street: string;
  city: string;
  region: string;
  postalCode: string;
  country: string;
}

/** Text fields that the contact does not have are empty strings. */
export interface Contact {
  namePrefix: string;
  givenName: string;
  middleName: string;
  familyName: string;
  nameSuffix: string;
  organization: string;
  department: string;
  jobTitle: string;
  phoneNumbers: LabeledValue[];
  emailAddresses: LabeledValue[];
  urls: LabeledValue[];
  postalAddresses: PostalAddress[];
  /** `month` is from 1 to 12. */
  birthday: { year: number | null; month: number; day: number } | null;
  photo: { format: 'JPEG' | 'PNG'; base64: string } | null;
}

export interface ContactBook {
  /** Resolves to every contact, or rejects. It never returns a part of them. */
  listContacts(): Promise<Contact[]>;
}

export interface DocumentFile {
  /** Relative to the app's directory in the Files app, separated by `/`. */
  path: string;
  byteSize: number;
  modifiedAt: number;
}

export interface DocumentDirectory {
  /** Lists every regular file, recursively. */
  listFiles(): Promise<DocumentFile[]>;
}
