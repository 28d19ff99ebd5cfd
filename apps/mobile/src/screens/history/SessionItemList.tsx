import type { SessionItems, TransferItem, TransferSession } from '@portside/core';
import { spacing } from '@portside/theme';
import { FlashList } from '@shopify/flash-list';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { useContentInsets } from '../../components/screen-insets';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { i18n } from '../../i18n';
import { getSessionCategory } from '../../stores/session-messages';
import { SessionItemRow, type SessionItemRowProps } from './SessionItemRow';
import { SessionSummaryCard } from './SessionSummaryCard';
import { useSessionItems } from './use-session-items';

type ListEntry = { type: 'heading'; title: string } | ({ type: 'row' } & SessionItemRowProps);

function createSection(title: string, items: readonly TransferItem[]): ListEntry[] {
  if (items.length === 0) return [];
  const rows = items.map((item, index): ListEntry => {
    return { type: 'row', item, isFirst: index === 0, isLast: index === items.length - 1 };
  });
  return [{ type: 'heading', title }, ...rows];
}

/** Failures come first, so that they are found among any number of items. */
function createEntries({ kind }: TransferSession, items: SessionItems): ListEntry[] {
  const category = getSessionCategory(kind);
  return [
    ...createSection(i18n.t(`history:sections.failed.${category}`), items.failed),
    ...createSection(i18n.t(`history:sections.verified.${category}`), items.verified),
  ];
}

function renderEntry({ item: entry }: { item: ListEntry }) {
  if (entry.type === 'row') return <SessionItemRow {...entry} />;
  return (
    <View style={styles.heading}>
      <Section title={entry.title} />
    </View>
  );
}

export function SessionItemList({ session }: { session: TransferSession }) {
  const { t } = useTranslation(['history', 'common']);
  const contentInsets = useContentInsets();
  const { items, isLoading, hasFailed, loadMore } = useSessionItems(session);
  const entries = useMemo(() => (items ? createEntries(session, items) : []), [session, items]);

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => (entry.type === 'row' ? `row/${entry.item.id}` : entry.title)}
      getItemType={(entry) => entry.type}
      renderItem={renderEntry}
      onEndReached={items?.hasMore && !hasFailed ? loadMore : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentInsets}
      ListHeaderComponent={<SessionSummaryCard session={session} />}
      ListFooterComponentStyle={(isLoading || hasFailed) && styles.footer}
      ListFooterComponent={
        <>
          {isLoading && <Spinner label={t('items.loading')} />}
          {hasFailed && (
            <Banner
              icon={TriangleAlert}
              message={t('items.loadFailed')}
              action={{ label: t('common:actions.tryAgain'), onPress: loadMore }}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.section },
  heading: { paddingTop: spacing.section, paddingBottom: spacing.sm },
});
