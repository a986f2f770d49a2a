import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTrends } from '../api/trends';
import { CreateScreen } from '../screens/CreateScreen';
import { PlanScreen } from '../screens/PlanScreen';
import { RadarScreen } from '../screens/RadarScreen';
import { ReelsScreen } from '../screens/ReelsScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { FloatingTabBar } from './FloatingTabBar';
import { PreloadedTab } from './PreloadedTab';
import type { TabParamList } from './routes';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  // Without trends, Radar's mount would repeat a failed request and show Today's card loading again.
  const hasTrends = useTrends('search').data !== undefined;
  // Staggered, so that each tab commits in a task of its own.
  const preloadDelaysMs = {
    Today: null,
    Create: 400,
    Plan: 800,
    Radar: hasTrends ? 1200 : null,
    Reels: 1600,
  };

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, lazy: false }}
      screenLayout={({ route, children }) => (
        <PreloadedTab delayMs={preloadDelaysMs[route.name]}>{children}</PreloadedTab>
      )}
      tabBar={props => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Create" component={CreateScreen} />
      <Tabs.Screen name="Radar" component={RadarScreen} />
      <Tabs.Screen name="Reels" component={ReelsScreen} />
      <Tabs.Screen name="Plan" component={PlanScreen} />
    </Tabs.Navigator>
  );
}
