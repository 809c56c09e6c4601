import { sortBooks } from '../bookSort';
import type { Library } from '../library/library';
import { listBooks } from '../library/queries';
import type { RecordChange } from '../recordChange';
import type { Book } from '../records';
import { type CommandContext, requireLiveBook } from './command';

export const MANUAL_ORDER_GAP = 1024;

/** The `manualOrder` that puts a book first on the shelf. */
export function getFirstManualOrder(library: Library, shelfId: string): number {
  const lowestOrder = listBooks(library, shelfId).reduce(
    (lowest, book) => Math.min(lowest, book.manualOrder),
    0,
  );
  return lowestOrder - MANUAL_ORDER_GAP;
}

/** Returns null if no integer is left between the two books. */
function getOrderBetween(previous: Book | undefined, next: Book | undefined): number | null {
  if (!previous) return next ? next.manualOrder - MANUAL_ORDER_GAP : 0;
  if (!next) return previous.manualOrder + MANUAL_ORDER_GAP;
  const gap = next.manualOrder - previous.manualOrder;
  return gap < 2 ? null : previous.manualOrder + Math.floor(gap / 2);
}

/** Moves a book to `targetIndex` in the custom order of its list. */
export function moveBookInOrder(
  { library }: CommandContext,
  { bookId, targetIndex }: { bookId: string; targetIndex: number },
): RecordChange[] {
  const book = requireLiveBook(library, bookId);
  const books = sortBooks(listBooks(library, book.shelfId, book.list), 'custom', library);
  const index = Math.max(0, Math.min(targetIndex, books.length - 1));
  if (books[index] === book) return [];

  const otherBooks = books.filter((other) => other !== book);
  const manualOrder = getOrderBetween(otherBooks[index - 1], otherBooks[index]);
  if (manualOrder !== null) return [{ recordType: 'book', record: { ...book, manualOrder } }];

  const reorderedBooks = [...otherBooks.slice(0, index), book, ...otherBooks.slice(index)];
  return reorderedBooks.map((reorderedBook, bookIndex) => ({
    recordType: 'book',
    record: { ...reorderedBook, manualOrder: bookIndex * MANUAL_ORDER_GAP },
  }));
}
