import type { JWTPayload } from 'jose';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { DAY_MS, HOUR_MS } from '../../src/clock.js';
import { createTestAccount, type TestAccount } from '../support/accounts.js';
import {
  createAppStoreTestApp,
  createRenewal,
  createTransaction,
  EXPIRY_TIME,
  type NotificationContent,
  postNotification,
  PURCHASE_TIME,
} from './appStoreFixtures.js';
import { APP_APPLE_ID, BUNDLE_ID, createAppleSigner } from './createAppleSigner.js';
import { getEntitlement, getTier, submitPurchase } from './requests.js';

const signer = await createAppleSigner();
const app = await createAppStoreTestApp(signer);
afterAll(app.close);

let buyer: TestAccount;
let transaction: JWTPayload;

beforeEach(async () => {
  app.clock.set(new Date(PURCHASE_TIME));
  buyer = await createTestAccount(app);
  transaction = createTransaction(buyer);
});

function notifyAt(time: number, content: NotificationContent) {
  app.clock.set(new Date(time));
  return postNotification(app, signer, content);
}

function notifyRefund(time: number) {
  const refunded = { ...transaction, revocationDate: time };
  return notifyAt(time, { notificationType: 'REFUND', transaction: refunded });
}

async function submitTransaction(payload: JWTPayload, isRestore = false) {
  const token = await signer.sign(payload);
  return submitPurchase(app, buyer, { store: 'apple', token, isRestore });
}

it('grants a purchase that the phone never delivered', async () => {
  await notifyAt(PURCHASE_TIME, { notificationType: 'SUBSCRIBED', transaction });

  expect(await getTier(app, buyer)).toBe('gold');
});

it('extends the pass on a renewal', async () => {
  await submitTransaction(transaction);

  await notifyAt(EXPIRY_TIME, {
    notificationType: 'DID_RENEW',
    transaction: createRenewal(transaction),
  });

  expect(await getEntitlement(app, buyer)).toMatchObject({
    tier: 'gold',
    expiresAt: '2027-03-10T12:00:00.000Z',
  });
});

it('keeps a canceled pass until it expires', async () => {
  await submitTransaction(transaction);

  await notifyAt(PURCHASE_TIME + DAY_MS, {
    notificationType: 'DID_CHANGE_RENEWAL_STATUS',
    transaction,
    renewalInfo: { autoRenewStatus: 0 },
  });

  expect(await getEntitlement(app, buyer)).toMatchObject({ tier: 'gold', willRenew: false });
});

it('keeps a grace period when the phone sends the expired transaction again', async () => {
  await notifyAt(EXPIRY_TIME, {
    notificationType: 'DID_FAIL_TO_RENEW',
    transaction,
    renewalInfo: { gracePeriodExpiresDate: EXPIRY_TIME + 16 * DAY_MS },
  });
  app.clock.advance(DAY_MS);

  await submitTransaction({ ...transaction, signedDate: EXPIRY_TIME + DAY_MS });

  expect(await getTier(app, buyer)).toBe('gold');
});

it('ends the pass on a refund', async () => {
  await submitTransaction(transaction);

  await notifyRefund(PURCHASE_TIME + DAY_MS);

  expect(await getTier(app, buyer)).toBe('none');
});

it('grants nothing for a transaction that was signed before its refund', async () => {
  await notifyRefund(PURCHASE_TIME + DAY_MS);

  const response = await submitTransaction(transaction, true);

  expect(response.body).toMatchObject({ status: 'ended', entitlement: { tier: 'none' } });
});

it('ignores a notification that arrives after a later one', async () => {
  await notifyRefund(PURCHASE_TIME + DAY_MS);

  await notifyAt(PURCHASE_TIME, { notificationType: 'SUBSCRIBED', transaction });

  app.clock.advance(2 * DAY_MS);
  expect(await getTier(app, buyer)).toBe('none');
});

it('restores the pass when a refund is reversed', async () => {
  await notifyRefund(PURCHASE_TIME + DAY_MS);

  await notifyAt(PURCHASE_TIME + 2 * DAY_MS, { notificationType: 'REFUND_REVERSED', transaction });

  expect(await getTier(app, buyer)).toBe('gold');
});

it('keeps the current period when an earlier one is refunded', async () => {
  await notifyAt(EXPIRY_TIME, {
    notificationType: 'DID_RENEW',
    transaction: createRenewal(transaction),
  });

  await notifyRefund(EXPIRY_TIME + DAY_MS);

  expect(await getTier(app, buyer)).toBe('gold');
});

