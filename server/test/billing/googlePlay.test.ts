import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import type { JWTPayload } from 'jose';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { createGooglePlayClient } from '../../src/billing/google/createGooglePlayClient.js';
import { insertShelf } from '../reports/insertRecords.js';
import { createTestAccount, type TestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/createTestApp.js';
import { getEntitlement, getTier, submitPurchase } from './requests.js';
import { type FakePlay, PACKAGE_NAME, startFakePlay } from './startFakePlay.js';

const GOLD_ITEM = {
  productId: 'app.oncemore.pass.gold',
  expiryTime: '2090-02-10T12:00:00.123Z',
  autoRenewingPlan: { autoRenewEnabled: true },
};

const app = await createTestApp();
afterAll(app.close);

let play: FakePlay;
let buyer: TestAccount;
let token: string;

function setSubscription(purchaseToken: string, overrides: object = {}) {
  play.subscriptions.set(purchaseToken, {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    startTime: '2090-01-10T12:00:00Z',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: buyer.userId },
    lineItems: [GOLD_ITEM],
    ...overrides,
  });
}

function submitToken(account = buyer, purchaseToken = token) {
  return submitPurchase(app, account, { store: 'google', token: purchaseToken });
}

async function pushNotification(content: object, claims?: JWTPayload) {
  const notification = { version: '1.0', packageName: PACKAGE_NAME, ...content };
  return app.request
    .post('/notifications/google')
    .auth(await play.signPushToken(claims), { type: 'bearer' })
    .send({ message: { data: Buffer.from(JSON.stringify(notification)).toString('base64') } });
}

function pushSubscriptionChange(claims?: JWTPayload) {
  return pushNotification({ subscriptionNotification: { purchaseToken: token } }, claims);
}

beforeEach(async () => {
  await app.database.execute(sql`
    select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`);
  app.clock.set('2090-01-10T12:00:05Z');
  play = await startFakePlay();
  app.dependencies.billing.storeClients = {
    google: createGooglePlayClient({ ...play.options, clock: app.clock }),
  };
  buyer = await createTestAccount(app);
  token = `token.${randomUUID()}`;
  setSubscription(token);
});

describe('purchases', () => {
  it('grants the tier that the Play API reports', async () => {
    const response = await submitToken();

    expect(response.body).toMatchObject({
      status: 'active',
      entitlement: { tier: 'gold', source: 'google', expiresAt: GOLD_ITEM.expiryTime },
    });
  });

  it.each([
    ['IN_GRACE_PERIOD', 'gold'],
    ['CANCELED', 'gold'],
    ['ON_HOLD', 'none'],
    ['PAUSED', 'none'],
    ['EXPIRED', 'none'],
    ['UNSPECIFIED', 'none'],
  ])('maps state %s to tier %s', async (state, expectedTier) => {
    setSubscription(token, { subscriptionState: `SUBSCRIPTION_STATE_${state}` });

    const response = await submitToken();

    expect(response.body.entitlement.tier).toBe(expectedTier);
  });

  it('grants nothing while the payment is pending', async () => {
    setSubscription(token, {
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
      startTime: undefined,
    });

    const response = await submitToken();

    expect(response.body).toMatchObject({ status: 'pending', entitlement: { tier: 'none' } });
  });

  it.each(['token-of-another-app', '..', 'a/../b', 'a?b'])(
    'refuses the token %s',
    async (unknownToken) => {
      const response = await submitToken(buyer, unknownToken);

      expect([response.status, await getTier(app, buyer)]).toEqual([422, 'none']);
    },
  );

  it('refuses a subscription to an unknown product', async () => {
    setSubscription(token, { lineItems: [{ ...GOLD_ITEM, productId: 'other.product' }] });

    expect((await submitToken()).status).toBe(422);
  });

  it('grants nothing to another account that replays the token', async () => {
    const other = await createTestAccount(app);
    await submitToken();

    const response = await submitToken(other);

    expect([response.status, await getTier(app, other)]).toEqual([409, 'none']);
  });

  it('asks the phone to retry while the Play API is down', async () => {
    play.isUnavailable = true;

    const response = await submitToken();

    expect([response.status, response.body.error.code]).toEqual([503, 'store_unavailable']);
  });

  it('reuses its access token', async () => {
    await submitToken();
    await submitToken();

    expect(play.tokenRequestCount).toBe(1);
  });
});

