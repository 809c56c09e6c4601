import { afterAll, expect, it } from 'vitest';

import { getPhotoLimit } from '../../src/billing/entitlements.js';
import { insertShelf } from '../reports/insertRecords.js';
import { createTestAccount, createTestMember } from '../support/accounts.js';
import { createTestApp } from '../support/createTestApp.js';
import { buyPass, getEntitlement, getTier } from './requests.js';

const app = await createTestApp();
afterAll(app.close);

function expirePass(userId: string) {
  return app.request.post('/dev/passes/expire').send({ userId }).expect(204);
}

it('reports no tier for a new account', async () => {
  const account = await createTestAccount(app);

  expect(await getEntitlement(app, account)).toEqual({
    userId: account.userId,
    tier: 'none',
    expiredTier: null,
    expiresAt: null,
    source: null,
    willRenew: false,
    coveredShelves: [],
  });
});

it('reports the highest of two active passes', async () => {
  const account = await createTestAccount(app);
  await buyPass(app, account, 'platinum');
  app.clock.advance(1000);
  await buyPass(app, account, 'silver');

  expect(await getTier(app, account)).toBe('platinum');
});

it("names the member whose pass covers a child's reports", async () => {
  const owner = await createTestAccount(app);
  const shelfId = await insertShelf(app, owner);
  await buyPass(app, await createTestMember(app, shelfId, 'supporter', 'Grandma'), 'gold');

  expect(await getEntitlement(app, owner)).toMatchObject({
    tier: 'none',
    coveredShelves: [{ shelfId, displayName: 'Grandma' }],
  });
});

it('counts neither a silver pass, an expired one nor its own as coverage', async () => {
  const owner = await createTestAccount(app);
  const shelfId = await insertShelf(app, owner);
  const formerHolder = await createTestMember(app, shelfId, 'partner');
  await buyPass(app, owner, 'gold');
  await buyPass(app, await createTestMember(app, shelfId, 'partner'), 'silver');
  await buyPass(app, formerHolder, 'gold');
  await expirePass(formerHolder.userId);

  expect((await getEntitlement(app, owner)).coveredShelves).toEqual([]);
});

it('allows 5,000 photos only while a pass is active', async () => {
  const account = await createTestAccount(app);
  const getLimit = () => getPhotoLimit(app.database, account.userId, app.clock.now());

  const limitBefore = await getLimit();
  await buyPass(app, account, 'silver');
  const limitDuring = await getLimit();
  await expirePass(account.userId);

  expect([limitBefore, limitDuring, await getLimit()]).toEqual([500, 5000, 500]);
});
