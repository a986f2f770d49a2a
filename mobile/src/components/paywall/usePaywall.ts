import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useServices } from '../../services/ServicesContext';
import { selectIsPremium } from '../../store/accessSelectors';
import { purchasePremium, restorePurchases, type BillingOutcome } from '../../store/billingThunks';
import type { AppThunk } from '../../store/createStore';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useShowToast } from '../ui/ToastProvider';

type PaywallStatus = 'idle' | 'purchasing' | 'restoring' | BillingOutcome;

/** Closes the paywall as soon as the user is Premium, whichever way that happened. */
export function usePaywall() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const showToast = useShowToast();
  const { billing, system } = useServices();
  const isPremium = useAppSelector(selectIsPremium);
  const [status, setStatus] = useState<PaywallStatus>('idle');
  const productsQuery = useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
    gcTime: 0,
  });

  const closeAsPremium = useEffectEvent(() => {
    const isRestored = status === 'restoring' || status === 'restored';
    system.playHaptic('success');
    showToast({
      message: t(isRestored ? 'paywall.outcome.restored' : 'paywall.outcome.purchased'),
    });
    navigation.goBack();
  });

  // While a sheet covers the paywall, going back would close that sheet instead.
  useEffect(() => {
    if (isPremium && isFocused) closeAsPremium();
  }, [isPremium, isFocused]);

  async function runBillingRequest(
    busyStatus: PaywallStatus,
    request: AppThunk<Promise<BillingOutcome>>,
  ) {
    setStatus(busyStatus);
    setStatus(await dispatch(request));
  }

  return {
    productsQuery,
    status,
    purchaseProduct: (productId: string) =>
      runBillingRequest('purchasing', purchasePremium(productId)),
    restorePurchases: () => runBillingRequest('restoring', restorePurchases()),
  };
}
