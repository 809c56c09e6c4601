import type { Entitlement } from '@/api/passes';
import type { PaidTier, PurchaseProof, TierOffer } from '@/services/Billing';

export const TIER_NAMES: Record<PaidTier, string> = {
  silver: 'Silver',
  gold: 'Gold',
  platinum: 'Platinum',
};

export const TIER_BENEFITS: Record<PaidTier, string[]> = {
  silver: ['Sync 5,000 cover photos, up from 500'],
  gold: ['A report for each child every month, starting with last month', 'Everything in Silver'],
  platinum: ['Reports for the past 12 months, too', 'Everything in Gold'],
};

/** Each name fits after a preposition, as in "through the App Store". */
export const STORE_NAMES: Record<PurchaseProof['store'], string> = {
  apple: 'the App Store',
  google: 'Google Play',
};

export function includesReports(tier: Entitlement['tier']): boolean {
  return tier === 'gold' || tier === 'platinum';
}

/** True if the account's own pass or another member's pays for the shelf's reports. */
export function isShelfCovered(entitlement: Entitlement | null, shelfId: string): boolean {
  if (!entitlement) return false;
  return (
    includesReports(entitlement.tier) ||
    entitlement.coveredShelves.some((shelf) => shelf.shelfId === shelfId)
  );
}

/** "$3.99 a month" */
export function formatPrice({ displayPrice, billingPeriod }: TierOffer): string {
  return `${displayPrice} a ${billingPeriod}`;
}
