import type { Purchase } from './schema.js';
import type { VerifiedPurchase } from './StoreClient.js';

export type PurchaseState = Omit<Purchase, 'userId'>;

/** Apple charges for a renewal up to a day before its period starts. */
function getPaymentTime({ periodStartedAt, observedAt }: VerifiedPurchase | Purchase): number {
  return Math.min(periodStartedAt.getTime(), observedAt.getTime());
}

/** Orders periods by payment, since an upgrade can start before the renewal that it replaces. */
function comparePeriods(verified: VerifiedPurchase, stored: Purchase): number {
  if (verified.periodStartedAt.getTime() === stored.periodStartedAt.getTime()) return 0;
  if (verified.isUpgraded) return -1;
  return getPaymentTime(verified) - getPaymentTime(stored);
}

export function isEarlierPeriod(verified: VerifiedPurchase, stored: Purchase): boolean {
  return comparePeriods(verified, stored) < 0;
}

export function isLaterPeriod(verified: VerifiedPurchase, stored: Purchase): boolean {
  return comparePeriods(verified, stored) > 0;
}

/** Notifications arrive out of order, and a transaction signed before a refund still verifies. */
function isStale(verified: VerifiedPurchase, stored: Purchase): boolean {
  if (isLaterPeriod(verified, stored)) return false;
  return isEarlierPeriod(verified, stored) || verified.observedAt < stored.observedAt;
}

/**
 * A transaction from an iPhone has no renewal state. Unless it shows a refund, it does not advance
 * `observedAt`, so that a delayed notification of a cancellation or a grace period is not stale.
 */
function getObservedAt(verified: VerifiedPurchase, stored: Purchase | undefined): Date {
  if (verified.renewal || verified.revokedAt) return verified.observedAt;
  return stored && !isLaterPeriod(verified, stored)
    ? stored.observedAt
    : new Date(getPaymentTime(verified));
}

function getRenewal(
  verified: VerifiedPurchase,
  stored: Purchase | undefined,
): Pick<Purchase, 'willRenew' | 'gracePeriodEndsAt'> {
  if (verified.renewal) return verified.renewal;
  return stored && !isLaterPeriod(verified, stored)
    ? { willRenew: stored.willRenew, gracePeriodEndsAt: stored.gracePeriodEndsAt }
    : { willRenew: true, gracePeriodEndsAt: null };
}

function getAccessEnd(verified: VerifiedPurchase, gracePeriodEndsAt: Date | null): Date {
  if (verified.revokedAt) return verified.revokedAt;
  return gracePeriodEndsAt && gracePeriodEndsAt > verified.expiresAt
    ? gracePeriodEndsAt
    : verified.expiresAt;
}

/** Google's period start never changes, so only the stored state shows a pause or an account hold. */
function isResumed(stored: Purchase, accessEndsAt: Date, now: Date): boolean {
  return stored.accessEndsAt <= stored.observedAt && accessEndsAt > now;
}

/** Combines new evidence with the stored row. The result is the same if evidence is repeated. */
export function mergePurchaseState(
  verified: VerifiedPurchase,
  stored: Purchase | undefined,
  now: Date,
): PurchaseState {
  if (stored && isStale(verified, stored)) return stored;

  const renewal = getRenewal(verified, stored);
  const accessEndsAt = getAccessEnd(verified, renewal.gracePeriodEndsAt);
  const isContinued =
    stored?.tier === verified.tier &&
    stored.accessEndsAt >= verified.periodStartedAt &&
    !isResumed(stored, accessEndsAt, now);
  // The older purchase stays in effect until its replacement is active.
  const replacedPurchaseId = accessEndsAt > now ? verified.replacedPurchaseId : null;
  return {
    store: verified.store,
    purchaseId: verified.purchaseId,
    tier: verified.tier,
    activeSince: isContinued ? stored.activeSince : now,
    accessEndsAt,
    ...renewal,
    periodStartedAt: verified.periodStartedAt,
    observedAt: getObservedAt(verified, stored),
    replacedPurchaseId: stored?.replacedPurchaseId ?? replacedPurchaseId,
  };
}
