import { addMonths } from 'date-fns/addMonths';
import type {
  BillingService,
  Product,
  PurchaseResult,
  StoreEntitlement,
} from '../src/services/BillingService';
import { Listeners } from './standIns/Listeners';

const PRODUCTS: Product[] = [
  { id: 'yearly', period: 'year', displayPrice: '€29.99', priceMicros: 29_990_000 },
  { id: 'monthly', period: 'month', displayPrice: '€4.99', priceMicros: 4_990_000 },
];

/** A store account whose next answers are set through its fields. */
export class FakeBilling implements BillingService {
  readonly managementUrl = 'https://apps.apple.com/account/subscriptions';
  purchaseOutcome: PurchaseResult['status'] | 'failure' = 'purchased';
  isReachable = true;
  /** The end of the subscription that this device knows; a past date is an expired one. */
  expiresAt: Date | null = null;
  /** The end of a subscription that only Restore finds. */
  restorableExpiresAt: Date | null = null;
  private readonly transactionListeners = new Listeners<undefined>();

  async getProducts(): Promise<Product[]> {
    this.assertReachable();
    return PRODUCTS;
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    this.assertReachable();
    const status = this.purchaseOutcome;
    if (status === 'failure') throw new Error(`The purchase of ${productId} failed.`);
    if (status === 'purchased')
      this.expiresAt = addMonths(new Date(), productId === 'yearly' ? 12 : 1);
    return { status, ...(await this.getEntitlement()) };
  }

  async restore(): Promise<StoreEntitlement> {
    this.expiresAt ??= this.restorableExpiresAt;
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    this.assertReachable();
    return {
      isPremium: this.expiresAt !== null && this.expiresAt > new Date(),
      expiresAt: this.expiresAt?.toISOString() ?? null,
    };
  }

  subscribeToTransactions(listener: () => void): () => void {
    return this.transactionListeners.subscribe(listener);
  }

  /** Completes a yearly purchase outside the app, as the approval of a pending one does. */
  completePurchase(): void {
    this.expiresAt = addMonths(new Date(), 12);
    this.transactionListeners.emit(undefined);
  }

  private assertReachable(): void {
    if (!this.isReachable) throw new Error('The store is unreachable.');
  }
}
