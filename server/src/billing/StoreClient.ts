import type { PaidTier } from './tiers.js';

export const STORES = ['apple', 'google'] as const;
export type Store = (typeof STORES)[number];

/** The state of one subscription, as its store signed or returned it. */
export interface VerifiedPurchase {
  store: Store;
  /** Apple's original transaction id or Google's purchase token. It survives renewals. */
  purchaseId: string;
  tier: PaidTier;
  /** The account id that the app gave the store when the customer paid. */
  buyerUserId: string | null;
  /** False if the customer started this period, true if the store renewed it. */
  isRenewal: boolean;
  /** True if an upgrade under the same `purchaseId` has replaced this period. */
  isUpgraded: boolean;
  periodStartedAt: Date;
  /** When the store signed or returned this state. It orders the states of one period. */
  observedAt: Date;
  expiresAt: Date;
  revokedAt: Date | null;
  /** Null if the evidence says nothing about renewal, as with a transaction sent by an iPhone. */
  renewal: { willRenew: boolean; gracePeriodEndsAt: Date | null } | null;
  /** The purchase that this one supersedes. */
  replacedPurchaseId: string | null;
  needsAcknowledgement: boolean;
}

export interface StoreNotification {
  body: unknown;
  authorization: string | undefined;
}

/** A method throws `InvalidPurchaseError` for invalid evidence and any other error for an outage. */
export interface StoreClient {
  /** Returns null while the payment is pending. */
  verifyPurchase(token: string): Promise<VerifiedPurchase | null>;
  /** Returns null if the notification is authentic but changes no pass. */
  verifyNotification(notification: StoreNotification): Promise<VerifiedPurchase | null>;
  /** Present if the store refunds purchases that are not acknowledged. */
  acknowledgePurchase?(purchaseId: string, tier: PaidTier): Promise<void>;
}

/** Holds only the stores that this server is configured for. */
export type StoreClients = Partial<Record<Store, StoreClient>>;

export class InvalidPurchaseError extends Error {
  override name = 'InvalidPurchaseError';
}
