import { z } from 'zod';

import { InvalidPurchaseError, type VerifiedPurchase } from '../StoreClient.js';
import { findTier } from '../tiers.js';

const timestampSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

/** The fields of the Play API's `SubscriptionPurchaseV2` that decide access. */
const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  startTime: timestampSchema.optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: timestampSchema.optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

/** A canceled subscription has only stopped renewing. It is paid for until its expiry time. */
const ENTITLED_STATES = new Set([
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
]);

const UNPAID_STATES = new Set([
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
]);

/** Converts a Play API response that was requested at `observedAt`. Returns null if it is unpaid. */
export function parsePlaySubscription(
  responseBody: unknown,
  purchaseToken: string,
  observedAt: Date,
): VerifiedPurchase | null {
  const subscription = subscriptionSchema.parse(responseBody);
  if (UNPAID_STATES.has(subscription.subscriptionState) || !subscription.startTime) return null;

  // A deferred tier change lists both products. The future one has no expiry time until it starts.
  const [currentItem] = subscription.lineItems
    .flatMap(({ productId, expiryTime }) => {
      const tier = findTier(productId);
      return tier && expiryTime ? [{ tier, expiryTime }] : [];
    })
    .sort((first, second) => second.expiryTime.getTime() - first.expiryTime.getTime());
  if (!currentItem) throw new InvalidPurchaseError('The subscription is not for a pass.');

  const isEntitled = ENTITLED_STATES.has(subscription.subscriptionState);
  const endsEarly = !isEntitled && currentItem.expiryTime > observedAt;
  return {
    store: 'google',
    purchaseId: purchaseToken,
    tier: currentItem.tier,
    buyerUserId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    isRenewal: false,
    isUpgraded: false,
    periodStartedAt: subscription.startTime,
    observedAt,
    expiresAt: endsEarly ? observedAt : currentItem.expiryTime,
    revokedAt: null,
    renewal: {
      willRenew: subscription.lineItems.some((item) => item.autoRenewingPlan?.autoRenewEnabled),
      // Play extends the expiry time for a grace period.
      gracePeriodEndsAt: null,
    },
    replacedPurchaseId: subscription.linkedPurchaseToken ?? null,
    needsAcknowledgement:
      isEntitled && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
