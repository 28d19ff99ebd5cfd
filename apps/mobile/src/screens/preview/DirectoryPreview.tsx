import { getFilename, hasItemPath, sumByteSizes, type DriveConnection } from '@portside/core';
import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { describeError, describeErrorCode } from '../../i18n/error-messages';
import { formatBytes, formatDateTime, joinDetails } from '../../i18n/formatters';
import { useServices } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { useDirectoryListing } from '../../stores/use-drive-query';
import { DeleteButton } from './DeleteButton';
import { ItemPager } from './ItemPager';
import { PageStepper } from './PageStepper';

interface DirectoryPreviewProps {
  connection: DriveConnection;
  directory: string;
  /** A file of the item to show. */
  path: string;
  onPathChange: (path: string) => void;
  onClose: () => void;
}

export function DirectoryPreview({
  connection,
  directory,
  path,
  onPathChange,
  onClose,
}: DirectoryPreviewProps) {
  const { t } = useTranslation('preview');
  const { sharing } = useServices();
  const { value: listing, error } = useDirectoryListing(connection, directory);
  const [deletedPaths, setDeletedPaths] = useState<readonly string[]>([]);
  const items = useMemo(
    () => listing?.items.filter((item) => !deletedPaths.includes(item.path)) ?? [],
    [listing, deletedPaths],
  );
  const share = useAction((filePath: string) =>
    sharing.shareFiles([connection.volume.getFileUri(filePath)]),
  );
  const index = items.findIndex((item) => hasItemPath(item, path));
  const item = items[index];

  if (!item) {
    const message = error ? describeError(error) : describeErrorCode('notFound');
    return (
      <Screen title={getFilename(path)} onBack={onClose}>
        {listing || error ? (
          <EmptyState icon={FileX} tone="amber" title={t('unavailable')} message={message} />
        ) : (
          <Spinner label={t('loading')} isFullSize />
        )}
      </Screen>
    );
  }

  function showIndex(nextIndex: number) {
    const nextItem = items[nextIndex];
    if (nextItem) onPathChange(nextItem.path);
  }

  function removeCurrentItem(paths: readonly string[]) {
    if (items.length === 1) return onClose();
    showIndex(index === items.length - 1 ? index - 1 : index + 1);
    setDeletedPaths([...deletedPaths, ...paths]);
  }

  return (
    <Screen
      isScrollable={false}
      title={getFilename(item.path)}
      subtitle={joinDetails(formatDateTime(item.createdAt), formatBytes(sumByteSizes(item.files)))}
      onBack={onClose}
      footer={
        <View style={styles.toolbar}>
          <IconButton
            icon={Share}
            label={t('share')}
            onPress={() => share.run(item.displayFile.path)}
          />
          <PageStepper index={index} count={items.length} onIndexChange={showIndex} />
          <DeleteButton
            driveId={connection.driveId}
            path={item.path}
            onDeleted={removeCurrentItem}
          />
        </View>
      }
    >
      <ItemPager volume={connection.volume} items={items} index={index} onIndexChange={showIndex} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
