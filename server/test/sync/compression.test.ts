import { afterAll, expect, test } from 'vitest';

import { createTestApp } from '../support/createTestApp.js';
import { createTestFamily } from '../support/family.js';
import { buildBook } from '../support/records.js';

const app = await createTestApp();
afterAll(app.close);

async function getPageEncoding(bookCount) {
  const { owner, shelfId } = await createTestFamily(app);
  await owner.client.upload({ book: Array.from({ length: bookCount }, () => buildBook(shelfId)) });
  const response = await app.request
    .post('/sync')
    .set(owner.headers)
    .set('Accept-Encoding', 'gzip')
    .send({ shelfId, cursor: null, schemaVersion: 1, changes: [] });
  return response.headers['content-encoding'];
}

test('a page over 14 KB is compressed', async () => {
  expect(await getPageEncoding(100)).toBe('gzip');
});

test('a page under 14 KB is not compressed', async () => {
  expect(await getPageEncoding(20)).toBeUndefined();
});
