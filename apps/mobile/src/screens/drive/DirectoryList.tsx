import { isMediaItem, type DirectoryListing, type DriveItem } from '@portside/core';
import { spacing } from '@portside/theme';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useContentInsets } from '../../components/screen-insets';
import { useIsLargeText } from '../../components/theme';
import { DirectoryRow } from './DirectoryRow';
import type { EntryProps } from './entry-props';
import { ItemCell } from './ItemCell';
import { ItemRow } from './ItemRow';
import type { Selection } from './use-selection';

export type ListLayout = 'grid' | 'list';

/** A string is the path of a directory. */
type ListEntry = string | DriveItem;

interface DirectoryListProps {
  listing: DirectoryListing | null;
  layout: ListLayout;
  selection: Selection;
  hasFooter: boolean;
  header: ReactElement | null;
  placeholder: ReactElement;
  onOpenDirectory: (path: string) => void;
  onOpenItem: (path: string) => void;
}

export function DirectoryList({
  listing,
  layout,
  selection,
  hasFooter,
  header,
  placeholder,
  onOpenDirectory,
  onOpenItem,
}: DirectoryListProps) {
  const insets = useContentInsets();
  const gridColumnCount = useIsLargeText() ? 2 : 3;
  const columnCount = layout === 'grid' ? gridColumnCount : 1;
  const entries = useMemo<ListEntry[]>(
    () => (listing ? [...listing.directories, ...listing.items] : []),
    [listing],
  );
  // Each entry has a margin of its own, which makes up the gutter.
  const contentStyle = {
    paddingHorizontal: insets.paddingHorizontal - spacing.xxs,
    paddingBottom: hasFooter ? spacing.sm : insets.paddingBottom,
  };

  function getEntryProps(path: string, isSelectable: boolean, open: typeof onOpenItem): EntryProps {
    const toggle = isSelectable ? () => selection.togglePath(path) : undefined;
    return toggle && selection.paths
      ? { isSelected: selection.paths.has(path), onPress: toggle }
      : { onPress: () => open(path), onLongPress: toggle };
  }

  function renderEntry({ item: entry }: { item: ListEntry }) {
    if (typeof entry === 'string') {
      return <DirectoryRow path={entry} {...getEntryProps(entry, true, onOpenDirectory)} />;
    }
    const ItemView = layout === 'grid' ? ItemCell : ItemRow;
    return <ItemView item={entry} {...getEntryProps(entry.path, isMediaItem(entry), onOpenItem)} />;
  }

  // A header stays in the list, so that it is not mounted again when the entries arrive.
  if (entries.length === 0 && !header) {
    return (
      <ScrollView contentContainerStyle={[styles.grow, contentStyle]}>{placeholder}</ScrollView>
    );
  }
  return (
    <FlashList
      data={entries}
      extraData={selection.paths}
      renderItem={renderEntry}
      keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.path)}
      getItemType={(entry) => (typeof entry === 'string' ? 'directory' : layout)}
      numColumns={columnCount}
      overrideItemLayout={(entryLayout, entry) => {
        entryLayout.span = typeof entry === 'string' ? columnCount : 1;
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
