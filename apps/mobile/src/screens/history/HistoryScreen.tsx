import { groupSessionsByDay } from '@portside/core';
import { spacing } from '@portside/theme';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useContentInsets } from '../../components/screen-insets';
import { useEngine } from '../../stores/contexts';
import { useCurrentTime } from '../dashboard/use-current-time';
import { DailyChart } from './DailyChart';
import { SessionDayGroup } from './SessionDayGroup';
import { TotalsCard } from './TotalsCard';

export function HistoryScreen() {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const contentInsets = useContentInsets();
  const now = useCurrentTime();
  const { sessions } = useStore(useEngine().history.store);
  const days = useMemo(() => groupSessionsByDay(sessions), [sessions]);

  if (sessions.length === 0) {
    const openDashboard = () => navigation.navigate('Tabs', { screen: 'Dashboard' });
    return (
      <Screen title={t('title')}>
        <EmptyState
          icon={ChartColumn}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: openDashboard }}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('title')} isScrollable={false}>
      <FlashList
        data={days}
        extraData={now}
        keyExtractor={(day) => String(day.dayStart)}
        renderItem={({ item }) => <SessionDayGroup day={item} now={now} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentInsets}
        ListHeaderComponent={
          <View style={styles.figures}>
            <TotalsCard sessions={sessions} />
            <DailyChart sessions={sessions} now={now} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.md },
});
