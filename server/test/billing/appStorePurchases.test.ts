import { eq } from 'drizzle-orm';
import { UnsecuredJWT } from 'jose';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { users } from '../../src/accounts/schema.js';
import { DAY_MS } from '../../src/clock.js';
import { createTestAccount, type TestAccount } from '../support/accounts.js';
import {
  createAppStoreTestApp,
  createRenewal,
  createTransaction,
  EXPIRY_TIME,
  PURCHASE_TIME,
} from './appStoreFixtures.js';
import { createAppleSigner } from './createAppleSigner.js';
import { getEntitlement, getTier, submitPurchase } from './requests.js';

const signer = await createAppleSigner();
const app = await createAppStoreTestApp(signer);
afterAll(app.close);

let buyer: TestAccount;
let other: TestAccount;

beforeEach(async () => {
  app.clock.set(new Date(PURCHASE_TIME));
  buyer = await createTestAccount(app);
  other = await createTestAccount(app);
});

function submitToken(account: TestAccount, token: string, isRestore = false) {
  return submitPurchase(app, account, { store: 'apple', token, isRestore });
}

async function expectRefusal(token: string) {
  const response = await submitToken(buyer, token);

  expect([response.status, response.body.error.code]).toEqual([422, 'invalid_purchase']);
  expect(await getTier(app, buyer)).toBe('none');
}

it('grants the tier of a signed transaction until its expiry date', async () => {
  const response = await submitToken(buyer, await signer.sign(createTransaction(buyer)));

  expect(response.body).toMatchObject({
    status: 'active',
    entitlement: { tier: 'gold', source: 'apple', expiresAt: '2027-02-10T12:00:00.000Z' },
  });
});

it('reports the pass as expired from its expiry date', async () => {
  await submitToken(buyer, await signer.sign(createTransaction(buyer)));

  app.clock.set(new Date(EXPIRY_TIME));

  expect(await getEntitlement(app, buyer)).toMatchObject({ tier: 'none', expiredTier: 'gold' });
});

describe('forged transactions', () => {
  it('refuses a chain that ends in another root', async () => {
    const forger = await createAppleSigner();

    await expectRefusal(await forger.sign(createTransaction(buyer)));
  });

  it('refuses a payload that was changed after signing', async () => {
    const silver = createTransaction(buyer, { productId: 'app.oncemore.pass.silver' });
    const [header, , signature] = (await signer.sign(silver)).split('.');
    const payload = Buffer.from(JSON.stringify(createTransaction(buyer))).toString('base64url');

    await expectRefusal(`${header}.${payload}.${signature}`);
  });

  it.each(['Production', 'Xcode', 'LocalTesting'])(
    'refuses an unsigned transaction for environment %s',
    async (environment) => {
      await expectRefusal(new UnsecuredJWT(createTransaction(buyer, { environment })).encode());
    },
  );

  it('refuses text that is not a JWS', async () => {
    await expectRefusal('not a transaction');
  });

  it.each([
    ["lacks Apple's extension", { leafOid: '1.2.3.4' }],
    ['had expired at the signing date', { leafNotAfter: new Date('2026-01-01') }],
  ])('refuses a leaf certificate that %s', async (_description, options) => {
    const trustedSigner = await createAppleSigner(options);
    const trustingApp = await createAppStoreTestApp(trustedSigner);
    onTestFinished(trustingApp.close);
    const account = await createTestAccount(trustingApp);
    const token = await trustedSigner.sign(createTransaction(account));

    const response = await submitPurchase(trustingApp, account, { store: 'apple', token });

    expect(response.status).toBe(422);
  });
});

