// Dumps are unsorted and larger than memory, so records are joined in temporary tables.
import { basename } from 'node:path';
import { Readable } from 'node:stream';

import type pg from 'pg';

import type { SourceRecord } from './records.js';
import { formatCount, type ImportReport } from './report.js';
import type { SourceFile } from './sourceFile.js';

const BATCH_SIZE = 2_000;

const EDITION_COLUMNS = `
  isbns text[], title text, publisher text, "authorText" text, "authorKeys" text[], "workKey" text,
  "isChildrensBook" boolean, "isCurated" boolean, "modifiedAt" text`;
const WORK_COLUMNS = 'key text collate "C", "authorKeys" text[], "isChildrensBook" boolean';
const AUTHOR_COLUMNS = 'key text collate "C", name text';

export async function createStagingTables(client: pg.ClientBase): Promise<void> {
  await client.query(`
    create temporary table staged_editions (${EDITION_COLUMNS}, position bigserial);
    create temporary table staged_works (${WORK_COLUMNS});
    create temporary table staged_authors (${AUTHOR_COLUMNS});
    create temporary table staged_terms (term text, book_count integer)`);
}

const STAGING_TABLES = [
  { type: 'edition', name: 'staged_editions', columns: EDITION_COLUMNS },
  { type: 'work', name: 'staged_works', columns: WORK_COLUMNS },
  { type: 'author', name: 'staged_authors', columns: AUTHOR_COLUMNS },
];

async function insertRecords(client: pg.ClientBase, records: SourceRecord[]): Promise<void> {
  for (const { type, name, columns } of STAGING_TABLES) {
    const rows = records.filter((record) => record.type === type);
    if (rows.length === 0) continue;
    await client.query(`insert into ${name} select * from json_to_recordset($1) as (${columns})`, [
      JSON.stringify(rows),
    ]);
  }
}

async function* readBatches(
  file: SourceFile,
  report: ImportReport,
  onProgress: (message: string) => void,
): AsyncIterable<SourceRecord[]> {
  const fileName = basename(file.path);
  let batch: SourceRecord[] = [];
  for await (const { lineNumber, result } of file.readLines()) {
    if (result.type === 'skipped') {
      report.addSkipped(result.reason, `${fileName}:${lineNumber}`);
      continue;
    }
    report.recordCounts[result.type] += 1;
    batch.push(result);
    if (batch.length === BATCH_SIZE) {
      onProgress(`Reading ${fileName}: line ${formatCount(lineNumber)}`);
      yield batch;
      batch = [];
    }
  }
  yield batch;
}

export async function stageFile(
  client: pg.ClientBase,
  file: SourceFile,
  report: ImportReport,
  onProgress: (message: string) => void,
): Promise<void> {
  // The stream reads ahead, so the next batch is parsed while PostgreSQL inserts this one.
  const batches: AsyncIterable<SourceRecord[]> = Readable.from(
    readBatches(file, report, onProgress),
  );
  for await (const batch of batches) await insertRecords(client, batch);
}
