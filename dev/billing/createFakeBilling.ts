import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Billing, PurchaseProof, TierOffer } from '@/services/Billing';

export type StoreBehavior = 'normal' | 'pending' | 'canceled' | 'failing' | 'unavailable';

/** The customer's account at the store, which outlives the app's own data. */
export interface StoreAccount {
  behavior: StoreBehavior;
  purchase: PurchaseProof | null;
  pendingPurchase: PurchaseProof | null;
}

export interface FakeBilling extends Billing {
  account: StoreApi<StoreAccount>;
  approvePendingPurchase(): void;
}

export const NEW_STORE_ACCOUNT: StoreAccount = {
  behavior: 'normal',
  purchase: null,
  pendingPurchase: null,
};

const TIER_OFFERS: TierOffer[] = [
  { tier: 'silver', displayPrice: '$1.99', billingPeriod: 'month' },
  { tier: 'gold', displayPrice: '$3.99', billingPeriod: 'month' },
  { tier: 'platinum', displayPrice: '$5.99', billingPeriod: 'month' },
];

/** Its tokens are accepted only by the stand-in store in server/dev. */
export function createFakeBilling(account = createStore(() => NEW_STORE_ACCOUNT)): FakeBilling {
  function connectStore(): StoreAccount {
    const state = account.getState();
    if (state.behavior === 'unavailable') throw new Error('Simulated store outage.');
    return state;
  }

  async function getCurrentPurchases(): Promise<PurchaseProof[]> {
    const { purchase } = connectStore();
    return purchase ? [purchase] : [];
  }

  return {
    account,
    store: 'apple',
    manageSubscriptionsUrl: 'https://store.example/subscriptions',
    getCurrentPurchases,
    restore: getCurrentPurchases,

    async getTiers() {
      connectStore();
      return TIER_OFFERS;
    },

    async purchase(tier, userId) {
      const { behavior } = connectStore();
      if (behavior === 'failing') throw new Error('Simulated payment failure.');
      if (behavior === 'canceled') return { status: 'canceled' };

      const proof: PurchaseProof = {
        store: 'apple',
        token: `dev:${tier}:${userId}:${createUuid()}`,
      };
      if (behavior === 'pending') {
        account.setState({ pendingPurchase: proof });
        return { status: 'pending' };
      }
      account.setState({ purchase: proof });
      return { status: 'purchased', proof };
    },

    approvePendingPurchase() {
      account.setState(({ purchase, pendingPurchase }) => ({
        purchase: pendingPurchase ?? purchase,
        pendingPurchase: null,
      }));
    },
  };
}
