import {
  CAPTURES_DIRECTORY,
  CONTACTS_DIRECTORY,
  FILES_DIRECTORY,
  getFilename,
  MEDIA_DIRECTORY,
} from '@portside/core';
import { format } from 'date-fns/format';
import Camera from 'lucide-react-native/icons/camera';
import Files from 'lucide-react-native/icons/files';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import type { EntryProps } from './entry-props';
import { EntryRow } from './EntryRow';

const OWN_DIRECTORIES = [
  { name: MEDIA_DIRECTORY, icon: Images, tone: 'blue' },
  { name: CAPTURES_DIRECTORY, icon: Camera, tone: 'purple' },
  { name: CONTACTS_DIRECTORY, icon: Users, tone: 'green' },
  { name: FILES_DIRECTORY, icon: Files, tone: 'amber' },
] as const;

const MONTH_PATH = new RegExp(`^${MEDIA_DIRECTORY}/(\\d{4})/(0[1-9]|1[0-2])$`);

function describeMonth(path: string): string | undefined {
  const [, year, month] = MONTH_PATH.exec(path) ?? [];
  return year && format(new Date(Number(year), Number(month) - 1), 'LLLL yyyy');
}

export function DirectoryRow({ path, ...entryProps }: EntryProps & { path: string }) {
  const { t } = useTranslation('drive');
  const ownDirectory = OWN_DIRECTORIES.find(({ name }) => name === path);
  return (
    <EntryRow
      title={getFilename(path)}
      subtitle={ownDirectory ? t(`folders.${ownDirectory.name}`) : describeMonth(path)}
      icon={ownDirectory?.icon ?? Folder}
      tone={ownDirectory?.tone}
      {...entryProps}
    />
  );
}