describe('tier changes', () => {
  const silverItem = { ...GOLD_ITEM, productId: 'app.oncemore.pass.silver' };

  it('retires a replaced purchase, also when its token is sent again', async () => {
    await submitToken();
    setSubscription(`${token}.new`, { linkedPurchaseToken: token, lineItems: [silverItem] });

    await submitToken(buyer, `${token}.new`);
    await submitToken();

    expect(await getTier(app, buyer)).toBe('silver');
  });

  it('keeps the current tier until a deferred change starts', async () => {
    setSubscription(token, { lineItems: [{ ...silverItem, expiryTime: undefined }, GOLD_ITEM] });

    await submitToken();

    expect(await getTier(app, buyer)).toBe('gold');
  });
});

describe('acknowledgement', () => {
  beforeEach(() => {
    setSubscription(token, { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' });
  });

  it('acknowledges a new purchase once', async () => {
    await Promise.all([submitToken(), pushSubscriptionChange()]);

    await app.runDueJobs();

    expect(play.acknowledgements).toEqual([{ productId: GOLD_ITEM.productId, token }]);
  });

  it('acknowledges after an outage of the Play API', async () => {
    await submitToken();
    play.isUnavailable = true;
    await app.runDueJobs();
    play.isUnavailable = false;

    // The worker releases a failed job after its run has resolved.
    await vi.waitFor(async () => {
      await app.runDueJobs();
      expect(play.acknowledgements).toHaveLength(1);
    }, 10_000);
  });

  it('leaves a purchase that no account holds for Google to refund', async () => {
    setSubscription(token, {
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      externalAccountIdentifiers: undefined,
    });
    await pushSubscriptionChange();

    await app.runDueJobs();

    expect(play.acknowledgements).toEqual([]);
  });
});

describe('notifications', () => {
  it('extends the pass on a renewal', async () => {
    await submitToken();
    const expiryTime = '2090-03-10T12:00:00.000Z';
    setSubscription(token, { lineItems: [{ ...GOLD_ITEM, expiryTime }] });

    await pushSubscriptionChange();

    expect((await getEntitlement(app, buyer)).expiresAt).toBe(expiryTime);
  });

  it('covers only the last of the months in which the subscription was paused', async () => {
    await insertShelf(app, buyer);
    await submitToken();
    app.clock.set(GOLD_ITEM.expiryTime);
    setSubscription(token, { subscriptionState: 'SUBSCRIPTION_STATE_PAUSED' });
    await pushSubscriptionChange();
    app.clock.set('2090-05-10T12:00:00Z');
    setSubscription(token, { lineItems: [{ ...GOLD_ITEM, expiryTime: '2090-06-10T12:00:00Z' }] });

    await pushSubscriptionChange();

    const { body } = await app.request.get('/reports').set(buyer.headers);
    const months = body.reports.map((report: { month: string }) => report.month);
    expect(months).toEqual(['2090-04', '2090-01', '2089-12']);
  });

  it('gives a tier change without an account id to the holder of the replaced purchase', async () => {
    const holder = await createTestAccount(app);
    await submitPurchase(app, holder, { store: 'google', token, isRestore: true });
    const upgradeToken = `token.${randomUUID()}`;
    setSubscription(upgradeToken, {
      externalAccountIdentifiers: undefined,
      linkedPurchaseToken: token,
      lineItems: [{ ...GOLD_ITEM, productId: 'app.oncemore.pass.platinum' }],
    });

    await pushNotification({ subscriptionNotification: { purchaseToken: upgradeToken } });

    expect([await getTier(app, buyer), await getTier(app, holder)]).toEqual(['none', 'platinum']);
  });

  it('ends the pass when a refund revokes it', async () => {
    await submitToken();
    setSubscription(token, { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' });

    await pushNotification({ voidedPurchaseNotification: { purchaseToken: token } });

    expect(await getTier(app, buyer)).toBe('none');
  });

  it.each([
    ['another service account', { email: 'someone@example.test' }],
    ['another audience', { aud: 'https://example.test/push' }],
  ])('refuses a push token for %s', async (_description, claims) => {
    const response = await pushSubscriptionChange(claims);

    expect([response.status, await getTier(app, buyer)]).toEqual([422, 'none']);
  });

  it.each([
    ['a test notification', { testNotification: { version: '1.0' } }],
    ['an unknown token', { subscriptionNotification: { purchaseToken: 'unknown' } }],
  ])('accepts %s, so that Pub/Sub does not redeliver it', async (_description, content) => {
    expect((await pushNotification(content)).status).toBe(204);
  });

  it('has Pub/Sub redeliver while the Play API is down', async () => {
    play.isUnavailable = true;

    expect((await pushSubscriptionChange()).status).toBe(503);
  });
});
