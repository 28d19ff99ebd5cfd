import { radii, sizes } from '@portside/theme';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { createThemedStyles } from '../../components/theme';

interface SelectionMarkProps {
  isSelected: boolean;
  isOverPhoto?: boolean;
}

export function SelectionMark({ isSelected, isOverPhoto }: SelectionMarkProps) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected, isOverPhoto && styles.overPhoto]}>
      {isSelected && <Icon icon={Check} size="small" color="onFill" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  mark: {
    width: sizes.icon.large,
    height: sizes.icon.large,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.iconStroke,
    borderColor: colors.outline,
    borderRadius: radii.pill,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  overPhoto: { borderColor: colors.onFill, boxShadow: shadows.raised },
}));
