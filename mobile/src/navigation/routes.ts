import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PlanParamList } from './groups/planScreens';
import type { PostParamList } from './groups/postScreens';
import type { RadarParamList } from './groups/radarScreens';
import type { ReelParamList } from './groups/reelScreens';
import type { SettingsParamList } from './groups/settingsScreens';
import type { ToolParamList } from './groups/toolScreens';

export type TabName = 'Today' | 'Create' | 'Radar' | 'Reels' | 'Plan';

export type TabParamList = Record<Exclude<TabName, 'Plan'>, undefined> & {
  /** Without `localDate`, Plan follows today across midnight. */
  Plan: { localDate?: string } | undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  RestoreBackup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & PostParamList &
  PlanParamList &
  RadarParamList &
  ReelParamList &
  SettingsParamList &
  ToolParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
