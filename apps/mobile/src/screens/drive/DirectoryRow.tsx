import {
  CAPTURES_DIRECTORY,
  CONTACTS_DIRECTORY,
  FILES_DIRECTORY,
  MEDIA_DIRECTORY,
} from '@portside/core';
import Camera from 'lucide-react-native/icons/camera';
import Files from 'lucide-react-native/icons/files';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { getDirectoryTitle } from './directory-names';
import type { EntryProps } from './entry-props';
import { EntryRow } from './EntryRow';

const OWN_DIRECTORIES = [
  { name: MEDIA_DIRECTORY, icon: Images, tone: 'blue' },
  { name: CAPTURES_DIRECTORY, icon: Camera, tone: 'purple' },
  { name: CONTACTS_DIRECTORY, icon: Users, tone: 'green' },
  { name: FILES_DIRECTORY, icon: Files, tone: 'amber' },
] as const;

export function DirectoryRow({ path, ...entryProps }: EntryProps & { path: string }) {
  const { t } = useTranslation('drive');
  const ownDirectory = OWN_DIRECTORIES.find(({ name }) => name === path);
  return (
    <EntryRow
      title={getDirectoryTitle(path)}
      subtitle={ownDirectory && t(`folders.${ownDirectory.name}`)}
      icon={ownDirectory?.icon ?? Folder}
      tone={ownDirectory?.tone}
      {...entryProps}
    />
  );
}
