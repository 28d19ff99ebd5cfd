import { getFilename, MEDIA_DIRECTORY } from '@portside/core';
import { format } from 'date-fns/format';

const MONTH_PATH = new RegExp(`^${MEDIA_DIRECTORY}/(\\d{4})/(0[1-9]|1[0-2])$`);

/** "May 2026" for `Media/2026/05`, and any other directory's own name. */
export function getDirectoryTitle(path: string): string {
  const [, year, month] = MONTH_PATH.exec(path) ?? [];
  return year ? format(new Date(Number(year), Number(month) - 1), 'LLLL yyyy') : getFilename(path);
}
