import type { StoreEntitlement } from '../services/BillingService';
import { selectIsPremium } from './accessSelectors';
import type { AppThunk } from './createStore';
import { entitlementChecked } from './entitlementSlice';

export type BillingOutcome =
  | 'purchased'
  | 'pending'
  | 'cancelled'
  | 'failed'
  | 'restored'
  | 'nothingToRestore'
  | 'restoreFailed';

function createEntitlementAction({ isPremium, expiresAt }: StoreEntitlement) {
  return entitlementChecked({ isPremium, expiresAt, lastCheckedAt: new Date().toISOString() });
}

export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const previousEntitlement = getState().entitlement;
    try {
      const entitlement = await services.billing.getEntitlement();
      // Closing the payment sheet starts a refresh, whose response may predate the purchase.
      const isOutdated = !entitlement.isPremium && getState().entitlement !== previousEntitlement;
      if (!isOutdated) dispatch(createEntitlementAction(entitlement));
    } catch {
      // The store is unreachable, so the last entitlement holds until it expires.
    }
  };
}

export function purchasePremium(productId: string): AppThunk<Promise<BillingOutcome>> {
  return (dispatch, _getState, { services, tasks }) =>
    tasks.runDeduplicatedTask('purchasePremium', async () => {
      try {
        const result = await services.billing.purchase(productId);
        if (result.status === 'purchased') dispatch(createEntitlementAction(result));
        return result.status;
      } catch {
        return 'failed';
      }
    });
}

export function restorePurchases(): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, getState, { services }) => {
    try {
      dispatch(createEntitlementAction(await services.billing.restore()));
      return selectIsPremium(getState()) ? 'restored' : 'nothingToRestore';
    } catch {
      return 'restoreFailed';
    }
  };
}
