import { afterAll, expect, it } from 'vitest';

import { createTestApp } from './support/createTestApp.js';

const app = await createTestApp();
afterAll(app.close);

it('answers 200 while the database answers', async () => {
  const response = await app.request.get('/health');

  expect([response.status, response.body]).toEqual([200, { status: 'ok' }]);
});
