export interface Product {
  id: string;
  period: 'month' | 'year';
  /** Formatted by the store for the user's storefront. */
  displayPrice: string;
  priceMicros: number;
}

export interface StoreEntitlement {
  isPremium: boolean;
  /** ISO 8601. */
  expiresAt: string | null;
}

export interface PurchaseResult extends StoreEntitlement {
  status: 'purchased' | 'pending' | 'cancelled';
}

/** Each method rejects when the store is unreachable or the purchase fails. */
export interface BillingService {
  /** The store's page for changing or cancelling the subscription. */
  readonly managementUrl: string;
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Reports transactions that complete outside the app. Returns the unsubscribe function. */
  subscribeToTransactions(listener: () => void): () => void;
}
