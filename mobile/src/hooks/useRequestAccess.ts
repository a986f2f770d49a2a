import { useEffect, useRef } from 'react';
import { canUseFeature, type Feature } from '../domain/quota/access';
import type { RootNavigation } from '../navigation/routes';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { selectAccess } from '../store/accessSelectors';
import { useAppStore } from '../store/hooks';

/**
 * Returns a function that calls `onGranted` synchronously if `feature` may be used. Otherwise it
 * opens the paywall, and calls `onGranted` once if that paywall returns to this screen with access.
 */
export function useRequestAccess(): (feature: Feature, onGranted?: () => void) => void {
  const navigation = useRootNavigation();
  const store = useAppStore();
  const cancelRequestRef = useRef<(() => void) | null>(null);

  useEffect(() => () => cancelRequestRef.current?.(), []);

  return (feature, onGranted) => {
    const hasAccess = () => canUseFeature(selectAccess(store.getState()), feature);
    cancelRequestRef.current?.();
    if (hasAccess()) return onGranted?.();

    // A tab screen's own `state` events describe the tabs, not the stack.
    const stack = navigation.getParent<RootNavigation | undefined>() ?? navigation;
    const listRouteKeys = () => stack.getState().routes.map(({ key }) => key);
    stack.navigate('Paywall', { restriction: feature.kind });
    const paywallKey = listRouteKeys().at(-1);
    cancelRequestRef.current = stack.addListener('state', () => {
      if (listRouteKeys().some(key => key === paywallKey)) return;
      cancelRequestRef.current?.();
      if (navigation.isFocused() && hasAccess()) onGranted?.();
    });
  };
}
