import type { InstantRange } from '../dateRange';
import type { Book, Reading } from '../records';
import type { Library } from './library';

/**
 * Lists the live readings of `books` in `range`, in no defined order. It scans the table, whose
 * records are adjacent in memory. Visiting them book by book is several times slower in a large
 * library, because each visit misses the processor's cache.
 */
export function listReadingsInRange(
  library: Library,
  books: readonly Book[],
  { start, end }: InstantRange,
): Reading[] {
  const bookIds = new Set(books.map((book) => book.id));
  const isIncluded = (reading: Reading): boolean =>
    reading.readAt >= start &&
    reading.readAt <= end &&
    !reading.deleted &&
    bookIds.has(reading.bookId);
  const buckets = [...library.tables.reading.values()];
  return new Array<Reading>().concat(...buckets.map((bucket) => bucket.filter(isIncluded)));
}
