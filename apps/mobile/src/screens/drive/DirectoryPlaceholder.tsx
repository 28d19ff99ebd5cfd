import type { DirectoryListing } from '@portside/core';
import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Spinner } from '../../components/Spinner';
import { describeError } from '../../i18n/error-messages';
import type { DriveQuery } from '../../stores/use-drive-query';

interface DirectoryPlaceholderProps {
  query: DriveQuery<DirectoryListing>;
  isRoot: boolean;
}

/** Stands in for a list that is loading, has failed or is empty. */
export function DirectoryPlaceholder({ query, isRoot }: DirectoryPlaceholderProps) {
  const { t } = useTranslation(['drive', 'common']);
  const navigation = useNavigation();

  if (query.error) {
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="amber"
        title={t('loadFailed')}
        message={describeError(query.error)}
        action={{ label: t('common:actions.tryAgain'), onPress: query.reload }}
      />
    );
  }
  if (!query.value) return <Spinner label={t('loading')} isFullSize />;
  if (!isRoot) {
    return (
      <EmptyState
        icon={FolderOpen}
        title={t('emptyFolder.title')}
        message={t('emptyFolder.message')}
      />
    );
  }
  return (
    <EmptyState
      icon={Images}
      title={t('emptyDrive.title')}
      message={t('emptyDrive.message')}
      action={{
        label: t('emptyDrive.action'),
        variant: 'secondary',
        onPress: () => navigation.navigate('Tabs', { screen: 'Dashboard' }),
      }}
    />
  );
}
