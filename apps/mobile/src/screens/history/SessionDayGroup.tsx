import type { SessionDay } from '@portside/core';
import { spacing } from '@portside/theme';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Separator } from '../../components/Separator';
import { formatDay } from '../../i18n/formatters';
import { SessionRow } from './SessionRow';

export function SessionDayGroup({ day, now }: { day: SessionDay; now: number }) {
  return (
    <View style={styles.group}>
      <Section title={formatDay(day.dayStart, now)}>
        <Card isFlush style={styles.card}>
          {day.sessions.map((session, index) => (
            <Fragment key={session.id}>
              {index > 0 && <Separator />}
              <SessionRow session={session} />
            </Fragment>
          ))}
        </Card>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: spacing.section },
  // Clips a swiped row's Delete button to the card's corners.
  card: { overflow: 'hidden' },
});
