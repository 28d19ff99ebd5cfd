import { getDirectoryPath, isMediaItem, type DriveConnection } from '@portside/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { formatItemCount } from '../../i18n/formatters';
import { useDirectoryListing } from '../../stores/use-drive-query';
import { Breadcrumbs } from './Breadcrumbs';
import { BrowserActions } from './BrowserActions';
import { getDirectoryTitle } from './directory-names';
import { DirectoryList, type ListLayout } from './DirectoryList';
import { DirectoryPlaceholder } from './DirectoryPlaceholder';
import { DriveSummary } from './DriveSummary';
import { RestoreBar } from './RestoreBar';
import { useSelection } from './use-selection';

interface DriveBrowserProps {
  connection: DriveConnection;
  directory: string;
  onOpenDirectory: (directory: string) => void;
}

export function DriveBrowser({ connection, directory, onOpenDirectory }: DriveBrowserProps) {
  const { t } = useTranslation('drive');
  const navigation = useNavigation();
  const query = useDirectoryListing(connection, directory);
  const selection = useSelection(directory);
  const [chosenLayout, setChosenLayout] = useState<ListLayout>('grid');

  const listing = query.value;
  const mediaPaths = useMemo(
    () => listing?.items.filter(isMediaItem).map((item) => item.path) ?? [],
    [listing],
  );
  const directories = listing?.directories ?? [];
  const canRestore = directories.length + mediaPaths.length > 0;
  const layout = mediaPaths.length > 0 ? chosenLayout : null;
  const isRoot = directory === '';
  const driveName = connection.info.name;
  const itemCount = directories.length + (listing?.items.length ?? 0);

  const header = selection.paths
    ? { title: t('selection.title', { count: selection.paths.size }) }
    : isRoot
      ? { title: t('title') }
      : {
          title: getDirectoryTitle(directory),
          subtitle: itemCount > 0 ? formatItemCount(itemCount) : undefined,
          onBack: () => onOpenDirectory(getDirectoryPath(directory)),
        };
  const actions = canRestore && (
    <BrowserActions layout={layout} onLayoutChange={setChosenLayout} selection={selection} />
  );
  const footer = canRestore && (
    <RestoreBar
      driveId={connection.driveId}
      directory={directory}
      name={isRoot ? driveName : getDirectoryTitle(directory)}
      contents={{ directories, itemPaths: mediaPaths }}
      selection={selection}
    />
  );

  return (
    <Screen isScrollable={false} {...header} actions={actions} footer={footer}>
      {!isRoot && (
        <Breadcrumbs driveName={driveName} directory={directory} onOpen={onOpenDirectory} />
      )}
      <DirectoryList
        key={`${directory}/${chosenLayout}`}
        listing={listing}
        layout={layout ?? 'list'}
        selection={selection}
        hasFooter={canRestore}
        header={isRoot ? <DriveSummary connection={connection} /> : null}
        placeholder={<DirectoryPlaceholder query={query} isRoot={isRoot} />}
        onOpenDirectory={onOpenDirectory}
        onOpenItem={(path) => navigation.navigate('Preview', { directory, path })}
      />
    </Screen>
  );
}
