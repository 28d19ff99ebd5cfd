import { spacing } from '@portside/theme';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';

/** A row of a `RowGroup` for a control that needs the full width, with a note under it. */
export function ControlRow({ note, children }: PropsWithChildren<{ note: string }>) {
  return (
    <View style={styles.row}>
      {children}
      <Text variant="detail" color="secondary">
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, padding: spacing.lg },
});
