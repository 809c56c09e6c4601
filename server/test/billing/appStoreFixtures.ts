import { randomUUID } from 'node:crypto';

import type { JWTPayload } from 'jose';
import type { Response } from 'supertest';

import { createAppStoreClient } from '../../src/billing/apple/createAppStoreClient.js';
import { DAY_MS } from '../../src/clock.js';
import type { TestAccount } from '../support/accounts.js';
import { createTestApp, type TestApp } from '../support/createTestApp.js';
import { APP_APPLE_ID, type AppleSigner, BUNDLE_ID } from './createAppleSigner.js';

export const PURCHASE_TIME = Date.parse('2027-01-10T12:00:00Z');
export const EXPIRY_TIME = PURCHASE_TIME + 31 * DAY_MS;

export function createAppStoreTestApp(signer: AppleSigner, allowSandbox = false): Promise<TestApp> {
  const apple = createAppStoreClient({
    rootCertificate: signer.rootCertificate,
    bundleId: BUNDLE_ID,
    appAppleId: APP_APPLE_ID,
    allowSandbox,
  });
  return createTestApp({
    overrideDependencies: ({ billing }) => ({ billing: { ...billing, storeClients: { apple } } }),
  });
}

/** The first period of a new gold subscription. */
export function createTransaction(buyer: TestAccount, overrides: JWTPayload = {}): JWTPayload {
  return {
    originalTransactionId: randomUUID(),
    bundleId: BUNDLE_ID,
    environment: 'Production',
    productId: 'app.oncemore.pass.gold',
    appAccountToken: buyer.userId,
    transactionReason: 'PURCHASE',
    purchaseDate: PURCHASE_TIME,
    signedDate: PURCHASE_TIME,
    expiresDate: EXPIRY_TIME,
    ...overrides,
  };
}

export function createRenewal(transaction: JWTPayload): JWTPayload {
  return {
    ...transaction,
    transactionReason: 'RENEWAL',
    purchaseDate: EXPIRY_TIME,
    signedDate: EXPIRY_TIME,
    expiresDate: EXPIRY_TIME + 28 * DAY_MS,
  };
}

export interface NotificationContent {
  notificationType: string;
  transaction: JWTPayload;
  renewalInfo?: JWTPayload;
  data?: JWTPayload;
}

/** Signs a notification at the test clock's time and posts it. */
export async function postNotification(
  app: TestApp,
  signer: AppleSigner,
  { notificationType, transaction, renewalInfo, data }: NotificationContent,
): Promise<Response> {
  const common = { environment: 'Production', signedDate: app.clock.now().getTime() };
  const signedPayload = await signer.sign({
    notificationType,
    notificationUUID: randomUUID(),
    signedDate: common.signedDate,
    data: {
      environment: common.environment,
      bundleId: BUNDLE_ID,
      appAppleId: APP_APPLE_ID,
      signedTransactionInfo: await signer.sign({ ...transaction, ...common }),
      signedRenewalInfo: await signer.sign({ ...common, autoRenewStatus: 1, ...renewalInfo }),
      ...data,
    },
  });
  return app.request.post('/notifications/apple').send({ signedPayload });
}
