import { afterAll, beforeEach, expect, it, onTestFinished } from 'vitest';

import { deleteExpiredRateLimitsJob } from '../src/rateLimit/module.js';
import { createRateLimiter } from '../src/rateLimit/rateLimiter.js';
import { rateLimits } from '../src/rateLimit/schema.js';
import { createTestApp } from './support/createTestApp.js';

const app = await createTestApp({
  environment: { TRUSTED_PROXY_COUNT: '1' },
  getMaxRequestCount: () => 1,
});
afterAll(app.close);
beforeEach(async () => {
  await app.database.delete(rateLimits);
});

function sendRequest(forwardedFor: string, target = app) {
  return target.request.get('/books/lookup?q=owl').set('X-Forwarded-For', forwardedFor);
}

it('answers 429 with Retry-After past the limit', async () => {
  await sendRequest('192.0.2.1').expect(200);

  const response = await sendRequest('192.0.2.1').expect(429);

  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

it.each([
  ['another address', '192.0.2.1', '192.0.2.2', 200],
  ['another IPv6 /64', '2001:db8:0:1::1', '2001:db8:0:2::1', 200],
  ['the same IPv6 /64', '2001:db8::1', '2001:db8::2', 429],
  ['the same address on another port', '192.0.2.1:1000', '192.0.2.1:2000', 429],
  ['the same address with an entry of its own', '192.0.2.1', '192.0.2.9, 192.0.2.1', 429],
])('counts a second request from %s', async (_, firstAddress, secondAddress, expectedStatus) => {
  await sendRequest(firstAddress);

  expect((await sendRequest(secondAddress)).status).toBe(expectedStatus);
});

it('ignores X-Forwarded-For when no proxy is trusted', async () => {
  const directApp = await createTestApp({ getMaxRequestCount: () => 1 });
  onTestFinished(directApp.close);
  await sendRequest('192.0.2.1', directApp);

  expect((await sendRequest('192.0.2.2', directApp)).status).toBe(429);
});

it('shares its counters between limiters on one database', async () => {
  const limit = { name: 'test', maxRequestCount: 1, windowSeconds: 60 };
  await createRateLimiter(app.database.$client).consume(limit, 'key');

  const consuming = createRateLimiter(app.database.$client).consume(limit, 'key');

  await expect(consuming).rejects.toMatchObject({ code: 'rate_limited' });
});

it('deletes only expired counters', async () => {
  await app.database.insert(rateLimits).values([
    { key: 'expired', expire: Date.now() - 1 },
    { key: 'current', expire: Date.now() + 60_000 },
  ]);

  await deleteExpiredRateLimitsJob.run(app.dependencies);

  expect(await app.database.select().from(rateLimits)).toMatchObject([{ key: 'current' }]);
});
