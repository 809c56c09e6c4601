import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface StoreProduct {
  productId: string;
  displayPrice: string;
  /** An ISO 8601 duration, such as `P1M`. */
  billingPeriod: string;
}

export interface StorePurchaseResult {
  status: 'purchased' | 'pending' | 'canceled';
  /** Apple's signed transaction or Google's purchase token. Present if `status` is `purchased`. */
  token?: string;
}

/** Auto-renewing subscriptions, through StoreKit 2 and the Google Play Billing Library. */
export interface Spec extends TurboModule {
  /** Omits the ids that the store does not sell. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Replaces the current subscription, if there is one. `accountId` must be a UUID. */
  purchase(productId: string, accountId: string): Promise<StorePurchaseResult>;
  /** Returns the tokens of the store account's active subscriptions. */
  getPurchaseTokens(): Promise<string[]>;
  /** Reloads the purchases from the App Store, with a sign-in prompt. Android needs no reload. */
  syncPurchases(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
