import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CreateScreen } from '../screens/CreateScreen';
import { PlanScreen } from '../screens/PlanScreen';
import { RadarScreen } from '../screens/RadarScreen';
import { ReelsScreen } from '../screens/ReelsScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './routes';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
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