describe('a notification that arrives after the phone sent a transaction signed later', () => {
  it('cancels the renewal', async () => {
    await submitTransaction({ ...transaction, signedDate: PURCHASE_TIME + 2 * DAY_MS });

    await notifyAt(PURCHASE_TIME + DAY_MS, {
      notificationType: 'DID_CHANGE_RENEWAL_STATUS',
      transaction,
      renewalInfo: { autoRenewStatus: 0 },
    });

    expect(await getEntitlement(app, buyer)).toMatchObject({ tier: 'gold', willRenew: false });
  });

  it('starts a grace period', async () => {
    await notifyAt(PURCHASE_TIME, { notificationType: 'SUBSCRIBED', transaction });
    await submitTransaction({ ...transaction, signedDate: EXPIRY_TIME + HOUR_MS });

    await notifyAt(EXPIRY_TIME, {
      notificationType: 'DID_FAIL_TO_RENEW',
      transaction,
      renewalInfo: { gracePeriodExpiresDate: EXPIRY_TIME + 16 * DAY_MS },
    });

    expect(await getTier(app, buyer)).toBe('gold');
  });

  it('does not undo a refund in that transaction', async () => {
    const refundTime = PURCHASE_TIME + DAY_MS;
    await submitTransaction({ ...transaction, signedDate: refundTime, revocationDate: refundTime });

    await notifyAt(PURCHASE_TIME, { notificationType: 'SUBSCRIBED', transaction });

    app.clock.advance(2 * DAY_MS);
    expect(await getTier(app, buyer)).toBe('none');
  });
});

describe('an upgrade between the charge for a renewal and the start of its period', () => {
  const UPGRADE_TIME = EXPIRY_TIME - 4 * HOUR_MS;

  function notifyRenewal() {
    const renewal = createRenewal(transaction);
    return notifyAt(EXPIRY_TIME - 8 * HOUR_MS, {
      notificationType: 'DID_RENEW',
      transaction: renewal,
    });
  }

  function notifyUpgrade() {
    return notifyAt(UPGRADE_TIME, {
      notificationType: 'DID_CHANGE_RENEWAL_PREF',
      transaction: {
        ...transaction,
        productId: 'app.oncemore.pass.platinum',
        purchaseDate: UPGRADE_TIME,
        expiresDate: UPGRADE_TIME + 28 * DAY_MS,
      },
    });
  }

  it('replaces the renewal', async () => {
    await notifyRenewal();

    await notifyUpgrade();

    expect(await getTier(app, buyer)).toBe('platinum');
  });

  it("stays in effect when the renewal's notification arrives later", async () => {
    await notifyUpgrade();

    await notifyRenewal();

    expect(await getTier(app, buyer)).toBe('platinum');
  });

  it('stays in effect when the replaced renewal is refunded', async () => {
    const refundTime = EXPIRY_TIME + DAY_MS;
    await notifyUpgrade();

    await notifyAt(refundTime, {
      notificationType: 'REFUND',
      transaction: { ...createRenewal(transaction), isUpgraded: true, revocationDate: refundTime },
    });

    expect(await getTier(app, buyer)).toBe('platinum');
  });
});

it('refuses a notification from another chain', async () => {
  const forger = await createAppleSigner();

  const response = await postNotification(app, forger, {
    notificationType: 'SUBSCRIBED',
    transaction,
  });

  expect([response.status, await getTier(app, buyer)]).toEqual([422, 'none']);
});

it('refuses an authentic notification around a forged transaction', async () => {
  const forger = await createAppleSigner();
  const data = { signedTransactionInfo: await forger.sign(transaction) };

  const response = await notifyAt(PURCHASE_TIME, {
    notificationType: 'SUBSCRIBED',
    transaction,
    data,
  });

  expect([response.status, await getTier(app, buyer)]).toEqual([422, 'none']);
});

it('refuses a notification for another app', async () => {
  const response = await notifyAt(PURCHASE_TIME, {
    notificationType: 'SUBSCRIBED',
    transaction,
    data: { appAppleId: APP_APPLE_ID + 1 },
  });

  expect([response.status, await getTier(app, buyer)]).toEqual([422, 'none']);
});

it('accepts a notification of an unknown type without a transaction', async () => {
  const signedPayload = await signer.sign({
    notificationType: 'FUTURE_TYPE',
    signedDate: PURCHASE_TIME,
    data: { environment: 'Production', bundleId: BUNDLE_ID, appAppleId: APP_APPLE_ID },
  });

  const response = await app.request.post('/notifications/apple').send({ signedPayload });

  expect(response.status).toBe(204);
});
