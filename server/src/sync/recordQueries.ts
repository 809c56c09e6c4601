import { getTableColumns, is, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { type PgColumn, PgTimestamp } from 'drizzle-orm/pg-core';

import type { Queryable } from '../database/connection.js';
import { prepareStatement } from '../database/preparedStatement.js';
import { mapRecordTypes, recordSchemas, type RecordsByType, type RecordType } from './records.js';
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

export function getShelfIdColumn(recordType: RecordType): PgColumn {
  return recordType === 'shelf' ? shelves.id : recordTables[recordType].shelfId;
}

/** Binds `values` as one array. Drizzle's `inArray` binds a parameter for each value. */
export function isAnyOf(column: PgColumn, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/**
 * Runs `query` for each id of the placeholder `ids`. The `limit` makes PostgreSQL plan one index
 * lookup for each. For `= any` it can plan a table scan, and keep that plan as the table grows.
 */
export function buildLookupByIds(query: SQL): SQL {
  // The subquery hides the array's length, which would cause a new plan on every execution.
  return sql`
    select found.* from unnest((select ${sql.placeholder('ids')}::uuid[])) as requested_id,
      lateral (${query} where id = requested_id limit 1) as found`;
}

export function getColumnName(fieldName: string): string {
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

/**
 * A query without a `where` clause that returns `VersionRow`s. Its raw parts hold only names from
 * the schema.
 */
export function buildVersionQuery(recordType: RecordType): SQL {
  return sql`
    select ${sql.raw(`'${recordType}'`)} as "recordType",
      ${sql.raw(buildRecordJson(recordType))} as record,
      ${getShelfIdColumn(recordType)} as "shelfId", revision,
      writer_session_id as "writerSessionId"
    from ${recordTables[recordType]}`;
}

const lookupStatements = mapRecordTypes((recordType) =>
  prepareStatement<{ ids: string[] }, VersionRow>(
    `select_${recordType}_by_ids`,
    buildLookupByIds(buildVersionQuery(recordType)),
  ),
);

export async function selectVersions<Type extends RecordType>(
  database: Queryable,
  recordType: Type,
  condition: SQL | undefined,
): Promise<VersionRow<Type>[]> {
  const query = sql`${buildVersionQuery(recordType)} where ${condition}`;
  const { rows }: { rows: object[] } = await database.execute(query);
  return rows as VersionRow<Type>[];
}

export async function selectVersionsByIds<Type extends RecordType>(
  database: Queryable,
  recordType: Type,
  ids: string[],
): Promise<VersionRow<Type>[]> {
  const { rows } = await lookupStatements[recordType](database, { ids });
  return rows as VersionRow<Type>[];
}
