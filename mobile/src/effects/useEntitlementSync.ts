import { useEffect } from 'react';
import { useOnForeground } from '../hooks/useOnForeground';
import { useServices } from '../services/ServicesContext';
import { selectIsPremium } from '../store/accessSelectors';
import { refreshEntitlement } from '../store/billingThunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';

export function useEntitlementSync(): void {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const hasExpired = useAppSelector(
    state => state.entitlement.isPremium && !selectIsPremium(state),
  );

  useOnForeground(() => dispatch(refreshEntitlement()));

  useEffect(
    () => billing.subscribeToTransactions(() => dispatch(refreshEntitlement())),
    [billing, dispatch],
  );

  // The subscription may have renewed.
  useEffect(() => {
    if (hasExpired) void dispatch(refreshEntitlement());
  }, [dispatch, hasExpired]);
}
