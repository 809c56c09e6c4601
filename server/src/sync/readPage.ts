import { sql } from 'drizzle-orm';

import type { Queryable } from '../database/connection.js';
import { prepareStatement } from '../database/preparedStatement.js';
import { MAX_PAGE_BYTES, MAX_PAGE_RECORD_COUNT } from './protocol.js';
import { buildVersionQuery, getShelfIdColumn, type VersionRow } from './recordQueries.js';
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

// The row after a full page tells where the page ends.
const pageLimit = sql.raw(`order by revision limit ${MAX_PAGE_RECORD_COUNT + 1}`);

const rangeQueries = RECORD_TYPES.map(
  (recordType) => sql`(
    ${buildVersionQuery(recordType)}
    where ${getShelfIdColumn(recordType)} = ${sql.placeholder('shelfId')}
      and revision > ${sql.placeholder('after')} and revision <= ${sql.placeholder('last')}
      and (revision <= ${sql.placeholder('skippedAfter')}
        or revision > ${sql.placeholder('skippedLast')})
    ${pageLimit})`,
);

const selectRange = prepareStatement<
  { shelfId: string; after: number; last: number; skippedAfter: number; skippedLast: number },
  VersionRow
>('select_range', sql`${sql.join(rangeQueries, sql` union all `)} ${pageLimit}`);

function measureBytes(value: unknown): number {
  return Buffer.byteLength(JSON.stringify(value));
}

/**
 * Reads the next records in revision order. It needs no lock: every revision of the range is
 * committed, and a concurrent write only moves a record beyond the range, to a later page.
 */
export async function readPage(database: Queryable, query: PageQuery): Promise<Page> {
  const { shelfId, range, skippedRange, reservedChanges } = query;
  const isAllSkipped = range.after === skippedRange.after && range.last === skippedRange.last;
  if (range.after === range.last || isAllSkipped) return { changes: [], revision: range.last };

  const { rows } = await selectRange(database, {
    shelfId,
    ...range,
    skippedAfter: skippedRange.after,
    skippedLast: skippedRange.last,
  });
  const limit = MAX_PAGE_RECORD_COUNT - reservedChanges.length;
  const changes: Change[] = [];
  let byteCount = measureBytes(reservedChanges);
  for (const { recordType, record, revision } of rows) {
    const change = createChange(recordType, record);
    byteCount += measureBytes(change) + ','.length;
    if (changes.length === limit || byteCount > MAX_PAGE_BYTES) {
      return { changes, revision: Number(revision) - 1 };
    }
    changes.push(change);
  }
  return { changes, revision: range.last };
}
