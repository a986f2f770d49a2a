import { useNavigation } from '@react-navigation/native';
import type { RootNavigation, TabName } from './routes';

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}

/** Closes every screen above the tabs and selects `tabName`. */
export function openTab(navigation: Pick<RootNavigation, 'navigate'>, tabName: TabName): void {
  navigation.navigate('Tabs', { screen: tabName }, { pop: true });
}

/** Closes every screen above the tabs and shows `localDate` in Plan, by default today. */
export function openPlan(navigation: Pick<RootNavigation, 'navigate'>, localDate?: string): void {
  navigation.navigate('Tabs', { screen: 'Plan', params: { localDate } }, { pop: true });
}
