import { spacing } from '@portside/theme';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import type { RowContentProps } from '../../components/RowContent';
import { getEntryAccessibility, type EntryProps } from './entry-props';
import { SelectionMark } from './SelectionMark';

export function EntryRow({ isSelected, ...rowProps }: EntryProps & RowContentProps) {
  return (
    <Card isFlush style={styles.card}>
      <Row
        {...rowProps}
        isSingleLine
        accessibility={getEntryAccessibility(isSelected)}
        trailing={isSelected === undefined ? undefined : <SelectionMark isSelected={isSelected} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Stacked this closely, each card's shadow would darken the next.
  card: { marginHorizontal: spacing.xxs, marginVertical: spacing.xs, boxShadow: [] },
});
