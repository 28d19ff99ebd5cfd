import type { TransferItem, TransferSession } from '@portside/core';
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
function createEntries({ kind }: TransferSession, items: readonly TransferItem[]): ListEntry[] {
  const category = getSessionCategory(kind);
  const filterItems = (state: TransferItem['state']) =>
    items.filter((item) => item.state === state);
  return [
    ...createSection(i18n.t(`history:sections.failed.${category}`), filterItems('failed')),
    ...createSection(i18n.t(`history:sections.verified.${category}`), filterItems('verified')),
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
  const state = useSessionItems(session);
  const items = state.status === 'loaded' ? state.items : null;
  const entries = useMemo(() => (items ? createEntries(session, items) : []), [session, items]);

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => (entry.type === 'row' ? `row/${entry.item.id}` : entry.title)}
      getItemType={(entry) => entry.type}
      renderItem={renderEntry}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentInsets}
      ListHeaderComponent={
        <View style={styles.header}>
          <SessionSummaryCard session={session} />
          {state.status === 'loading' && <Spinner label={t('items.loading')} />}
          {state.status === 'failed' && (
            <Banner
              icon={TriangleAlert}
              message={t('items.loadFailed')}
              action={{ label: t('common:actions.tryAgain'), onPress: state.reload }}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.section },
  heading: { paddingTop: spacing.section, paddingBottom: spacing.sm },
});
