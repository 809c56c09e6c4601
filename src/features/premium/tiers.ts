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

/** Ends a stored pass at its `expiresAt`. If `willRenew` remains true, its renewal is unconfirmed. */
export function applyExpiry(entitlement: Entitlement, now: Date): Entitlement {
  const { tier, expiresAt } = entitlement;
  if (tier === 'none' || expiresAt === null || new Date(expiresAt) > now) return entitlement;
  return { ...entitlement, tier: 'none', expiredTier: tier };
}

function isCoveredByOtherMember(entitlement: Entitlement, shelfId: string): boolean {
  return entitlement.coveredShelves.some((shelf) => shelf.shelfId === shelfId);
}

/** True if the account's own pass or another member's pays for the shelf's reports. */
export function isShelfCovered(entitlement: Entitlement, shelfId: string): boolean {
  return includesReports(entitlement.tier) || isCoveredByOtherMember(entitlement, shelfId);
}

/** True if only the account's own pass covers the shelf, and it ends for good before `time`. */
export function isCoverageEndingBefore(
  entitlement: Entitlement,
  shelfId: string,
  time: Date,
): boolean {
  const { willRenew, expiresAt } = entitlement;
  if (willRenew || expiresAt === null) return false;
  return new Date(expiresAt) < time && !isCoveredByOtherMember(entitlement, shelfId);
}

/** "$3.99 a month" */
export function formatPrice({ displayPrice, billingPeriod }: TierOffer): string {
  return `${displayPrice} a ${billingPeriod}`;
}
