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
    <View style={[styles.mark, isOverPhoto && styles.overPhoto, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} size="small" color="onFill" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    width: sizes.icon.large,
    height: sizes.icon.large,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.iconStroke,
    borderColor: colors.outline,
    borderRadius: radii.pill,
  },
  overPhoto: { borderColor: colors.onFill, backgroundColor: colors.overlay },
  selected: { borderColor: colors.onFill, backgroundColor: colors.primary },
}));
