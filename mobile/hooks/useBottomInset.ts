import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@/constants/theme';

/** The distance from the bottom of the screen to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The height that the tab bar, or the system bar outside the tabs, covers. */
export function useBottomInset(): number {
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  return useTabBarOffset() + (isInsideTabs ? sizes.tabBar : 0);
}
