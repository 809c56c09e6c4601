import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { createTestApp } from '../support/createTestApp.js';
import { createTestFamily } from '../support/family.js';
import { buildBook } from '../support/records.js';

const app = await createTestApp();
afterAll(app.close);

test('text that resembles a PostgreSQL array literal is stored unchanged', async () => {
  const { owner, partner, shelfId } = await createTestFamily(app);
  const unit = fc.constantFrom('{', '}', ',', '"', "'", '\\', ' ', '\n', 'NULL', '🐛');
  const text = fc.string({ unit, minLength: 1, maxLength: 6 });
  const fields = fc.record({ title: text, note: fc.option(text), tags: fc.array(text) });
  const books = fc
    .sample(fields, { seed: 1, numRuns: 300 })
    .map((values) => buildBook(shelfId, values));

  await owner.client.upload({ book: books });
  await partner.client.download();

  expect(partner.client.listReceived('book')).toEqual(books);
});