describe('authentic transactions that grant nothing', () => {
  it.each([
    ['another app', { bundleId: 'com.example.other' }],
    ['an unknown product', { productId: 'app.oncemore.stickers' }],
    ['the sandbox', { environment: 'Sandbox' }],
  ])('refuses a transaction for %s', async (_description, overrides) => {
    await expectRefusal(await signer.sign(createTransaction(buyer, overrides)));
  });

  it.each([
    ['expired', { expiresDate: PURCHASE_TIME - 1 }],
    ['refunded', { revocationDate: PURCHASE_TIME }],
  ])('reports a transaction that is %s as ended', async (_description, overrides) => {
    const token = await signer.sign(createTransaction(buyer, overrides));

    const response = await submitToken(buyer, token);

    expect(response.body).toMatchObject({ status: 'ended', entitlement: { tier: 'none' } });
  });
});

it('accepts a sandbox transaction when the operator allows it', async () => {
  const reviewApp = await createAppStoreTestApp(signer, true);
  onTestFinished(reviewApp.close);
  reviewApp.clock.set(new Date(PURCHASE_TIME));
  const reviewer = await createTestAccount(reviewApp);
  const token = await signer.sign(createTransaction(reviewer, { environment: 'Sandbox' }));

  await submitPurchase(reviewApp, reviewer, { store: 'apple', token });

  expect(await getTier(reviewApp, reviewer)).toBe('gold');
});

describe('one account for each purchase', () => {
  it('grants nothing to another account that replays the transaction', async () => {
    const token = await signer.sign(createTransaction(buyer));
    await submitToken(buyer, token);

    const response = await submitToken(other, token);

    expect(response.body.error.code).toBe('purchase_held_by_other_account');
    expect([await getTier(app, buyer), await getTier(app, other)]).toEqual(['gold', 'none']);
  });

  it('binds the purchase to its buyer when another account sends it first', async () => {
    await submitToken(other, await signer.sign(createTransaction(buyer)));

    expect([await getTier(app, buyer), await getTier(app, other)]).toEqual(['gold', 'none']);
  });

  it('moves the purchase to the account that restores it', async () => {
    const token = await signer.sign(createTransaction(buyer));
    await submitToken(buyer, token);

    await submitToken(other, token, true);

    expect([await getTier(app, buyer), await getTier(app, other)]).toEqual(['none', 'gold']);
  });

  it('leaves a moved purchase in place when the buyer sends its renewal', async () => {
    const transaction = createTransaction(buyer);
    await submitToken(other, await signer.sign(transaction), true);
    app.clock.set(new Date(EXPIRY_TIME));

    await submitToken(buyer, await signer.sign(createRenewal(transaction)));

    expect([await getTier(app, buyer), await getTier(app, other)]).toEqual(['none', 'gold']);
  });

  it('does not move the purchase for a transaction of an earlier period', async () => {
    const transaction = createTransaction(buyer);
    app.clock.set(new Date(EXPIRY_TIME));
    await submitToken(buyer, await signer.sign(createRenewal(transaction)));

    await submitToken(other, await signer.sign(transaction), true);

    expect([await getTier(app, buyer), await getTier(app, other)]).toEqual(['gold', 'none']);
  });

  it('gives a lapsed subscription to the account that pays for it again', async () => {
    const transaction = createTransaction(buyer);
    await submitToken(buyer, await signer.sign(transaction));
    app.clock.set(new Date(EXPIRY_TIME + DAY_MS));
    const resubscription = {
      ...createRenewal(transaction),
      transactionReason: 'PURCHASE',
      appAccountToken: other.userId,
    };

    await submitToken(other, await signer.sign(resubscription));

    expect([await getTier(app, buyer), await getTier(app, other)]).toEqual(['none', 'gold']);
  });

  it('gives the purchase of a deleted account to the next account that sends it', async () => {
    const token = await signer.sign(createTransaction(buyer));
    await submitToken(buyer, token);
    await app.database.delete(users).where(eq(users.id, buyer.userId));

    await submitToken(other, token);

    expect(await getTier(app, other)).toBe('gold');
  });

  it('admits one of two accounts that send an unclaimed purchase at once', async () => {
    const token = await signer.sign(createTransaction(buyer, { appAccountToken: undefined }));

    const responses = await Promise.all([submitToken(buyer, token), submitToken(other, token)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});
