import { canUseFeature, type Feature } from '../domain/quota/access';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { selectAccess } from '../store/accessSelectors';
import { useAppStore } from '../store/hooks';

/** Returns a function that tells whether `feature` may be used, and opens the paywall if not. */
export function useRequestAccess(): (feature: Feature) => boolean {
  const navigation = useRootNavigation();
  const store = useAppStore();

  return feature => {
    const isAllowed = canUseFeature(selectAccess(store.getState()), feature);
    if (!isAllowed) navigation.navigate('Paywall', { restriction: feature.kind });
    return isAllowed;
  };
}
