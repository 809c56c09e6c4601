import { z } from 'zod';

import type { Dependencies } from '../dependencies.js';
import { defineRoute } from '../http/defineRoute.js';
import { ApiError } from '../http/errors.js';
import { entitlementSchema, getEntitlement } from './entitlements.js';
import { recordPurchase } from './recordPurchase.js';
import {
  InvalidPurchaseError,
  type Store,
  type StoreClient,
  STORES,
  type VerifiedPurchase,
} from './StoreClient.js';
import { PAID_TIERS, type PaidTier } from './tiers.js';

const MAX_TOKEN_LENGTH = 20_000;

const storeSchema = z.enum(STORES);

const STORE_ERRORS = {
  422: '`invalid_purchase`: verification failed.',
  503: '`store_unavailable`: the store is not configured or did not answer. Retry later.',
};

async function verifyWithStore(
  { billing, logger }: Dependencies,
  store: Store,
  verify: (client: StoreClient) => Promise<VerifiedPurchase | null>,
): Promise<VerifiedPurchase | null> {
  const client = billing.storeClients[store];
  if (!client) throw new ApiError(503, 'store_unavailable', `Store ${store} is not configured.`);
  try {
    return await verify(client);
  } catch (error) {
    if (error instanceof InvalidPurchaseError) {
      logger.warn({ store, reason: error.message }, 'Purchase refused');
      throw new ApiError(422, 'invalid_purchase', error.message);
    }
    logger.error({ err: error, store }, 'Store request failed');
    throw new ApiError(503, 'store_unavailable', `Store ${store} did not answer.`);
  }
}

function listOfferedTiers({ billing, reports }: Dependencies, store: Store): PaidTier[] {
  if (!billing.storeClients[store]) return [];
  return reports.generator ? [...PAID_TIERS] : ['silver'];
}

export const listTiersRoute = defineRoute({
  method: 'get',
  path: '/tiers',
  operationId: 'listTiers',
  summary: 'List the tiers that this server can verify and deliver for a store',
  query: z.object({ store: storeSchema }),
  response: {
    status: 200,
    description: 'The tiers on sale, and the documents that a buyer agrees to.',
    schema: z
      .object({
        tiers: z.array(z.enum(PAID_TIERS)),
        termsUrl: z.url().nullable(),
        privacyUrl: z.url().nullable(),
      })
      .meta({ id: 'TierList' }),
  },
  handler: ({ dependencies, query }) => ({
    tiers: listOfferedTiers(dependencies, query.store),
    termsUrl: dependencies.billing.termsUrl,
    privacyUrl: dependencies.billing.privacyUrl,
  }),
});

export const getEntitlementRoute = defineRoute({
  method: 'get',
  path: '/entitlement',
  operationId: 'getEntitlement',
  summary: "Get the account's pass",
  authentication: 'required',
  response: { status: 200, description: 'The pass.', schema: entitlementSchema },
  handler: ({ dependencies: { database, clock }, session }) =>
    getEntitlement(database, session.userId, clock.now()),
});

export const submitPurchaseRoute = defineRoute({
  method: 'post',
  path: '/purchases',
  operationId: 'submitPurchase',
  summary: 'Verify a purchase with its store and grant its tier',
  authentication: 'required',
  rateLimit: { name: 'purchases', maxRequestCount: 120, windowSeconds: 600 },
  body: z
    .object({
      store: storeSchema,
      token: z.string().min(1).max(MAX_TOKEN_LENGTH),
      isRestore: z
        .boolean()
        .meta({ description: 'Moves the purchase here if another account holds it.' }),
    })
    .meta({ id: 'PurchaseRequest' }),
  response: {
    status: 200,
    description: 'The state of this purchase, and the pass that the account now has.',
    schema: z
      .object({ status: z.enum(['active', 'pending', 'ended']), entitlement: entitlementSchema })
      .meta({ id: 'PurchaseResponse' }),
  },
  errors: { ...STORE_ERRORS, 409: '`purchase_held_by_other_account`' },
  handler: async ({ dependencies, session: { userId }, body: { store, token, isRestore } }) => {
    const verified = await verifyWithStore(dependencies, store, (client) =>
      client.verifyPurchase(token),
    );
    const purchase =
      verified && (await recordPurchase(dependencies, verified, { userId, isRestore }));
    const now = dependencies.clock.now();
    const entitlement = await getEntitlement(dependencies.database, userId, now);

    if (!purchase) return { status: 'pending' as const, entitlement };
    if (purchase.accessEndsAt <= now) return { status: 'ended' as const, entitlement };
    if (purchase.userId === userId) return { status: 'active' as const, entitlement };
    throw new ApiError(
      409,
      'purchase_held_by_other_account',
      'Another account holds the purchase.',
    );
  },
});

export const receiveNotificationRoute = defineRoute({
  method: 'post',
  path: '/notifications/:store',
  operationId: 'receiveStoreNotification',
  summary: 'Receive an App Store Server Notification (V2) or a Pub/Sub push from Google Play',
  params: z.object({ store: storeSchema }),
  body: z.looseObject({}),
  response: { status: 204, description: 'The notification is applied or needs no action.' },
  errors: STORE_ERRORS,
  handler: async ({ dependencies, params, body, request }) => {
    const verified = await verifyWithStore(dependencies, params.store, (client) =>
      client.verifyNotification({ body, authorization: request.get('Authorization') }),
    );
    if (verified) await recordPurchase(dependencies, verified, null);
  },
});
