import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { AppEffects, OnboardedEffects } from '../effects/AppEffects';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { RestoreBackupSheet } from '../screens/RestoreBackupSheet';
import { useAppSelector } from '../store/hooks';
import { colors } from '../theme/colors';
import { planScreens } from './groups/planScreens';
import { postScreens } from './groups/postScreens';
import { radarScreens } from './groups/radarScreens';
import { reelScreens } from './groups/reelScreens';
import { settingsScreens } from './groups/settingsScreens';
import { toolScreens } from './groups/toolScreens';
import { RootStack, SHEET_OPTIONS } from './RootStack';
import { TabNavigator } from './TabNavigator';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.primary },
};

export function RootNavigator() {
  const isOnboarded = useAppSelector(state => state.profile !== null);
  const [areTabsReady, setAreTabsReady] = useState(false);
  const handleNavigationChange = () => setAreTabsReady(isOnboarded);

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      onReady={handleNavigationChange}
      onStateChange={handleNavigationChange}
    >
      <RootStack.Navigator
        screenOptions={{ headerShown: false }}
        // A keyboard that stayed open would cover the sheet that has just opened.
        screenListeners={{ blur: Keyboard.dismiss }}
      >
        {isOnboarded ? (
          <>
            <RootStack.Screen name="Tabs" component={TabNavigator} />
            {postScreens}
            {planScreens}
            {radarScreens}
            {reelScreens}
            {toolScreens}
            {settingsScreens}
          </>
        ) : (
          <RootStack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <RootStack.Screen
          name="RestoreBackup"
          navigationKey={isOnboarded ? 'settings' : 'onboarding'}
          component={RestoreBackupSheet}
          options={SHEET_OPTIONS}
        />
      </RootStack.Navigator>
      <AppEffects />
      {areTabsReady && <OnboardedEffects />}
    </NavigationContainer>
  );
}
