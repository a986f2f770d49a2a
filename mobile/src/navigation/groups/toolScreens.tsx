import { PremiumToolGate } from '../../components/tools/PremiumToolGate';
import { HashtagInsightsScreen } from '../../screens/HashtagInsightsScreen';
import { NicheFinderScreen } from '../../screens/NicheFinderScreen';
import { ShadowbanCheckScreen } from '../../screens/ShadowbanCheckScreen';
import { ShadowbanResultScreen } from '../../screens/ShadowbanResultScreen';
import { RootStack } from '../RootStack';

export type ToolParamList = {
  ShadowbanCheck: undefined;
  ShadowbanResult: undefined;
  NicheFinder: { step: 'audience' | 'goal' | 'results' } | undefined;
  HashtagInsights: undefined;
};

export const toolScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ShadowbanCheck" component={ShadowbanCheckScreen} />
    <RootStack.Screen name="ShadowbanResult" component={ShadowbanResultScreen} />
    <RootStack.Group screenLayout={({ children }) => <PremiumToolGate>{children}</PremiumToolGate>}>
      <RootStack.Screen
        name="NicheFinder"
        component={NicheFinderScreen}
        getId={({ params }) => params?.step}
      />
      <RootStack.Screen name="HashtagInsights" component={HashtagInsightsScreen} />
    </RootStack.Group>
  </RootStack.Group>
);
