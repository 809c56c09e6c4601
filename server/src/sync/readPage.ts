import { and, eq, gt, lte, notBetween, type SQL, sql } from 'drizzle-orm';

import type { Queryable } from '../database/connection.js';
import { MAX_PAGE_BYTES, MAX_PAGE_RECORD_COUNT } from './protocol.js';
import { getShelfIdColumn, recordTables, selectVersions } from './recordQueries.js';
import { type Change, createChange, RECORD_TYPES, type RecordType } from './records.js';
import type { RevisionRange } from './writeChanges.js';

export interface PageQuery {
  shelfId: string;
  range: RevisionRange;
  skippedRange: RevisionRange;
  /** Changes that the response holds already. They count toward the page's limits. */
  reservedChanges: Change[];
}

export interface Page {
  changes: Change[];
  /** The page holds every record of the query's range up to this revision. */
  revision: number;
}

function isInRange(query: PageQuery, recordType: RecordType, last: number): SQL | undefined {
  const { revision } = recordTables[recordType];
  return and(
    eq(getShelfIdColumn(recordType), query.shelfId),
    gt(revision, query.range.after),
    lte(revision, last),
    notBetween(revision, query.skippedRange.after + 1, query.skippedRange.last),
  );
}

/** Finds the revision at which `limit` records end, and the types that occur up to it. */
async function findPageBounds(
  database: Queryable,
  query: PageQuery,
  limit: number,
): Promise<{ last: number; recordTypes: RecordType[] }> {
  const branches = RECORD_TYPES.map((recordType) => {
    const table = recordTables[recordType];
    return sql`(
      select ${recordType}::text as type, ${table.revision} as revision from ${table}
      where ${isInRange(query, recordType, query.range.last)} order by 2 limit ${limit + 1})`;
  });
  const { rows } = await database.execute<{ count: number; last: string; types: RecordType[] }>(sql`
    select count(*)::int as count, max(revision) as last,
           coalesce(array_agg(distinct type), '{}') as types
    from (${sql.join(branches, sql` union all `)} order by 2 limit ${limit + 1}) as page`);
  const [bounds] = rows;
  const isFull = bounds !== undefined && bounds.count > limit;
  return {
    last: isFull ? Number(bounds.last) - 1 : query.range.last,
    recordTypes: bounds?.types ?? [],
  };
}

function measureBytes(value: unknown): number {
  return Buffer.byteLength(JSON.stringify(value));
}

/**
 * Reads the next records in revision order. It needs no lock: every revision of the range is
 * committed, and a concurrent write only moves a record beyond the range, to a later page.
 */
export async function readPage(database: Queryable, query: PageQuery): Promise<Page> {
  const { range, skippedRange, reservedChanges } = query;
  const isAllSkipped = range.after === skippedRange.after && range.last === skippedRange.last;
  if (range.after === range.last || isAllSkipped) return { changes: [], revision: range.last };

  const limit = MAX_PAGE_RECORD_COUNT - reservedChanges.length;
  const { last, recordTypes } = await findPageBounds(database, query, limit);
  const entries: { change: Change; revision: number }[] = [];
  for (const type of recordTypes) {
    const versions = await selectVersions(database, type, isInRange(query, type, last));
    for (const { record, revision } of versions) {
      entries.push({ change: createChange(type, record), revision });
    }
  }
  entries.sort((first, second) => first.revision - second.revision);

  const changes: Change[] = [];
  let byteCount = measureBytes(reservedChanges);
  for (const { change, revision } of entries) {
    byteCount += measureBytes(change) + ','.length;
    if (byteCount > MAX_PAGE_BYTES) return { changes, revision: revision - 1 };
    changes.push(change);
  }
  return { changes, revision: last };
}
