import { opendir } from 'node:fs/promises';

import type pg from 'pg';

import { ConfigurationError } from '../../config.js';
import type { Database } from '../../database/connection.js';
import { importCovers } from './importCovers.js';
import { formatCount, ImportReport } from './report.js';
import { resolveBooks } from './resolveBooks.js';
import { createReadError, openSourceFile, type SourceFile } from './sourceFile.js';
import { createStagingTables, stageFile } from './staging.js';
import { indexBooks, type IndexedBook, storeBooks, storeTerms } from './storeBooks.js';

const WRITER_COUNT = 2;

export interface ImportOptions {
  filePaths: string[];
  childrenOnly?: boolean;
  coverDirectory?: string;
  onProgress?: (message: string) => void;
}

interface ImportRun {
  pool: pg.Pool;
  /** The connection that holds the lock and the temporary tables. */
  client: pg.ClientBase;
  childrenOnly: boolean;
  report: ImportReport;
  onProgress: (message: string) => void;
}

async function checkDirectory(path: string): Promise<void> {
  try {
    await (await opendir(path)).close();
  } catch (error) {
    throw createReadError(path, error);
  }
}

async function acquireImportLock(client: pg.ClientBase): Promise<void> {
  const { rows } = await client.query<{ acquired: boolean }>(
    "select pg_try_advisory_lock(hashtext('oncemore.catalogImport')) as acquired",
  );
  if (!rows[0]?.acquired) throw new ConfigurationError('Another catalog import is running.');
}

async function* prepareBatches({
  client,
  childrenOnly,
  report,
}: ImportRun): AsyncIterable<IndexedBook[]> {
  for await (const resolvedBooks of resolveBooks(client)) {
    const books = resolvedBooks.filter((book) => book.is_childrens_book || !childrenOnly);
    report.excludedBookCount += resolvedBooks.length - books.length;
    report.authorlessBookCount += books.filter((book) => book.author === null).length;
    yield indexBooks(client, books);
  }
}

async function storeBatches(
  batches: AsyncIterable<IndexedBook[]>,
  { pool, report, onProgress }: ImportRun,
): Promise<void> {
  for await (const books of batches) {
    const writtenCount = await storeBooks(pool, books);
    report.writtenBookCount += writtenCount;
    report.unchangedBookCount += books.length - writtenCount;
    onProgress(
      `Storing books: ${formatCount(report.writtenBookCount + report.unchangedBookCount)}`,
    );
  }
}

async function importBooks(files: SourceFile[], run: ImportRun): Promise<void> {
  const { client, report, onProgress } = run;
  await client.query("set work_mem = '64MB'; set statement_timeout = 0");
  await createStagingTables(client);
  for (const file of files) await stageFile(client, file, report, onProgress);

  onProgress('Joining editions, works and authors');
  // The writers take turns reading one generator, so preparing a batch overlaps storing another.
  const batches = prepareBatches(run);
  await Promise.all(Array.from({ length: WRITER_COUNT }, () => storeBatches(batches, run)));

  onProgress('Updating search terms and statistics');
  await storeTerms(client);
  await client.query('vacuum (analyze) catalog_books, catalog_terms');
}

/**
 * Adds and updates books; it deletes none. The catalog changes only after every file has been
 * read, and then in short transactions, so lookups continue throughout.
 */
export async function importCatalog(
  database: Database,
  { filePaths, childrenOnly = false, coverDirectory, onProgress = () => undefined }: ImportOptions,
): Promise<ImportReport> {
  const files = await Promise.all(filePaths.map(openSourceFile));
  if (coverDirectory !== undefined) await checkDirectory(coverDirectory);

  const report = new ImportReport();
  const pool = database.$client;
  const client = await pool.connect();
  try {
    await acquireImportLock(client);
    if (files.length > 0) {
      await importBooks(files, { pool, client, childrenOnly, report, onProgress });
    }
    if (coverDirectory !== undefined) {
      await importCovers(database, coverDirectory, report, onProgress);
    }
  } finally {
    // Drops the temporary tables, the cursor, the settings and the lock. It also drops the
    // prepared statements without the driver's knowledge, so the connection is not reused.
    await client.query('discard all').finally(() => client.release(true));
  }
  return report;
}
