import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/metrics';

/** The bottom padding that keeps content clear of the home bar and, in a tab, the tab bar. */
export function useBottomInset(): number {
  const safeAreaInset = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return isInTab ? safeAreaInset + sizes.tabBar + spacing.md : safeAreaInset;
}
