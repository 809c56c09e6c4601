import { Platform } from 'react-native';

import type { Billing, PaidTier, PurchaseProof, TierOffer } from '@/services/Billing';

import NativeStoreBilling from './specs/NativeStoreBilling';

const PAID_TIERS: PaidTier[] = ['silver', 'gold', 'platinum'];

const BILLING_PERIODS: Partial<Record<string, TierOffer['billingPeriod']>> = {
  P1M: 'month',
  P1Y: 'year',
};

const STORE: PurchaseProof['store'] = Platform.OS === 'ios' ? 'apple' : 'google';

const MANAGE_SUBSCRIPTIONS_URLS: Record<PurchaseProof['store'], string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

function getProductId(tier: PaidTier): string {
  return `app.oncemore.pass.${tier}`;
}

async function getCurrentPurchases(): Promise<PurchaseProof[]> {
  const tokens = await NativeStoreBilling.getPurchaseTokens();
  return tokens.map((token) => ({ store: STORE, token }));
}

export const billing: Billing = {
  store: STORE,
  async getTiers() {
    const products = await NativeStoreBilling.getProducts(PAID_TIERS.map(getProductId));
    return PAID_TIERS.flatMap((tier) => {
      const product = products.find(({ productId }) => productId === getProductId(tier));
      if (product === undefined) return [];
      // A product with another period is not offered, because its terms would be shown incorrectly.
      const billingPeriod = BILLING_PERIODS[product.billingPeriod];
      if (billingPeriod === undefined) return [];
      return [{ tier, displayPrice: product.displayPrice, billingPeriod }];
    });
  },
  async purchase(tier, userId) {
    const { status, token } = await NativeStoreBilling.purchase(getProductId(tier), userId);
    if (status !== 'purchased') return { status };
    if (token === undefined) throw new Error(`The store returned no token for the tier "${tier}".`);
    return { status, proof: { store: STORE, token } };
  },
  async restore() {
    await NativeStoreBilling.syncPurchases();
    return getCurrentPurchases();
  },
  getCurrentPurchases,
  manageSubscriptionsUrl: MANAGE_SUBSCRIPTIONS_URLS[STORE],
};
