/** What a directory or an item gets from its list. */
export interface EntryProps {
  /** Undefined unless a press selects the entry. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function getEntryAccessibility(isSelected: boolean | undefined) {
  const role = isSelected === undefined ? 'button' : 'checkbox';
  return { role, 'aria-checked': isSelected } as const;
}
