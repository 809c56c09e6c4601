export type PaidTier = 'silver' | 'gold' | 'platinum';

export interface TierOffer {
  tier: PaidTier;
  /** Localized by the store, with its currency. */
  displayPrice: string;
  billingPeriod: 'month' | 'year';
}

/** Evidence of a purchase. Only the server verifies it and grants a tier. */
export interface PurchaseProof {
  store: 'apple' | 'google';
  /** Apple's signed transaction or Google's purchase token. */
  token: string;
}

export type PurchaseResult =
  { status: 'purchased'; proof: PurchaseProof } | { status: 'pending' | 'canceled' };

/** The app store's billing. A call rejects when the store is unavailable or the purchase fails. */
export interface Billing {
  /** The store that this phone buys from. */
  store: PurchaseProof['store'];
  getTiers(): Promise<TierOffer[]>;
  /** The store records `userId` with the purchase. */
  purchase(tier: PaidTier, userId: string): Promise<PurchaseResult>;
  /** Returns the store account's current purchases. It may show the store's sign-in prompt. */
  restore(): Promise<PurchaseProof[]>;
  /** Returns the store account's current purchases without a prompt. */
  getCurrentPurchases(): Promise<PurchaseProof[]>;
  manageSubscriptionsUrl: string;
}
