import express, { Router } from 'express';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import type { BillingDependencies } from '../src/billing/module.js';
import { purchases } from '../src/billing/schema.js';
import { InvalidPurchaseError, type Store, type StoreClient } from '../src/billing/StoreClient.js';
import { PAID_TIERS } from '../src/billing/tiers.js';
import { type Clock, DAY_MS } from '../src/clock.js';
import type { CoreDependencies } from '../src/dependencies.js';
import type { CreateStandIns } from './standIns.js';

const PASS_DURATION_MS = 30 * DAY_MS;

/** `dev:TIER:USER_ID:SERIAL`, as the app's fake billing writes it. */
const tokenPartsSchema = z.tuple([z.literal('dev'), z.enum(PAID_TIERS), z.uuid(), z.string()]);

/** A constant period makes a token that is sent again stale once `/dev/passes/expire` has run. */
const PERIOD_START = new Date(0);

function createDevelopmentStoreClient(store: Store, clock: Clock): StoreClient {
  return {
    verifyPurchase(token) {
      const parts = tokenPartsSchema.safeParse(token.split(':')).data;
      if (!parts) return Promise.reject(new InvalidPurchaseError('The token is not a dev token.'));
      const [, tier, buyerUserId] = parts;
      return Promise.resolve({
        store,
        purchaseId: token,
        tier,
        buyerUserId,
        isRenewal: false,
        isUpgraded: false,
        periodStartedAt: PERIOD_START,
        observedAt: PERIOD_START,
        expiresAt: new Date(clock.now().getTime() + PASS_DURATION_MS),
        revokedAt: null,
        renewal: null,
        replacedPurchaseId: null,
        needsAcknowledgement: false,
      });
    },
    verifyNotification: () => Promise.resolve(null),
  };
}

function createRouter({ database, clock }: CoreDependencies): Router {
  return Router().post('/dev/passes/expire', express.json(), async (request, response) => {
    const { userId } = z.object({ userId: z.uuid() }).parse(request.body);
    await database
      .update(purchases)
      .set({ accessEndsAt: clock.now(), observedAt: clock.now(), willRenew: false })
      .where(eq(purchases.userId, userId));
    response.sendStatus(204);
  });
}

export const createBillingStandIns: CreateStandIns<BillingDependencies> = (core) => ({
  dependencies: {
    storeClients: {
      apple: createDevelopmentStoreClient('apple', core.clock),
      google: createDevelopmentStoreClient('google', core.clock),
    },
    termsUrl: 'https://oncemore.example/terms',
    privacyUrl: 'https://oncemore.example/privacy',
  },
  router: createRouter(core),
});
