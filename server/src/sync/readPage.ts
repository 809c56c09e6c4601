import { sql } from 'drizzle-orm';

import type { Queryable } from '../database/connection.js';
import { MAX_PAGE_BYTES, MAX_PAGE_RECORD_COUNT } from './protocol.js';
import { getShelfIdColumn, getVersionQuery, type VersionRow } from './recordQueries.js';
import { type Change, createChange, RECORD_TYPES } from './records.js';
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

async function selectRange(
  database: Queryable,
  { shelfId, range, skippedRange }: PageQuery,
  limit: number,
): Promise<VersionRow[]> {
  const branches = RECORD_TYPES.map(
    (recordType) => sql`(
      ${getVersionQuery(recordType)}
      where ${getShelfIdColumn(recordType)} = ${shelfId}
        and revision > ${range.after} and revision <= ${range.last}
        and (revision <= ${skippedRange.after} or revision > ${skippedRange.last})
      order by revision limit ${limit})`,
  );
  const { rows }: { rows: object[] } = await database.execute(
    sql`${sql.join(branches, sql` union all `)} order by revision limit ${limit}`,
  );
  return rows as VersionRow[];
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
  const changes: Change[] = [];
  let byteCount = measureBytes(reservedChanges);
  for (const { recordType, record, revision } of await selectRange(database, query, limit + 1)) {
    const change = createChange(recordType, record);
    byteCount += measureBytes(change) + ','.length;
    if (changes.length === limit || byteCount > MAX_PAGE_BYTES) {
      return { changes, revision: Number(revision) - 1 };
    }
    changes.push(change);
  }
  return { changes, revision: range.last };
}
