import { getTableColumns, is, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { type PgColumn, PgTimestamp } from 'drizzle-orm/pg-core';

import type { Queryable } from '../database/connection.js';
import { recordSchemas, type RecordsByType, type RecordType } from './records.js';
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
  revision: number;
  writerSessionId: string | null;
}

export function getShelfIdColumn(recordType: RecordType): PgColumn {
  return recordType === 'shelf' ? shelves.id : recordTables[recordType].shelfId;
}

/** Binds `values` as one array. Drizzle's `inArray` binds a parameter for each value. */
export function isAnyOf(column: PgColumn, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** Selects the fields of the wire format, with instants as `toISOString` writes them. */
function getRecordFields(recordType: RecordType): Record<string, PgColumn | SQL> {
  const columns: Record<string, PgColumn> = getTableColumns(recordTables[recordType]);
  return Object.fromEntries(
    Object.entries(columns)
      .filter(([name]) => name in recordSchemas[recordType].shape)
      .map(([name, column]) => [
        name,
        is(column, PgTimestamp)
          ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
          : column,
      ]),
  );
}

export async function selectVersions<Type extends RecordType>(
  database: Queryable,
  recordType: Type,
  condition: SQL | undefined,
): Promise<StoredVersion<RecordsByType[Type]>[]> {
  const table: (typeof recordTables)[RecordType] = recordTables[recordType];
  const rows: StoredVersion<object>[] = await database
    .select({
      record: getRecordFields(recordType),
      shelfId: getShelfIdColumn(recordType),
      revision: table.revision,
      writerSessionId: table.writerSessionId,
    })
    .from(table)
    .where(condition);
  return rows as StoredVersion<RecordsByType[Type]>[];
}

/**
 * Inserts or replaces `versions` with one statement and one JSON parameter, which is several
 * times faster than binding each value of 1,000 rows.
 */
export async function upsertVersions(
  transaction: Queryable,
  recordType: Exclude<RecordType, 'shelf'>,
  versions: StoredVersion<object>[],
): Promise<void> {
  if (versions.length === 0) return;
  const table = recordTables[recordType];
  const columns = Object.entries<PgColumn>(getTableColumns(table));
  const definitions = columns.map(
    ([name, column]) => sql`${sql.identifier(name)} ${sql.raw(column.getSQLType())}`,
  );
  const rows = JSON.stringify(
    versions.map(({ record, ...metadata }) => Object.assign(metadata, record)),
  );
  const { rowCount } = await transaction
    .insert(table)
    .select(
      sql`select * from json_to_recordset(${rows}) as sent(${sql.join(definitions, sql`, `)})`,
    )
    .onConflictDoUpdate({
      target: table.id,
      set: Object.fromEntries(
        columns.map(([name]) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]),
      ),
      setWhere: sql`${table.shelfId} = excluded.shelf_id`,
    });
  if (rowCount !== versions.length) {
    // The retry of this request finds the other shelf's row and rejects the record.
    throw new Error(`Another shelf concurrently inserted the id of a sent ${recordType} record.`);
  }
}
