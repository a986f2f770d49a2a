import { addDays } from 'date-fns/addDays';
import { Platform } from 'react-native';
import { StoreBilling, type StorePurchase } from '../../../modules/store-billing';
import type { BillingService, Product, PurchaseResult, StoreEntitlement } from '../BillingService';

const PERIODS_BY_PRODUCT_ID = new Map<string, Product['period']>([
  ['app.hookline.premium.yearly', 'year'],
  ['app.hookline.premium.monthly', 'month'],
]);

/**
 * How long a confirmed subscription counts when the store gives no future expiry date: always on
 * Google Play, and during a billing grace period on the App Store. Each check renews it.
 */
const CONFIRMATION_VALIDITY_DAYS = 7;

export function createDeviceBilling(): BillingService {
  return {
    managementUrl:
      Platform.OS === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : 'https://play.google.com/store/account/subscriptions',
    getProducts,
    purchase: purchaseProduct,
    restore: restorePurchases,
    getEntitlement,
    subscribeToTransactions(listener) {
      const subscription = StoreBilling.addListener('onTransaction', listener);
      return () => subscription.remove();
    },
  };
}

async function getProducts(): Promise<Product[]> {
  const storeProducts = await StoreBilling.getProducts([...PERIODS_BY_PRODUCT_ID.keys()]);
  if (storeProducts.length === 0) throw new Error('The store offers no Premium product.');
  return [...PERIODS_BY_PRODUCT_ID].flatMap(([id, period]) => {
    const storeProduct = storeProducts.find(candidate => candidate.id === id);
    return storeProduct ? [{ ...storeProduct, period }] : [];
  });
}

async function purchaseProduct(productId: string): Promise<PurchaseResult> {
  const isSubmitted = await StoreBilling.submitPurchase(productId);
  const entitlement = await getEntitlement();
  if (!isSubmitted) return { ...entitlement, status: 'cancelled' };
  return { ...entitlement, status: entitlement.isPremium ? 'purchased' : 'pending' };
}

async function restorePurchases(): Promise<StoreEntitlement> {
  const entitlement = await getEntitlement();
  if (entitlement.isPremium || Platform.OS !== 'ios') return entitlement;
  await StoreBilling.syncPurchases();
  return getEntitlement();
}

async function getEntitlement(): Promise<StoreEntitlement> {
  const purchases = await StoreBilling.listPurchases();
  const paidPurchases = purchases.filter(
    ({ productId, isPending }) => PERIODS_BY_PRODUCT_ID.has(productId) && !isPending,
  );
  if (paidPurchases.length === 0) return { isPremium: false, expiresAt: null };

  // Play refunds a purchase that stays unacknowledged for 3 days. The next check retries a failure.
  await Promise.allSettled(paidPurchases.map(acknowledgePurchase));
  const expiresAt = new Date(Math.max(...paidPurchases.map(getExpiryMs)));
  return { isPremium: true, expiresAt: expiresAt.toISOString() };
}

async function acknowledgePurchase({ unacknowledgedToken }: StorePurchase): Promise<void> {
  if (unacknowledgedToken) await StoreBilling.acknowledgePurchase(unacknowledgedToken);
}

function getExpiryMs({ expiresAtMs = 0 }: StorePurchase): number {
  const nowMs = Date.now();
  return expiresAtMs > nowMs ? expiresAtMs : addDays(nowMs, CONFIRMATION_VALIDITY_DAYS).getTime();
}
