import { sizes, spacing } from '@portside/theme';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Distance from the bottom of the screen to a floating bar or sheet: just above the home bar. */
export function useFloatingOffset(): number {
  return Math.max(useSafeAreaInsets().bottom - spacing.sm, spacing.md);
}

/** Height that the floating tab bar, or else the home bar, takes at the bottom of this screen. */
export function useBottomInset(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarTop = useFloatingOffset() + sizes.tabBarHeight;
  const { bottom } = useSafeAreaInsets();
  return isInsideTabs ? tabBarTop : bottom;
}

/** The `contentContainerStyle` of a list that fills a `Screen` with `isScrollable={false}`. */
export function useContentInsets() {
  return {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: useBottomInset() + spacing.section,
  };
}
