import type { Billing, PurchaseProof, TierOffer } from '@/services/Billing';

export interface FakeBilling extends Billing {
  /** The store account's current purchases. */
  purchases: PurchaseProof[];
}

const TIER_OFFERS: TierOffer[] = [
  { tier: 'silver', displayPrice: '$1.99', billingPeriod: 'month' },
  { tier: 'gold', displayPrice: '$3.99', billingPeriod: 'month' },
  { tier: 'platinum', displayPrice: '$5.99', billingPeriod: 'month' },
];

export function createFakeBilling(): FakeBilling {
  const purchases: PurchaseProof[] = [];
  return {
    purchases,
    manageSubscriptionsUrl: 'https://store.example/subscriptions',
    getTiers: async () => TIER_OFFERS,
    async purchase(tier, userId) {
      const proof: PurchaseProof = { store: 'apple', token: `${tier}:${userId}` };
      purchases.push(proof);
      return { status: 'purchased', proof };
    },
    restore: async () => [...purchases],
    getCurrentPurchases: async () => [...purchases],
  };
}
