import type { InstantRange } from '../dateRange';
import type { Book, Reading } from '../records';
import type { Library } from './library';

/**
 * Visits the live readings of `books` in `range`, in no defined order. It scans the table, whose
 * records are adjacent in memory. Visiting them book by book is several times slower in a large
 * library, because each visit misses the processor's cache.
 */
export function forEachReadingInRange(
  library: Library,
  books: readonly Book[],
  { start, end }: InstantRange,
  visitReading: (reading: Reading, book: Book) => void,
): void {
  const booksById = new Map<string, Book>();
  books.forEach((book) => booksById.set(book.id, book));
  library.tables.reading.forEach((bucket) => {
    bucket.forEach((reading) => {
      if (reading.readAt < start || reading.readAt > end || reading.deleted) return;
      const book = booksById.get(reading.bookId);
      if (book) visitReading(reading, book);
    });
  });
}
