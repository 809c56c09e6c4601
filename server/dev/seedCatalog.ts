import { fileURLToPath } from 'node:url';

import { sql } from 'drizzle-orm';

import { importCatalog } from '../src/catalog/import/importCatalog.js';
import { findBookByIsbn } from '../src/catalog/queries.js';
import type { Database } from '../src/database/connection.js';

const SAMPLE_CATALOG_PATH = fileURLToPath(new URL('sampleCatalog.csv', import.meta.url));
const SAMPLE_BOOK_ISBN = '9784000000001';

/** Imports the sample catalog, unless an earlier start already did. */
export async function seedCatalog(database: Database): Promise<void> {
  await database.transaction(async (transaction) => {
    // Two servers can start at once, and a second import would be refused.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('oncemore.seedCatalog'))`);
    if (await findBookByIsbn(database, SAMPLE_BOOK_ISBN)) return;
    await importCatalog(database, { filePaths: [SAMPLE_CATALOG_PATH] });
  });
}
