import { afterAll, expect, test } from 'vitest';

import { createTestApp } from '../support/createTestApp.js';
import { createTestFamily } from '../support/family.js';
import { buildBook } from '../support/records.js';

const app = await createTestApp();
afterAll(app.close);

test('a page of records is compressed', async () => {
  const { owner, shelfId } = await createTestFamily(app);
  await owner.client.upload({ book: Array.from({ length: 20 }, () => buildBook(shelfId)) });

  const response = await app.request
    .post('/sync')
    .set(owner.headers)
    .set('Accept-Encoding', 'gzip')
    .send({ shelfId, cursor: null, schemaVersion: 1, changes: [] });

  expect(response.headers['content-encoding']).toBe('gzip');
});
