import type { Library } from './library/library';
import { listExternalCounts, listReadings } from './library/queries';
import type { Book, ExternalCount, Instant, Reading } from './records';

type DatedRecord = Book | Reading | ExternalCount;

/**
 * The time that Undo gives to a record whose creation it reverts. Unlike a record that the user
 * deleted, it can be imported again and is not in Recently Deleted. It is a field value so that it
 * syncs to the family's phones.
 */
export const DISCARDED_RECORD_TIME: Instant = '1970-01-01T00:00:00.000Z';

export function getRecordTime(record: DatedRecord): Instant {
  if ('readAt' in record) return record.readAt;
  return 'enteredAt' in record ? record.enteredAt : record.addedAt;
}

export function isDiscardedRecord(record: DatedRecord): boolean {
  return record.deleted && getRecordTime(record) === DISCARDED_RECORD_TIME;
}

/** Leaves `book` unchanged if it has a reading or external count outside `undoneIds`. */
export function discardBook(library: Library, book: Book, undoneIds: ReadonlySet<string>): Book {
  const entries = [...listReadings(library, book.id), ...listExternalCounts(library, book.id)];
  if (entries.some(({ id }) => !undoneIds.has(id))) return book;
  return { ...book, deleted: true, addedAt: DISCARDED_RECORD_TIME };
}
