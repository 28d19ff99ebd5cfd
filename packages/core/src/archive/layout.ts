import { format } from 'date-fns/format';

export const DRIVE_FORMAT_VERSION = 1;

export const MEDIA_DIRECTORY = 'Media';
export const CAPTURES_DIRECTORY = 'Captures';
export const CONTACTS_DIRECTORY = 'Contacts';
export const FILES_DIRECTORY = 'Files';

export const INDEX_DIRECTORY = '.portside';
export const IDENTITY_PATH = `${INDEX_DIRECTORY}/drive.json`;
export const CHECKSUMS_PATH = `${INDEX_DIRECTORY}/SHA256SUMS`;
export const MANIFEST_DIRECTORY = `${INDEX_DIRECTORY}/manifest`;
export const TEMPORARY_DIRECTORY = `${INDEX_DIRECTORY}/tmp`;
export const RECORDINGS_DIRECTORY = `${INDEX_DIRECTORY}/recordings`;
export const UPLOADS_DIRECTORY = `${INDEX_DIRECTORY}/uploads`;

/** `YYYY/MM` in the local time zone. */
export function formatMonthPath(timestamp: number): string {
  const date = new Date(timestamp);
  const year = String(date.getFullYear()).padStart(4, '0');
  return `${year}/${String(date.getMonth() + 1).padStart(2, '0')}`;
}

/** `YYYY-MM-DD` in the local time zone. */
export function formatLocalDay(timestamp: number): string {
  return format(timestamp, 'yyyy-MM-dd');
}
