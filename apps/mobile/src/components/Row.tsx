import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { Icon } from './Icon';
import { getRowLabel, RowContent, rowStyles, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface RowProps extends RowContentProps {
  onPress?: () => void;
  onLongPress?: () => void;
  /** Replaces the chevron. It may be a control only in a row without `onPress`. */
  trailing?: ReactNode;
  /** Without side padding, for a parent that has its own. */
  isFlush?: boolean;
  /** A role, states or actions for a row with `onPress`. */
  accessibility?: AccessibilityProps;
}

export function Row({
  onPress,
  onLongPress,
  trailing,
  isFlush,
  accessibility,
  ...content
}: RowProps) {
  const style = [rowStyles.row, !isFlush && rowStyles.padded];
  if (!onPress) {
    return (
      <View accessible={!trailing} style={style}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      role="button"
      label={getRowLabel(content)}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={style}
      {...accessibility}
    >
      <RowContent {...content} />
      {trailing === undefined ? <Icon icon={ChevronRight} color="muted" /> : trailing}
    </Touchable>
  );
}
