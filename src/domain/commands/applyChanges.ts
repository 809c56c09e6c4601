import { formatNumber } from '../formatCount';
import {
  findRecord,
  type Library,
  listRecords,
  type LocalRecordLists,
  updateLibrary,
} from '../library/library';
import { listBooks, listChildShelves, listReadings } from '../library/queries';
import { MAX_BOOK_COUNT, MAX_CHILD_COUNT, MAX_READING_COUNT } from '../limits';
import type { RecordChange } from '../recordChange';
import type { BaseRecord, Instant, RecordType } from '../records';
import { RuleError } from '../RuleError';

/** The earliest `updatedAt` that wins over `previous`. It loses to any later edit. */
export function getEarliestUpdatedAt(previous: BaseRecord): Instant {
  return new Date(Date.parse(previous.updatedAt) + 1).toISOString();
}

/** An edit is always later than the version that it was made from, whatever the clock says. */
function getNextUpdatedAt(previous: BaseRecord, now: Date): Instant {
  const time = now.toISOString();
  return time > previous.updatedAt ? time : getEarliestUpdatedAt(previous);
}

/** From this many changes on, indexing a table is faster than scanning a bucket for each change. */
const MIN_INDEXED_CHANGE_COUNT = 1000;

function createRecordFinder(
  library: Library,
  changeCount: number,
): (recordType: RecordType, id: string) => BaseRecord | undefined {
  if (changeCount < MIN_INDEXED_CHANGE_COUNT) {
    return (recordType, id) => findRecord(library, recordType, id);
  }
  const indexes: Partial<Record<RecordType, Map<string, BaseRecord>>> = {};
  return (recordType, id) => {
    indexes[recordType] ??= new Map(
      listRecords(library, recordType).map((record) => [record.id, record]),
    );
    return indexes[recordType].get(id);
  };
}

/** Stores `changes` as pending local edits. A new record keeps its own `updatedAt`. */
export function applyChanges(
  library: Library,
  changes: readonly RecordChange[],
  now: Date,
): Library {
  const records: Partial<Record<RecordType, BaseRecord[]>> = {};
  const findPreviousRecord = createRecordFinder(library, changes.length);
  for (const { recordType, record } of changes) {
    const previous = findPreviousRecord(recordType, record.id);
    const updatedAt = previous ? getNextUpdatedAt(previous, now) : record.updatedAt;
    const localRecord = { ...record, updatedAt, pending: true };
    (records[recordType] ??= []).push(localRecord);
  }
  // Each list holds only records of its own type, which TypeScript cannot infer from the loop.
  return updateLibrary(library, records as LocalRecordLists);
}

export interface RecordCounts {
  childCount: number;
  bookCount: number;
  readingCount: number;
}

/** Counts the records that the user can see. */
export function countVisibleRecords(library: Library): RecordCounts {
  const childShelves = listChildShelves(library);
  const counts = { childCount: childShelves.length, bookCount: 0, readingCount: 0 };
  for (const { shelf } of childShelves) {
    const books = listBooks(library, shelf.id);
    counts.bookCount += books.length;
    counts.readingCount += books.reduce((sum, { id }) => sum + listReadings(library, id).length, 0);
  }
  return counts;
}

const RECORD_LIMITS = [
  { recordType: 'child', countName: 'childCount', limit: MAX_CHILD_COUNT, noun: 'children' },
  { recordType: 'book', countName: 'bookCount', limit: MAX_BOOK_COUNT, noun: 'books' },
  { recordType: 'reading', countName: 'readingCount', limit: MAX_READING_COUNT, noun: 'readings' },
] as const;

/** Includes deleted records. It is much faster than counting the visible ones. */
function countStoredRecords(library: Library, recordType: RecordType): number {
  return [...library.tables[recordType].values()].reduce((sum, bucket) => sum + bucket.length, 0);
}

/** Refuses growth past a limit. A library that sync took past a limit can still be edited. */
export function assertWithinRecordLimits(previous: Library, next: Library): void {
  for (const { recordType, countName, limit, noun } of RECORD_LIMITS) {
    if (countStoredRecords(next, recordType) <= limit) continue;
    const count = countVisibleRecords(next)[countName];
    if (count > limit && count > countVisibleRecords(previous)[countName]) {
      throw new RuleError(`Oncemore holds up to ${formatNumber(limit)} ${noun} on one phone.`);
    }
  }
}
