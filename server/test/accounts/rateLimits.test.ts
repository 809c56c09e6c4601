import { afterAll, expect, test } from 'vitest';

import { createTestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/createTestApp.js';
import { acceptInvite } from '../support/sharingRequests.js';

const app = await createTestApp({
  getMaxRequestCount: (limit) => limit.maxRequestCount,
  environment: { TRUSTED_PROXY_COUNT: '1' },
});
afterAll(app.close);

/** Returns the number of requests that were answered before the first 429. */
async function countAllowedRequests(
  sendRequest: () => Promise<{ status: number }>,
): Promise<number> {
  let count = 0;
  while (count < 100 && (await sendRequest()).status !== 429) count += 1;
  return count;
}

function guessInviteCode(clientAddress: string) {
  return acceptInvite(app, '00000000').set('X-Forwarded-For', clientAddress);
}

test('an address can try 10 invite codes', async () => {
  expect(await countAllowedRequests(() => guessInviteCode('192.0.2.1'))).toBe(10);
});

test('a limited address does not limit another behind the same proxy', async () => {
  await countAllowedRequests(() => guessInviteCode('192.0.2.2'));

  expect((await guessInviteCode('192.0.2.3')).status).toBe(404);
});

test('new accounts give an address no further invite attempts', async () => {
  const count = await countAllowedRequests(async () =>
    guessInviteCode('192.0.2.4').set((await createTestAccount(app)).headers),
  );

  expect(count).toBe(10);
});

test('an address can try 10 recovery codes', async () => {
  const signIn = () => app.request.post('/sessions').send({ recoveryCode: 'wrong' });

  expect(await countAllowedRequests(signIn)).toBe(10);
});

test('an address can create 20 accounts', async () => {
  const createAccount = () => app.request.post('/accounts').send({ displayName: 'Mio' });

  expect(await countAllowedRequests(createAccount)).toBe(20);
});
