import { randomUUID } from 'node:crypto';

import type { Response } from 'supertest';

import type { Entitlement } from '../../src/billing/entitlements.js';
import type { Store } from '../../src/billing/StoreClient.js';
import type { PaidTier } from '../../src/billing/tiers.js';
import type { TestAccount } from '../support/accounts.js';
import type { TestApp } from '../support/createTestApp.js';

interface PurchaseRequest {
  store: Store;
  token: string;
  isRestore?: boolean;
}

export async function submitPurchase(
  app: TestApp,
  account: TestAccount,
  request: PurchaseRequest,
): Promise<Response> {
  return app.request
    .post('/purchases')
    .set(account.headers)
    .send({ isRestore: false, ...request });
}

export async function getEntitlement(app: TestApp, account: TestAccount): Promise<Entitlement> {
  const response = await app.request.get('/entitlement').set(account.headers).expect(200);
  return response.body;
}

export async function getTier(app: TestApp, account: TestAccount): Promise<Entitlement['tier']> {
  return (await getEntitlement(app, account)).tier;
}

export function createDevelopmentToken(account: TestAccount, tier: PaidTier): string {
  return `dev:${tier}:${account.userId}:${randomUUID()}`;
}

/** Buys a 30-day pass from the stand-in store. */
export async function buyPass(app: TestApp, account: TestAccount, tier: PaidTier): Promise<void> {
  const token = createDevelopmentToken(account, tier);
  await app.request
    .post('/purchases')
    .set(account.headers)
    .send({ store: 'apple', token, isRestore: false })
    .expect(200);
}
