import { getTableColumns, is, type SQL, sql } from 'drizzle-orm';
import { PgArray, type PgColumn } from 'drizzle-orm/pg-core';

import type { Queryable } from '../database/connection.js';
import { prepareStatement } from '../database/preparedStatement.js';
import {
  getColumnName,
  getShelfIdColumn,
  recordTables,
  type StoredVersion,
} from './recordQueries.js';
import { mapRecordTypes, type RecordsByType, type RecordType } from './records.js';

export interface NewVersion extends StoredVersion<RecordsByType[RecordType]> {
  recordType: RecordType;
  revision: number;
  isFirstVersion: boolean;
}

function listColumns(recordType: RecordType): [fieldName: string, column: PgColumn][] {
  return Object.entries<PgColumn>(getTableColumns(recordTables[recordType]));
}

/** Takes one array for each column, which PostgreSQL parses faster than JSON or `values`. */
function buildInsert(recordType: RecordType): SQL {
  const columns = listColumns(recordType);
  const names = columns.map(([fieldName]) => getColumnName(fieldName));
  const values = columns.map(([fieldName, column]) => {
    const type = sql.raw(column.getSQLType());
    // `unnest` flattens an array of arrays, so each inner array is sent as its literal.
    return is(column, PgArray)
      ? sql`unnest(${sql.placeholder(fieldName)}::text[])::${type}`
      : sql`unnest(${sql.placeholder(fieldName)}::${type}[])`;
  });
  return sql`
    insert into ${recordTables[recordType]} (${sql.raw(names.join(', '))})
    select ${sql.join(values, sql`, `)}`;
}

function buildUpsert(recordType: RecordType): SQL {
  const assignments = listColumns(recordType)
    .map(([fieldName]) => getColumnName(fieldName))
    .map((name) => `${name} = excluded.${name}`);
  return sql`${buildInsert(recordType)}
    on conflict (id) do update set ${sql.raw(assignments.join(', '))}
    where ${getShelfIdColumn(recordType)} = excluded.shelf_id`;
}

const statements = mapRecordTypes((recordType) => ({
  insert: prepareStatement(`insert_${recordType}`, buildInsert(recordType)),
  upsert: prepareStatement(`upsert_${recordType}`, buildUpsert(recordType)),
}));

function listFieldValues(versions: NewVersion[], fieldName: string, column: PgColumn): unknown[] {
  const values = versions.map(
    ({ record }: { record: Record<string, unknown> }) => record[fieldName],
  );
  return is(column, PgArray)
    ? values.map((value) => column.mapToDriverValue(value as unknown[]))
    : values;
}

/** Inserts or replaces `versions` with one statement. */
export async function upsertVersions(
  transaction: Queryable,
  recordType: Exclude<RecordType, 'shelf'>,
  versions: NewVersion[],
): Promise<void> {
  if (versions.length === 0) return;
  const { insert, upsert } = statements[recordType];
  // A plain insert is faster. If another shelf inserted an id concurrently, it fails as well.
  const writeColumns = versions.every(({ isFirstVersion }) => isFirstVersion) ? insert : upsert;
  const recordColumns = listColumns(recordType).map(
    ([fieldName, column]) => [fieldName, listFieldValues(versions, fieldName, column)] as const,
  );
  const { rowCount } = await writeColumns(transaction, {
    ...Object.fromEntries(recordColumns),
    shelfId: versions.map(({ shelfId }) => shelfId),
    revision: versions.map(({ revision }) => revision),
    writerSessionId: versions.map(({ writerSessionId }) => writerSessionId),
  });
  if (rowCount !== versions.length) {
    // The retry of this request finds the other shelf's row and rejects the record.
    throw new Error(`Another shelf concurrently inserted the id of a sent ${recordType} record.`);
  }
}
