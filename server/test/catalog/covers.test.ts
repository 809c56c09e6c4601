import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { seedCatalog } from '../../dev/seedCatalog.js';
import { importCatalog } from '../../src/catalog/import/importCatalog.js';
import type { ImportReport } from '../../src/catalog/import/report.js';
import { createInputDirectory } from '../support/createInputDirectory.js';
import { createTestApp } from '../support/createTestApp.js';

const app = await createTestApp();
const directory = createInputDirectory();
let report: ImportReport;
afterAll(app.close);

beforeAll(async () => {
  const png = await sharp({ create: { width: 900, height: 1200, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  await directory.writeFile('978-4-00-000000-1.png', png);
  await directory.writeFile('9799999999990.png', png);
  await directory.writeFile('cover.png', png);
  await directory.writeFile('9784834000825.jpg', 'not an image');
  await seedCatalog(app.database);
  report = await importCatalog(app.database, { filePaths: [], coverDirectory: directory.path });
});

it('gives a book with a cover a server-relative coverUrl', async () => {
  const response = await app.request.get('/books/lookup?q=sample+book');

  expect(response.body).toMatchObject([{ coverUrl: '/books/9784000000001/cover' }]);
});

it('gives a book without a cover no coverUrl', async () => {
  const response = await app.request.get('/books/lookup?isbn=9784834000825');

  expect(response.body.coverUrl).toBeNull();
});

it('serves the cover as a JPEG of at most 600 pixels a side', async () => {
  const response = await app.request
    .get('/books/9784000000001/cover')
    .expect('Content-Type', 'image/jpeg');

  expect(await sharp(response.body).metadata()).toMatchObject({ width: 450, height: 600 });
});

it('answers 404 for a book without a cover', async () => {
  const response = await app.request.get('/books/9784834000825/cover').expect(404);

  expect(response.body.error.code).toBe('cover_not_found');
});

it('reports the files that it skipped', () => {
  expect(Object.fromEntries(report.skippedByReason)).toMatchObject({
    'cover not named by ISBN': { firstLocation: 'cover.png' },
    'cover of a book not in the catalog': { firstLocation: '9799999999990.png' },
    'cover unreadable or over 40 megapixels': { firstLocation: '9784834000825.jpg' },
  });
});
