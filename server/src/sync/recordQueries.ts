import { getTableColumns, getTableName, is, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { type PgColumn, PgTimestamp } from 'drizzle-orm/pg-core';

import type { Queryable } from '../database/connection.js';
import { RECORD_TYPES, recordSchemas, type RecordsByType, type RecordType } from './records.js';
import { books, children, externalCounts, goals, readings, shelves } from './schema.js';

export const recordTables = {
  child: children,
  shelf: shelves,
  book: books,
  reading: readings,
  goal: goals,
  externalCount: externalCounts,
};

export interface StoredVersion<Item> {
  record: Item;
  shelfId: string;
  writerSessionId: string | null;
}

export type VersionRow<Type extends RecordType = RecordType> = StoredVersion<
  RecordsByType[Type]
> & {
  recordType: Type;
  /** The driver returns a bigint as text. */
  revision: string;
};

type StatementPart = 'select' | 'insert' | 'definitions' | 'onConflict';

export function getShelfIdColumn(recordType: RecordType): PgColumn {
  return recordType === 'shelf' ? shelves.id : recordTables[recordType].shelfId;
}

/** Binds `values` as one array. Drizzle's `inArray` binds a parameter for each value. */
export function isAnyOf(column: PgColumn, values: string[]): SQL {
  // The subquery hides the values from the planner, which would estimate each of them in turn.
  const arrayType = sql.raw(`${column.getSQLType()}[]`);
  return sql`${column} = any((select ${sql.param([...new Set(values)])}::${arrayType})::${arrayType})`;
}

function getColumnName(fieldName: string): string {
  return `"${toSnakeCase(fieldName)}"`;
}

/** Builds the wire format in PostgreSQL, with instants as `toISOString` writes them. */
function buildRecordJson(recordType: RecordType): string {
  const columns: Record<string, PgColumn> = getTableColumns(recordTables[recordType]);
  const fields = Object.keys(recordSchemas[recordType].shape).map((name) =>
    is(columns[name], PgTimestamp)
      ? `'${name}', to_char(${getColumnName(name)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
      : `'${name}', ${getColumnName(name)}`,
  );
  return `json_build_object(${fields.join(', ')})`;
}

function buildStatementParts(recordType: RecordType): Record<StatementPart, SQL> {
  const table = recordTables[recordType];
  const tableName = `"${getTableName(table)}"`;
  const columns = Object.entries<PgColumn>(getTableColumns(table));
  const names = columns.map(([name]) => getColumnName(name));
  const definitions = columns.map(([name, column]) => `"${name}" ${column.getSQLType()}`);
  return {
    select: sql.raw(`
      select '${recordType}' as "recordType", ${buildRecordJson(recordType)} as record,
        ${recordType === 'shelf' ? 'id' : 'shelf_id'} as "shelfId", revision,
        writer_session_id as "writerSessionId"
      from ${tableName}`),
    insert: sql.raw(`insert into ${tableName} (${names.join(', ')})`),
    definitions: sql.raw(definitions.join(', ')),
    onConflict: sql.raw(`
      on conflict (id) do update set ${names.map((name) => `${name} = excluded.${name}`).join(', ')}
      where ${tableName}.shelf_id = excluded.shelf_id`),
  };
}

// Built once from the schema: building these queries and mapping their rows with Drizzle was the
// largest CPU cost of a sync request. They hold only names from the schema; values are parameters.
const statementParts = Object.fromEntries(
  RECORD_TYPES.map((recordType) => [recordType, buildStatementParts(recordType)]),
) as Record<RecordType, Record<StatementPart, SQL>>;

/** A query without a `where` clause that returns `VersionRow`s. */
export function getVersionQuery(recordType: RecordType): SQL {
  return statementParts[recordType].select;
}

export async function selectVersions<Type extends RecordType>(
  database: Queryable,
  recordType: Type,
  condition: SQL | undefined,
): Promise<VersionRow<Type>[]> {
  const query = sql`${getVersionQuery(recordType)} where ${condition}`;
  const { rows }: { rows: object[] } = await database.execute(query);
  return rows as VersionRow<Type>[];
}

/** Inserts or replaces `versions` with one statement and one JSON parameter. */
export async function upsertVersions(
  transaction: Queryable,
  recordType: Exclude<RecordType, 'shelf'>,
  versions: (StoredVersion<object> & { revision: number; isFirstVersion: boolean })[],
): Promise<void> {
  if (versions.length === 0) return;
  const { insert, definitions, onConflict } = statementParts[recordType];
  const rows = JSON.stringify(
    versions.map(({ record, shelfId, revision, writerSessionId }) => ({
      shelfId,
      revision,
      writerSessionId,
      ...record,
    })),
  );
  // A plain insert is faster. If another shelf inserted an id concurrently, it fails as well.
  const conflictClause = versions.every(({ isFirstVersion }) => isFirstVersion)
    ? sql``
    : onConflict;
  const { rowCount } = await transaction.execute(
    sql`${insert} select * from json_to_recordset(${rows}) as sent(${definitions}) ${conflictClause}`,
  );
  if (rowCount !== versions.length) {
    // The retry of this request finds the other shelf's row and rejects the record.
    throw new Error(`Another shelf concurrently inserted the id of a sent ${recordType} record.`);
  }
}
