import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { findBookByIsbn } from './bookMatching';
import { compareText } from './compareText';
import { isDiscardedRecord } from './discardedRecords';
import type { Library } from './library/library';
import { DELETED_BOOK_RETENTION_DAYS } from './limits';
import type { Book } from './records';
import { getBookTotal } from './totals';

/** A book that was restored into a live book with its ISBN has nothing left to restore. */
function isRestorable(library: Library, book: Book): boolean {
  if (!book.deleted || book.mergedIntoBookId !== null) return false;
  if (getBookTotal(library, book.id) > 0) return true;
  if (isDiscardedRecord(book)) return false;
  return book.isbn === null || findBookByIsbn(library, book.shelfId, book.isbn) === undefined;
}

/** The last deleted book comes first. A deleted book's `updatedAt` is its deletion time. */
function listRestorableBooks(library: Library, shelfId: string): Book[] {
  return (library.booksByShelfId.get(shelfId) ?? [])
    .filter((book) => isRestorable(library, book))
    .sort((first, second) => compareText(second.updatedAt, first.updatedAt));
}

/** The number of days after `today` on which the book is still in Recently Deleted. */
export function getRetentionDaysLeft(book: Book, today: Date): number {
  return DELETED_BOOK_RETENTION_DAYS - differenceInCalendarDays(today, new Date(book.updatedAt));
}

export function listRecentlyDeletedBooks(library: Library, shelfId: string, today: Date): Book[] {
  return listRestorableBooks(library, shelfId).filter(
    (book) => getRetentionDaysLeft(book, today) >= 0,
  );
}

/** Also finds a book that has left Recently Deleted. */
export function findDeletedBookByIsbn(
  library: Library,
  shelfId: string,
  isbn: string,
): Book | undefined {
  return listRestorableBooks(library, shelfId).find((book) => book.isbn === isbn);
}
