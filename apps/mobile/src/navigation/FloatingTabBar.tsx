import { maxFontScales, radii, sizes, spacing } from '@portside/theme';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Camera from 'lucide-react-native/icons/camera';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { useFloatingOffset } from '../components/screen-insets';
import { Text } from '../components/Text';
import { createThemedStyles } from '../components/theme';
import { Touchable } from '../components/Touchable';
import type { TabRoutes } from './routes';

const TAB_ICONS = { Dashboard: House, Capture: Camera, Drive: HardDrive, History: Clock, Settings };

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useFloatingOffset();

  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const label = t(`tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'blue' : 'secondary';

        function selectTab() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={selectTab}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Icon icon={TAB_ICONS[name]} color={color} />
            <Text
              variant="tab"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxFontScales.bar}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    position: 'absolute',
    left: sizes.tabBarInset,
    right: sizes.tabBarInset,
    height: sizes.tabBarHeight,
    flexDirection: 'row',
    padding: spacing.xs,
    borderWidth: sizes.border,
    borderColor: colors.cardBorder,
    borderRadius: radii.tabBar,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  // Widths follow the labels, so that the longest one has the same margins as the rest.
  tab: {
    flexGrow: 1,
    minWidth: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.tab,
  },
  selected: { backgroundColor: colors.raised, boxShadow: shadows.raised },
}));
