import { useRootNavigation } from '../navigation/useRootNavigation';
import { useAppStore } from '../store/hooks';
import { selectAutopilotAllowance } from '../store/planSelectors';

/** Opens the Autopilot sheet, or the paywall when the free tier has no post left. */
export function useOpenAutopilot(): () => void {
  const navigation = useRootNavigation();
  const store = useAppStore();
  return () => {
    if (selectAutopilotAllowance(store.getState()) > 0) navigation.navigate('Autopilot');
    else
      navigation.navigate('Paywall', { restriction: 'autopilotPosts', nextRouteName: 'Autopilot' });
  };
}
