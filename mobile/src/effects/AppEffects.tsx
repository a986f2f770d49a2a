import { useAppLifecycle } from './useAppLifecycle';
import { useDeepLinks } from './useDeepLinks';
import { useEntitlementSync } from './useEntitlementSync';
import { usePlanEffects } from './usePlanEffects';
import { useReelRecovery } from './useReelRecovery';
import { useWidgetSync } from './useWidgetSync';

/** Effects that also run during onboarding. */
export function AppEffects() {
  useAppLifecycle();
  useEntitlementSync();
  return null;
}

/** Effects that need a profile or navigate. They mount once the tabs can be navigated. */
export function OnboardedEffects() {
  useDeepLinks();
  usePlanEffects();
  useReelRecovery();
  useWidgetSync();
  return null;
}
